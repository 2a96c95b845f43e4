import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/button';
import { RadioRow } from '@/components/radio-row';
import { ScrollScreen } from '@/components/screen';
import { Section } from '@/components/section';
import type { NetConfigForm } from '@/hooks/use-net-config-form';
import { translate } from '@/lang';
import type { DeviceDetails } from '@/store/devices/slice';

import { ConnectionNotice } from './connection-notice';
import { NET_TYPE_ICONS } from './net-type-icons';
import { StepHeader } from './step-header';
import { describeNetwork } from '../device-settings/describe-network';

const NET_TYPES = ['wifi', 'modem'] as const;

interface TypeStepProps {
  device: DeviceDetails;
  form: NetConfigForm;
  onSkip: () => void;
}

export function TypeStep({ device, form, onSkip }: TypeStepProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'netType' });
  return (
    <ScrollScreen
      footer={
        <>
          <Button
            label={translate('setup.wireless.continue')}
            onPress={() => form.showStep('credentials')}
          />
          <Button label={translate('setup.wireless.skip')} variant="secondary" onPress={onSkip} />
        </>
      }
    >
      <StepHeader
        step={1}
        heading={{
          title: translate('setup.wireless.typeTitle'),
          message: translate('setup.wireless.typeMessage'),
        }}
      />
      <ConnectionNotice serial={device.serial} />
      <Section
        footer={translate('setup.wireless.currentNetwork', { network: describeNetwork(device) })}
      >
        {NET_TYPES.map((netType) => (
          <RadioRow
            key={netType}
            icon={NET_TYPE_ICONS[netType]}
            title={translate(`setup.wireless.${netType}.name`)}
            subtitle={translate(`setup.wireless.${netType}.description`)}
            isSelected={field.value === netType}
            onPress={() => field.onChange(netType)}
          />
        ))}
      </Section>
    </ScrollScreen>
  );
}
