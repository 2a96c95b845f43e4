import type { AlarmRuleUpdate, Channel } from '@/api';
import { getStateText } from '@/constants/channels';
import { translate } from '@/lang';

type RuleSettings = Omit<AlarmRuleUpdate, 'inputIndex'>;

/** A rule in its channel's own words, such as "Alarm when Open for 5 s". */
export function formatRuleSentence(rule: RuleSettings, channel: Channel): string {
  if (rule.trigger === 'none') {
    return translate('alarms.rules.sentence.none');
  }
  const triggerKind = rule.trigger === 'change' ? 'change' : 'level';
  const sentence = translate(
    `alarms.rules.sentence.${triggerKind}${rule.debounceSec > 0 ? 'Held' : ''}`,
    {
      severity: translate(`alarms.severity.${rule.severity}`),
      stateText: getStateText(channel, rule.trigger === 'on'),
      seconds: rule.debounceSec,
    },
  );
  return rule.sound ? sentence : translate('alarms.rules.sentence.silent', { sentence });
}
