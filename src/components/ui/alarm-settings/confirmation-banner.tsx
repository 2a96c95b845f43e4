import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useDevice } from '@/hooks/use-device';
import { translate } from '@/lang';

/** Says whether the device has confirmed the saved rules. */
export function ConfirmationBanner({ serial }: { serial: string }): ReactElement {
  const device = useDevice(serial);
  if (device?.isConfigConfirmed) {
    return (
      <Banner
        tone="success"
        icon="check-circle-outline"
        message={translate('alarms.rules.confirmed')}
      />
    );
  }
  return (
    <Banner
      icon="timer-sand"
      message={translate('alarms.rules.unconfirmed')}
      detail={translate(
        device?.online ? 'alarms.rules.unconfirmedDetail' : 'alarms.rules.unconfirmedOffline',
      )}
    />
  );
}
