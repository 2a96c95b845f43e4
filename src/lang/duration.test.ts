import { formatDuration } from './duration';

it.each([
  [0, '0 s'],
  [59.6, '1 min'],
  [3599, '1 h 00'],
  [32_820, '9 h 07'],
  [604_800, '168 h 00'],
])('formats %d s as "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
