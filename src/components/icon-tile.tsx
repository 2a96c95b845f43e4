import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Tile } from './tile';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'neutral', isLarge = false }: IconTileProps): ReactElement {
  const { foreground, container } = useTheme().tones[tone];
  return (
    <Tile backgroundColor={container} isLarge={isLarge}>
      <Icon name={icon} size={isLarge ? 28 : 20} color={foreground} />
    </Tile>
  );
}
