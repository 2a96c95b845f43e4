import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFileSharer } from './file-sharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');

function downloadFile(fileName: string, onProgress = jest.fn()) {
  const headers = { Authorization: 'Bearer token' };
  const { signal } = new AbortController();
  return nativeFileSharer.downloadFile({
    url: 'https://relaywatch.example/export',
    headers,
    fileName,
    signal,
    onProgress,
  });
}

it('sends the request headers', async () => {
  await downloadFile('history.csv');

  expect(downloadFileAsync.mock.lastCall?.[2]?.headers).toEqual({ Authorization: 'Bearer token' });
});

it('reports progress for a response of unknown length', async () => {
  const onProgress = jest.fn();
  await downloadFile('history.csv', onProgress);

  downloadFileAsync.mock.lastCall?.[2]?.onProgress?.({ bytesWritten: 4096, totalBytes: -1 });

  expect(onProgress).toHaveBeenLastCalledWith(4096);
});

it('keeps only the newest download', async () => {
  const uris = [await downloadFile('first.csv'), await downloadFile('second.csv')];

  expect(uris.map((uri) => new File(uri).exists)).toEqual([false, true]);
});

it('shares the file with the CSV type of both systems', async () => {
  await nativeFileSharer.shareCsvFile('file:///history.csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///history.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});
