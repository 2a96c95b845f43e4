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
  return {
    isOpen: useAppSelector(selectShouldExplainPermission),
    requestPermission: () => void dispatch(changePermission()),
    declineRequest: () => dispatch(permissionSheetAnswered()),
  };
}
