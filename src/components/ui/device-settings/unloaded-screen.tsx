import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { ErrorState } from '@/components/error-state';
import { LoadingState } from '@/components/loading-state';
import { ScrollScreen } from '@/components/screen';

interface UnloadedScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** What a screen shows until its data has arrived: a skeleton, or the failure with Retry. */
export function UnloadedScreen({ error, onRetry }: UnloadedScreenProps): ReactElement {
  return (
    <ScrollScreen>
      {error ? <ErrorState message={getErrorMessage(error)} onRetry={onRetry} /> : <LoadingState />}
    </ScrollScreen>
  );
}
