import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useDeviceDetails } from '@/hooks/use-device';
import { useToday } from '@/hooks/use-today';
import { translate } from '@/lang';
import { formatDay, formatTime } from '@/lang/time';

import { formatUserName } from './describe-event';

export function LastOperatorCard({ serial }: { serial: string }): ReactElement {
  const today = useToday();
  const operator = useDeviceDetails(serial)?.lastOperator;
  return (
    <Card testID="last-operator" style={styles.card}>
      <View accessible style={styles.row}>
        {operator?.userName ? (
          <Avatar name={operator.userName} />
        ) : (
          <IconTile icon="account-outline" />
        )}
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {translate('history.lastOperator')}
          </Text>
          <Text>{operator ? formatUserName(operator) : translate('history.noOperator')}</Text>
        </View>
        {operator ? (
          <Text variant="caption" color="textSecondary" style={styles.time}>
            {formatDay(operator.at, today)} {formatTime(operator.at)}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  time: { maxWidth: '35%', textAlign: 'right' },
});
