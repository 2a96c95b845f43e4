import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Channel } from '@/api';
import { ChannelTile } from '@/components/channel-tile';
import { Chip } from '@/components/chip';
import { ErrorState } from '@/components/error-state';
import { ListRow } from '@/components/list-row';
import { LoadingState } from '@/components/loading-state';
import { Section } from '@/components/section';
import { findChannel, getStateText } from '@/constants/channels';
import { spacing } from '@/constants/theme';
import { useChannels } from '@/hooks/use-channels';
import { useIsLive } from '@/hooks/use-connection';
import { useDevice, useDeviceDetails } from '@/hooks/use-device';
import { useAppSelector } from '@/hooks/use-store';
import { translate } from '@/lang';
import { formatChannelNumber } from '@/lang/channel';
import { selectChannels } from '@/store/channels/selectors';

import { predictSwitching, type DeviceOutputChanges, type DrivingInput } from './output-changes';

interface DrivenOutputProps {
  output: Channel;
  source: DrivingInput;
}

function SwitchingChip({ output, source }: DrivenOutputProps): ReactElement | null {
  const isLive = useIsLive();
  const outputDevice = useDevice(output.deviceId);
  const inputDevice = useDevice(source.serial);
  if (!outputDevice || !inputDevice) {
    return null;
  }
  const switching = isLive
    ? predictSwitching(
        { device: outputDevice, index: output.index },
        { device: inputDevice, index: source.inputIndex },
      )
    : 'unknown';
  if (switching === 'none') {
    return null;
  }
  const stateText = getStateText(output, switching === 'on');
  const key = switching === 'unknown' ? 'pairing.review.maySwitch' : 'pairing.review.switchesTo';
  return <Chip tone="warning" icon="flash" label={translate(key, { stateText })} />;
}

function OutputChangeRow({
  output,
  source,
}: {
  output: Channel;
  source: DrivingInput | null;
}): ReactElement {
  const sourceChannels = useAppSelector((state) => source && selectChannels(state, source.serial));

  const tile = <ChannelTile index={output.index} color={output.color} isActive={false} />;

  if (!source) {
    return (
      <ListRow
        leading={tile}
        title={output.label}
        subtitle={translate('pairing.review.released')}
      />
    );
  }
  const inputKey = { kind: 'in', index: source.inputIndex } as const;
  const inputLabel =
    findChannel(sourceChannels ?? [], inputKey)?.label ?? formatChannelNumber(inputKey);
  return (
    <ListRow
      leading={tile}
      title={output.label}
      subtitle={translate('pairing.review.follows', { input: inputLabel })}
    >
      <View style={styles.chips}>
        <SwitchingChip output={output} source={source} />
        {output.critical && (
          <Chip icon="shield-alert-outline" label={translate('channels.critical')} />
        )}
      </View>
    </ListRow>
  );
}

export function OutputChangeList({ serial, changes }: DeviceOutputChanges): ReactElement {
  const device = useDeviceDetails(serial);
  const { channels, error, refetch } = useChannels(serial);

  if (!channels) {
    return error ? <ErrorState onRetry={refetch} /> : <LoadingState rowCount={changes.length} />;
  }
  return (
    <Section title={translate('pairing.outputsOf', { name: device?.name ?? serial })}>
      {changes.map(({ outputIndex, source }) => {
        const output = findChannel(channels, { kind: 'out', index: outputIndex });
        return output && <OutputChangeRow key={outputIndex} output={output} source={source} />;
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
