import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HeaderActions, HeaderButton } from '@/components/header-button';
import { useDeviceDetails } from '@/hooks/use-device';
import { translate } from '@/lang';

export function DashboardLinks({ serial }: { serial: string }): ReactElement {
  const navigation = useNavigation();
  const details = useDeviceDetails(serial);
  return (
    <HeaderActions>
      <HeaderButton
        icon="bell-outline"
        label={translate('dashboard.links.alarms')}
        badgeCount={details?.activeAlarmCount}
        onPress={() => navigation.navigate('DeviceAlarms', { serial })}
      />
      <HeaderButton
        icon="history"
        label={translate('dashboard.links.history')}
        onPress={() => navigation.navigate('History', { serial })}
      />
      {details?.assignedRole === 'owner' && (
        <HeaderButton
          icon="tune-variant"
          label={translate('dashboard.links.settings')}
          onPress={() => navigation.navigate('DeviceSettings', { serial })}
        />
      )}
    </HeaderActions>
  );
}
