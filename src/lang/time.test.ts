import { formatDay, formatTimestamp, formatTimestampWithSeconds } from './time';

const NOW = new Date(2027, 0, 8, 0, 10);

jest.useFakeTimers({ now: NOW });

it.each([
  [new Date(2027, 0, 8, 0, 5), '00:05'],
  [new Date(2027, 0, 7, 23, 55), '7 Jan 23:55'],
  [new Date(2026, 11, 31, 9, 0), '31 Dec 2026 09:00'],
])('formats the timestamp %p as %s', (instant, expected) => {
  expect(formatTimestamp(instant, NOW)).toBe(expected);
});

it("accepts the server's microseconds", () => {
  const timestamp = new Date(2027, 0, 8, 0, 5, 7).toISOString().replace('.000Z', '.123456Z');

  expect(formatTimestampWithSeconds(timestamp, NOW)).toBe('00:05:07');
});

it.each([
  [8, 'Today'],
  [7, 'Yesterday'],
  [6, 'Wed 6 Jan'],
])('names January %d as %s', (day, expected) => {
  expect(formatDay(new Date(2027, 0, day), NOW)).toBe(expected);
});
