import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, size, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';
import { translate } from '@/lang';

import { Card } from './card';

/** A skeleton of a card of rows. */
export function LoadingState({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={styles.card}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, index % 2 === 0 ? styles.longLine : styles.mediumLine]} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 10, borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  longLine: { width: '70%' },
  mediumLine: { width: '55%' },
  shortLine: { width: '35%' },
}));
