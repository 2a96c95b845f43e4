import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { AlarmList } from '@/components/ui/alarms/alarm-list';
import { spacing } from '@/constants/theme';
import { useDeviceDetails } from '@/hooks/use-device';
import { useScreenTitle } from '@/hooks/use-screen-title';
import { translate } from '@/lang';

import type { RootScreenProps } from '../routes';

export function DeviceAlarmsScreen({
  route,
  navigation,
}: RootScreenProps<'DeviceAlarms'>): ReactElement {
  const { serial, eventId } = route.params;
  const device = useDeviceDetails(serial);
  const setUpAction = {
    label: translate('alarms.empty.setUp'),
    onPress: () => navigation.navigate('AlarmSettings', { serial }),
  };

  useScreenTitle(translate('alarms.title'));

  return (
    <Screen>
      <AlarmList
        serial={serial}
        highlightedEventId={eventId}
        emptyAction={device?.assignedRole === 'owner' ? setUpAction : undefined}
        header={
          <Text variant="callout" color="textSecondary" style={styles.deviceName}>
            {device?.name}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  deviceName: { paddingStart: spacing.xs, paddingBottom: spacing.xs },
});
