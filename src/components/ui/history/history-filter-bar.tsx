import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FilterChip, FilterChipBar } from '@/components/filter-chip';
import type { HistoryFilterResult } from '@/hooks/use-history-filter';
import { translate } from '@/lang';

import { ChannelFilterChip } from './channel-filter-chip';
import { DateRangeSheet, formatDateRange } from './date-range-sheet';

const TYPE_OPTIONS = [
  undefined,
  'command',
  'input',
  'output',
  'alarm',
  'config',
  'connection',
] as const;

export function HistoryFilterBar({
  selection,
  query,
  updateSelection,
}: HistoryFilterResult): ReactElement {
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  return (
    <View>
      <FilterChipBar>
        <FilterChip
          icon="calendar-blank-outline"
          label={formatDateRange(selection.dateRange)}
          isSelected={Boolean(query.from)}
          onPress={() => setIsDateSheetOpen(true)}
        />
        <ChannelFilterChip
          serial={query.serial}
          value={selection.channel}
          onSelect={(channel) => updateSelection({ channel })}
        />
      </FilterChipBar>
      <FilterChipBar>
        {TYPE_OPTIONS.map((type) => (
          <FilterChip
            key={type ?? 'all'}
            label={translate(`history.types.${type ?? 'all'}`)}
            isSelected={type === selection.type}
            onPress={() => updateSelection({ type })}
          />
        ))}
      </FilterChipBar>
      <DateRangeSheet
        isOpen={isDateSheetOpen}
        onClose={() => setIsDateSheetOpen(false)}
        value={selection.dateRange}
        onSelect={(dateRange) => updateSelection({ dateRange })}
      />
    </View>
  );
}
