import { getCalendars } from 'expo-localization';
import { useEffect, useRef, useState } from 'react';

import { getAuthorizationHeaders } from '@/api/http-client';
import { useToast } from '@/components/toast';
import { translate } from '@/lang';
import { selectSessionToken } from '@/store/session/selectors';

import { useAdapters } from './use-adapters';
import type { HistoryFilterResult } from './use-history-filter';
import { useAppSelector } from './use-store';

export interface HistoryExport {
  /** Null unless a download is running. */
  downloadedBytes: number | null;
  startExport: () => void;
  cancelExport: () => void;
}

export function useHistoryExport({
  serial,
  ...filter
}: HistoryFilterResult['query']): HistoryExport {
  const { httpClient, fileSharer } = useAdapters();
  const token = useAppSelector(selectSessionToken);
  const showToast = useToast();
  const [downloadedBytes, setDownloadedBytes] = useState<number | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function downloadAndShare(signal: AbortSignal): Promise<void> {
    const params = { ...filter, timeZone: getCalendars()[0].timeZone };
    const uri = await fileSharer.downloadFile({
      url: httpClient.getUri({ url: `/devices/${serial}/events/export`, params }),
      headers: getAuthorizationHeaders(token),
      fileName: `${serial}-history.csv`,
      signal,
      onProgress: (byteCount) => {
        if (!signal.aborted) {
          setDownloadedBytes(byteCount);
        }
      },
    });
    if (!signal.aborted) {
      setDownloadedBytes(null);
      await fileSharer.shareCsvFile(uri);
    }
  }

  function startExport(): void {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setDownloadedBytes(0);
    downloadAndShare(signal).catch(() => {
      if (!signal.aborted) {
        setDownloadedBytes(null);
        showToast({
          title: translate('history.export.failed'),
          detail: translate('common.loadFailedHint'),
        });
      }
    });
  }

  function cancelExport(): void {
    abortController.current?.abort();
    setDownloadedBytes(null);
  }

  return { downloadedBytes, startExport, cancelExport };
}
