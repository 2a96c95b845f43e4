import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { AuthLayout } from '@/components/ui/auth/auth-layout';
import { useSignIn } from '@/hooks/use-sign-in';
import { translate } from '@/lang';
import { emailFormSchema } from '@/validation/sign-in';

import type { RootScreenProps } from '../routes';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { requestCode } = useSignIn();
  const {
    control,
    handleSubmit,
    formState: { isSubmitting },
  } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    if (await requestCode(email)) {
      navigation.navigate('VerifyCode', { email });
    }
  });

  return (
    <AuthLayout title={translate('auth.appName')} message={translate('auth.tagline')}>
      <FormTextField
        control={control}
        name="email"
        label={translate('auth.email.label')}
        placeholder={translate('auth.email.placeholder')}
        hint={translate('auth.email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={isSubmitting ? undefined : submitEmail}
      />
      <Button
        label={translate('auth.email.submit')}
        isLoading={isSubmitting}
        onPress={submitEmail}
      />
    </AuthLayout>
  );
}
