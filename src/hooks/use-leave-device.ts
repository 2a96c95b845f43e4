import { useRemoveMemberMutation, type DeviceSummary } from '@/api';
import { translate } from '@/lang';
import { deviceRemoved } from '@/store/actions';

import { useMutationFeedback } from './use-mutation-feedback';
import { useAppDispatch } from './use-store';

interface LeaveDeviceAction {
  leaveDevice: (device: DeviceSummary) => Promise<boolean>;
  isLeaving: boolean;
}

export function useLeaveDevice(userId: string): LeaveDeviceAction {
  const dispatch = useAppDispatch();
  const reportOutcome = useMutationFeedback();
  const [requestRemoval, { isLoading: isLeaving }] = useRemoveMemberMutation();

  async function endMembership(serial: string): Promise<{ error?: unknown }> {
    const result = await requestRemoval({ serial, userId });
    if (!result.error) {
      dispatch(deviceRemoved(serial));
    }
    return result;
  }

  return {
    leaveDevice: ({ serial, name }) =>
      reportOutcome(endMembership(serial), {
        success: translate('members.leave.done', { deviceName: name }),
        failure: translate('members.leave.failed'),
      }),
    isLeaving,
  };
}
