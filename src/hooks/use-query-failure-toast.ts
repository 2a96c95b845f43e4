import { isRejectedWithValue, type PayloadAction } from '@reduxjs/toolkit';
import { useRef } from 'react';

import { api } from '@/api';
import { getErrorMessage, isServerFailure, type ApiError } from '@/api/errors';
import { useToast } from '@/components/toast';
import { translate } from '@/lang';
import { syncCompleted } from '@/store/actions';

import { useActionEffect } from './use-action-effect';
import { useIsLive } from './use-connection';

function isQueryFailure(action: unknown): action is PayloadAction<ApiError> {
  return isRejectedWithValue(action) && action.type === `${api.reducerPath}/executeQuery/rejected`;
}

/** Reports a query's timeout or 5xx. A missing network has the offline banner instead. */
export function useQueryFailureToast(): void {
  const showToast = useToast();
  const isLive = useIsLive();
  // The automatic retries of one outage share one toast.
  const isOutageReported = useRef(false);

  useActionEffect(syncCompleted.match, () => {
    isOutageReported.current = false;
  });

  useActionEffect(isQueryFailure, ({ payload: error }) => {
    if ((error.code === 'timeout' || isServerFailure(error)) && !isOutageReported.current) {
      isOutageReported.current = !isLive;
      showToast({
        title: translate('connection.refreshFailed'),
        detail: getErrorMessage(error),
        icon: 'cloud-alert-outline',
      });
    }
  });
}
