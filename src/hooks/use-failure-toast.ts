import { getErrorMessage } from '@/api/errors';
import { playHaptic } from '@/components/haptics';
import { useToast } from '@/components/toast';

/** Returns a function that tells the user that an action of theirs has failed, and why. */
export function useFailureToast(): (title: string, error: unknown) => void {
  const showToast = useToast();
  return (title, error) => {
    playHaptic('error');
    showToast({ icon: 'alert-circle-outline', title, detail: getErrorMessage(error) });
  };
}
