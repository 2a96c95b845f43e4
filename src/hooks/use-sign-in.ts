import {
  useRequestCodeMutation,
  useUpdateAccountMutation,
  type CodeVerification,
  type UserUpdate,
} from '@/api';
import { useToast } from '@/components/toast';
import { translate, type TranslationKey } from '@/lang';
import { signIn } from '@/store/session/thunks';

import { useFailureToast } from './use-failure-toast';
import { useAppDispatch } from './use-store';

/** Each step resolves to whether it succeeded, and shows a toast if it did not. */
interface SignInSteps {
  requestCode: (email: string) => Promise<boolean>;
  verifyCode: (verification: CodeVerification) => Promise<boolean>;
  saveDisplayName: (update: UserUpdate) => Promise<boolean>;
}

export function useSignIn(): SignInSteps {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const [requestCode] = useRequestCodeMutation();
  const [updateAccount] = useUpdateAccountMutation();

  async function reportFailure(step: Promise<unknown>, title: TranslationKey): Promise<boolean> {
    // The failure of an earlier attempt must not follow the user to the next screen.
    showToast(null);
    try {
      await step;
      return true;
    } catch (error) {
      showFailure(translate(title), error);
      return false;
    }
  }

  return {
    requestCode: (email) =>
      reportFailure(requestCode({ codeRequest: { email } }).unwrap(), 'auth.email.failed'),
    verifyCode: (verification) => reportFailure(dispatch(signIn(verification)), 'auth.code.failed'),
    saveDisplayName: (userUpdate) =>
      reportFailure(updateAccount({ userUpdate }).unwrap(), 'auth.name.failed'),
  };
}
