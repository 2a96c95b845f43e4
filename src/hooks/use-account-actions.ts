import { useDeleteAccountMutation, useUpdateAccountMutation } from '@/api';
import { translate } from '@/lang';

import { useMutationFeedback } from './use-mutation-feedback';

interface AccountActions {
  renameAccount: (displayName: string) => Promise<boolean>;
  deleteAccount: () => Promise<boolean>;
  isDeleting: boolean;
}

export function useAccountActions(): AccountActions {
  const reportOutcome = useMutationFeedback();
  const [requestUpdate] = useUpdateAccountMutation();
  const [requestDeletion, { isLoading: isDeleting }] = useDeleteAccountMutation();

  return {
    renameAccount: (displayName) =>
      reportOutcome(requestUpdate({ userUpdate: { displayName } }), {
        success: translate('account.renamed'),
        failure: translate('account.renameFailed'),
      }),
    deleteAccount: () =>
      reportOutcome(requestDeletion(), {
        success: translate('account.delete.done'),
        failure: translate('account.delete.failed'),
      }),
    isDeleting,
  };
}
