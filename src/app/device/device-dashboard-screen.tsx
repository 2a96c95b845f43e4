import { useLayoutEffect, useState, type ReactElement } from 'react';

import type { Channel } from '@/api';
import { ScrollScreen } from '@/components/screen';
import { ChannelDetailSheet } from '@/components/ui/channel-detail/channel-detail-sheet';
import { ChannelLists } from '@/components/ui/dashboard/channel-lists';
import { ChannelLoadStatus } from '@/components/ui/dashboard/channel-load-status';
import { CriticalOutputSheet } from '@/components/ui/dashboard/critical-output-sheet';
import { DashboardLinks } from '@/components/ui/dashboard/dashboard-links';
import { DeviceStatusBanner } from '@/components/ui/dashboard/device-status-banner';
import { StatusCard } from '@/components/ui/dashboard/status-card';
import { typography } from '@/constants/theme';
import { useChannels } from '@/hooks/use-channels';
import { useDeviceDetails } from '@/hooks/use-device';
import { useOutputSwitching } from '@/hooks/use-output-switching';
import { useAppDispatch } from '@/hooks/use-store';
import { refreshDevices } from '@/store/devices/thunks';

import type { RootScreenProps } from '../routes';

export function DeviceDashboardScreen({
  navigation,
  route,
}: RootScreenProps<'DeviceDashboard'>): ReactElement {
  const { serial } = route.params;
  const dispatch = useAppDispatch();
  const deviceName = useDeviceDetails(serial)?.name ?? '';
  const { channels, error, refetch } = useChannels(serial);
  const { unconfirmedRequest, requestSwitch, confirmSwitch, cancelSwitch } = useOutputSwitching();
  const [detailChannel, setDetailChannel] = useState<Channel | null>(null);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: deviceName,
      // Smaller than other titles, because it shares the header with four buttons.
      headerTitleStyle: {
        fontSize: typography.headline.fontSize,
        fontWeight: typography.title.fontWeight,
      },
      headerRight: () => <DashboardLinks serial={serial} />,
    });
  }, [navigation, deviceName, serial]);

  function refreshDashboard(): Promise<unknown> {
    return Promise.all([dispatch(refreshDevices()), refetch()]);
  }

  return (
    <>
      <ScrollScreen onRefresh={refreshDashboard}>
        <DeviceStatusBanner serial={serial} />
        <StatusCard serial={serial} />
        <ChannelLoadStatus
          hasChannels={channels !== undefined}
          error={error}
          onRetry={refreshDashboard}
        />
        {channels && (
          <ChannelLists
            serial={serial}
            channels={channels}
            onPress={setDetailChannel}
            onSwitch={requestSwitch}
          />
        )}
      </ScrollScreen>
      <CriticalOutputSheet
        deviceName={deviceName}
        request={unconfirmedRequest}
        onConfirm={confirmSwitch}
        onClose={cancelSwitch}
      />
      <ChannelDetailSheet
        serial={serial}
        channel={detailChannel}
        onClose={() => setDetailChannel(null)}
      />
    </>
  );
}
