import type { NotificationPermission } from '@/adapters/notification-center';
import { useGetPushStatusQuery } from '@/api';
import { registrationRequested, soundSwitched } from '@/store/alarms/push-slice';
import {
  selectHasRegistrationFailed,
  selectIsSoundOn,
  selectPermission,
} from '@/store/alarms/selectors';
import { changePermission } from '@/store/alarms/thunks';

import { useIsOffline } from './use-connection';
import { useAppDispatch, useAppSelector } from './use-store';

interface PushSettings {
  permission: NotificationPermission | null;
  isSoundOn: boolean;
  setSoundOn: (isSoundOn: boolean) => void;
  changePermission: () => void;
  retryRegistration: () => void;
}

export function usePushSettings(): PushSettings {
  const dispatch = useAppDispatch();
  return {
    permission: useAppSelector(selectPermission),
    isSoundOn: useAppSelector(selectIsSoundOn),
    setSoundOn: (isSoundOn) => dispatch(soundSwitched(isSoundOn)),
    changePermission: () => void dispatch(changePermission()),
    retryRegistration: () => dispatch(registrationRequested()),
  };
}

/** The reason why pushes cannot reach this phone, or null if none is known. */
export function usePushProblem(): 'permission' | 'emailOnly' | 'registration' | null {
  const permission = useAppSelector(selectPermission);
  const hasRegistrationFailed = useAppSelector(selectHasRegistrationFailed);
  const isOffline = useIsOffline();
  const { data: pushStatus } = useGetPushStatusQuery();
  if (permission === 'denied' || permission === 'requestable') {
    return 'permission';
  }
  if (pushStatus?.isPushServerConfigured === false) {
    return 'emailOnly';
  }
  // Offline every registration fails, while the token that the server holds stays valid.
  return hasRegistrationFailed && !isOffline ? 'registration' : null;
}
