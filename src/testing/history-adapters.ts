import { createElement } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/adapters/date-picker';
import type { FileSharer } from '@/adapters/file-sharer';

/** A test picks a date with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
function FakeDatePicker({ label }: DatePickerProps) {
  return createElement(View, { 'aria-label': label });
}

export function createTestHistoryAdapters() {
  const fileSharer: jest.Mocked<FileSharer> = {
    downloadFile: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
    shareCsvFile: jest.fn(),
    deleteDownloads: jest.fn(),
  };
  return { DatePicker: FakeDatePicker, fileSharer };
}
