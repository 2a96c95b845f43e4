import type { Event } from '@/api';
import type { IconName } from '@/components/icon';
import { formatAcknowledgement } from '@/components/ui/alarms/alarm-text';
import type { Tone } from '@/constants/theme';
import { translate } from '@/lang';
import { formatChannelNumber } from '@/lang/channel';
import { formatDuration } from '@/lang/duration';
import { formatTimestampWithSeconds } from '@/lang/time';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

interface EventDescription extends Appearance {
  title: string;
  details: (string | null | undefined)[];
}

const COMMAND_APPEARANCES: Record<NonNullable<Event['commandResult']>, Appearance> = {
  pending: { icon: 'timer-sand', tone: 'neutral' },
  acked: { icon: 'toggle-switch-outline', tone: 'primary' },
  late: { icon: 'timer-check-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
  timeout: { icon: 'timer-alert-outline', tone: 'warning' },
};

const CONNECTION_APPEARANCES: Record<NonNullable<Event['connectionChange']>, Appearance> = {
  firstReport: { icon: 'lan-connect', tone: 'success' },
  online: { icon: 'lan-connect', tone: 'success' },
  offline: { icon: 'lan-disconnect', tone: 'error' },
  restarted: { icon: 'restart', tone: 'neutral' },
  reportsLost: { icon: 'lan-pending', tone: 'warning' },
};

export function formatUserName({ userName }: Pick<Event, 'userName'>): string {
  return userName ?? translate('history.formerMember');
}

function formatEventChannel({ channelKind: kind, channelIndex: index }: Event): string | null {
  return kind && index ? formatChannelNumber({ kind, index }) : null;
}

function describeCommand(event: Event): EventDescription {
  const result = event.commandResult ?? 'pending';
  return {
    ...COMMAND_APPEARANCES[result],
    title: translate('history.event.command', {
      label: event.label ?? '',
      stateText: event.stateText ?? '',
    }),
    details: [formatUserName(event), translate(`history.event.result.${result}`)],
  };
}

function describeAlarm(event: Event, currentUserId?: string): EventDescription {
  const severity = event.severity ?? 'alarm';
  return {
    ...(severity === 'alarm'
      ? { icon: 'alert', tone: 'error' }
      : { icon: 'information-outline', tone: 'primary' }),
    title: event.text,
    details: [
      translate(`alarms.severity.${severity}`),
      formatAcknowledgement(event, currentUserId) ?? translate('alarms.notAcknowledged'),
    ],
  };
}

function formatOutage({ connectionChange, startedAt, at }: Event): string | null {
  if (startedAt === null) {
    return null;
  }
  return connectionChange === 'online'
    ? translate('history.event.afterOutage', {
        duration: formatDuration((Date.parse(at) - Date.parse(startedAt)) / 1000),
      })
    : translate('history.event.lastReport', { time: formatTimestampWithSeconds(startedAt, at) });
}

function describeConnectionChange(event: Event): EventDescription {
  const change = event.connectionChange ?? 'firstReport';
  return {
    ...CONNECTION_APPEARANCES[change],
    title: translate(`history.event.connection.${change}`),
    details: [formatOutage(event)],
  };
}

function describeConfigChange(event: Event): EventDescription {
  const title = event.label
    ? translate('history.event.channelSettings', { label: event.label })
    : translate('history.event.deviceSettings');
  return {
    icon: event.memberName ? 'account-outline' : 'pencil-outline',
    tone: 'neutral',
    title: event.memberName ?? title,
    details: [formatUserName(event), event.text],
  };
}

export function describeEvent(event: Event, currentUserId?: string): EventDescription {
  const plainEvent = { title: event.text, tone: 'neutral' } as const;
  switch (event.type) {
    case 'command':
      return describeCommand(event);
    case 'alarm':
      return describeAlarm(event, currentUserId);
    case 'connection':
      return describeConnectionChange(event);
    case 'input':
      return { ...plainEvent, icon: 'import', details: [formatEventChannel(event)] };
    case 'output':
      return {
        ...plainEvent,
        icon: 'export',
        details: [formatEventChannel(event), translate('history.event.withoutCommand')],
      };
    case 'config':
      return describeConfigChange(event);
  }
}
