import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Channel, Device } from '@/api';
import { Section, SectionTitle } from '@/components/section';
import { SegmentedControl } from '@/components/segmented-control';
import { countChannelsOn } from '@/constants/channels';
import { spacing } from '@/constants/theme';
import { useDevice } from '@/hooks/use-device';
import type { SwitchRequest } from '@/hooks/use-output-switching';
import { useIsWideLayout } from '@/hooks/use-wide-layout';
import { translate } from '@/lang';

import { ChannelRow } from './channel-row';
import { OutputRow } from './output-row';

const CHANNEL_KINDS = ['in', 'out'] as const;

type ChannelKind = Channel['kind'];

interface ChannelListProps {
  channels: Channel[];
  onPress: (channel: Channel) => void;
  onSwitch: (request: SwitchRequest) => void;
}

function formatListTitle(device: Device | undefined, kind: ChannelKind): string {
  const field = kind === 'in' ? 'inputs' : 'outputs';
  const title = translate(`common.${field}`);
  return device?.lastSeenAt
    ? translate('dashboard.listTitle', { title, count: countChannelsOn(device[field]) })
    : title;
}

// The two headings subscribe to the device themselves, so that a report does not render the lists.
function ListHeading({ serial, kind }: { serial: string; kind: ChannelKind }): ReactElement {
  const device = useDevice(serial);
  return <SectionTitle>{formatListTitle(device, kind)}</SectionTitle>;
}

interface KindSelectorProps {
  serial: string;
  value: ChannelKind;
  onChange: (kind: ChannelKind) => void;
}

function KindSelector({ serial, value, onChange }: KindSelectorProps): ReactElement {
  const device = useDevice(serial);
  const options = CHANNEL_KINDS.map((kind) => ({
    value: kind,
    label: formatListTitle(device, kind),
  }));
  return (
    <SegmentedControl
      label={translate('dashboard.channelKind')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

function ChannelList({
  kind,
  channels,
  onPress,
  onSwitch,
}: ChannelListProps & { kind: ChannelKind }): ReactElement {
  return (
    <Section>
      {channels
        .filter((channel) => channel.kind === kind)
        .map((channel) =>
          kind === 'in' ? (
            <ChannelRow key={channel.index} channel={channel} onPress={onPress} />
          ) : (
            <OutputRow
              key={channel.index}
              channel={channel}
              onPress={onPress}
              onSwitch={onSwitch}
            />
          ),
        )}
    </Section>
  );
}

/** Inputs and outputs: one list at a time on a phone, side by side where both fit. */
export function ChannelLists({
  serial,
  ...listProps
}: ChannelListProps & { serial: string }): ReactElement {
  const isWide = useIsWideLayout();
  const [selectedKind, setSelectedKind] = useState<ChannelKind>('in');

  if (!isWide) {
    return (
      <View style={styles.stack}>
        <KindSelector serial={serial} value={selectedKind} onChange={setSelectedKind} />
        <ChannelList {...listProps} kind={selectedKind} />
      </View>
    );
  }
  return (
    <View style={styles.columns}>
      {CHANNEL_KINDS.map((kind) => (
        <View key={kind} style={styles.column}>
          <ListHeading serial={serial} kind={kind} />
          <ChannelList {...listProps} kind={kind} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  // The headings bring their own top padding.
  columns: { flexDirection: 'row', gap: spacing.lg, marginTop: -spacing.md },
  column: { flex: 1 },
});
