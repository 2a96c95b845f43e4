import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useRequestNetConfigMutation, type PendingNetConfig } from '@/api';
import { getErrorMessage } from '@/api/errors';
import { playHaptic } from '@/components/haptics';
import type { DeviceDetails } from '@/store/devices/slice';
import { netConfigSchema, type NetConfigValues } from '@/validation/net-config';

import { useFormSubmit } from './use-form-submit';

type SetupStep = { name: 'type' | 'credentials' } | { name: 'progress'; request: PendingNetConfig };

export interface NetConfigForm extends Pick<
  UseFormReturn<NetConfigValues>,
  'control' | 'setFocus'
> {
  step: SetupStep;
  showStep: (name: 'type' | 'credentials') => void;
  /** Shows the progress step, or the credentials step if validation or the request fails. */
  submitConfig: () => void;
  hasUnsentInput: boolean;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

export function useNetConfigForm({
  serial,
  netType,
  pendingNetConfig,
}: DeviceDetails): NetConfigForm {
  const [requestNetConfig] = useRequestNetConfigMutation();
  const [step, setStep] = useState<SetupStep>(
    pendingNetConfig ? { name: 'progress', request: pendingNetConfig } : { name: 'type' },
  );
  const { control, formState, handleSubmit, reset, setError, setFocus } = useForm<NetConfigValues>({
    resolver: zodResolver(netConfigSchema),
    defaultValues: { netType: netType ?? 'wifi', ssid: '', password: '' },
  });

  async function sendConfig(netConfigRequest: NetConfigValues): Promise<void> {
    const { data: request, error } = await requestNetConfig({ serial, netConfigRequest });
    if (request) {
      reset(netConfigRequest);
      setStep({ name: 'progress', request });
    } else {
      playHaptic('error');
      setError('root', { message: getErrorMessage(error) });
      setStep({ name: 'credentials' });
    }
  }

  return {
    control,
    setFocus,
    step,
    showStep: (name) => setStep({ name }),
    submitConfig: useFormSubmit(
      handleSubmit(sendConfig, () => setStep({ name: 'credentials' })),
      formState.isSubmitting,
    ),
    hasUnsentInput: Boolean(formState.dirtyFields.ssid || formState.dirtyFields.password),
    isSubmitting: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
  };
}
