import { useState, type ReactElement } from 'react';

import { useGetPairingQuery, type Pairing } from '@/api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { DiscardSheet } from '@/components/discard-sheet';
import { ScrollScreen } from '@/components/screen';
import { useIsLive } from '@/hooks/use-connection';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { usePairingForm } from '@/hooks/use-pairing-form';
import { translate } from '@/lang';
import type { DeviceDetails } from '@/store/devices/slice';

import { CrossMapSection } from './cross-map-section';
import { LinkLossSection } from './link-loss-section';
import { ModeSection } from './mode-section';
import { changePartner, isPairMode, resolveDraft } from './pairing-draft';
import { PartnerSection } from './partner-section';
import { ReviewSheet } from './review-sheet';
import { OfflineBanner } from '../connection/offline-banner';
import { UnloadedScreen } from '../device-settings/unloaded-screen';

interface PairingFormProps {
  device: DeviceDetails;
  saved: Pairing;
  onRefresh: () => PromiseLike<unknown>;
}

function PairingForm({ device, saved, onRefresh }: PairingFormProps): ReactElement {
  const isLive = useIsLive();
  const { draft, setDraft, candidates, partner, isDirty, isValid, isSaving, savePairing } =
    usePairingForm(device.serial, saved);
  const discardGuard = useDiscardGuard(isDirty);
  const [isReviewing, setIsReviewing] = useState(false);

  async function confirmPairing(): Promise<void> {
    if (await savePairing()) {
      setIsReviewing(false);
    }
  }

  return (
    <ScrollScreen
      onRefresh={onRefresh}
      footer={
        isDirty && (
          <Button
            label={translate('pairing.review.action')}
            disabled={!isLive || !isValid}
            onPress={() => setIsReviewing(true)}
          />
        )
      }
    >
      <OfflineBanner />
      {isLive && !device.isConfigConfirmed && (
        <Banner
          icon="progress-clock"
          message={translate('pairing.unconfirmed')}
          detail={translate('pairing.unconfirmedDetail')}
        />
      )}
      <ModeSection
        selectedMode={draft.mode}
        supportsWiredPair={device.supportsWiredPair}
        onSelect={(mode) => setDraft({ ...draft, mode })}
      />
      {isPairMode(draft.mode) && (
        <PartnerSection
          serial={device.serial}
          draft={draft}
          candidates={candidates}
          onSelect={(partnerSerial) => setDraft(changePartner(draft, partnerSerial))}
        />
      )}
      {partner && (
        <>
          <LinkLossSection
            selectedState={draft.linkLossState}
            onSelect={(linkLossState) => setDraft({ ...draft, linkLossState })}
          />
          <CrossMapSection device={device} partner={partner} draft={draft} onChange={setDraft} />
        </>
      )}
      <ReviewSheet
        device={device}
        saved={saved}
        next={resolveDraft(draft)}
        isOpen={isReviewing}
        isLoading={isSaving}
        onClose={() => setIsReviewing(false)}
        onConfirm={confirmPairing}
      />
      <DiscardSheet {...discardGuard} />
    </ScrollScreen>
  );
}

export function PairingEditor({ device }: { device: DeviceDetails }): ReactElement {
  const { data: saved, error, isFetching, refetch } = useGetPairingQuery({ serial: device.serial });
  if (!saved) {
    return <UnloadedScreen error={isFetching ? undefined : error} onRetry={refetch} />;
  }
  return <PairingForm device={device} saved={saved} onRefresh={refetch} />;
}
