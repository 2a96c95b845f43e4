import { useState } from 'react';

import type { Event, ExportEventsApiArg } from '@/api';
import type { ChannelKey } from '@/constants/channels';
import { getRangeBounds, RETENTION_DAYS, type DateRange } from '@/store/events/date-range';

import { useToday } from './use-today';

interface HistorySelection {
  dateRange: DateRange;
  type?: Event['type'];
  channel?: ChannelKey;
}

export interface HistoryFilterResult {
  selection: HistorySelection;
  /** The parameters that the list and the export share. */
  query: Omit<ExportEventsApiArg, 'timeZone'>;
  isFiltered: boolean;
  updateSelection: (changes: Partial<HistorySelection>) => void;
  clearSelection: () => void;
}

const DEFAULT_SELECTION: HistorySelection = { dateRange: { dayCount: RETENTION_DAYS } };

export function useHistoryFilter(serial: string, initialChannel?: ChannelKey): HistoryFilterResult {
  const [selection, setSelection] = useState<HistorySelection>({
    ...DEFAULT_SELECTION,
    channel: initialChannel,
  });
  const today = useToday();
  const conditions = {
    type: selection.type,
    channelKind: selection.channel?.kind,
    channelIndex: selection.channel?.index,
    ...getRangeBounds(selection.dateRange, new Date(today)),
  };
  return {
    selection,
    query: { serial, ...conditions },
    isFiltered: Object.values(conditions).some(Boolean),
    updateSelection: (changes) => setSelection({ ...selection, ...changes }),
    clearSelection: () => setSelection(DEFAULT_SELECTION),
  };
}
