import type { ReactElement } from 'react';

import type { ButtonAction } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { translate } from '@/lang';

interface AlarmEmptyStateProps {
  isLive: boolean;
  isActiveOnly: boolean;
  action?: ButtonAction;
}

export function AlarmEmptyState({
  isLive,
  isActiveOnly,
  action,
}: AlarmEmptyStateProps): ReactElement {
  return isActiveOnly ? (
    <EmptyState
      icon="check-circle-outline"
      tone={isLive ? 'success' : 'neutral'}
      title={translate('alarms.empty.activeTitle')}
      message={translate('alarms.empty.activeMessage')}
    />
  ) : (
    <EmptyState
      icon="bell-check-outline"
      title={translate('alarms.empty.title')}
      message={translate('alarms.empty.message')}
      action={action}
    />
  );
}
