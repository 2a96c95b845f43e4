import {
  createNavigationContainerRef,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '@/app/app-providers';
import type { RootStackParamList } from '@/app/routes';

import { runAndFlush } from './flush';
import { startTestStore, type TestOptions } from './store';

export async function renderInProviders(
  navigator: ReactElement,
  options: TestOptions,
  initialState?: InitialState,
) {
  const context = await startTestStore(options);
  const navigation = createNavigationContainerRef<RootStackParamList>();
  render(
    <AppProviders adapters={context.adapters} store={context.store}>
      <NavigationContainer ref={navigation} initialState={initialState}>
        {navigator}
      </NavigationContainer>
    </AppProviders>,
  );
  await runAndFlush();
  return { ...context, navigation };
}
