import type { ReactElement, ReactNode } from 'react';

import type { IconName } from './icon';
import { RadioRow } from './radio-row';
import { Sheet, SheetRows } from './sheet';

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
      <SheetRows>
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
      </SheetRows>
    </Sheet>
  );
}
