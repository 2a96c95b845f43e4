import type { ReactElement } from 'react';

import type { Member } from '@/api';
import { Avatar } from '@/components/avatar';
import { Chip } from '@/components/chip';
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
      hasChevron={false}
      accessory={
        <Chip
          label={translate(`common.role.${member.role}`)}
          tone={member.role === 'owner' ? 'primary' : 'neutral'}
        />
      }
      disabled={!isLive}
      onPress={onPress}
    />
  );
}
