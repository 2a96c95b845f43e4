import {
  api,
  useListAlarmRulesQuery,
  useUpdateAlarmRulesMutation,
  type AlarmRule,
  type AlarmRuleUpdate,
  type Channel,
} from '@/api';
import { getErrorMessage } from '@/api/errors';
import { playHaptic } from '@/components/haptics';
import { useToast } from '@/components/toast';
import { translate } from '@/lang';

import { useChannels } from './use-channels';
import { useAppDispatch } from './use-store';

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
    const channel = channels.find(({ kind, index }) => kind === 'in' && index === rule.inputIndex);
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

/** The returned function resolves to whether the rule was saved, and toasts a failure. */
export function useSaveAlarmRule(serial: string): (rule: AlarmRuleUpdate) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [updateAlarmRules] = useUpdateAlarmRulesMutation();

  return async (rule) => {
    const { data: rules, error } = await updateAlarmRules({ serial, alarmRuleUpdateList: [rule] });
    if (!rules) {
      showToast({
        title: translate('alarms.rules.saveFailed'),
        detail: getErrorMessage(error),
        icon: 'alert-circle-outline',
      });
      return false;
    }
    dispatch(api.util.updateQueryData('listAlarmRules', { serial }, () => rules));
    playHaptic('success');
    return true;
  };
}
