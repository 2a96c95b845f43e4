import type { Event, ListAlarmsApiArg, ListEventsApiArg } from '@/api';

type WithoutPaging<Arguments> = Omit<Arguments, 'cursor' | 'limit'>;
type HistoryFilter = { source: 'events' } & WithoutPaging<ListEventsApiArg>;
type AlarmFilter = { source: 'alarms' } & WithoutPaging<ListAlarmsApiArg>;

/** Selects one of the server's paged lists. */
export type EventFilter = HistoryFilter | AlarmFilter;

/** Equal for filters that differ only in key order or in unset fields. */
export function getFilterKey(filter: EventFilter): string {
  return Object.entries(filter)
    .filter(([, value]) => Boolean(value))
    .map(([name, value]) => `${name}=${value}`)
    .sort()
    .join('&');
}

export function isActiveAlarm(event: Event): boolean {
  return event.severity === 'alarm' && (event.clearedAt === null || event.ackAt === null);
}

function matchesHistoryFilter(event: Event, filter: HistoryFilter): boolean {
  const atMs = Date.parse(event.at);
  return (
    (!filter.type || event.type === filter.type) &&
    (!filter.channelKind || event.channelKind === filter.channelKind) &&
    (!filter.channelIndex || event.channelIndex === filter.channelIndex) &&
    (!filter.from || atMs >= Date.parse(filter.from)) &&
    (!filter.to || atMs < Date.parse(filter.to))
  );
}

function matchesAlarmFilter(event: Event, filter: AlarmFilter): boolean {
  return filter.activeOnly ? isActiveAlarm(event) : event.severity !== null;
}

/** Whether the server would return `event` for `filter`. */
export function matchesFilter(event: Event, filter: EventFilter): boolean {
  if (filter.serial && event.deviceId !== filter.serial) {
    return false;
  }
  return filter.source === 'events'
    ? matchesHistoryFilter(event, filter)
    : matchesAlarmFilter(event, filter);
}
