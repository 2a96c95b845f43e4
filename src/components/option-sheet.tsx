import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

import type { IconName } from './icon';
import { RadioRow } from './radio-row';
import { Sheet, SheetRows } from './sheet';

/** More than the tallest sheet shows, so that its height does not change when the rest renders. */
const INITIAL_ROW_COUNT = 25;

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** Renders the rows after `INITIAL_ROW_COUNT` in the background, so that they do not delay the sheet. */
function DeferredRows({ children }: { children: ReactElement[] }): ReactElement {
  const rowCount = useDeferredValue(children.length, INITIAL_ROW_COUNT);
  return <SheetRows>{children.slice(0, rowCount)}</SheetRows>;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value: selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <DeferredRows>
        {options.map(({ value, label, description, ...rowProps }) => (
          <RadioRow
            key={String(value)}
            {...rowProps}
            title={label}
            subtitle={description}
            isSelected={value === selectedValue}
            onPress={() => selectOption(value)}
          />
        ))}
      </DeferredRows>
    </Sheet>
  );
}
