import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DATES = {
  value: new Date(2027, 0, 5),
  minimumDate: new Date(2026, 9, 10),
  maximumDate: new Date(2027, 0, 8),
};

async function openSystemPicker(onChange = jest.fn()) {
  jest.useFakeTimers();
  render(<NativeDatePicker label="From" onChange={onChange} {...DATES} />);
  if (Platform.OS === 'ios') {
    return jest.mocked(DateTimePicker).mock.lastCall?.[0];
  }
  await userEvent.press(screen.getByRole('button', { name: /^From, 5 Jan/ }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it('limits the system picker to the allowed dates', async () => {
  expect(await openSystemPicker()).toMatchObject({ mode: 'date', ...DATES });
});

it('reports the picked date', async () => {
  const onChange = jest.fn();
  const picker = await openSystemPicker(onChange);

  picker?.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, DATES.maximumDate);

  expect(onChange).toHaveBeenCalledWith(DATES.maximumDate);
});
