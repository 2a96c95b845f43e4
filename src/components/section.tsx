import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { GroupedCell } from './grouped-cell';
import { Text } from './text';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
      {children}
    </Text>
  );
}

export function Section({ title, footer, children }: SectionProps): ReactElement {
  return (
    <View style={title ? styles.titledSection : null}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <GroupedCell isFirst isLast>
        {children}
      </GroupedCell>
      {footer ? (
        <Text variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  // The title's top padding is sized for lists. Between sections, the parent's gap supplies most of it.
  titledSection: { marginTop: -spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
