import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { AlarmRule, Channel } from '@/api';
import { Banner } from '@/components/banner';
import { FormSheet } from '@/components/form-sheet';
import { getStateText } from '@/constants/channels';
import type { AlarmRuleEditor } from '@/hooks/use-alarm-rule-editor';
import type { InputRule } from '@/hooks/use-alarm-rules';
import { useChannelState } from '@/hooks/use-channel-state';
import { translate } from '@/lang';
import { formatChannelNumber } from '@/lang/channel';
import { alarmRuleFormSchema } from '@/validation/alarm-rule';

import { DebounceField, SeverityField, SoundField, TriggerField } from './alarm-rule-fields';
import { formatRuleSentence } from './rule-sentence';

/** `on` and `off` are levels, so a new rule fires for an input that is already in that state. */
function CurrentStateWarning({
  channel,
  rule,
  trigger,
}: InputRule & Pick<AlarmRule, 'trigger'>): ReactElement | null {
  const { isOn, isLive } = useChannelState(channel);
  if (!isLive || isOn === null || trigger === rule.trigger) {
    return null;
  }
  const stateText = getStateText(channel, isOn);
  return trigger === (isOn ? 'on' : 'off') ? (
    <Banner
      icon="alert-outline"
      message={translate('alarms.rules.alreadyInState', { stateText })}
    />
  ) : null;
}

/** The edited rule as a sentence, or only the input's number while `values` is invalid. */
function formatDraft(values: unknown, channel: Channel): string {
  const { data: rule } = alarmRuleFormSchema.safeParse(values);
  return rule ? formatRuleSentence(rule, channel) : formatChannelNumber(channel);
}

export function AlarmRuleSheet({ editor }: { editor: AlarmRuleEditor }): ReactElement {
  const { target, control } = editor;
  const values = useWatch({ control });
  const { trigger = 'none' } = values;

  return (
    <FormSheet
      isOpen={target !== null}
      onClose={editor.closeEditor}
      title={target?.channel.label ?? ''}
      subtitle={target ? formatDraft(values, target.channel) : undefined}
      submitLabel={translate('common.save')}
      onSubmit={editor.submitRule}
      isDirty={editor.isDirty}
      isSubmitting={editor.isSubmitting}
    >
      {target && <TriggerField control={control} channel={target.channel} />}
      {target && trigger !== 'none' && (
        <>
          <CurrentStateWarning {...target} trigger={trigger} />
          <DebounceField control={control} />
          <SeverityField control={control} />
          <SoundField control={control} />
        </>
      )}
    </FormSheet>
  );
}
