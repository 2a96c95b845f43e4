import type { RootState } from '../types';

export function selectIsLive(state: RootState): boolean {
  return state.connection.status === 'live';
}

export function selectIsOffline(state: RootState): boolean {
  return state.connection.status === 'offline';
}

export function selectLastSyncedAtMs(state: RootState): number | null {
  return state.connection.lastSyncedAtMs;
}

/** The server's current time in epoch milliseconds. The phone's clock serves until `ready`. */
export function getServerTime({ connection }: RootState): number {
  const { clockOffsetMs } = connection;
  return clockOffsetMs === null ? Date.now() : Math.round(clockOffsetMs + performance.now());
}
