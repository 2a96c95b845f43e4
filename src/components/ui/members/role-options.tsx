import type { ReactElement } from 'react';

import type { Member } from '@/api';
import type { IconName } from '@/components/icon';
import { RadioRow } from '@/components/radio-row';
import { SheetRows } from '@/components/sheet';
import { translate } from '@/lang';

export const MEMBER_ROLES = ['owner', 'operator', 'viewer'] as const;

const ROLE_ICONS: Record<Member['role'], IconName> = {
  owner: 'key-outline',
  operator: 'toggle-switch-outline',
  viewer: 'eye-outline',
};

interface RoleOptionsProps {
  roles: readonly Member['role'][];
  selectedRole: Member['role'];
  onSelect: (role: Member['role']) => void;
}

export function RoleOptions({ roles, selectedRole, onSelect }: RoleOptionsProps): ReactElement {
  return (
    <SheetRows>
      {roles.map((role) => (
        <RadioRow
          key={role}
          icon={ROLE_ICONS[role]}
          title={translate(`common.role.${role}`)}
          subtitle={translate(`members.roleDescription.${role}`)}
          isSelected={role === selectedRole}
          onPress={() => onSelect(role)}
        />
      ))}
    </SheetRows>
  );
}
