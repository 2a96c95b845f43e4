import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChannelUpdate } from '@/api';
import { ChannelTile } from '@/components/channel-tile';
import { Chip } from '@/components/chip';
import { ListRow } from '@/components/list-row';
import { getChannelColors } from '@/constants/channel-colors';
import { radius } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';

function PreviewRow({ channel, isOn }: { channel: ChannelUpdate; isOn: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <ListRow
      leading={<ChannelTile index={channel.index} color={channel.color} isActive={isOn} />}
      title={channel.label}
      subtitle={channel.critical ? translate('channels.critical') : undefined}
      accessory={
        isOn ? (
          <Chip label={channel.onText} tone={getChannelColors(channel.color, theme)} />
        ) : (
          <Chip label={channel.offText} />
        )
      }
    />
  );
}

/** The channel's dashboard row in both states. */
export function ChannelPreview({ channel }: { channel: ChannelUpdate }): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={translate('channels.preview')} style={styles.preview}>
      <PreviewRow channel={channel} isOn />
      <PreviewRow channel={channel} isOn={false} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { borderWidth: 1, borderColor: colors.indicatorOff, borderRadius: radius.card },
}));
