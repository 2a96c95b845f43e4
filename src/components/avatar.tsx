import type { ReactElement } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { size } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

const LARGE_AVATAR_SIZE = 64;

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, isLarge = false }: AvatarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={isLarge ? LARGE_AVATAR_SIZE : size.tile}
      color={colors.primary}
      maxFontSizeMultiplier={1}
      style={styles.avatar}
      labelStyle={isLarge ? styles.largeLabel : styles.label}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: { backgroundColor: colors.primaryContainer },
  label: { fontSize: 13, fontWeight: '700' },
  largeLabel: { fontSize: 22, fontWeight: '700' },
}));
