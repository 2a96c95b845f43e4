import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SheetProvider } from '@/components/sheet-host';
import { useStackScreenOptions } from '@/components/stack-header';
import { AlarmOverlay } from '@/components/ui/alarms/alarm-overlay';
import { useOnScreenRoutes } from '@/hooks/use-on-screen-routes';
import { useQueryFailureToast } from '@/hooks/use-query-failure-toast';
import { useRemovedDeviceRedirect } from '@/hooks/use-removed-device-redirect';
import { useSessionStatus } from '@/hooks/use-session';
import { translate } from '@/lang';

import { AccountScreen } from './account/account-screen';
import { DisplayNameScreen } from './auth/display-name-screen';
import { SignInScreen } from './auth/sign-in-screen';
import { VerifyCodeScreen } from './auth/verify-code-screen';
import { AddDeviceScreen } from './device/add-device-screen';
import { AlarmSettingsScreen } from './device/alarm-settings-screen';
import { ChannelEditorScreen } from './device/channel-editor-screen';
import { DeviceAlarmsScreen } from './device/device-alarms-screen';
import { DeviceDashboardScreen } from './device/device-dashboard-screen';
import { DeviceSettingsScreen } from './device/device-settings-screen';
import { HistoryScreen } from './device/history-screen';
import { MembersScreen } from './device/members-screen';
import { PairingScreen } from './device/pairing-screen';
import { WirelessSetupScreen } from './device/wireless-setup-screen';
import type { RootStackParamList } from './routes';
import { OnScreenRouteKeysContext, renderScreenLayout } from './screen-store-provider';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NO_HEADER = { headerShown: false };

export function RootNavigator(): ReactElement {
  const sessionStatus = useSessionStatus();
  const screenOptions = useStackScreenOptions();
  const { routeKeys, createListeners } = useOnScreenRoutes();
  useQueryFailureToast();
  useRemovedDeviceRedirect();
  return (
    <OnScreenRouteKeysContext value={routeKeys}>
      <SheetProvider>
        <Stack.Navigator screenOptions={screenOptions} screenListeners={createListeners}>
          {sessionStatus === 'signedOut' && (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} options={NO_HEADER} />
              <Stack.Screen
                name="VerifyCode"
                component={VerifyCodeScreen}
                options={{ title: translate('auth.code.title') }}
              />
            </>
          )}
          {sessionStatus === 'needsDisplayName' && (
            <Stack.Screen name="DisplayName" component={DisplayNameScreen} options={NO_HEADER} />
          )}
          {sessionStatus === 'signedIn' && (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} options={NO_HEADER} />
              <Stack.Group screenLayout={renderScreenLayout}>
                <Stack.Screen name="Account" component={AccountScreen} />
                <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
                <Stack.Screen name="DeviceDashboard" component={DeviceDashboardScreen} />
                <Stack.Screen name="DeviceAlarms" component={DeviceAlarmsScreen} />
                <Stack.Screen name="History" component={HistoryScreen} />
                <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
                <Stack.Screen name="AlarmSettings" component={AlarmSettingsScreen} />
                <Stack.Screen name="ChannelEditor" component={ChannelEditorScreen} />
                <Stack.Screen name="Members" component={MembersScreen} />
                <Stack.Screen name="Pairing" component={PairingScreen} />
                <Stack.Screen name="WirelessSetup" component={WirelessSetupScreen} />
              </Stack.Group>
            </>
          )}
        </Stack.Navigator>
      </SheetProvider>
      {sessionStatus === 'signedIn' && <AlarmOverlay />}
    </OnScreenRouteKeysContext>
  );
}
