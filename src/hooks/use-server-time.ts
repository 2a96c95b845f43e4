import { getServerTime } from '@/store/connection/selectors';

import { useAppStore } from './use-store';

/** Returns a function that reads the server's time in epoch milliseconds. */
export function useServerTime(): () => number {
  const store = useAppStore();
  return () => getServerTime(store.getState());
}
