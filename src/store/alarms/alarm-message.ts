import type { PushMessage } from '@/adapters/push-message';
import type { Event } from '@/api';
import { translate } from '@/lang';
import { formatTimestamp } from '@/lang/time';

/** "Door – Open", in the channel's words at the time of the alarm, or "Device offline". */
export function formatAlarmTitle({ label, stateText }: Event): string {
  return label !== null && stateText !== null
    ? translate('alarms.channelState', { label, stateText })
    : translate('alarms.deviceOffline');
}

/** Gives an alarm from the socket or a fetch the form in which a push would have delivered it. */
export function createAlarmMessage(event: Event, deviceName: string | undefined): PushMessage {
  return {
    notificationId: event.id,
    kind: 'alarm',
    eventId: event.id,
    serial: event.deviceId,
    severity: event.severity ?? 'alarm',
    sound: event.sound ?? true,
    title: [deviceName, formatTimestamp(event.at, Date.now())].filter(Boolean).join(' · '),
    body: formatAlarmTitle(event),
  };
}
