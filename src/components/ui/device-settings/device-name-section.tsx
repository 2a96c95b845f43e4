import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { RenameSheet } from '@/components/rename-sheet';
import { Section } from '@/components/section';
import { useIsLive } from '@/hooks/use-connection';
import { useDeviceActions } from '@/hooks/use-device-actions';
import { translate } from '@/lang';
import type { DeviceDetails } from '@/store/devices/slice';
import { DEVICE_NAME_MAX_LENGTH } from '@/validation/device-claim';

export function DeviceNameSection({ device }: { device: DeviceDetails }): ReactElement {
  const isLive = useIsLive();
  const { renameDevice } = useDeviceActions(device);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Section>
      <ListRow
        icon="pencil-outline"
        tone="primary"
        title={translate('setup.settings.name')}
        value={device.name}
        disabled={!isLive}
        onPress={() => setIsRenaming(true)}
      />
      <RenameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={translate('setup.settings.renameTitle')}
        label={translate('setup.add.name')}
        hint={translate('setup.settings.renameHint')}
        autoComplete="off"
        currentName={device.name}
        maxCharacters={DEVICE_NAME_MAX_LENGTH}
        onSave={renameDevice}
      />
    </Section>
  );
}
