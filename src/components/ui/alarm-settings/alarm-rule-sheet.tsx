import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { AlarmRule } from '@/api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChannelTile } from '@/components/channel-tile';
import { DiscardSheet } from '@/components/discard-sheet';
import { Sheet } from '@/components/sheet';
import { isChannelOn } from '@/constants/channels';
import type { AlarmRuleEditor } from '@/hooks/use-alarm-rule-editor';
import type { InputRule } from '@/hooks/use-alarm-rules';
import { useIsLive } from '@/hooks/use-connection';
import { useDevice } from '@/hooks/use-device';
import { translate } from '@/lang';
import { alarmRuleFormSchema } from '@/validation/alarm-rule';

import { DebounceField, SeverityField, SoundField, TriggerField } from './alarm-rule-fields';
import { formatRuleSentence } from './rule-sentence';

/** `on` and `off` are levels, so a new rule fires for an input that is already in that state. */
function CurrentStateWarning({
  channel,
  rule,
  trigger,
}: InputRule & Pick<AlarmRule, 'trigger'>): ReactElement | null {
  const device = useDevice(channel.deviceId);
  if (!device?.online || trigger === rule.trigger) {
    return null;
  }
  const isOn = isChannelOn(device.inputs, channel.index);
  const stateText = isOn ? channel.onText : channel.offText;
  return trigger === (isOn ? 'on' : 'off') ? (
    <Banner
      icon="alert-outline"
      message={translate('alarms.rules.alreadyInState', { stateText })}
    />
  ) : null;
}

export function AlarmRuleSheet({ editor }: { editor: AlarmRuleEditor }): ReactElement {
  const { target, control } = editor;
  const isLive = useIsLive();
  const values = useWatch({ control });
  const { trigger = 'none' } = values;
  const { data: draftRule } = alarmRuleFormSchema.safeParse(values);

  return (
    <>
      <Sheet
        isOpen={target !== null && !editor.isConfirmingDiscard}
        isDismissible={!editor.isSaving}
        onClose={editor.requestClose}
        title={target?.channel.label ?? ''}
        subtitle={target ? formatRuleSentence(draftRule ?? target.rule, target.channel) : undefined}
        leading={
          target && (
            <ChannelTile index={target.channel.index} color={target.channel.color} isActive />
          )
        }
        footer={
          <Button
            label={translate('common.save')}
            isLoading={editor.isSaving}
            disabled={!isLive}
            onPress={editor.saveRule}
          />
        }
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
        {!isLive && <Banner icon="cloud-off-outline" message={translate('common.offlineEdits')} />}
      </Sheet>
      <DiscardSheet
        isOpen={editor.isConfirmingDiscard}
        onConfirm={editor.closeEditor}
        onClose={editor.resumeEditing}
      />
    </>
  );
}
