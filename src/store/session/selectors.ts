import type { User } from '@/api';

import type { RootState } from '../types';

export type SessionStatus = 'restoring' | 'signedOut' | 'needsDisplayName' | 'signedIn';

export function selectCurrentUser(state: RootState): User | null {
  return state.session.user;
}

export function selectSessionToken(state: RootState): string | null {
  return state.session.token;
}

export function selectSessionStatus({ session }: RootState): SessionStatus {
  if (session.token === null) {
    return session.isRestoring ? 'restoring' : 'signedOut';
  }
  return session.user?.displayName === null ? 'needsDisplayName' : 'signedIn';
}
