import type { Event } from '@/api';
import { translate } from '@/lang';
import { formatChannelNumber } from '@/lang/channel';
import { formatTimestamp } from '@/lang/time';

/** `deviceName` is undefined in the list of one device. */
export function formatAlarmSource(
  { channelIndex: index }: Event,
  deviceName: string | undefined,
): string {
  const input = index !== null && formatChannelNumber({ kind: 'in', index });
  return [deviceName, input].filter(Boolean).join(' · ');
}

/** Undefined once the alarm has cleared. Stale data does not claim that the condition lasts. */
export function formatPresentCondition(alarm: Event, isLive: boolean): string | undefined {
  if (alarm.clearedAt !== null) {
    return undefined;
  }
  if (!isLive) {
    return translate('alarms.notCleared');
  }
  return alarm.stateText === null
    ? translate('alarms.stillOffline')
    : translate('alarms.stillInState', { stateText: alarm.stateText });
}

/** Undefined while the condition lasts, and for an alarm on a change, which starts cleared. */
export function formatClearance(alarm: Event): string | undefined {
  if (alarm.clearedAt === null || alarm.clearedAt === alarm.at) {
    return undefined;
  }
  const time = formatTimestamp(alarm.clearedAt, alarm.at);
  return translate(alarm.type === 'connection' ? 'alarms.backOnline' : 'alarms.cleared', { time });
}

export function formatAcknowledgement(
  alarm: Event,
  currentUserId: string | undefined,
): string | undefined {
  if (alarm.ackAt === null) {
    return undefined;
  }
  const time = formatTimestamp(alarm.ackAt, alarm.at);
  if (alarm.ackBy === currentUserId) {
    return translate('alarms.acknowledgedByYou', { time });
  }
  const name = alarm.ackByName ?? translate('alarms.formerMember');
  return translate('alarms.acknowledgedBy', { name, time });
}
