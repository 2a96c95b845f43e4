import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { ProgressBar } from '@/components/progress-bar';
import { Sheet } from '@/components/sheet';
import type { HistoryExport } from '@/hooks/use-history-export';
import { translate } from '@/lang';

function formatProgress(byteCount: number | null): string {
  return byteCount
    ? translate('history.export.downloadedKilobytes', {
        size: Math.ceil(byteCount / 1000).toLocaleString(),
      })
    : translate('history.export.preparing');
}

export function ExportSheet({
  downloadedBytes,
  cancelExport,
}: Omit<HistoryExport, 'startExport'>): ReactElement {
  const title = translate('history.export.title');
  return (
    <Sheet
      isOpen={downloadedBytes !== null}
      onClose={cancelExport}
      leading={<IconTile icon="file-delimited-outline" tone="primary" />}
      title={title}
      subtitle={formatProgress(downloadedBytes)}
      footer={
        <Button variant="secondary" label={translate('common.cancel')} onPress={cancelExport} />
      }
    >
      <ProgressBar label={title} />
    </Sheet>
  );
}
