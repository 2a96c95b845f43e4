import { useState, type ReactElement } from 'react';

import { useLazyGetDeletionPreviewQuery, type DeviceSummary } from '@/api';
import { Banner } from '@/components/banner';
import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Spinner } from '@/components/spinner';
import { useAccountActions } from '@/hooks/use-account-actions';
import { useIsLive } from '@/hooks/use-connection';
import { useFailureToast } from '@/hooks/use-failure-toast';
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
  const showFailure = useFailureToast();
  const { deleteAccount, isDeleting } = useAccountActions();
  const [fetchPreview, { data: preview, isFetching }] = useLazyGetDeletionPreviewQuery();
  const [isConfirming, setIsConfirming] = useState(false);

  // Deletion is offered only together with the current list of the devices that it removes.
  async function openConfirmation(): Promise<void> {
    const { error } = await fetchPreview();
    if (error) {
      showFailure(translate('account.delete.failed'), error);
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
