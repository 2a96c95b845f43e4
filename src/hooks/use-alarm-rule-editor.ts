import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { api, useUpdateAlarmRulesMutation } from '@/api';
import { translate } from '@/lang';
import {
  alarmRuleFormSchema,
  type AlarmRuleFormInput,
  type AlarmRuleFormOutput,
} from '@/validation/alarm-rule';

import type { InputRule } from './use-alarm-rules';
import { useMutationFeedback } from './use-mutation-feedback';
import { useAppDispatch } from './use-store';

export type AlarmRuleControl = Control<AlarmRuleFormInput, unknown, AlarmRuleFormOutput>;

export interface AlarmRuleEditor {
  /** The input being edited, with its rule as last saved. Null while the editor is closed. */
  target: InputRule | null;
  control: AlarmRuleControl;
  isDirty: boolean;
  isSubmitting: boolean;
  openEditor: (target: InputRule) => void;
  closeEditor: () => void;
  submitRule: () => Promise<void>;
}

export function useAlarmRuleEditor(serial: string): AlarmRuleEditor {
  const dispatch = useAppDispatch();
  const reportOutcome = useMutationFeedback();
  const [updateAlarmRules] = useUpdateAlarmRulesMutation();
  const [target, setTarget] = useState<InputRule | null>(null);
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty, isSubmitting },
  } = useForm({ resolver: zodResolver(alarmRuleFormSchema), mode: 'onChange' });

  function openEditor(inputRule: InputRule): void {
    const { trigger, debounceSec, severity, sound } = inputRule.rule;
    reset({ trigger, debounceSec: String(debounceSec), severity, sound });
    setTarget(inputRule);
  }

  async function saveRule(values: AlarmRuleFormOutput): Promise<void> {
    if (!target) {
      return;
    }
    const rule = { inputIndex: target.channel.index, ...values };
    const request = updateAlarmRules({ serial, alarmRuleUpdateList: [rule] });
    await reportOutcome(request, {
      success: translate('alarms.rules.saved', { label: target.channel.label }),
      failure: translate('alarms.rules.saveFailed'),
    });
    const { data: rules } = await request;
    if (rules) {
      dispatch(api.util.updateQueryData('listAlarmRules', { serial }, () => rules));
      setTarget(null);
    }
  }

  return {
    target,
    control,
    isDirty,
    isSubmitting,
    openEditor,
    closeEditor: () => setTarget(null),
    submitRule: handleSubmit(saveRule),
  };
}
