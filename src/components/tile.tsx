import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size } from '@/constants/theme';

interface TileProps {
  backgroundColor: string;
  isLarge?: boolean;
  children: ReactNode;
}

/** The rounded square around an icon or a channel number. */
export function Tile({ backgroundColor, isLarge = false, children }: TileProps): ReactElement {
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>{children}</View>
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
