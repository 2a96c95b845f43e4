import { useLayoutEffect, type ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { ErrorState } from '@/components/error-state';
import { LoadingState } from '@/components/loading-state';
import { ScrollScreen } from '@/components/screen';
import { Section } from '@/components/section';
import { AlarmRuleRow } from '@/components/ui/alarm-settings/alarm-rule-row';
import { AlarmRuleSheet } from '@/components/ui/alarm-settings/alarm-rule-sheet';
import { ConfirmationBanner } from '@/components/ui/alarm-settings/confirmation-banner';
import { OfflineBanner } from '@/components/ui/connection/offline-banner';
import { useAlarmRuleEditor } from '@/hooks/use-alarm-rule-editor';
import { useAlarmRules } from '@/hooks/use-alarm-rules';
import { useIsLive } from '@/hooks/use-connection';
import { useDeviceDetails } from '@/hooks/use-device';
import { translate } from '@/lang';

import type { RootScreenProps } from '../routes';

export function AlarmSettingsScreen({
  route,
  navigation,
}: RootScreenProps<'AlarmSettings'>): ReactElement {
  const { serial } = route.params;
  const isLive = useIsLive();
  const isOwner = useDeviceDetails(serial)?.assignedRole === 'owner';
  const { inputRules, error, refetch } = useAlarmRules(serial);
  const editor = useAlarmRuleEditor(serial);

  useLayoutEffect(() => {
    navigation.setOptions({ title: translate('alarms.rules.title') });
  }, [navigation]);

  if (!inputRules) {
    return (
      <ScrollScreen>
        {error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen onRefresh={refetch}>
      {isLive ? <ConfirmationBanner serial={serial} /> : <OfflineBanner />}
      <Section title={translate('common.inputs')} footer={translate('alarms.rules.footer')}>
        {inputRules.map((inputRule) => (
          <AlarmRuleRow
            key={inputRule.channel.index}
            {...inputRule}
            isEditable={isLive && isOwner}
            onPress={() => editor.openEditor(inputRule)}
          />
        ))}
      </Section>
      <AlarmRuleSheet editor={editor} />
    </ScrollScreen>
  );
}
