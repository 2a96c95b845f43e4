import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/icon';
import { PermissionSheet } from '@/components/ui/alarms/permission-sheet';
import { size } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { translate } from '@/lang';
import { selectActiveAlarmCount } from '@/store/devices/selectors';

import type { TabParamList } from './routes';
import { renderScreenLayout, ScreenStoreProvider } from './screen-store-provider';
import { AlarmsScreen } from './tabs/alarms-screen';
import { DevicesScreen } from './tabs/devices-screen';
import { SettingsScreen } from './tabs/settings-screen';

const Tab = createBottomTabNavigator<TabParamList>();

interface TabAppearance {
  title: string;
  icon: IconName;
  focusedIcon: IconName;
  badgeCount?: number;
}

function getTabOptions({
  title,
  icon,
  focusedIcon,
  badgeCount = 0,
}: TabAppearance): BottomTabNavigationOptions {
  const hasBadge = badgeCount > 0;
  return {
    title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? focusedIcon : icon} size={26} color={color} />
    ),
    tabBarBadge: hasBadge ? badgeCount : undefined,
    tabBarAccessibilityLabel: hasBadge
      ? translate('common.labelWithCount', { label: title, count: badgeCount })
      : title,
  };
}

export function TabNavigator(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const activeAlarmCount = useAppSelector(selectActiveAlarmCount);
  return (
    <>
      {/* Here and not in the stack's screenLayout, so that the badge count never pauses. */}
      <ScreenStoreProvider>
        <Tab.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{
            headerShown: false,
            tabBarInactiveTintColor: colors.textSecondary,
            tabBarStyle: [styles.bar, { height: size.row + insets.bottom }],
            tabBarLabelStyle: styles.label,
            tabBarBadgeStyle: styles.badge,
          }}
        >
          <Tab.Screen
            name="Devices"
            component={DevicesScreen}
            options={getTabOptions({
              title: translate('devices.title'),
              icon: 'view-grid-outline',
              focusedIcon: 'view-grid',
            })}
          />
          <Tab.Screen
            name="Alarms"
            component={AlarmsScreen}
            options={getTabOptions({
              title: translate('alarms.title'),
              icon: 'bell-outline',
              focusedIcon: 'bell',
              badgeCount: activeAlarmCount,
            })}
          />
          <Tab.Screen
            name="Settings"
            component={SettingsScreen}
            options={getTabOptions({
              title: translate('settings.title'),
              icon: 'cog-outline',
              focusedIcon: 'cog',
            })}
          />
        </Tab.Navigator>
      </ScreenStoreProvider>
      <PermissionSheet />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 0, elevation: 0, backgroundColor: colors.surface },
  label: { fontSize: 12, fontWeight: '600' },
  badge: { fontSize: 11, fontWeight: '700', color: colors.onError, backgroundColor: colors.error },
}));
