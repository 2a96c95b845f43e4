import { StyleSheet } from 'react-native';

import { size, spacing } from '@/constants/theme';

/** The layout of `ListRow`, and of the rows whose structure differs from it. Each adds its padding. */
export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: size.row },
  // A value or chip that does not fit beside the texts wraps below them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
