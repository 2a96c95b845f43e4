import type { ReactElement } from 'react';

import { ChannelTile } from '@/components/channel-tile';
import { ListRow } from '@/components/list-row';
import type { InputRule } from '@/hooks/use-alarm-rules';

import { formatRuleSentence } from './rule-sentence';

interface AlarmRuleRowProps extends InputRule {
  isEditable: boolean;
  onPress: () => void;
}

export function AlarmRuleRow({
  channel,
  rule,
  isEditable,
  onPress,
}: AlarmRuleRowProps): ReactElement {
  const isActive = isEditable && rule.trigger !== 'none';
  return (
    <ListRow
      testID={`alarm-rule-${channel.index}`}
      leading={<ChannelTile index={channel.index} color={channel.color} isActive={isActive} />}
      title={channel.label}
      subtitle={formatRuleSentence(rule, channel)}
      onPress={isEditable ? onPress : undefined}
    />
  );
}
