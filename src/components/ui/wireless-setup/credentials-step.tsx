import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { FormFooter } from '@/components/form-footer';
import { FormTextField } from '@/components/form-text-field';
import { ListRow } from '@/components/list-row';
import { ScrollScreen } from '@/components/screen';
import { Section } from '@/components/section';
import type { NetConfigForm } from '@/hooks/use-net-config-form';
import { translate } from '@/lang';

import { ConnectionNotice } from './connection-notice';
import { NET_TYPE_ICONS } from './net-type-icons';
import { StepHeader } from './step-header';

/** Stops the keyboard from altering what is typed. */
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
} satisfies TextInputProps;

interface CredentialsStepProps {
  serial: string;
  form: NetConfigForm;
}

export function CredentialsStep({ serial, form }: CredentialsStepProps): ReactElement {
  const { control, setFocus, showStep, submitConfig, isSubmitting, errorMessage } = form;
  const netType = useWatch({ control, name: 'netType' });

  return (
    <ScrollScreen
      footer={
        <FormFooter
          submitLabel={translate('setup.wireless.send')}
          onSubmit={submitConfig}
          isSubmitting={isSubmitting}
          errorMessage={errorMessage}
        />
      }
    >
      <StepHeader
        step={2}
        heading={{
          title: translate(`setup.wireless.${netType}.credentialsTitle`),
          message: translate('setup.wireless.credentialsMessage'),
        }}
      />
      <ConnectionNotice serial={serial} />
      <Section>
        <ListRow
          icon={NET_TYPE_ICONS[netType]}
          tone="primary"
          title={translate(`setup.netType.${netType}`)}
          value={translate('setup.wireless.changeType')}
          onPress={() => showStep('type')}
        />
      </Section>
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="ssid"
        label={translate(`setup.wireless.${netType}.ssid`)}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="password"
        label={translate('setup.wireless.password')}
        hint={translate(`setup.wireless.${netType}.passwordHint`)}
        isSecret
        enterKeyHint="send"
        onSubmitEditing={submitConfig}
      />
    </ScrollScreen>
  );
}
