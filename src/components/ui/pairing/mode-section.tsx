import type { ReactElement } from 'react';

import type { Pairing } from '@/api';
import type { IconName } from '@/components/icon';
import { RadioRow } from '@/components/radio-row';
import { Section } from '@/components/section';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';

const MODE_OPTIONS: { mode: Pairing['mode']; icon: IconName }[] = [
  { mode: 'multi', icon: 'account-multiple-outline' },
  { mode: 'wiredPair', icon: 'cable-data' },
  { mode: 'netPair', icon: 'web' },
  { mode: 'expansion', icon: 'chip' },
];

interface ModeSectionProps {
  selectedMode: Pairing['mode'];
  supportsWiredPair: boolean;
  onSelect: (mode: Pairing['mode']) => void;
}

export function ModeSection({
  selectedMode,
  supportsWiredPair,
  onSelect,
}: ModeSectionProps): ReactElement {
  const isLive = useIsLive();
  const options = MODE_OPTIONS.filter(({ mode }) => mode !== 'wiredPair' || supportsWiredPair);
  return (
    <Section title={translate('pairing.mode')}>
      {options.map(({ mode, icon }) => (
        <RadioRow
          key={mode}
          icon={icon}
          title={translate(`common.mode.${mode}`)}
          subtitle={translate(`pairing.modeDescription.${mode}`)}
          isSelected={mode === selectedMode}
          disabled={!isLive}
          onPress={() => onSelect(mode)}
        />
      ))}
    </Section>
  );
}
