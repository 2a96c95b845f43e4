import type { ReactElement } from 'react';

import type { Member } from '@/api';
import { Avatar } from '@/components/avatar';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';

import { getMemberName } from './member-name';

interface MemberRowProps {
  member: Member;
  isSelf: boolean;
  onPress: () => void;
}

export function MemberRow({ member, isSelf, onPress }: MemberRowProps): ReactElement {
  const isLive = useIsLive();
  const name = getMemberName(member);
  return (
    <ListRow
      leading={member.isPending ? <IconTile icon="email-outline" /> : <Avatar name={name} />}
      title={isSelf ? translate('members.self', { name }) : name}
      subtitle={member.isPending ? translate('members.pending') : member.email}
      value={translate(`common.role.${member.role}`)}
      disabled={!isLive}
      onPress={onPress}
    />
  );
}
