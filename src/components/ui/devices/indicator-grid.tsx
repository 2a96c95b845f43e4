import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Channel, Device } from '@/api';
import { Text } from '@/components/text';
import { CHANNEL_INDEXES, countChannelsOn, getChannelBit, isChannelOn } from '@/constants/channels';
import { spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';

const GROUP_SIZE = 4;

interface IndicatorRowProps {
  kind: Channel['kind'];
  mask: number;
  alarmMask: number;
  isLive: boolean;
}

function IndicatorRow({ kind, mask, alarmMask, isLive }: IndicatorRowProps): ReactElement {
  const { colors } = useTheme();

  function getColorName(index: number): ColorName {
    if (isLive && isChannelOn(alarmMask, index)) {
      return 'error';
    }
    if (!isChannelOn(mask, index)) {
      return 'indicatorOff';
    }
    return isLive ? 'primary' : 'muted';
  }

  return (
    <View style={styles.row}>
      <Text
        variant="captionStrong"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {translate(`devices.indicators.${kind}`)}
      </Text>
      {CHANNEL_INDEXES.map((index) => (
        <View
          key={index}
          testID={`indicator-${kind}-${index}`}
          style={[
            styles.indicator,
            index % GROUP_SIZE === 1 && styles.groupStart,
            { backgroundColor: colors[getColorName(index)] },
          ]}
        />
      ))}
    </View>
  );
}

/** All 32 channels of a device at a glance. Inputs in alarm are red; stale states are grey. */
export function IndicatorGrid({
  device,
  isLive,
}: {
  device: Device;
  isLive: boolean;
}): ReactElement {
  const { inputs, outputs } = device.lastSeenAt ? device : { inputs: 0, outputs: 0 };
  const alarmMask = device.inputAlarms
    .filter((alarm) => !alarm.isCleared)
    .reduce((mask, alarm) => mask | getChannelBit(alarm.inputIndex), 0);
  const label = translate(
    device.lastSeenAt ? 'devices.indicators.summary' : 'devices.status.noData',
    {
      inputCount: countChannelsOn(inputs),
      outputCount: countChannelsOn(outputs),
    },
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.grid}>
      <IndicatorRow kind="in" mask={inputs} alarmMask={alarmMask} isLive={isLive} />
      <IndicatorRow kind="out" mask={outputs} alarmMask={0} isLive={isLive} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  label: { width: 28, fontSize: 11 },
  indicator: { flex: 1, height: 15, borderRadius: 4 },
  groupStart: { marginStart: spacing.xs },
});
