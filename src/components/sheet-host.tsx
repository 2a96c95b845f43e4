import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useToastPosition } from './toast';

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  useToastPosition(openSheetCount > 0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <Portal.Host>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OpenSheetCountContext>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = use(OpenSheetCountContext);
  if (!setOpenSheetCount) {
    throw new Error('Sheet requires a SheetProvider ancestor');
  }

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
