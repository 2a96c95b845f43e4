import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListMembersQuery, type Member } from '@/api';
import { Banner } from '@/components/banner';
import { GroupedCell } from '@/components/grouped-cell';
import { ListRow } from '@/components/list-row';
import { Screen, useListContentStyle } from '@/components/screen';
import { Section, SectionTitle } from '@/components/section';
import { spacing } from '@/constants/theme';
import { useIsLive } from '@/hooks/use-connection';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useCurrentUser } from '@/hooks/use-session';
import { translate } from '@/lang';
import type { DeviceDetails } from '@/store/devices/slice';

import { MemberRow } from './member-row';
import { MemberSheets, type MemberSheetTarget } from './member-sheets';
import { MEMBER_ROLES } from './role-options';
import { OfflineBanner } from '../connection/offline-banner';
import { UnloadedScreen } from '../device-settings/unloaded-screen';

interface MemberListHeaderProps {
  isNetPair: boolean;
  memberCount: number;
  onInvite: () => void;
}

function sortByRole(members: Member[]): Member[] {
  return MEMBER_ROLES.flatMap((role) => members.filter((member) => member.role === role));
}

function MemberListHeader({
  isNetPair,
  memberCount,
  onInvite,
}: MemberListHeaderProps): ReactElement {
  const isLive = useIsLive();
  return (
    <>
      <View style={styles.header}>
        <OfflineBanner />
        {isNetPair && (
          <Banner
            tone="primary"
            icon="eye-outline"
            message={translate('members.netPairNotice')}
            detail={translate('members.netPairDetail')}
          />
        )}
        <Section footer={memberCount === 1 ? translate('members.aloneHint') : undefined}>
          <ListRow
            icon="account-plus-outline"
            tone="primary"
            title={translate('members.invite.title')}
            disabled={!isLive}
            onPress={onInvite}
          />
        </Section>
      </View>
      <SectionTitle>{translate('members.count', { count: memberCount })}</SectionTitle>
    </>
  );
}

export function MemberList({ device }: { device: DeviceDetails }): ReactElement {
  const user = useCurrentUser();
  const {
    data: members,
    error,
    isFetching,
    refetch,
  } = useListMembersQuery({ serial: device.serial });
  const pullToRefresh = usePullToRefresh(refetch);
  const contentStyle = useListContentStyle();
  const [sheetTarget, setSheetTarget] = useState<MemberSheetTarget | null>(null);

  if (!members || !user) {
    return <UnloadedScreen error={isFetching ? undefined : error} onRetry={refetch} />;
  }
  return (
    <Screen>
      <FlashList
        {...pullToRefresh}
        contentContainerStyle={contentStyle}
        data={sortByRole(members)}
        // FlashList does not render an item again when only its index changes.
        extraData={members}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item: member, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === members.length - 1}>
            <MemberRow
              member={member}
              isSelf={member.userId === user.id}
              onPress={() => setSheetTarget({ action: 'edit', userId: member.userId })}
            />
          </GroupedCell>
        )}
        ListHeaderComponent={
          <MemberListHeader
            isNetPair={device.mode === 'netPair'}
            memberCount={members.length}
            onInvite={() => setSheetTarget({ action: 'invite' })}
          />
        }
      />
      <MemberSheets
        device={device}
        members={members}
        currentUserId={user.id}
        target={sheetTarget}
        onChangeTarget={setSheetTarget}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
});
