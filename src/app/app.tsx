import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import type { Adapters } from '@/adapters';
import { useSessionStatus } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import type { AppStore } from '@/store';

import { AppProviders } from './app-providers';
import { ErrorBoundary } from './error-boundary';
import { RootNavigator } from './root-navigator';

function AppContent(): ReactElement | null {
  const theme = useTheme();
  const isRestoring = useSessionStatus() === 'restoring';

  useEffect(() => {
    if (!isRestoring) {
      SplashScreen.hide();
    }
  }, [isRestoring]);

  if (isRestoring) {
    return null;
  }
  return (
    <ErrorBoundary>
      <NavigationContainer theme={theme.navigation}>
        <RootNavigator />
      </NavigationContainer>
    </ErrorBoundary>
  );
}

export function App({ adapters, store }: { adapters: Adapters; store: AppStore }): ReactElement {
  return (
    <AppProviders adapters={adapters} store={store}>
      <AppContent />
    </AppProviders>
  );
}
