import { useState } from 'react';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the refresh indicator for a refetch that the user started, and for no other. */
export function usePullToRefresh(refetch: () => PromiseLike<unknown>): PullToRefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  function handleRefresh(): void {
    setRefreshing(true);
    void Promise.allSettled([refetch()]).then(() => setRefreshing(false));
  }

  return { refreshing, onRefresh: handleRefresh };
}
