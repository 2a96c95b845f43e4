import type { Event } from '@/api';

import { matchesFilter, type EventFilter } from './event-filter';

/** The newest events of a server list, without a gap, newest first. */
export interface EventWindow {
  filter: EventFilter;
  events: Event[];
  /** Whether the server has events older than the last one. */
  hasMore: boolean;
}

/** The server orders by microseconds, which Date.parse drops. */
function parseMicroseconds(timestamp: string): number {
  const fraction = /\.\d{3}(\d{1,3})/.exec(timestamp)?.[1] ?? '';
  return Date.parse(timestamp) * 1000 + Number(fraction.padEnd(3, '0'));
}

function isNewer(event: Event, other: Event): boolean {
  const difference = parseMicroseconds(event.at) - parseMicroseconds(other.at);
  return difference === 0 ? event.id > other.id : difference > 0;
}

/** An event only gains facts, so of two copies the one with more of them is the later. */
function countUpdates({ ackAt, clearedAt, commandResult }: Event): number {
  return [ackAt, clearedAt, commandResult !== 'pending', commandResult === 'late'].filter(Boolean)
    .length;
}

function insertEvent(window: EventWindow, event: Event): EventWindow {
  const { events } = window;
  const index = events.findIndex((other) => isNewer(event, other));
  if (index === -1) {
    // An event older than the window arrives with its page. Appending it now would hide a gap.
    return window.hasMore ? window : { ...window, events: [...events, event] };
  }
  return { ...window, events: [...events.slice(0, index), event, ...events.slice(index)] };
}

/** Applies a created or changed event. Returns `window` itself if the event does not affect it. */
export function mergeEvent(window: EventWindow, event: Event): EventWindow {
  const isMatch = matchesFilter(event, window.filter);
  const stored = window.events.find(({ id }) => id === event.id);
  if (!stored) {
    return isMatch ? insertEvent(window, event) : window;
  }
  if (countUpdates(event) < countUpdates(stored)) {
    return window;
  }
  const events = isMatch
    ? window.events.map((other) => (other === stored ? event : other))
    : window.events.filter((other) => other !== stored);
  return { ...window, events };
}

export function truncateWindow(window: EventWindow, maxEventCount: number): EventWindow {
  if (window.events.length <= maxEventCount) {
    return window;
  }
  return { ...window, events: window.events.slice(0, maxEventCount), hasMore: true };
}
