import { useIsLive } from './use-connection';

/** The return key submits too, and is not disabled with the button offline or during a request. */
export function useFormSubmit(submitForm: () => unknown, isSubmitting: boolean): () => void {
  const isLive = useIsLive();
  return () => {
    if (isLive && !isSubmitting) {
      submitForm();
    }
  };
}
