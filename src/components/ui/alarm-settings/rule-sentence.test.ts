import { createAlarmRule } from '@/testing/alarm-factories';
import { createChannel } from '@/testing/factories';

import { formatRuleSentence } from './rule-sentence';

const door = createChannel({ onText: 'Open', offText: 'Closed' });

it.each([
  [{ trigger: 'none', debounceSec: 5, sound: false }, 'No alarm'],
  [{ trigger: 'on', debounceSec: 5 }, 'Alarm when Open for 5 s'],
  [{ trigger: 'off' }, 'Alarm when Closed'],
  [{ trigger: 'change' }, 'Alarm on any change'],
  [{ trigger: 'change', debounceSec: 60 }, 'Alarm on any change that lasts 60 s'],
  [{ trigger: 'on', severity: 'info', sound: false }, 'Info when Open · no sound'],
])('formats %j as "%s"', (overrides, expectedSentence) => {
  expect(formatRuleSentence(createAlarmRule(overrides), door)).toBe(expectedSentence);
});
