import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import {
  alarmRuleFormSchema,
  type AlarmRuleFormInput,
  type AlarmRuleFormOutput,
} from '@/validation/alarm-rule';

import { useSaveAlarmRule, type InputRule } from './use-alarm-rules';

export type AlarmRuleControl = Control<AlarmRuleFormInput, unknown, AlarmRuleFormOutput>;

export interface AlarmRuleEditor {
  /** The input being edited, with its rule as last saved. Null while the editor is closed. */
  target: InputRule | null;
  control: AlarmRuleControl;
  isSaving: boolean;
  isConfirmingDiscard: boolean;
  openEditor: (target: InputRule) => void;
  saveRule: () => Promise<void>;
  /** Asks first if there are unsaved changes. */
  requestClose: () => void;
  closeEditor: () => void;
  resumeEditing: () => void;
}

export function useAlarmRuleEditor(serial: string): AlarmRuleEditor {
  const saveAlarmRule = useSaveAlarmRule(serial);
  const [target, setTarget] = useState<InputRule | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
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

  function closeEditor(): void {
    setTarget(null);
    setIsConfirmingDiscard(false);
  }

  const saveRule = handleSubmit(async (values) => {
    if (target && (await saveAlarmRule({ inputIndex: target.channel.index, ...values }))) {
      closeEditor();
    }
  });

  return {
    target,
    control,
    isSaving: isSubmitting,
    isConfirmingDiscard,
    openEditor,
    saveRule,
    requestClose: isDirty ? () => setIsConfirmingDiscard(true) : closeEditor,
    closeEditor,
    resumeEditing: () => setIsConfirmingDiscard(false),
  };
}
