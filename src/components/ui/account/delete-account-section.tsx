import { useState, type ReactElement } from 'react';

import { useLazyGetDeletionPreviewQuery, type DeviceSummary } from '@/api';
import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/banner';
import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Spinner } from '@/components/spinner';
import { useToast } from '@/components/toast';
import { useAccountActions } from '@/hooks/use-account-actions';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';

function OwnedDevicesNotice({ devices }: { devices: DeviceSummary[] }): ReactElement {
  if (devices.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon="information-outline"
        message={translate('account.delete.noOwnedDevices')}
      />
    );
  }
  return (
    <Banner
      tone="error"
      icon="alert-outline"
      message={translate('account.delete.ownedDevices', { count: devices.length })}
      detail={devices.map(({ name }) => name).join(', ')}
    />
  );
}

export function DeleteAccountSection(): ReactElement {
  const isLive = useIsLive();
  const showToast = useToast();
  const { deleteAccount, isDeleting } = useAccountActions();
  const [fetchPreview, { data: preview, isFetching }] = useLazyGetDeletionPreviewQuery();
  const [isConfirming, setIsConfirming] = useState(false);

  // Deletion is offered only together with the current list of the devices that it removes.
  async function openConfirmation(): Promise<void> {
    const { error } = await fetchPreview();
    if (error) {
      showToast({
        icon: 'alert-circle-outline',
        title: translate('account.delete.failed'),
        detail: getErrorMessage(error),
      });
    } else {
      setIsConfirming(true);
    }
  }

  return (
    <Section>
      <ListRow
        icon="account-remove-outline"
        title={translate('account.delete.action')}
        trailing={isFetching && <Spinner />}
        isDestructive
        disabled={!isLive}
        onPress={openConfirmation}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={deleteAccount}
        icon="account-remove-outline"
        isDestructive
        isLoading={isDeleting}
        title={translate('account.delete.title')}
        message={translate('account.delete.message')}
        confirmLabel={translate('account.delete.action')}
      >
        {preview && <OwnedDevicesNotice devices={preview.solelyOwnedDevices} />}
      </ConfirmationSheet>
    </Section>
  );
}
