import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useClaimDeviceMutation, type Device, type DeviceClaim } from '@/api';
import { getErrorMessage, isApiError } from '@/api/errors';
import { playHaptic } from '@/components/haptics';
import { deviceClaimSchema } from '@/validation/device-claim';

import { useFormSubmit } from './use-form-submit';

const FIELD_BY_ERROR_CODE: Record<string, keyof DeviceClaim> = {
  codeMismatch: 'claimCode',
  alreadyClaimed: 'serial',
};

interface DeviceClaimForm extends Pick<UseFormReturn<DeviceClaim>, 'control' | 'setFocus'> {
  submitClaim: () => void;
  isDirty: boolean;
  isSubmitting: boolean;
  /** A failure that belongs to no field, such as the guess limit. */
  errorMessage: string | undefined;
  claimedDevice: Device | undefined;
}

export function useDeviceClaim(): DeviceClaimForm {
  const [claimDevice, { data: claimedDevice }] = useClaimDeviceMutation();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(deviceClaimSchema),
    defaultValues: { serial: '', claimCode: '', name: '' },
  });

  async function sendClaim(deviceClaim: DeviceClaim): Promise<void> {
    const { error } = await claimDevice({ deviceClaim });
    playHaptic(error ? 'error' : 'success');
    if (error) {
      const field = isApiError(error) ? FIELD_BY_ERROR_CODE[error.code] : undefined;
      setError(field ?? 'root', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  return {
    control,
    setFocus,
    submitClaim: useFormSubmit(handleSubmit(sendClaim), formState.isSubmitting),
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
    claimedDevice,
  };
}
