// The package's index would bundle the fonts and glyph maps of all icon sets.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph. The control that contains it carries the accessible label. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors.text} />
  );
}
