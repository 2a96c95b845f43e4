import { selectIsLive, selectIsOffline } from '@/store/connection/selectors';

import { useAppSelector } from './use-store';

/** False until the app has connected and refetched: data is then grey and writes are disabled. */
export function useIsLive(): boolean {
  return useAppSelector(selectIsLive);
}

/** True once a connection attempt has failed or is overdue. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
