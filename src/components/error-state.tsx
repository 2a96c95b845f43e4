import type { ReactElement } from 'react';

import { translate } from '@/lang';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="warning"
      title={translate('common.loadFailed')}
      message={message ?? translate('common.loadFailedHint')}
      action={{ label: translate('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
