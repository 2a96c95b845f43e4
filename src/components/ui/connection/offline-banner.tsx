import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '@/components/banner';
import { useIsOffline } from '@/hooks/use-connection';
import { useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { translate } from '@/lang';
import { formatTimestamp } from '@/lang/time';
import { selectLastSyncedAtMs } from '@/store/connection/selectors';

function LastSyncedBanner(): ReactElement {
  const lastSyncedAtMs = useAppSelector(selectLastSyncedAtMs);
  const today = useToday();
  const message =
    lastSyncedAtMs === null
      ? translate('connection.neverSynced')
      : translate('connection.lastSynced', { time: formatTimestamp(lastSyncedAtMs, today) });
  return (
    <Banner
      icon="cloud-off-outline"
      message={message}
      detail={translate('connection.reconnecting')}
    />
  );
}

export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const isOffline = useIsOffline();
  return isOffline ? (
    <View style={style}>
      <LastSyncedBanner />
    </View>
  ) : null;
}
