import { isSameDay } from 'date-fns/isSameDay';

import type { Event } from '@/api';
import { translate } from '@/lang';
import { formatDate, formatTime } from '@/lang/time';

/** The row stands under its day's header, so only a time on another day needs its date. */
function formatFollowUpTime(alarm: Event, instant: string): string {
  const time = formatTime(instant);
  return isSameDay(alarm.at, instant) ? time : `${formatDate(instant)} ${time}`;
}

/** `deviceName` is undefined in the list of one device. */
export function formatAlarmSource(
  { channelIndex: index }: Event,
  deviceName: string | undefined,
): string {
  const input = index !== null && translate('common.channel.in', { index });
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
  const time = formatFollowUpTime(alarm, alarm.clearedAt);
  return translate(alarm.type === 'connection' ? 'alarms.backOnline' : 'alarms.cleared', { time });
}

export function formatAcknowledgement(
  alarm: Event,
  currentUserId: string | undefined,
): string | undefined {
  if (alarm.ackAt === null) {
    return undefined;
  }
  const time = formatFollowUpTime(alarm, alarm.ackAt);
  if (alarm.ackBy === currentUserId) {
    return translate('alarms.acknowledgedByYou', { time });
  }
  const name = alarm.ackByName ?? translate('alarms.formerMember');
  return translate('alarms.acknowledgedBy', { name, time });
}
