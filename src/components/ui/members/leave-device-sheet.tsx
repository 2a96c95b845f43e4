import type { ReactElement } from 'react';

import type { DeviceSummary } from '@/api';
import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { useLeaveDevice } from '@/hooks/use-leave-device';
import { translate } from '@/lang';

interface LeaveDeviceSheetProps {
  userId: string;
  /** Null closes the sheet. */
  device: DeviceSummary | null;
  onClose: () => void;
}

export function LeaveDeviceSheet({ userId, device, onClose }: LeaveDeviceSheetProps): ReactElement {
  const { leaveDevice, isLeaving } = useLeaveDevice(userId);

  async function confirmLeaving(): Promise<void> {
    if (device && (await leaveDevice(device))) {
      onClose();
    }
  }

  return (
    <ConfirmationSheet
      isOpen={device !== null}
      onClose={onClose}
      onConfirm={confirmLeaving}
      icon="exit-to-app"
      isDestructive
      isLoading={isLeaving}
      title={translate('members.leave.title', { deviceName: device?.name ?? '' })}
      message={translate('members.leave.message')}
      confirmLabel={translate('members.leave.action')}
    />
  );
}
