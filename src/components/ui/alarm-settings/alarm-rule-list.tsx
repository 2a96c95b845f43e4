import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/screen';
import { Section } from '@/components/section';
import { OfflineBanner } from '@/components/ui/connection/offline-banner';
import { UnloadedScreen } from '@/components/ui/device-settings/unloaded-screen';
import { useAlarmRuleEditor } from '@/hooks/use-alarm-rule-editor';
import { useAlarmRules } from '@/hooks/use-alarm-rules';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';

import { AlarmRuleRow } from './alarm-rule-row';
import { AlarmRuleSheet } from './alarm-rule-sheet';
import { ConfirmationBanner } from './confirmation-banner';

export function AlarmRuleList({ serial }: { serial: string }): ReactElement {
  const isLive = useIsLive();
  const { inputRules, error, refetch } = useAlarmRules(serial);
  const editor = useAlarmRuleEditor(serial);

  if (!inputRules) {
    return <UnloadedScreen error={error} onRetry={refetch} />;
  }
  return (
    <ScrollScreen onRefresh={refetch}>
      {isLive ? <ConfirmationBanner serial={serial} /> : <OfflineBanner />}
      <Section title={translate('common.inputs')} footer={translate('alarms.rules.footer')}>
        {inputRules.map((inputRule) => (
          <AlarmRuleRow
            key={inputRule.channel.index}
            {...inputRule}
            isEditable={isLive}
            onPress={() => editor.openEditor(inputRule)}
          />
        ))}
      </Section>
      <AlarmRuleSheet editor={editor} />
    </ScrollScreen>
  );
}
