import { useRemoveDeviceMutation, useUpdateDeviceMutation, type DeviceSummary } from '@/api';
import { translate } from '@/lang';

import { useMutationFeedback } from './use-mutation-feedback';

interface DeviceActions {
  renameDevice: (name: string) => Promise<boolean>;
  removeDevice: () => Promise<boolean>;
  isRemoving: boolean;
}

export function useDeviceActions({ serial, name }: DeviceSummary): DeviceActions {
  const reportOutcome = useMutationFeedback();
  const [requestUpdate] = useUpdateDeviceMutation();
  const [requestRemoval, { isLoading: isRemoving }] = useRemoveDeviceMutation();

  return {
    renameDevice: (newName) =>
      reportOutcome(requestUpdate({ serial, deviceUpdate: { name: newName } }), {
        success: translate('setup.settings.renamed'),
        failure: translate('setup.settings.renameFailed'),
      }),
    removeDevice: () =>
      reportOutcome(requestRemoval({ serial }), {
        success: translate('setup.settings.removed', { name }),
        failure: translate('setup.settings.removeFailed'),
      }),
    isRemoving,
  };
}
