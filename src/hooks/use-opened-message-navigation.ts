import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { openedMessageHandled } from '@/store/alarms/announcements-slice';
import { selectOpenedMessage } from '@/store/alarms/selectors';
import { selectDeviceDetails } from '@/store/devices/selectors';

import { getRouteSerial } from './route-serial';
import { useIsLive } from './use-connection';
import { useAppDispatch, useAppSelector } from './use-store';

/** Opens the screen of a tapped notification or banner. */
export function useOpenedMessageNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isLive = useIsLive();
  const message = useAppSelector(selectOpenedMessage);
  const device = useAppSelector((state) =>
    message?.serial ? selectDeviceDetails(state, message.serial) : undefined,
  );

  useEffect(() => {
    // After a cold start, only the fetched list proves that the user has no such device.
    if (!message || (!device && !isLive)) {
      return;
    }
    dispatch(openedMessageHandled());
    if (!device) {
      return;
    }
    const { serial } = device;
    // `navigate` reuses the top screen, which would keep the open sheets of another device.
    const isSameDevice = getRouteSerial(navigation.getState()?.routes.at(-1)) === serial;
    const createAction = isSameDevice ? CommonActions.navigate : StackActions.push;
    navigation.dispatch(
      message.kind === 'online'
        ? createAction('DeviceDashboard', { serial })
        : createAction('DeviceAlarms', { serial, eventId: message.eventId ?? undefined }),
    );
  }, [device, dispatch, isLive, message, navigation]);
}
