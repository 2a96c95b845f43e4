import {
  api,
  useInviteMemberMutation,
  useRemoveMemberMutation,
  useUpdateMemberMutation,
  type Invitation,
  type Member,
} from '@/api';
import { getMemberName } from '@/components/ui/members/member-name';
import { translate } from '@/lang';

import { useMutationFeedback } from './use-mutation-feedback';
import { useAppDispatch } from './use-store';

interface MemberActions {
  inviteMember: (invitation: Invitation) => Promise<boolean>;
  changeRole: (member: Member, role: Member['role']) => Promise<boolean>;
  removeMember: (member: Member) => Promise<boolean>;
  isSaving: boolean;
}

export function useMemberActions(serial: string): MemberActions {
  const dispatch = useAppDispatch();
  const reportOutcome = useMutationFeedback();
  const [requestInvitation] = useInviteMemberMutation();
  const [requestUpdate, update] = useUpdateMemberMutation();
  const [requestRemoval, removal] = useRemoveMemberMutation();

  const reportAndRefetch: typeof reportOutcome = async (mutation, titles) => {
    const hasSucceeded = await reportOutcome(mutation, titles);
    if (hasSucceeded) {
      dispatch(api.util.invalidateTags([{ type: 'Settings', id: serial }]));
    }
    return hasSucceeded;
  };

  return {
    inviteMember: (invitation) =>
      reportAndRefetch(requestInvitation({ serial, invitation }), {
        success: translate('members.invite.sent', { email: invitation.email }),
        failure: translate('members.invite.failed'),
      }),
    changeRole: ({ userId }, role) =>
      reportAndRefetch(requestUpdate({ serial, userId, memberUpdate: { role } }), {
        success: translate('members.role.changed'),
        failure: translate('members.role.failed'),
      }),
    removeMember: (member) =>
      reportAndRefetch(requestRemoval({ serial, userId: member.userId }), {
        success: translate('members.remove.done', { name: getMemberName(member) }),
        failure: translate('members.remove.failed'),
      }),
    isSaving: update.isLoading || removal.isLoading,
  };
}
