import type { ReactElement } from 'react';

import { DiscardSheet } from '@/components/discard-sheet';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useNetConfigForm } from '@/hooks/use-net-config-form';
import type { DeviceDetails } from '@/store/devices/slice';

import { CredentialsStep } from './credentials-step';
import { ProgressStep } from './progress-step';
import { TypeStep } from './type-step';

interface WirelessSetupStepsProps {
  device: DeviceDetails;
  onFinish: () => void;
}

export function WirelessSetupSteps({ device, onFinish }: WirelessSetupStepsProps): ReactElement {
  const form = useNetConfigForm(device);
  const discardGuard = useDiscardGuard(form.hasUnsentInput);
  const { step } = form;

  return (
    <>
      {step.name === 'type' && <TypeStep device={device} form={form} onSkip={onFinish} />}
      {step.name === 'credentials' && <CredentialsStep serial={device.serial} form={form} />}
      {step.name === 'progress' && (
        <ProgressStep
          serial={device.serial}
          request={step.request}
          form={form}
          onFinish={onFinish}
        />
      )}
      <DiscardSheet {...discardGuard} />
    </>
  );
}
