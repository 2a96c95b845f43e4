import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/api';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useDevice, useDeviceStatus } from '@/hooks/use-device';
import { useToday } from '@/hooks/use-today';
import { translate } from '@/lang';
import { formatTimestamp } from '@/lang/time';
import type { DeviceStatus } from '@/store/devices/selectors';

import { IndicatorGrid } from './indicator-grid';
import { StatusDot } from './status-dot';

function formatSubtitle(
  { effectiveRole, lastSeenAt }: Device,
  status: DeviceStatus,
  today: number,
): string {
  const time = lastSeenAt === null ? '' : formatTimestamp(lastSeenAt, today);
  return `${translate(`common.role.${effectiveRole}`)} · ${translate(`devices.lastReport.${status}`, { time })}`;
}

export function DeviceCard({ serial }: { serial: string }): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const device = useDevice(serial);
  const status = useDeviceStatus(serial);
  if (!device) {
    return null;
  }
  const isOnline = status === 'online';
  const subtitle = formatSubtitle(device, status, today);
  const alarmText =
    device.activeAlarmCount > 0
      ? translate('devices.alarmCount', { count: device.activeAlarmCount })
      : null;
  const statusText =
    isOnline || status === 'unknown' ? translate(`devices.status.${status}`) : null;

  return (
    <Card
      testID={`device-card-${serial}`}
      aria-label={[device.name, statusText, alarmText, subtitle].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('DeviceDashboard', { serial })}
      style={styles.card}
    >
      <View>
        <View style={styles.header}>
          <View style={styles.title}>
            <StatusDot isOnline={isOnline} />
            <Text
              variant="headline"
              color={status === 'unknown' ? 'textSecondary' : 'text'}
              style={styles.name}
            >
              {device.name}
            </Text>
          </View>
          {alarmText !== null && (
            <Chip
              icon="bell-ring"
              label={alarmText}
              tone={status === 'unknown' ? 'neutral' : 'error'}
            />
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <IndicatorGrid device={device} isLive={isOnline} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md, paddingVertical: 14 },
  // The chip wraps below a name that leaves no room for it.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 28,
  },
  name: { flexShrink: 1 },
});
