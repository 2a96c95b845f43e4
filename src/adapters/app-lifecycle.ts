export interface AppLifecycle {
  isForeground: () => boolean;
  /** Returns a function that unsubscribes. */
  subscribe: (onChange: (isForeground: boolean) => void) => () => void;
}
