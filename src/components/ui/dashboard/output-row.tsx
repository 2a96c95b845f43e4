import type { ReactElement } from 'react';

import type { Channel } from '@/api';
import { Switch } from '@/components/switch';
import { useChannelState } from '@/hooks/use-channel-state';
import { useOutputControl, type OutputControl } from '@/hooks/use-output-control';
import type { SwitchRequest } from '@/hooks/use-output-switching';
import { translate } from '@/lang';

import { ChannelRow, type RowNote } from './channel-row';

interface OutputRowProps {
  channel: Channel;
  onPress: (channel: Channel) => void;
  onSwitch: (request: SwitchRequest) => void;
}

function getNote(channel: Channel, { driver, pendingCommand }: OutputControl): RowNote | undefined {
  if (pendingCommand) {
    const name = pendingCommand.userName;
    return {
      text: name
        ? translate('dashboard.row.waitingForMember', { name })
        : translate('dashboard.row.waiting'),
    };
  }
  if (driver === 'controller') {
    return { icon: 'lock-outline', text: translate('dashboard.row.drivenByController') };
  }
  if (driver !== undefined) {
    return {
      icon: 'lock-outline',
      text: translate('dashboard.row.drivenByPartner', { index: driver }),
    };
  }
  return channel.critical
    ? { icon: 'shield-alert-outline', text: translate('dashboard.row.critical') }
    : undefined;
}

export function OutputRow({ channel, onPress, onSwitch }: OutputRowProps): ReactElement {
  const { isOn } = useChannelState(channel);
  const control = useOutputControl(channel);
  const { hasControlRole, canSwitch, pendingCommand } = control;
  return (
    <ChannelRow
      channel={channel}
      onPress={onPress}
      note={getNote(channel, control)}
      isPending={pendingCommand !== undefined}
      trailing={
        hasControlRole &&
        isOn !== null && (
          <Switch
            label={channel.label}
            value={pendingCommand?.value ?? isOn}
            disabled={!canSwitch}
            onValueChange={(value) => onSwitch({ channel, value })}
          />
        )
      }
    />
  );
}
