import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import type { HistoryFilterResult } from '@/hooks/use-history-filter';
import { translate } from '@/lang';

export function HistoryEmptyState({
  isFiltered,
  clearSelection,
}: HistoryFilterResult): ReactElement {
  return isFiltered ? (
    <EmptyState
      icon="filter-variant"
      title={translate('history.empty.filteredTitle')}
      message={translate('history.empty.filteredMessage')}
      action={{ label: translate('history.empty.clearFilters'), onPress: clearSelection }}
    />
  ) : (
    <EmptyState
      icon="history"
      title={translate('history.empty.title')}
      message={translate('history.empty.message')}
    />
  );
}
