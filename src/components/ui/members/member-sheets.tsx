import type { ReactElement } from 'react';

import type { DeviceSummary, Member } from '@/api';
import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { Sheet } from '@/components/sheet';
import { translate } from '@/lang';

import { InviteSheet } from './invite-sheet';
import { LeaveDeviceSheet } from './leave-device-sheet';
import { MemberForm } from './member-form';
import { getMemberName } from './member-name';
import { RemoveMemberSheet } from './remove-member-sheet';

export interface MemberSheetTarget {
  action: 'invite' | 'edit' | 'remove' | 'leave';
  userId?: string;
}

interface MemberSheetsProps {
  device: DeviceSummary;
  members: Member[];
  currentUserId: string;
  target: MemberSheetTarget | null;
  onChangeTarget: (target: MemberSheetTarget | null) => void;
}

/** The sheets of the Members screen. `target` selects the one that is open. */
export function MemberSheets({
  device,
  members,
  currentUserId,
  target,
  onChangeTarget,
}: MemberSheetsProps): ReactElement {
  const member = members.find(({ userId }) => userId === target?.userId);
  const isSelf = member?.userId === currentUserId;
  const isLastOwner = isSelf && members.filter(({ role }) => role === 'owner').length === 1;
  const closeSheet = (): void => onChangeTarget(null);

  return (
    <>
      <InviteSheet
        serial={device.serial}
        isOpen={target?.action === 'invite'}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={target?.action === 'edit' && member !== undefined}
        onClose={closeSheet}
        leading={member && <Avatar name={getMemberName(member)} />}
        title={member ? getMemberName(member) : ''}
        subtitle={member?.isPending ? translate('members.pending') : member?.email}
      >
        {isLastOwner && (
          <Banner
            tone="primary"
            icon="key-outline"
            message={translate('members.role.lastOwner')}
            detail={translate('members.role.lastOwnerDetail')}
          />
        )}
        {member && !isLastOwner && (
          <MemberForm
            serial={device.serial}
            member={member}
            isSelf={isSelf}
            onSaved={closeSheet}
            onRemove={() =>
              onChangeTarget({ action: isSelf ? 'leave' : 'remove', userId: member.userId })
            }
          />
        )}
      </Sheet>
      <RemoveMemberSheet
        device={device}
        member={target?.action === 'remove' ? member : undefined}
        onClose={closeSheet}
      />
      <LeaveDeviceSheet
        userId={currentUserId}
        device={target?.action === 'leave' ? device : null}
        onClose={closeSheet}
      />
    </>
  );
}
