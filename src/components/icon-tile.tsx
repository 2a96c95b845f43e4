import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'neutral', isLarge = false }: IconTileProps): ReactElement {
  const { foreground, container } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: container }]}>
      <Icon name={icon} size={isLarge ? 28 : 20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  large: { width: size.control, height: size.control, borderRadius: radius.button },
});
