import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SheetProvider } from '@/components/sheet-host';

import { renderInProviders } from './render-in-providers';
import type { TestOptions } from './store';

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen, without loading the rest of the app. */
export function renderWithStore(element: ReactElement, options: TestOptions = {}) {
  return renderInProviders(
    <SheetProvider>
      <Stack.Navigator>
        <Stack.Screen name="Test">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </SheetProvider>,
    options,
  );
}
