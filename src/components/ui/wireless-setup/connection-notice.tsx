import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useIsLive } from '@/hooks/use-connection';
import { useDevice } from '@/hooks/use-device';
import { translate } from '@/lang';

import { OfflineBanner } from '../connection/offline-banner';

/** Says why new settings cannot reach the device: the phone or the device is offline. */
export function ConnectionNotice({ serial }: { serial: string }): ReactElement {
  const isLive = useIsLive();
  const device = useDevice(serial);
  if (isLive && !device?.online) {
    return (
      <Banner
        icon="lan-disconnect"
        message={translate('setup.wireless.deviceOffline')}
        detail={translate('setup.wireless.deviceOfflineDetail')}
      />
    );
  }
  return <OfflineBanner />;
}
