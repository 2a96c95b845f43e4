import type { Event } from '@/api';
import { selectDeviceDetails, selectIsDeviceLive } from '@/store/devices/selectors';

import { useAcknowledgement, useCanAcknowledge } from './use-acknowledgement';
import { useCurrentUser } from './use-session';
import { useAppSelector } from './use-store';

interface AlarmRowState {
  deviceName: string | undefined;
  currentUserId: string | undefined;
  /** False for an input of an offline device, whose present state is unknown. */
  isConditionLive: boolean;
  canAcknowledge: boolean;
  isPending: boolean;
  acknowledgeAlarm: () => void;
}

export function useAlarmRow({ id, deviceId, type, ackAt }: Event, isLive: boolean): AlarmRowState {
  const isDeviceLive = useAppSelector((state) => selectIsDeviceLive(state, deviceId));
  const { pendingIds, acknowledgeOne } = useAcknowledgement();
  return {
    deviceName: useAppSelector((state) => selectDeviceDetails(state, deviceId)?.name),
    currentUserId: useCurrentUser()?.id,
    isConditionLive: isLive && (type === 'connection' || isDeviceLive),
    canAcknowledge: useCanAcknowledge(deviceId) && ackAt === null,
    isPending: pendingIds.includes(id),
    acknowledgeAlarm: () => void acknowledgeOne(id),
  };
}
