import type { ReactElement } from 'react';

import type { Pairing } from '@/api';
import { RadioRow } from '@/components/radio-row';
import { Section } from '@/components/section';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';

const LINK_LOSS_OPTIONS = [
  { state: 'off', icon: 'power' },
  { state: 'hold', icon: 'pause' },
] as const;

interface LinkLossSectionProps {
  selectedState: Pairing['linkLossState'];
  onSelect: (state: Pairing['linkLossState']) => void;
}

export function LinkLossSection({ selectedState, onSelect }: LinkLossSectionProps): ReactElement {
  const isLive = useIsLive();
  return (
    <Section title={translate('pairing.linkLoss.title')}>
      {LINK_LOSS_OPTIONS.map(({ state, icon }) => (
        <RadioRow
          key={state}
          icon={icon}
          title={translate(`pairing.linkLoss.${state}`)}
          subtitle={translate(`pairing.linkLoss.${state}Description`)}
          isSelected={state === selectedState}
          disabled={!isLive}
          onPress={() => onSelect(state)}
        />
      ))}
    </Section>
  );
}
