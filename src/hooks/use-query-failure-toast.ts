import { useRef } from 'react';

import { getErrorMessage, isServerFailure } from '@/api/errors';
import { useToast } from '@/components/toast';
import { translate } from '@/lang';
import { syncCompleted } from '@/store/actions';
import { selectIsLive } from '@/store/connection/selectors';
import { isQueryFailure, selectHasEarlierResult } from '@/store/query-failures';

import { useActionEffect } from './use-action-effect';
import { useAppStore } from './use-store';

/**
 * Reports a timeout or 5xx that leaves older data on screen. A screen without data has its error
 * state instead, and a missing network has the offline banner.
 */
export function useQueryFailureToast(): void {
  const store = useAppStore();
  const showToast = useToast();
  // The automatic retries of one outage share one toast.
  const isOutageReported = useRef(false);

  useActionEffect(syncCompleted.match, () => {
    isOutageReported.current = false;
  });

  useActionEffect(isQueryFailure, ({ payload: error, meta }) => {
    const isReportable = error.code === 'timeout' || isServerFailure(error);
    if (
      isReportable &&
      !isOutageReported.current &&
      selectHasEarlierResult(store.getState(), meta.arg)
    ) {
      isOutageReported.current = !selectIsLive(store.getState());
      showToast({
        title: translate('connection.refreshFailed'),
        detail: getErrorMessage(error),
        icon: 'cloud-alert-outline',
      });
    }
  });
}
