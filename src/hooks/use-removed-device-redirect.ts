import { CommonActions, useNavigation } from '@react-navigation/native';

import { useToast } from '@/components/toast';
import { translate } from '@/lang';
import { deviceRemoved } from '@/store/actions';

import { getRouteSerial } from './route-serial';
import { useActionEffect } from './use-action-effect';

/** Closes the screens of a device that the user has lost access to. Call outside any screen. */
export function useRemovedDeviceRedirect(): void {
  const navigation = useNavigation();
  const showToast = useToast();

  useActionEffect(deviceRemoved.match, ({ payload: serial }) => {
    const state = navigation.getState();
    const routes = state?.routes.filter((route) => getRouteSerial(route) !== serial);
    if (state && routes && routes.length < state.routes.length) {
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
      showToast({ title: translate('devices.removed') });
    }
  });
}
