import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { Invitation } from '@/api';
import { FormSheet } from '@/components/form-sheet';
import { FormTextField } from '@/components/form-text-field';
import { useMemberActions } from '@/hooks/use-member-actions';
import { translate } from '@/lang';
import { INVITATION_ROLES, invitationSchema } from '@/validation/invitation';

import { RoleOptions } from './role-options';

interface InviteSheetProps {
  serial: string;
  isOpen: boolean;
  onClose: () => void;
}

export function InviteSheet({ serial, isOpen, onClose }: InviteSheetProps): ReactElement {
  const { inviteMember } = useMemberActions(serial);
  const { control, formState, handleSubmit, reset } = useForm<Invitation>({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: 'viewer' },
  });
  const { field: roleField } = useController({ control, name: 'role' });

  function closeSheet(): void {
    onClose();
    reset();
  }

  const submitInvitation = handleSubmit(async (invitation) => {
    if (await inviteMember(invitation)) {
      closeSheet();
    }
  });

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={translate('members.invite.title')}
      subtitle={translate('members.invite.subtitle')}
      submitLabel={translate('members.invite.submit')}
      onSubmit={submitInvitation}
      isDirty={formState.dirtyFields.email === true}
      isSubmitting={formState.isSubmitting}
    >
      <FormTextField
        control={control}
        name="email"
        label={translate('members.invite.email')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        enterKeyHint="done"
      />
      <RoleOptions
        roles={INVITATION_ROLES}
        selectedRole={roleField.value}
        onSelect={roleField.onChange}
      />
    </FormSheet>
  );
}
