import type { ReactElement } from 'react';

import { getChannelColors } from '@/constants/channel-colors';
import { FIXED_BOX_MAX_FONT_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';
import { Tile } from './tile';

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
  const theme = useTheme();
  const isFilled = isActive || isAlarm;
  const { foreground } = isAlarm ? theme.tones.error : getChannelColors(color, theme);

  return (
    <Tile backgroundColor={isFilled ? foreground : theme.colors.surfaceVariant}>
      <Text
        variant="label"
        color={isFilled ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={FIXED_BOX_MAX_FONT_SCALE}
      >
        {index}
      </Text>
    </Tile>
  );
}
