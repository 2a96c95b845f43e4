import type { HistoryAdapters } from '../history-adapters';
import { NativeDatePicker } from './date-picker';
import { nativeFileSharer } from './file-sharer';

export function createNativeHistoryAdapters(): HistoryAdapters {
  return { DatePicker: NativeDatePicker, fileSharer: nativeFileSharer };
}
