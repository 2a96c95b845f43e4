import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[styles.text, typography[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, fontVariant: ['tabular-nums'] },
});
