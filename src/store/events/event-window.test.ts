import type { Event } from '@/api';
import { createEvent, SERIAL } from '@/testing/factories';

import { getFilterKey, matchesFilter } from './event-filter';
import { mergeEvent } from './event-window';

const HISTORY = { source: 'events', serial: SERIAL } as const;
const NOON = '2027-01-08T12:00:00Z';

function mergeEvents(...events: Event[]) {
  return events.reduce(mergeEvent, { filter: HISTORY, events: [], hasMore: false }).events;
}

describe('mergeEvent', () => {
  it('orders by microseconds, then by id', () => {
    const events = [
      createEvent({ id: 'a', at: '2027-01-08T12:00:00.000200Z' }),
      createEvent({ id: 'b', at: '2027-01-08T12:00:00.0001Z' }),
      createEvent({ id: 'd', at: NOON }),
      createEvent({ id: 'c', at: NOON }),
    ];

    expect(mergeEvents(...[...events].reverse())).toEqual(events);
  });

  it.each([
    [{ commandResult: 'pending' }, { commandResult: 'timeout' }],
    [{ commandResult: 'timeout' }, { commandResult: 'late', ackAt: NOON }],
    [{ ackAt: NOON }, { ackAt: NOON, clearedAt: NOON }],
  ] as const)('replaces %j with %j in either order of arrival', (earlierFields, laterFields) => {
    const earlierEvent = createEvent(earlierFields);
    const laterEvent = { ...earlierEvent, ...laterFields };

    expect(mergeEvents(earlierEvent, laterEvent)).toEqual([laterEvent]);
    expect(mergeEvents(laterEvent, earlierEvent)).toEqual([laterEvent]);
  });
});

describe('matchesFilter', () => {
  it.each([
    [{ serial: 'OTHER' }, false],
    [{ type: 'command' }, false],
    [{ channelKind: 'out', channelIndex: 1 }, false],
    [{ channelKind: 'in', channelIndex: 2 }, false],
    [{ type: 'input', channelKind: 'in', channelIndex: 1 }, true],
    [{ from: '2027-01-08T13:00:00+01:00' }, true],
    [{ to: NOON }, false],
  ] as const)('applies the History filter %j', (fields, expected) => {
    expect(matchesFilter(createEvent({ at: NOON }), { ...HISTORY, ...fields })).toBe(expected);
  });

  it.each([
    [{ severity: 'info' }, false],
    [{ severity: 'alarm', ackAt: NOON }, true],
    [{ severity: 'alarm', clearedAt: NOON }, true],
    [{ severity: 'alarm', ackAt: NOON, clearedAt: NOON }, false],
  ] as const)('decides whether %j is an active alarm', (fields, expected) => {
    expect(matchesFilter(createEvent(fields), { source: 'alarms', activeOnly: true })).toBe(
      expected,
    );
  });
});

it('gives equivalent filters the same key', () => {
  expect(getFilterKey({ type: undefined, serial: SERIAL, source: 'events' })).toBe(
    getFilterKey(HISTORY),
  );
});
