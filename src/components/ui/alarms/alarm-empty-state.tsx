import type { ReactElement } from 'react';

import type { ButtonAction } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';

interface AlarmEmptyStateProps {
  isActiveOnly: boolean;
  action?: ButtonAction;
}

export function AlarmEmptyState({ isActiveOnly, action }: AlarmEmptyStateProps): ReactElement {
  const isLive = useIsLive();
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
