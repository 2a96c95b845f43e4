import { useListAlarmRulesQuery, type AlarmRule, type Channel } from '@/api';
import { findChannel } from '@/constants/channels';

import { useChannels } from './use-channels';

export interface InputRule {
  channel: Channel;
  rule: AlarmRule;
}

interface AlarmRulesResult {
  /** One for each input, in order. Undefined until rules and channels have both loaded. */
  inputRules: InputRule[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

function joinRules(rules: AlarmRule[], channels: Channel[]): InputRule[] {
  return rules.flatMap((rule) => {
    const channel = findChannel(channels, { kind: 'in', index: rule.inputIndex });
    return channel ? [{ channel, rule }] : [];
  });
}

export function useAlarmRules(serial: string): AlarmRulesResult {
  const { channels, error: channelError, refetch: refetchChannels } = useChannels(serial);
  const { currentData: rules, error, isFetching, refetch } = useListAlarmRulesQuery({ serial });
  return {
    inputRules: rules && channels && joinRules(rules, channels),
    error: isFetching ? undefined : (error ?? channelError),
    refetch: () => Promise.all([refetch(), refetchChannels()]),
  };
}
