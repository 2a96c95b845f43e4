import type { ReactElement } from 'react';

import { OwnerGate } from '@/components/ui/device-settings/owner-gate';
import { MemberList } from '@/components/ui/members/member-list';
import { useScreenTitle } from '@/hooks/use-screen-title';
import { translate } from '@/lang';

import type { RootScreenProps } from '../routes';

export function MembersScreen({ route }: RootScreenProps<'Members'>): ReactElement {
  useScreenTitle(translate('members.title'));
  return (
    <OwnerGate serial={route.params.serial}>{(device) => <MemberList device={device} />}</OwnerGate>
  );
}
