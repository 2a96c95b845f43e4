import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Channel } from '@/api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChannelTile } from '@/components/channel-tile';
import { Sheet } from '@/components/sheet';
import { useChannelState } from '@/hooks/use-channel-state';
import { useIsLive } from '@/hooks/use-connection';
import { translate } from '@/lang';
import { formatChannelNumber } from '@/lang/channel';

import { TimelinePanel } from './timeline-panel';

interface ChannelDetailSheetProps {
  serial: string;
  /** Null closes the sheet. */
  channel: Channel | null;
  onClose: () => void;
}

function LiveChannelTile({ channel }: { channel: Channel }): ReactElement {
  const { isOn, isLive } = useChannelState(channel);
  return (
    <ChannelTile index={channel.index} color={channel.color} isActive={isLive && isOn === true} />
  );
}

export function ChannelDetailSheet({
  serial,
  channel,
  onClose,
}: ChannelDetailSheetProps): ReactElement {
  const navigation = useNavigation();
  const isLive = useIsLive();

  function openHistory({ kind, index }: Channel): void {
    onClose();
    navigation.navigate('History', { serial, channel: { kind, index } });
  }

  return (
    <Sheet
      isOpen={channel !== null}
      onClose={onClose}
      title={channel?.label ?? ''}
      subtitle={channel ? formatChannelNumber(channel) : undefined}
      leading={channel && <LiveChannelTile channel={channel} />}
      footer={
        channel && (
          <Button
            variant="secondary"
            label={translate('history.timeline.openHistory')}
            onPress={() => openHistory(channel)}
          />
        )
      }
    >
      {channel && isLive && <TimelinePanel channel={channel} />}
      {!isLive && (
        <Banner
          icon="cloud-off-outline"
          tone="neutral"
          message={translate('history.timeline.needsConnection')}
        />
      )}
    </Sheet>
  );
}
