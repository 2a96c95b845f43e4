import { useState, type ReactElement } from 'react';

import type { Member } from '@/api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { SheetRows } from '@/components/sheet';
import { useIsLive } from '@/hooks/use-connection';
import { useMemberActions } from '@/hooks/use-member-actions';
import { translate } from '@/lang';
import { INVITATION_ROLES } from '@/validation/invitation';

import { MEMBER_ROLES, RoleOptions } from './role-options';

interface MemberFormProps {
  serial: string;
  member: Member;
  isSelf: boolean;
  onSaved: () => void;
  onRemove: () => void;
}

export function MemberForm({
  serial,
  member,
  isSelf,
  onSaved,
  onRemove,
}: MemberFormProps): ReactElement {
  const isLive = useIsLive();
  const { changeRole, isSaving } = useMemberActions(serial);
  const [role, setRole] = useState(member.role);

  async function saveRole(): Promise<void> {
    if (await changeRole(member, role)) {
      onSaved();
    }
  }

  return (
    <>
      <RoleOptions
        roles={member.isPending ? INVITATION_ROLES : MEMBER_ROLES}
        selectedRole={role}
        onSelect={setRole}
      />
      {isSelf && role !== 'owner' && (
        <Banner icon="alert-outline" message={translate('members.role.selfDemotion')} />
      )}
      <Button
        label={translate('members.role.submit')}
        isLoading={isSaving}
        disabled={!isLive || role === member.role}
        onPress={saveRole}
      />
      <SheetRows>
        <ListRow
          icon={isSelf ? 'exit-to-app' : 'account-remove-outline'}
          title={translate(isSelf ? 'members.leave.action' : 'members.remove.action')}
          isDestructive
          disabled={!isLive || isSaving}
          onPress={onRemove}
        />
      </SheetRows>
    </>
  );
}
