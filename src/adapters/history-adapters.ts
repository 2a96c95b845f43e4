import type { ComponentType } from 'react';

import type { DatePickerProps } from './date-picker';
import type { FileSharer } from './file-sharer';

export interface HistoryAdapters {
  DatePicker: ComponentType<DatePickerProps>;
  fileSharer: FileSharer;
}
