import { createEvent } from '@/testing/factories';

import { groupEventsByDay } from './group-by-day';

function createEvents(localTimes) {
  return localTimes.map((localTime) => createEvent({ at: new Date(localTime).toISOString() }));
}

function describeLayout(items) {
  return items.map((item) => (item.type === 'day' ? 'day' : [item.isFirst, item.isLast]));
}

it('starts a day and a card at local midnight', () => {
  const events = createEvents(['2027-01-08T09:00', '2027-01-08T00:00', '2027-01-07T23:59']);

  expect(describeLayout(groupEventsByDay(events))).toEqual([
    'day',
    [true, false],
    [false, true],
    'day',
    [true, true],
  ]);
});

it('splits the card around an event that has its own', () => {
  const events = createEvents(['2027-01-08T11:00', '2027-01-08T10:00', '2027-01-08T09:00']);

  const items = groupEventsByDay(events, (event) => event === events[1]);

  expect(describeLayout(items)).toEqual(['day', [true, true], [true, true], [true, true]]);
});

it('keeps the key of a day when a newer event arrives', () => {
  const events = createEvents(['2027-01-08T11:00', '2027-01-08T10:00']);

  expect(groupEventsByDay(events)[0].key).toBe(groupEventsByDay(events.slice(1))[0].key);
});
