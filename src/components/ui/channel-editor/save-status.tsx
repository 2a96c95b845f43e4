import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Chip } from '@/components/chip';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/theme';
import type { ChannelEditor, SaveStatus } from '@/hooks/use-channel-editor';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';

import { OfflineBanner } from '../connection/offline-banner';

const STATUS_SYMBOLS: Record<SaveStatus, { icon: IconName; tone: Tone }> = {
  saving: { icon: 'cloud-upload-outline', tone: 'neutral' },
  saved: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

export function SaveStatusChip({ status }: { status: SaveStatus | undefined }): ReactElement {
  return (
    <View aria-live="polite">
      {status && (
        <Chip {...STATUS_SYMBOLS[status]} label={translate(`channels.status.${status}`)} />
      )}
    </View>
  );
}

/** Says why edits are not being saved: a failed request, or no connection. */
export function SaveNotice({ editor }: { editor: ChannelEditor }): ReactElement {
  const isLive = useIsLive();
  if (isLive && editor.hasFailed) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={translate('channels.unsaved')}
        action={{ label: translate('common.retry'), onPress: editor.saveNow }}
      />
    );
  }
  return <OfflineBanner />;
}
