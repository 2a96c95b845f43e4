import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { Pairing } from '@/api';
import { Banner } from '@/components/banner';
import { ListRow } from '@/components/list-row';
import { OptionSheet } from '@/components/option-sheet';
import { Section } from '@/components/section';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';
import type { DeviceDetails } from '@/store/devices/slice';

import { getPartnerConflict } from './pairing-draft';

interface PartnerSectionProps {
  serial: string;
  draft: Pairing;
  candidates: DeviceDetails[];
  onSelect: (partnerSerial: string | null) => void;
}

export function PartnerSection({
  serial,
  draft: { mode, partnerSerial },
  candidates,
  onSelect,
}: PartnerSectionProps): ReactElement {
  const navigation = useNavigation();
  const isLive = useIsLive();
  const [isPicking, setIsPicking] = useState(false);

  if (candidates.length === 0 && partnerSerial === null) {
    return (
      <Banner
        tone="primary"
        icon="information-outline"
        message={translate('pairing.partner.missing')}
        action={{
          label: translate('pairing.partner.add'),
          onPress: () => navigation.navigate('AddDevice'),
        }}
      />
    );
  }

  const options = candidates.map((candidate) => {
    const conflict = getPartnerConflict(candidate, serial, mode);
    return {
      value: candidate.serial,
      label: candidate.name,
      description: conflict ? translate(`pairing.partner.${conflict}`) : candidate.serial,
      disabled: conflict !== null,
    };
  });
  const selectedOption = options.find(({ value }) => value === partnerSerial);

  return (
    <Section
      title={translate('pairing.partner.section')}
      footer={translate('pairing.partner.hint')}
    >
      <ListRow
        icon="link-variant"
        tone="primary"
        title={
          selectedOption?.label ??
          translate(partnerSerial ? 'pairing.partner.notOwned' : 'pairing.partner.choose')
        }
        subtitle={selectedOption?.description ?? partnerSerial ?? undefined}
        disabled={!isLive || options.length === 0}
        onPress={() => setIsPicking(true)}
      />
      <OptionSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={translate('pairing.partner.title')}
        options={options}
        value={partnerSerial}
        onSelect={onSelect}
      />
    </Section>
  );
}
