import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ChannelKey } from '@/constants/channels';

type DeviceParams = { serial: string };

export type TabParamList = {
  Devices: undefined;
  Alarms: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  DisplayName: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Account: undefined;
  AddDevice: undefined;
  DeviceDashboard: DeviceParams;
  DeviceAlarms: DeviceParams & { eventId?: string };
  History: DeviceParams & { channel?: ChannelKey };
  DeviceSettings: DeviceParams;
  AlarmSettings: DeviceParams;
  ChannelEditor: DeviceParams;
  Members: DeviceParams;
  Pairing: DeviceParams;
  WirelessSetup: DeviceParams & { isNewDevice?: boolean };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
