import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { PendingNetConfig } from '@/api';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { playHaptic } from '@/components/haptics';
import type { IconName } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { ScrollScreen } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing, type Tone } from '@/constants/theme';
import { useIsLive } from '@/hooks/use-connection';
import type { NetConfigForm } from '@/hooks/use-net-config-form';
import { useNetConfigProgress, type NetConfigOutcome } from '@/hooks/use-net-config-progress';
import { translate } from '@/lang';

import { StepHeader } from './step-header';
import { OfflineBanner } from '../connection/offline-banner';

const OUTCOME_SYMBOLS: Record<NetConfigOutcome, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'access-point', tone: 'primary' },
  confirmed: { icon: 'check', tone: 'success' },
  timeout: { icon: 'timer-alert-outline', tone: 'warning' },
  unknown: { icon: 'cloud-off-outline', tone: 'neutral' },
};

interface ProgressStepProps {
  serial: string;
  request: PendingNetConfig;
  form: NetConfigForm;
  onFinish: () => void;
}

function RetryActions({ form }: { form: NetConfigForm }): ReactElement {
  const isLive = useIsLive();
  return (
    <>
      <Button
        label={translate('common.retry')}
        isLoading={form.isSubmitting}
        disabled={!isLive}
        onPress={form.submitConfig}
      />
      <Button
        label={translate('setup.wireless.editDetails')}
        variant="secondary"
        onPress={() => form.showStep('credentials')}
      />
    </>
  );
}

export function ProgressStep({ serial, request, form, onFinish }: ProgressStepProps): ReactElement {
  const { outcome, ssid, progress, remainingSec } = useNetConfigProgress(serial, request);
  const title = translate(`setup.wireless.${outcome}.title`);

  useEffect(() => {
    if (outcome !== 'pending') {
      playHaptic(outcome === 'confirmed' ? 'success' : 'warning');
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [outcome, title]);

  return (
    <ScrollScreen
      footer={
        <>
          {outcome === 'confirmed' && (
            <Button label={translate('common.done')} onPress={onFinish} />
          )}
          {outcome === 'timeout' && <RetryActions form={form} />}
        </>
      }
    >
      <StepHeader step={3} />
      <OfflineBanner />
      <Card>
        <EmptyState
          {...OUTCOME_SYMBOLS[outcome]}
          title={title}
          message={translate(`setup.wireless.${outcome}.message`, { ssid })}
        />
        {outcome === 'pending' && (
          <>
            <ProgressBar progress={progress} label={translate('setup.wireless.progress')} />
            <Text variant="caption" color="textSecondary" style={styles.remaining}>
              {translate('setup.wireless.remaining', { seconds: remainingSec })}
            </Text>
          </>
        )}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  remaining: { paddingTop: spacing.sm, textAlign: 'center' },
});
