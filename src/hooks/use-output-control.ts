import { shallowEqual } from 'react-redux';

import type { Channel } from '@/api';
import {
  selectCanSwitchOutput,
  selectHasControlRole,
  selectOutputDriver,
  selectPendingCommand,
  type OutputDriver,
} from '@/store/commands/selectors';
import type { PendingCommand } from '@/store/commands/slice';

import { useAppSelector } from './use-store';

export interface OutputControl {
  hasControlRole: boolean;
  canSwitch: boolean;
  driver: OutputDriver | undefined;
  pendingCommand: PendingCommand | undefined;
}

export function useOutputControl({ deviceId, index }: Channel): OutputControl {
  return useAppSelector(
    (state) => ({
      hasControlRole: selectHasControlRole(state, deviceId),
      canSwitch: selectCanSwitchOutput(state, deviceId, index),
      driver: selectOutputDriver(state, deviceId, index),
      pendingCommand: selectPendingCommand(state, deviceId, index),
    }),
    shallowEqual,
  );
}
