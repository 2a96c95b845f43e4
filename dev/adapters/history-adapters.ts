import type { HistoryAdapters } from '@/adapters/history-adapters';
import { createNativeHistoryAdapters } from '@/adapters/native/history-adapters';
import { Platform } from 'react-native';

import { BrowserDatePicker } from './browser-date-picker';
import { createBrowserFileSharer } from './browser-file-sharer';

export function createDevHistoryAdapters(): HistoryAdapters {
  return Platform.OS === 'web'
    ? { DatePicker: BrowserDatePicker, fileSharer: createBrowserFileSharer() }
    : createNativeHistoryAdapters();
}
