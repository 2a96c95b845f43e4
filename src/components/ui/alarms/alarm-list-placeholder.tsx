import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { ButtonAction } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { LoadingState } from '@/components/loading-state';
import { spacing } from '@/constants/theme';
import type { AlarmListResult } from '@/hooks/use-alarm-list';
import { translate } from '@/lang';

interface AlarmListPlaceholderProps {
  list: AlarmListResult;
  emptyAction?: ButtonAction;
}

/** The loading, error or empty state of a list without rows. */
export function AlarmListPlaceholder({
  list,
  emptyAction,
}: AlarmListPlaceholderProps): ReactElement {
  if (!list.events) {
    return list.error ? (
      <ErrorState message={getErrorMessage(list.error)} onRetry={list.refresh} />
    ) : (
      <View style={styles.loading}>
        <LoadingState />
      </View>
    );
  }
  return list.isActiveOnly ? (
    <EmptyState
      icon="check-circle-outline"
      tone="success"
      title={translate('alarms.empty.activeTitle')}
      message={translate('alarms.empty.activeMessage')}
    />
  ) : (
    <EmptyState
      icon="bell-check-outline"
      title={translate('alarms.empty.title')}
      message={translate('alarms.empty.message')}
      action={emptyAction}
    />
  );
}

const styles = StyleSheet.create({
  loading: { paddingTop: spacing.md },
});
