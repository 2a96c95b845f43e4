import { shallowEqual } from 'react-redux';

import type { Channel, InputAlarm } from '@/api';
import { isChannelOn } from '@/constants/channels';
import { selectDevice, selectIsDeviceLive } from '@/store/devices/selectors';

import { useAppSelector } from './use-store';

export interface ChannelState {
  /** The reported state. Null before the device's first report. */
  isOn: boolean | null;
  isLive: boolean;
  alarm: InputAlarm | undefined;
}

/** Renders only when this channel changes. */
export function useChannelState({ deviceId, kind, index }: Channel): ChannelState {
  return useAppSelector((state) => {
    const device = selectDevice(state, deviceId);
    return {
      isOn: device?.lastSeenAt
        ? isChannelOn(kind === 'in' ? device.inputs : device.outputs, index)
        : null,
      isLive: selectIsDeviceLive(state, deviceId),
      alarm: device?.inputAlarms.find((alarm) => kind === 'in' && alarm.inputIndex === index),
    };
  }, shallowEqual);
}
