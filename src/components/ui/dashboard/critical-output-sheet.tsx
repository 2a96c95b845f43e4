import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { getStateText } from '@/constants/channels';
import type { SwitchRequest } from '@/hooks/use-output-switching';
import { translate } from '@/lang';

interface CriticalOutputSheetProps {
  deviceName: string;
  request: SwitchRequest | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function CriticalOutputSheet({
  deviceName,
  request,
  onConfirm,
  onClose,
}: CriticalOutputSheetProps): ReactElement {
  const values = request
    ? {
        device: deviceName,
        index: request.channel.index,
        label: request.channel.label,
        state: getStateText(request.channel, request.value),
      }
    : undefined;
  return (
    <ConfirmationSheet
      isOpen={request !== null}
      icon="shield-alert-outline"
      title={translate('dashboard.confirm.title', values)}
      message={translate('dashboard.confirm.message', values)}
      confirmLabel={translate('dashboard.confirm.action', values)}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
