import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { RadioRow } from '@/components/radio-row';
import { Sheet, SheetRows } from '@/components/sheet';
import { useAdapters } from '@/hooks/use-adapters';
import { translate } from '@/lang';
import { formatDate } from '@/lang/time';
import { getFirstDay, RETENTION_DAYS, type DateRange } from '@/store/events/date-range';

const PRESET_DAY_COUNTS = [1, 7, 30, RETENTION_DAYS];

interface DateRangeProps {
  value: DateRange;
  onSelect: (range: DateRange) => void;
}

interface DateRangeSheetProps extends DateRangeProps {
  isOpen: boolean;
  onClose: () => void;
}

export function formatDateRange(range: DateRange): string {
  if ('dayCount' in range) {
    return translate('history.dates.lastDays', { count: range.dayCount });
  }
  const first = formatDate(range.firstDay);
  const last = formatDate(range.lastDay);
  return first === last ? first : translate('history.dates.range', { first, last });
}

function DateRow(props: {
  label: string;
  value: Date;
  onChange: (date: Date) => void;
}): ReactElement {
  const { DatePicker } = useAdapters();
  const today = new Date();
  const minimumDate = getFirstDay(RETENTION_DAYS + 1, today);
  return (
    <ListRow
      title={props.label}
      trailing={<DatePicker {...props} minimumDate={minimumDate} maximumDate={today} />}
    />
  );
}

/** Moving one date past the other moves both, so the range is never reversed. */
function CustomRangeForm({ value, onSelect }: DateRangeProps): ReactElement {
  const [range, setRange] = useState(() =>
    'dayCount' in value ? { firstDay: new Date(), lastDay: new Date() } : value,
  );
  return (
    <>
      <SheetRows>
        <DateRow
          label={translate('history.dates.from')}
          value={range.firstDay}
          onChange={(firstDay) => setRange({ firstDay, lastDay: max([firstDay, range.lastDay]) })}
        />
        <DateRow
          label={translate('history.dates.to')}
          value={range.lastDay}
          onChange={(lastDay) => setRange({ firstDay: min([range.firstDay, lastDay]), lastDay })}
        />
      </SheetRows>
      <Button label={translate('history.dates.apply')} onPress={() => onSelect(range)} />
    </>
  );
}

function DateRangeOptions({ value, onSelect }: DateRangeProps): ReactElement {
  const selectedDayCount = 'dayCount' in value ? value.dayCount : null;
  const [isCustom, setIsCustom] = useState(selectedDayCount === null);
  return (
    <>
      <SheetRows>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <RadioRow
            key={dayCount}
            title={formatDateRange({ dayCount })}
            isSelected={!isCustom && dayCount === selectedDayCount}
            onPress={() => onSelect({ dayCount })}
          />
        ))}
        <RadioRow
          title={translate('history.dates.custom')}
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </SheetRows>
      {isCustom && <CustomRangeForm value={value} onSelect={onSelect} />}
    </>
  );
}

export function DateRangeSheet({
  isOpen,
  onClose,
  value,
  onSelect,
}: DateRangeSheetProps): ReactElement {
  function selectRange(range: DateRange): void {
    onClose();
    onSelect(range);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={translate('history.dates.title')}>
      <DateRangeOptions value={value} onSelect={selectRange} />
    </Sheet>
  );
}
