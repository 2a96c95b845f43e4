import { getErrorMessage } from '@/api/errors';
import { playHaptic } from '@/components/haptics';
import { useToast } from '@/components/toast';

type ReportOutcome = (
  mutation: PromiseLike<{ error?: unknown }>,
  titles: { success: string; failure: string },
) => Promise<boolean>;

/** Returns a function that toasts the outcome of a mutation and resolves to whether it succeeded. */
export function useMutationFeedback(): ReportOutcome {
  const showToast = useToast();

  return async (mutation, titles) => {
    const { error } = await mutation;
    if (error) {
      playHaptic('error');
      showToast({
        icon: 'alert-circle-outline',
        title: titles.failure,
        detail: getErrorMessage(error),
      });
      return false;
    }
    playHaptic('success');
    showToast({ icon: 'check-circle-outline', title: titles.success });
    return true;
  };
}
