import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { AuthLayout } from '@/components/ui/auth/auth-layout';
import { ResendCodeButton } from '@/components/ui/auth/resend-code-button';
import { spacing, typography } from '@/constants/theme';
import { useSignIn } from '@/hooks/use-sign-in';
import { translate } from '@/lang';
import { codeFormSchema } from '@/validation/sign-in';

import type { RootScreenProps } from '../routes';

export function VerifyCodeScreen({ route }: RootScreenProps<'VerifyCode'>): ReactElement {
  const { email } = route.params;
  const { verifyCode } = useSignIn();
  const {
    control,
    handleSubmit,
    formState: { isSubmitting },
  } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });

  // A code is valid once, so a second request for it would report a failure.
  function submitCode(): void {
    if (!isSubmitting) {
      void handleSubmit(({ code }) => verifyCode({ email, code }))();
    }
  }

  function submitIfComplete(code: string): void {
    if (codeFormSchema.safeParse({ code }).success) {
      submitCode();
    }
  }

  return (
    <AuthLayout message={translate('auth.code.message', { email })}>
      <FormTextField
        control={control}
        name="code"
        label={translate('auth.code.label')}
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onChangeText={submitIfComplete}
        onSubmitEditing={submitCode}
        style={styles.code}
      />
      <Button label={translate('auth.code.submit')} isLoading={isSubmitting} onPress={submitCode} />
      <ResendCodeButton email={email} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
