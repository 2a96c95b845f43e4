import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { translate } from '@/lang';
import type { DeviceDetails } from '@/store/devices/slice';

export function SetupLinksSection({ device }: { device: DeviceDetails }): ReactElement {
  const navigation = useNavigation();
  const { serial, mode, pendingNetConfig, supportsWirelessSetup } = device;

  return (
    <Section title={translate('setup.settings.setup')}>
      <ListRow
        icon="label-outline"
        tone="primary"
        title={translate('channels.title')}
        subtitle={translate('setup.settings.channelsHint')}
        onPress={() => navigation.navigate('ChannelEditor', { serial })}
      />
      <ListRow
        icon="bell-cog-outline"
        tone="primary"
        title={translate('setup.settings.alarms')}
        subtitle={translate('setup.settings.alarmsHint')}
        onPress={() => navigation.navigate('AlarmSettings', { serial })}
      />
      <ListRow
        icon="account-multiple-outline"
        tone="primary"
        title={translate('members.title')}
        subtitle={translate('setup.settings.membersHint')}
        onPress={() => navigation.navigate('Members', { serial })}
      />
      <ListRow
        icon="swap-horizontal"
        tone="primary"
        title={translate('pairing.title')}
        subtitle={translate(`common.mode.${mode}`)}
        onPress={() => navigation.navigate('Pairing', { serial })}
      />
      {supportsWirelessSetup && (
        <ListRow
          icon="wifi"
          tone="primary"
          title={translate('setup.wireless.title')}
          subtitle={
            pendingNetConfig
              ? translate('setup.settings.wirelessPending', { ssid: pendingNetConfig.ssid })
              : translate('setup.settings.wirelessHint')
          }
          onPress={() => navigation.navigate('WirelessSetup', { serial })}
        />
      )}
    </Section>
  );
}
