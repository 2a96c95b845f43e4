import type { ReactElement } from 'react';

import type { DiscardGuard } from '@/hooks/use-discard-guard';
import { translate } from '@/lang';

import { ConfirmationSheet } from './confirmation-sheet';

export function DiscardSheet(guard: DiscardGuard): ReactElement {
  return (
    <ConfirmationSheet
      {...guard}
      icon="pencil-off-outline"
      isDestructive
      title={translate('common.discard.title')}
      message={translate('common.discard.message')}
      confirmLabel={translate('common.discard.confirm')}
      cancelLabel={translate('common.discard.cancel')}
    />
  );
}
