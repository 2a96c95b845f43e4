export interface AppLifecycle {
  isForeground: () => boolean;
  subscribe: (onChange: (isForeground: boolean) => void) => void;
}
