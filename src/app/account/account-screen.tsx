import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceSummary } from '@/api';
import { AppVersion } from '@/components/app-version';
import { GroupedCell } from '@/components/grouped-cell';
import { Screen, useListContentStyle } from '@/components/screen';
import { SectionTitle } from '@/components/section';
import { DeleteAccountSection } from '@/components/ui/account/delete-account-section';
import { MembershipRow } from '@/components/ui/account/membership-row';
import { ProfileSection } from '@/components/ui/account/profile-section';
import { OfflineBanner } from '@/components/ui/connection/offline-banner';
import { LeaveDeviceSheet } from '@/components/ui/members/leave-device-sheet';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useScreenTitle } from '@/hooks/use-screen-title';
import { useCurrentUser } from '@/hooks/use-session';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { translate } from '@/lang';
import { selectDetailsByName } from '@/store/devices/selectors';
import { refreshDevices } from '@/store/devices/thunks';

export function AccountScreen(): ReactElement | null {
  useScreenTitle(translate('account.title'));
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const devices = useAppSelector(selectDetailsByName);
  const pullToRefresh = usePullToRefresh(() => dispatch(refreshDevices()));
  const contentStyle = useListContentStyle();
  const [deviceToLeave, setDeviceToLeave] = useState<DeviceSummary | null>(null);

  if (!user) {
    return null;
  }
  return (
    <Screen>
      <FlashList
        {...pullToRefresh}
        contentContainerStyle={contentStyle}
        data={devices}
        // FlashList does not render an item again when only its index changes.
        extraData={devices}
        keyExtractor={({ serial }) => serial}
        renderItem={({ item: device, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === devices.length - 1}>
            <MembershipRow device={device} onLeave={setDeviceToLeave} />
          </GroupedCell>
        )}
        ListHeaderComponent={
          <>
            <OfflineBanner style={styles.banner} />
            <ProfileSection user={user} />
            {devices.length > 0 && <SectionTitle>{translate('account.devices')}</SectionTitle>}
          </>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <DeleteAccountSection />
            <AppVersion />
          </View>
        }
      />
      <LeaveDeviceSheet
        userId={user.id}
        device={deviceToLeave}
        onClose={() => setDeviceToLeave(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.lg },
  footer: { gap: spacing.xl, paddingTop: spacing.lg },
});
