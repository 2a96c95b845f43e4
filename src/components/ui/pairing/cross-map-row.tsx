import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Channel } from '@/api';
import { ChannelTile } from '@/components/channel-tile';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { radius, spacing } from '@/constants/theme';
import { useIsLive } from '@/hooks/use-connection';
import { useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';

interface CrossMapRowProps {
  input: Channel;
  output: Channel | undefined;
  onPress: () => void;
}

export function CrossMapRow({ input, output, onPress }: CrossMapRowProps): ReactElement {
  const isLive = useIsLive();
  const { foreground, container } = useTheme().tones[output && isLive ? 'primary' : 'neutral'];
  const outputLabel = output?.label ?? translate('common.none');

  return (
    <ListRow
      aria-label={translate('pairing.map.rowLabel', { input: input.label, output: outputLabel })}
      leading={<ChannelTile index={input.index} color={input.color} isActive={false} />}
      title={input.label}
      hasChevron={false}
      accessory={
        <View style={[styles.dropdown, { backgroundColor: container }]}>
          <Text variant="captionStrong" style={[styles.label, { color: foreground }]}>
            {outputLabel}
          </Text>
          <Icon name="chevron-down" size={18} color={foreground} />
        </View>
      }
      disabled={!isLive}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  dropdown: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: '46%',
    maxWidth: '100%',
    padding: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radius.tile,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
