import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { translate } from '@/lang';
import type { DeviceDetails } from '@/store/devices/slice';

import { describeNetwork } from './describe-network';

export function ModuleInfoSection({ device }: { device: DeviceDetails }): ReactElement {
  return (
    <Section title={translate('setup.settings.about')}>
      <ListRow title={translate('setup.add.serial')} value={device.serial} />
      <ListRow
        title={translate('setup.settings.firmware')}
        value={device.firmware ?? translate('setup.settings.notReported')}
      />
      {/* A bridge has to report a netType, but does not know its host's network. */}
      {device.supportsWirelessSetup && (
        <ListRow title={translate('setup.settings.network')} value={describeNetwork(device)} />
      )}
    </Section>
  );
}
