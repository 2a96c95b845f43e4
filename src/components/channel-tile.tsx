import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getChannelColors } from '@/constants/channel-colors';
import { FIXED_BOX_MAX_FONT_SCALE, radius, size } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { Text } from './text';

interface ChannelTileProps {
  index: number;
  /** The channel's stored #RRGGBB. */
  color: string;
  isActive: boolean;
  isAlarm?: boolean;
}

export function ChannelTile({
  index,
  color,
  isActive,
  isAlarm = false,
}: ChannelTileProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const isFilled = isActive || isAlarm;
  const { foreground } = isAlarm ? theme.tones.error : getChannelColors(color, theme);

  return (
    <View style={[styles.tile, isFilled && { backgroundColor: foreground }]}>
      <Text
        variant="label"
        color={isFilled ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
      >
        {index}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
