import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { usePermissionSheet } from '@/hooks/use-permission-sheet';
import { translate } from '@/lang';

/** Says why notifications are needed before the system's prompt, which iOS shows only once. */
export function PermissionSheet(): ReactElement {
  const { isOpen, requestPermission, declineRequest } = usePermissionSheet();
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      icon="bell-ring-outline"
      tone="primary"
      title={translate('alarms.permission.title')}
      message={translate('alarms.permission.message')}
      confirmLabel={translate('alarms.permission.allow')}
      cancelLabel={translate('alarms.permission.decline')}
      onConfirm={requestPermission}
      onClose={declineRequest}
    />
  );
}
