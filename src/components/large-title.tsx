import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '@/constants/theme';

import { Text } from './text';

const TITLE_MAX_FONT_SCALE = 1.5;

interface LargeTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function LargeTitle({ title, subtitle, action }: LargeTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="largeTitle"
          maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {action}
      </View>
      {subtitle ? (
        <Text variant="callout" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md, paddingBottom: spacing.md, paddingStart: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.touchTarget,
  },
  title: { flex: 1 },
});
