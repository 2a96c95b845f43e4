import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { api } from '@/api';
import { getErrorMessage, isApiError } from '@/api/errors';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { LoadingState } from '@/components/loading-state';
import { useIsOffline } from '@/hooks/use-connection';
import { useCurrentUser } from '@/hooks/use-session';
import { translate } from '@/lang';

interface DeviceListPlaceholderProps {
  isLoaded: boolean;
  isSearching: boolean;
  onRetry: () => void;
}

export function DeviceListPlaceholder({
  isLoaded,
  isSearching,
  onRetry,
}: DeviceListPlaceholderProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const user = useCurrentUser();
  const { error } = api.endpoints.listDevices.useQueryState();
  if (!isLoaded) {
    const message = isApiError(error) ? getErrorMessage(error) : undefined;
    return isOffline ? <ErrorState message={message} onRetry={onRetry} /> : <LoadingState />;
  }
  if (isSearching) {
    return (
      <EmptyState
        icon="magnify"
        title={translate('devices.noMatch.title')}
        message={translate('devices.noMatch.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="view-grid-plus-outline"
      title={translate('devices.empty.title')}
      message={user ? translate('devices.empty.message', { email: user.email }) : undefined}
      action={{
        icon: 'plus',
        label: translate('devices.add'),
        onPress: () => navigation.navigate('AddDevice'),
      }}
    />
  );
}
