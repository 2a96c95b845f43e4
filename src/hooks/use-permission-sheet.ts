import { useIsFocused } from '@react-navigation/native';

import { permissionSheetAnswered } from '@/store/alarms/push-slice';
import { selectShouldExplainPermission } from '@/store/alarms/selectors';
import { changePermission } from '@/store/alarms/thunks';

import { useAppDispatch, useAppSelector } from './use-store';

interface PermissionSheetState {
  isOpen: boolean;
  requestPermission: () => void;
  declineRequest: () => void;
}

export function usePermissionSheet(): PermissionSheetState {
  const dispatch = useAppDispatch();
  // The sheet waits for the tabs, so that it does not interrupt the setup of a first device.
  const isFocused = useIsFocused();
  return {
    isOpen: useAppSelector(selectShouldExplainPermission) && isFocused,
    requestPermission: () => void dispatch(changePermission()),
    declineRequest: () => dispatch(permissionSheetAnswered()),
  };
}
