import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../file-sharer';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

// A file is not deleted after sharing, because on Android the receiving app may still be reading it.
function deleteDownloads(): void {
  const directory = getDownloadDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export const nativeFileSharer: FileSharer = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    deleteDownloads();
    const directory = getDownloadDirectory();
    directory.create();
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file.uri;
  },
  shareCsvFile: (uri) =>
    shareAsync(uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
  deleteDownloads,
};
