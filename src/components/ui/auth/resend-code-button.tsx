import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { spacing } from '@/constants/theme';
import { useSignIn } from '@/hooks/use-sign-in';
import { translate } from '@/lang';

const RESEND_DELAY_SEC = 30;

/** Counts on the wall clock, because timers stop while the user is in their mail app. */
function useCountdown(durationSec: number): [remainingSec: number, restart: () => void] {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [remainingSec, setRemainingSec] = useState(durationSec);

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSec = Math.round(Math.abs(Date.now() - startedAtMs) / 1000);
      setRemainingSec(Math.max(durationSec - elapsedSec, 0));
    }, 1000);
    return () => clearInterval(timer);
  }, [startedAtMs, durationSec]);

  function restartCountdown(): void {
    setStartedAtMs(Date.now());
    setRemainingSec(durationSec);
  }

  return [remainingSec, restartCountdown];
}

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { requestCode } = useSignIn();
  const showToast = useToast();
  const [remainingSec, restartCountdown] = useCountdown(RESEND_DELAY_SEC);
  const [isSending, setIsSending] = useState(false);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    if (await requestCode(email)) {
      restartCountdown();
      showToast({ title: translate('auth.code.resent'), detail: email, icon: 'email-outline' });
    }
    setIsSending(false);
  }

  if (remainingSec > 0) {
    return (
      <Text variant="callout" color="textSecondary" style={styles.countdown}>
        {translate('auth.code.resendLater', { seconds: remainingSec })}
      </Text>
    );
  }
  return (
    <Button
      variant="text"
      label={translate('auth.code.resend')}
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, textAlign: 'center' },
});
