import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Touchable } from './touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) {
    return <Touchable {...props} onPress={onPress} style={[styles.card, style]} />;
  }
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.surface },
}));
