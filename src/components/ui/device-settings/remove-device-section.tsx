import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/confirmation-sheet';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useIsLive } from '@/hooks/use-connection';
import { useDeviceActions } from '@/hooks/use-device-actions';
import { translate } from '@/lang';
import type { DeviceDetails } from '@/store/devices/slice';

export function RemoveDeviceSection({ device }: { device: DeviceDetails }): ReactElement {
  const isLive = useIsLive();
  const { removeDevice, isRemoving } = useDeviceActions(device);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Section>
      <ListRow
        icon="trash-can-outline"
        title={translate('setup.settings.remove')}
        isDestructive
        disabled={!isLive}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={removeDevice}
        icon="trash-can-outline"
        isDestructive
        isLoading={isRemoving}
        title={translate('setup.settings.removeTitle', { name: device.name })}
        message={translate('setup.settings.removeMessage')}
        confirmLabel={translate('setup.settings.remove')}
      />
    </Section>
  );
}
