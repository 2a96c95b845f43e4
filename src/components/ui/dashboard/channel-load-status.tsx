import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/banner';
import { ErrorState } from '@/components/error-state';
import { LoadingState } from '@/components/loading-state';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';

interface ChannelLoadStatusProps {
  hasChannels: boolean;
  error: unknown;
  onRetry: () => void;
}

export function ChannelLoadStatus({
  hasChannels,
  error,
  onRetry,
}: ChannelLoadStatusProps): ReactElement | null {
  const isLive = useIsLive();
  if (!error) {
    return hasChannels ? null : <LoadingState rowCount={8} />;
  }
  if (!hasChannels) {
    return (
      <ErrorState
        message={isLive ? getErrorMessage(error) : translate('dashboard.channelsNotSaved')}
        onRetry={onRetry}
      />
    );
  }
  return isLive ? (
    <Banner
      icon="cloud-alert-outline"
      message={translate('dashboard.channelsOutdated')}
      action={{ label: translate('common.retry'), onPress: onRetry }}
    />
  ) : null;
}
