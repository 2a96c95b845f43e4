import { useState } from 'react';

import { playHaptic } from '@/components/haptics';
import { translate } from '@/lang';
import { selectCanAcknowledge } from '@/store/alarms/selectors';
import { acknowledgeAlarm, acknowledgeAlarms } from '@/store/alarms/thunks';

import { useIsLive } from './use-connection';
import { useFailureToast } from './use-failure-toast';
import { useAppDispatch, useAppSelector } from './use-store';

interface Acknowledgement {
  pendingIds: string[];
  acknowledgeOne: (eventId: string) => Promise<void>;
  acknowledgeMany: (eventIds: string[]) => Promise<void>;
}

/** Neither function rejects: a failure is shown as a toast. */
export function useAcknowledgement(): Acknowledgement {
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const [pendingIds, setPendingIds] = useState<string[]>([]);

  async function trackRequest(eventIds: string[], request: Promise<void>): Promise<void> {
    setPendingIds((ids) => [...ids, ...eventIds]);
    try {
      await request;
      playHaptic('success');
    } catch (error) {
      showFailure(translate('alarms.acknowledgeFailed'), error);
    }
    setPendingIds((ids) => ids.filter((id) => !eventIds.includes(id)));
  }

  return {
    pendingIds,
    acknowledgeOne: (eventId) => trackRequest([eventId], dispatch(acknowledgeAlarm(eventId))),
    acknowledgeMany: (eventIds) => trackRequest(eventIds, dispatch(acknowledgeAlarms(eventIds))),
  };
}

/** Whether the user's role and the connection allow an acknowledgement now. */
export function useCanAcknowledge(serial: string | null): boolean {
  const isLive = useIsLive();
  const hasRole = useAppSelector((state) => serial !== null && selectCanAcknowledge(state, serial));
  return isLive && hasRole;
}
