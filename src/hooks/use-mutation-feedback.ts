import { playHaptic } from '@/components/haptics';
import { useToast } from '@/components/toast';

import { useFailureToast } from './use-failure-toast';

type ReportOutcome = (
  mutation: PromiseLike<{ error?: unknown }>,
  titles: { success: string; failure: string },
) => Promise<boolean>;

/** Returns a function that toasts the outcome of a mutation and resolves to whether it succeeded. */
export function useMutationFeedback(): ReportOutcome {
  const showToast = useToast();
  const showFailure = useFailureToast();

  return async (mutation, titles) => {
    const { error } = await mutation;
    if (error) {
      showFailure(titles.failure, error);
      return false;
    }
    playHaptic('success');
    showToast({ icon: 'check-circle-outline', title: titles.success });
    return true;
  };
}
