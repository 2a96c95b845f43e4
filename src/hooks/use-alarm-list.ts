import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { translate } from '@/lang';
import { selectCanAcknowledge, selectUnacknowledgedAlarmCount } from '@/store/alarms/selectors';
import { selectActiveAlarmCount } from '@/store/devices/selectors';

import { useIsLive } from './use-connection';
import { useEventList, type EventListResult } from './use-event-list';
import { useAppSelector } from './use-store';

export interface AlarmListResult extends EventListResult {
  isActiveOnly: boolean;
  setIsActiveOnly: (isActiveOnly: boolean) => void;
  /** The listed alarms that are unacknowledged and that this user may acknowledge. */
  acknowledgeableIds: string[];
}

/** The alarms of one device, or of all devices if `serial` is undefined. */
export function useAlarmList(serial: string | undefined): AlarmListResult {
  const [isActiveOnly, setIsActiveOnly] = useState(false);
  const list = useEventList({ source: 'alarms', serial, activeOnly: isActiveOnly });
  const acknowledgeableIds = useAppSelector(
    (state) =>
      (list.events ?? [])
        .filter(({ ackAt, deviceId }) => ackAt === null && selectCanAcknowledge(state, deviceId))
        .map(({ id }) => id),
    shallowEqual,
  );
  return { ...list, isActiveOnly, setIsActiveOnly, acknowledgeableIds };
}

/** One line about the alarms of all devices. Stale data never claims that all is well. */
export function useAlarmSummary(): string {
  const isLive = useIsLive();
  const activeCount = useAppSelector(selectActiveAlarmCount);
  const unacknowledgedCount = useAppSelector(selectUnacknowledgedAlarmCount);
  if (unacknowledgedCount > 0) {
    return translate('alarms.unacknowledgedCount', { count: unacknowledgedCount });
  }
  if (activeCount > 0) {
    return translate('alarms.stillPresentCount', { count: activeCount });
  }
  return translate(isLive ? 'alarms.noneActive' : 'alarms.notLive');
}
