import { useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, use, useLayoutEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '@/hooks/use-store';
import { createPausableStore } from '@/store/pausable-store';

/** The `routeKeys` of `useOnScreenRoutes`. */
export const OnScreenRouteKeysContext = createContext<string[]>([]);

function useIsRouteVisible(): boolean {
  const { key } = useRoute();
  const isCurrentRoute = useNavigationState((state) => state.routes[state.index]?.key === key);
  const onScreenRouteKeys = use(OnScreenRouteKeysContext);
  return isCurrentRoute || onScreenRouteKeys.includes(key);
}

/**
 * Pauses the selectors of a screen, and of the screens nested in it, while it is not visible. Its
 * state, effects and action listeners are unaffected.
 *
 * `freezeOnBlur` skips the screen directly below the top one, and `Activity` unmounts effects.
 */
export function ScreenStoreProvider({ children }: { children: ReactElement }): ReactElement {
  const parentStore = useAppStore();
  const [store] = useState(() => createPausableStore(parentStore));
  const isVisible = useIsRouteVisible();
  // A layout effect, so that the screen renders the current state before it is painted.
  useLayoutEffect(() => store.setPaused(!isVisible), [store, isVisible]);
  return <Provider store={store}>{children}</Provider>;
}

/** A navigator's `screenLayout`. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenStoreProvider>{children}</ScreenStoreProvider>;
}
