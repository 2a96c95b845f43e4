import { isSameDay } from 'date-fns/isSameDay';

import type { Event } from '@/api';

export type DayListItem =
  | { type: 'day'; key: string; at: string }
  | { type: 'event'; key: string; event: Event; isFirst: boolean; isLast: boolean };

/**
 * Flattens sorted `events` into list items, with a header before each day of the phone's time zone.
 * `isFirst` and `isLast` mark the ends of a card. An event that `hasOwnCard` shares none.
 */
export function groupEventsByDay(
  events: readonly Event[],
  hasOwnCard: (event: Event) => boolean = () => false,
): DayListItem[] {
  function isInSameCard(event: Event, neighbor: Event | undefined): boolean {
    return (
      neighbor !== undefined &&
      isSameDay(event.at, neighbor.at) &&
      !hasOwnCard(event) &&
      !hasOwnCard(neighbor)
    );
  }

  return events.flatMap((event, index): DayListItem[] => {
    const previousEvent = events[index - 1];
    const item: DayListItem = {
      type: 'event',
      key: event.id,
      event,
      isFirst: !isInSameCard(event, previousEvent),
      isLast: !isInSameCard(event, events[index + 1]),
    };
    if (previousEvent && isSameDay(event.at, previousEvent.at)) {
      return [item];
    }
    return [{ type: 'day', key: new Date(event.at).toDateString(), at: event.at }, item];
  });
}
