import type { DatePickerProps } from '@/adapters/date-picker';
import { radius, size, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ChangeEvent, ReactElement } from 'react';

function formatInputValue(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function BrowserDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.validity.valid) {
      onChange(parseISO(target.value));
    }
  }

  return (
    <input
      type="date"
      required
      aria-label={label}
      value={formatInputValue(value)}
      min={formatInputValue(minimumDate)}
      max={formatInputValue(maximumDate)}
      onChange={handleChange}
      style={{
        height: size.touchTarget,
        paddingInline: spacing.md,
        border: 0,
        borderRadius: radius.tile,
        font: '17px system-ui',
        color: colors.text,
        background: colors.surfaceVariant,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
