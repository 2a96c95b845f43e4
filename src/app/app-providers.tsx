import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { Adapters } from '@/adapters';
import { UiProvider } from '@/components/ui-provider';
import { AdaptersContext } from '@/hooks/use-adapters';
import type { AppStore } from '@/store';

interface AppProvidersProps {
  adapters: Adapters;
  store: AppStore;
  children: ReactNode;
}

/** The store and the adapters are above every portal host, so sheets and dialogs can use them. */
export function AppProviders({ adapters, store, children }: AppProvidersProps): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <Provider store={store}>
        <UiProvider>{children}</UiProvider>
      </Provider>
    </AdaptersContext>
  );
}
