import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { ScrollScreen } from '@/components/screen';
import { useDeviceDetails } from '@/hooks/use-device';
import { translate } from '@/lang';
import type { DeviceDetails } from '@/store/devices/slice';

interface OwnerGateProps {
  serial: string;
  children: (device: DeviceDetails) => ReactElement;
}

/** Renders an owner's screen for as long as the user's assigned role is owner. */
export function OwnerGate({ serial, children }: OwnerGateProps): ReactElement | null {
  const device = useDeviceDetails(serial);
  if (!device) {
    return null;
  }
  if (device.assignedRole === 'owner') {
    return children(device);
  }
  return (
    <ScrollScreen>
      <EmptyState
        icon="lock-outline"
        title={translate('setup.ownerOnly.title')}
        message={translate('setup.ownerOnly.message')}
      />
    </ScrollScreen>
  );
}
