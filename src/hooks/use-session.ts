import type { User } from '@/api';
import {
  selectCurrentUser,
  selectSessionStatus,
  type SessionStatus,
} from '@/store/session/selectors';
import { signOut } from '@/store/session/thunks';

import { useAppDispatch, useAppSelector } from './use-store';

export function useSessionStatus(): SessionStatus {
  return useAppSelector(selectSessionStatus);
}

export function useCurrentUser(): User | null {
  return useAppSelector(selectCurrentUser);
}

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(signOut());
}
