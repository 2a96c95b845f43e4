import type { ReactElement } from 'react';

import type { DeviceSummary, Member } from '@/api';
import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { useMemberActions } from '@/hooks/use-member-actions';
import { translate } from '@/lang';

import { getMemberName } from './member-name';

interface RemoveMemberSheetProps {
  device: DeviceSummary;
  /** Undefined closes the sheet. */
  member: Member | undefined;
  onClose: () => void;
}

export function RemoveMemberSheet({
  device,
  member,
  onClose,
}: RemoveMemberSheetProps): ReactElement {
  const { removeMember, isSaving } = useMemberActions(device.serial);

  async function confirmRemoval(): Promise<void> {
    if (member && (await removeMember(member))) {
      onClose();
    }
  }

  return (
    <ConfirmationSheet
      isOpen={member !== undefined}
      onClose={onClose}
      onConfirm={confirmRemoval}
      icon="account-remove-outline"
      isDestructive
      isLoading={isSaving}
      title={translate('members.remove.title', { name: member ? getMemberName(member) : '' })}
      message={translate('members.remove.message', { deviceName: device.name })}
      confirmLabel={translate('members.remove.action')}
    />
  );
}
