import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HeaderButton } from '@/components/header-button';
import { LargeTitle } from '@/components/large-title';
import { useIsLive, useIsOffline } from '@/hooks/use-connection';
import { useAppSelector } from '@/hooks/use-store';
import { translate } from '@/lang';
import { selectDeviceCount, selectOnlineDeviceCount } from '@/store/devices/list-selectors';

function formatPresence(onlineCount: number, offlineCount: number): string {
  return [
    onlineCount > 0 && translate('devices.summary.online', { count: onlineCount }),
    offlineCount > 0 && translate('devices.summary.offline', { count: offlineCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function DeviceListTitle(): ReactElement {
  const navigation = useNavigation();
  const isLive = useIsLive();
  const isOffline = useIsOffline();
  const count = useAppSelector(selectDeviceCount);
  const onlineCount = useAppSelector(selectOnlineDeviceCount);
  // The empty state has its own Add button.
  if (count === 0) {
    return <LargeTitle title={translate('devices.title')} />;
  }
  return (
    <LargeTitle
      title={translate('devices.title')}
      subtitle={
        isLive
          ? formatPresence(onlineCount, count - onlineCount)
          : translate('devices.summary.total', { count })
      }
      action={
        <HeaderButton
          isPrimary
          icon="plus"
          label={translate('devices.add')}
          disabled={isOffline}
          onPress={() => navigation.navigate('AddDevice')}
        />
      }
    />
  );
}
