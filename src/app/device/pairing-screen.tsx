import type { ReactElement } from 'react';

import { OwnerGate } from '@/components/ui/device-settings/owner-gate';
import { PairingEditor } from '@/components/ui/pairing/pairing-editor';
import { useScreenTitle } from '@/hooks/use-screen-title';
import { translate } from '@/lang';

import type { RootScreenProps } from '../routes';

export function PairingScreen({ route }: RootScreenProps<'Pairing'>): ReactElement {
  useScreenTitle(translate('pairing.title'));
  return (
    <OwnerGate serial={route.params.serial}>
      {(device) => <PairingEditor device={device} />}
    </OwnerGate>
  );
}
