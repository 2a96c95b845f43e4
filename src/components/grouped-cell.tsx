import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

interface GroupedCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item's part of a card, for lists whose items are rendered separately. */
export function GroupedCell({ isFirst, isLast, children }: GroupedCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  first: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
