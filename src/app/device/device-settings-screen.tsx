import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/screen';
import { OfflineBanner } from '@/components/ui/connection/offline-banner';
import { DeviceNameSection } from '@/components/ui/device-settings/device-name-section';
import { ModuleInfoSection } from '@/components/ui/device-settings/module-info-section';
import { OwnerGate } from '@/components/ui/device-settings/owner-gate';
import { RemoveDeviceSection } from '@/components/ui/device-settings/remove-device-section';
import { SetupLinksSection } from '@/components/ui/device-settings/setup-links-section';
import { useScreenTitle } from '@/hooks/use-screen-title';
import { translate } from '@/lang';

import type { RootScreenProps } from '../routes';

export function DeviceSettingsScreen({ route }: RootScreenProps<'DeviceSettings'>): ReactElement {
  useScreenTitle(translate('setup.settings.title'));
  return (
    <OwnerGate serial={route.params.serial}>
      {(device) => (
        <ScrollScreen>
          <OfflineBanner />
          <DeviceNameSection device={device} />
          <SetupLinksSection device={device} />
          <ModuleInfoSection device={device} />
          <RemoveDeviceSection device={device} />
        </ScrollScreen>
      )}
    </OwnerGate>
  );
}
