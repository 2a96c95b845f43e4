import { useState } from 'react';

import { api, useUpdatePairingMutation, type Pairing } from '@/api';
import {
  getPartnerConflict,
  isPairMode,
  isSamePairing,
  resolveDraft,
} from '@/components/ui/pairing/pairing-draft';
import { translate } from '@/lang';
import { selectDetailsByName } from '@/store/devices/selectors';
import type { DeviceDetails } from '@/store/devices/slice';

import { useMutationFeedback } from './use-mutation-feedback';
import { useAppDispatch, useAppSelector } from './use-store';

interface PairingFormState {
  /** What the form shows. It follows the saved pairing until the user edits it. */
  draft: Pairing;
  setDraft: (draft: Pairing) => void;
  /** The user's other owned devices. */
  candidates: DeviceDetails[];
  partner: DeviceDetails | undefined;
  isDirty: boolean;
  isValid: boolean;
  isSaving: boolean;
  savePairing: () => Promise<boolean>;
}

export function usePairingForm(serial: string, saved: Pairing): PairingFormState {
  const dispatch = useAppDispatch();
  const reportOutcome = useMutationFeedback();
  const devices = useAppSelector(selectDetailsByName);
  const [requestUpdate, { isLoading: isSaving }] = useUpdatePairingMutation();
  const [editedPairing, setEditedPairing] = useState<Pairing | null>(null);

  const draft = editedPairing ?? saved;
  const pairingUpdate = resolveDraft(draft);
  const partner = devices.find((device) => device.serial === pairingUpdate.partnerSerial);
  const hasAvailablePartner =
    partner?.assignedRole === 'owner' && !getPartnerConflict(partner, serial, draft.mode);

  async function sendUpdate(): Promise<{ error?: unknown }> {
    const { data, error } = await requestUpdate({ serial, pairingUpdate });
    if (data) {
      dispatch(api.util.updateQueryData('getPairing', { serial }, () => data));
      setEditedPairing(null);
    }
    return { error };
  }

  return {
    draft,
    setDraft: (pairing) => setEditedPairing(isSamePairing(pairing, saved) ? null : pairing),
    candidates: devices.filter(
      (device) => device.assignedRole === 'owner' && device.serial !== serial,
    ),
    partner,
    isDirty: !isSamePairing(pairingUpdate, saved),
    isValid: !isPairMode(draft.mode) || hasAvailablePartner,
    isSaving,
    savePairing: () =>
      reportOutcome(sendUpdate(), {
        success: translate('pairing.saved'),
        failure: translate('pairing.saveFailed'),
      }),
  };
}
