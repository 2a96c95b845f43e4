import { useState, type ReactElement } from 'react';

import { FilterChip } from '@/components/filter-chip';
import { OptionSheet } from '@/components/option-sheet';
import type { ChannelKey } from '@/constants/channels';
import { useChannels } from '@/hooks/use-channels';
import { translate } from '@/lang';
import { formatChannelNumber } from '@/lang/channel';

interface ChannelFilterChipProps {
  serial: string;
  value: ChannelKey | undefined;
  onSelect: (channel: ChannelKey | undefined) => void;
}

export function ChannelFilterChip({
  serial,
  value,
  onSelect,
}: ChannelFilterChipProps): ReactElement {
  const { channels = [] } = useChannels(serial);
  const [isOpen, setIsOpen] = useState(false);
  // -1, the result for no channel, is also the value of the "All channels" option.
  const selectedIndex = channels.findIndex(
    ({ kind, index }) => kind === value?.kind && index === value.index,
  );
  const options = channels.map((channel, listIndex) => ({
    value: listIndex,
    label: channel.label,
    description: formatChannelNumber(channel),
  }));
  const title = translate('history.channels.title');

  return (
    <>
      <FilterChip
        icon="filter-variant"
        label={channels[selectedIndex]?.label ?? title}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={[{ value: -1, label: translate('history.channels.all') }, ...options]}
        value={selectedIndex}
        onSelect={(listIndex) => onSelect(channels[listIndex])}
      />
    </>
  );
}
