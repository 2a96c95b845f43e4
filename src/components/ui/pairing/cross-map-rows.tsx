import { useState, type ReactElement } from 'react';

import type { Channel } from '@/api';
import { ChannelTile } from '@/components/channel-tile';
import { OptionSheet } from '@/components/option-sheet';
import { Section } from '@/components/section';
import { translate } from '@/lang';

import { CrossMapRow } from './cross-map-row';
import { assignOutput, findDrivingInput, type CrossMap } from './pairing-draft';

interface CrossMapRowsProps {
  inputs: Channel[];
  outputs: Channel[];
  targetName: string;
  crossMap: CrossMap;
  onChange: (crossMap: CrossMap) => void;
}

/** One dropdown for each input. */
export function CrossMapRows({
  inputs,
  outputs,
  targetName,
  crossMap,
  onChange,
}: CrossMapRowsProps): ReactElement {
  const [editedInput, setEditedInput] = useState<Channel | null>(null);
  const getOutputIndex = (input: Channel): number | null => crossMap[input.index - 1] ?? null;

  const outputOptions = outputs.map(({ index, label, color, critical }) => {
    const drivingIndex = findDrivingInput(crossMap, index);
    const isTaken = drivingIndex !== null && drivingIndex !== editedInput?.index;
    const criticalNote = critical ? translate('channels.critical') : undefined;
    return {
      value: index,
      label,
      description: isTaken
        ? translate('pairing.map.outputTaken', { index: drivingIndex })
        : criticalNote,
      leading: <ChannelTile index={index} color={color} isActive={false} />,
    };
  });

  function selectOutput(outputIndex: number | null): void {
    if (editedInput) {
      onChange(assignOutput(crossMap, editedInput.index, outputIndex));
    }
  }

  return (
    <Section>
      {inputs.map((input) => (
        <CrossMapRow
          key={input.index}
          input={input}
          output={outputs.find(({ index }) => index === getOutputIndex(input))}
          onPress={() => setEditedInput(input)}
        />
      ))}
      <OptionSheet
        isOpen={editedInput !== null}
        onClose={() => setEditedInput(null)}
        title={translate('pairing.map.pickerTitle', { input: editedInput?.label ?? '' })}
        subtitle={translate('pairing.outputsOf', { name: targetName })}
        options={[
          { value: null, label: translate('common.none'), icon: 'minus' },
          ...outputOptions,
        ]}
        value={editedInput && getOutputIndex(editedInput)}
        onSelect={selectOutput}
      />
    </Section>
  );
}
