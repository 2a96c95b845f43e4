import type {
  ParamListBase,
  ScreenListeners,
  StackNavigationState,
} from '@react-navigation/native';
import type { NativeStackNavigationEventMap } from '@react-navigation/native-stack';
import { useState } from 'react';

interface OnScreenRoutes {
  routeKeys: string[];
  /** The stack navigator's `screenListeners`. */
  createListeners: (screen: {
    route: { key: string };
  }) => ScreenListeners<StackNavigationState<ParamListBase>, NativeStackNavigationEventMap>;
}

/**
 * The routes that a native stack shows. A swipe back reveals the lower screen before the navigation
 * state changes, and only the stack's transition events report that.
 */
export function useOnScreenRoutes(): OnScreenRoutes {
  const [routeKeys, setRouteKeys] = useState<string[]>([]);
  return {
    routeKeys,
    createListeners: ({ route }) => ({
      transitionStart: () => setRouteKeys((keys) => [...keys, route.key]),
      transitionEnd: ({ data }) => {
        if (!data.closing) {
          setRouteKeys([route.key]);
        }
      },
      // The lower screen gets no event when a swipe is cancelled.
      gestureCancel: () => setRouteKeys([route.key]),
    }),
  };
}
