import { useEffect, type ReactElement } from 'react';

import { DiscardSheet } from '@/components/discard-sheet';
import { FormFooter } from '@/components/form-footer';
import { FormTextField } from '@/components/form-text-field';
import { ScrollScreen } from '@/components/screen';
import { ModuleLabelCard } from '@/components/ui/add-device/module-label-card';
import { OfflineBanner } from '@/components/ui/connection/offline-banner';
import { useDeviceClaim } from '@/hooks/use-device-claim';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useScreenTitle } from '@/hooks/use-screen-title';
import { translate } from '@/lang';
import { DEVICE_NAME_MAX_LENGTH } from '@/validation/device-claim';

import type { RootScreenProps } from '../routes';

export function AddDeviceScreen({ navigation }: RootScreenProps<'AddDevice'>): ReactElement {
  useScreenTitle(translate('setup.add.title'));
  const { control, setFocus, submitClaim, isDirty, isSubmitting, errorMessage, claimedDevice } =
    useDeviceClaim();
  const discardGuard = useDiscardGuard(isDirty && !claimedDevice);

  // An effect runs after the render that has lifted the discard guard.
  useEffect(() => {
    if (claimedDevice?.supportsWirelessSetup) {
      navigation.replace('WirelessSetup', { serial: claimedDevice.serial, isNewDevice: true });
    } else if (claimedDevice) {
      navigation.replace('DeviceDashboard', { serial: claimedDevice.serial });
    }
  }, [claimedDevice, navigation]);

  return (
    <ScrollScreen
      footer={
        <FormFooter
          submitLabel={translate('setup.add.submit')}
          onSubmit={submitClaim}
          isSubmitting={isSubmitting}
          errorMessage={errorMessage}
        />
      }
    >
      <OfflineBanner />
      <ModuleLabelCard />
      <FormTextField
        control={control}
        name="serial"
        label={translate('setup.add.serial')}
        placeholder={translate('setup.add.serialHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('claimCode')}
      />
      <FormTextField
        control={control}
        name="claimCode"
        label={translate('setup.add.claimCode')}
        placeholder={translate('setup.add.claimCodeHint')}
        autoComplete="off"
        inputMode="numeric"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('name')}
      />
      <FormTextField
        control={control}
        name="name"
        label={translate('setup.add.name')}
        placeholder={translate('setup.add.namePlaceholder')}
        maxCharacters={DEVICE_NAME_MAX_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submitClaim}
      />
      <DiscardSheet {...discardGuard} />
    </ScrollScreen>
  );
}
