import type { ReactElement } from 'react';

import { OwnerGate } from '@/components/ui/device-settings/owner-gate';
import { WirelessSetupSteps } from '@/components/ui/wireless-setup/wireless-setup-steps';
import { useScreenTitle } from '@/hooks/use-screen-title';
import { translate } from '@/lang';

import type { RootScreenProps } from '../routes';

export function WirelessSetupScreen({
  route,
  navigation,
}: RootScreenProps<'WirelessSetup'>): ReactElement {
  const { serial, isNewDevice } = route.params;
  useScreenTitle(translate('setup.wireless.title'));

  function finishSetup(): void {
    if (isNewDevice) {
      navigation.replace('DeviceDashboard', { serial });
    } else {
      navigation.goBack();
    }
  }

  return (
    <OwnerGate serial={serial}>
      {(device) => <WirelessSetupSteps device={device} onFinish={finishSetup} />}
    </OwnerGate>
  );
}
