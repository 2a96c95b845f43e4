import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { AuthLayout } from '@/components/ui/auth/auth-layout';
import { useSignOut } from '@/hooks/use-session';
import { useSignIn } from '@/hooks/use-sign-in';
import { translate } from '@/lang';
import { DISPLAY_NAME_MAX_LENGTH, displayNameFormSchema } from '@/validation/display-name';

export function DisplayNameScreen(): ReactElement {
  const { saveDisplayName } = useSignIn();
  const signOut = useSignOut();
  const {
    control,
    handleSubmit,
    formState: { isSubmitting },
  } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: '' },
  });
  const submitName = handleSubmit((update) => saveDisplayName(update));

  return (
    <AuthLayout title={translate('auth.name.title')} message={translate('auth.name.message')}>
      <FormTextField
        control={control}
        name="displayName"
        label={translate('auth.name.label')}
        maxCharacters={DISPLAY_NAME_MAX_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      <Button label={translate('auth.name.submit')} isLoading={isSubmitting} onPress={submitName} />
      <Button variant="text" label={translate('auth.name.signOut')} onPress={signOut} />
    </AuthLayout>
  );
}
