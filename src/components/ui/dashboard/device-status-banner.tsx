import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useIsLive } from '@/hooks/use-connection';
import { useDevice } from '@/hooks/use-device';
import { useToday } from '@/hooks/use-today';
import { translate } from '@/lang';
import { formatTimestamp } from '@/lang/time';

import { OfflineBanner } from '../connection/offline-banner';

/** Says why the dashboard is grey: the phone is offline, or the device is. */
export function DeviceStatusBanner({ serial }: { serial: string }): ReactElement | null {
  const isLive = useIsLive();
  const today = useToday();
  const device = useDevice(serial);
  if (!isLive) {
    return <OfflineBanner />;
  }
  if (!device || device.online) {
    return null;
  }
  if (device.lastSeenAt === null) {
    return (
      <Banner
        tone="primary"
        icon="lan-pending"
        message={translate('dashboard.neverConnected.message')}
        detail={translate('dashboard.neverConnected.detail')}
      />
    );
  }
  const time = formatTimestamp(device.lastSeenAt, today);
  return <Banner icon="lan-disconnect" message={translate('dashboard.deviceOffline', { time })} />;
}
