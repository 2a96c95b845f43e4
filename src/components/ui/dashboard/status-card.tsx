import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useDevice, useDeviceStatus } from '@/hooks/use-device';
import { useToday } from '@/hooks/use-today';
import { translate } from '@/lang';
import { formatTimestampWithSeconds } from '@/lang/time';

import { IndicatorGrid } from '../devices/indicator-grid';
import { StatusDot } from '../devices/status-dot';

const HEADER_BUTTONS_WIDTH = 232;
const AVERAGE_TITLE_CHARACTER_WIDTH = 9.5;

/** The native header truncates its title and does not report that, so this is an estimate. */
function useIsTitleTruncated(title = ''): boolean {
  const { width } = useWindowDimensions();
  const wideCharacterCount = title.match(/[\u2e80-\ud7ff]/g)?.length ?? 0;
  return (
    (title.length + wideCharacterCount) * AVERAGE_TITLE_CHARACTER_WIDTH >
    width - HEADER_BUTTONS_WIDTH
  );
}

export function StatusCard({ serial }: { serial: string }): ReactElement | null {
  const today = useToday();
  const device = useDevice(serial);
  const status = useDeviceStatus(serial);
  const isTitleTruncated = useIsTitleTruncated(device?.name);
  if (!device) {
    return null;
  }
  const modeChip = <Chip label={translate(`common.mode.${device.mode}`)} />;
  return (
    <Card testID="status-card" style={styles.card}>
      {isTitleTruncated && (
        <View style={styles.row}>
          <Text variant="headline" style={styles.leading}>
            {device.name}
          </Text>
          {modeChip}
        </View>
      )}
      <View style={styles.row}>
        <View style={[styles.row, styles.leading]}>
          <StatusDot isOnline={status === 'online'} />
          <Text variant="label">{translate(`devices.status.${status}`)}</Text>
          {device.lastSeenAt !== null && (
            <Text variant="caption" color="textSecondary">
              {translate('dashboard.updated', {
                time: formatTimestampWithSeconds(device.lastSeenAt, today),
              })}
            </Text>
          )}
        </View>
        {!isTitleTruncated && modeChip}
      </View>
      <IndicatorGrid device={device} isLive={status === 'online'} />
      {device.effectiveRole === 'viewer' && (
        <View style={styles.row}>
          <Chip icon="eye-outline" label={translate('dashboard.monitoringOnly')} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  leading: { flexGrow: 1, maxWidth: '100%' },
});
