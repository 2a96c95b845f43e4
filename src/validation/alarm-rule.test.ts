import { alarmRuleFormSchema } from './alarm-rule';

function parseDelay(debounceSec, trigger = 'on') {
  return alarmRuleFormSchema.safeParse({ trigger, debounceSec, severity: 'alarm', sound: true });
}

it.each([
  ['0', 0],
  ['60', 60],
  [' 05 ', 5],
  ['', 0],
  ['１０', 10],
])('reads the delay "%s" as %d', (text, expectedSec) => {
  expect(parseDelay(text).data.debounceSec).toBe(expectedSec);
});

it.each(['61', '-1', '1.5', '1,5', '1e1', 'five'])('refuses the delay "%s"', (text) => {
  expect(parseDelay(text).error.issues[0].message).toBe('Enter a whole number from 0 to 60');
});

it('accepts any delay text for a rule without a trigger', () => {
  expect(parseDelay('99', 'none').data.debounceSec).toBe(0);
});
