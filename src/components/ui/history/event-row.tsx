import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Event } from '@/api';
import { IconTile } from '@/components/icon-tile';
import { rowStyles } from '@/components/row-styles';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/use-session';
import { formatTimeWithSeconds } from '@/lang/time';

import { describeEvent } from './describe-event';

/** The time shares the second line, so that the title has the full width on a small phone. */
export function EventRow({ event, isLive }: { event: Event; isLive: boolean }): ReactElement {
  const { icon, tone, title, details } = describeEvent(event, useCurrentUser()?.id);
  return (
    <View testID="event-row" accessible style={[rowStyles.row, styles.padding]}>
      <IconTile icon={icon} tone={isLive ? tone : 'neutral'} />
      <View style={styles.flexible}>
        <Text color={isLive ? 'text' : 'textSecondary'}>{title}</Text>
        <View style={styles.detailLine}>
          <Text variant="caption" color="textSecondary" style={styles.flexible}>
            {details.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTimeWithSeconds(event.at)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  padding: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  flexible: { flex: 1 },
  detailLine: { flexDirection: 'row', gap: spacing.sm },
});
