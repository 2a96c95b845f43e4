import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, ThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/use-theme';

import { ToastProvider } from './toast';

// With only a version, PaperProvider supplies its Material 3 theme for the current colour scheme.
// Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper: its Babel plugin maps neither.
const BASE_PAPER_THEME = { version: 3 } as const;

function PaperColorProvider({ children }: { children: ReactNode }): ReactElement {
  const paperTheme = usePaperTheme(useTheme().paperOverrides);
  return <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>;
}

export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();

  // The root view is visible during rotation and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={BASE_PAPER_THEME}>
            <StatusBar style="auto" />
            <PaperColorProvider>
              <ToastProvider>{children}</ToastProvider>
            </PaperColorProvider>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
