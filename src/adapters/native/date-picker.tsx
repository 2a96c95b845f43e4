import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, useTheme } from 'react-native-paper';

import { size } from '@/constants/theme';
import { formatDate } from '@/lang/time';

import type { DatePickerProps } from '../date-picker';

/** iOS has a control that opens its own calendar. Android has only a dialog, so a button opens it. */
export function NativeDatePicker({ label, onChange, ...dates }: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const pickerProps = {
    ...dates,
    mode: 'date' as const,
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) => onChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accentColor={colors.primary}
        accessibilityLabel={label}
      />
    );
  }
  return (
    <Button
      mode="contained-tonal"
      accessibilityLabel={`${label}, ${formatDate(dates.value)}`}
      contentStyle={{ minHeight: size.touchTarget }}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      {formatDate(dates.value)}
    </Button>
  );
}
