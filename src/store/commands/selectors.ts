import { selectAreChannelsCurrent } from '../channels/selectors';
import { selectDeviceDetails, selectIsDeviceLive } from '../devices/selectors';
import type { RootState } from '../types';
import type { PendingCommand } from './slice';

/** What drives an output in place of the members: the controller, or the index of a partner input. */
export type OutputDriver = 'controller' | number;

export function selectPendingCommand(
  state: RootState,
  serial: string,
  outputIndex: number,
): PendingCommand | undefined {
  return state.commands.pending.find(
    (command) => command.serial === serial && command.outputIndex === outputIndex,
  );
}

export function selectOutputDriver(
  state: RootState,
  serial: string,
  outputIndex: number,
): OutputDriver | undefined {
  const details = selectDeviceDetails(state, serial);
  if (details?.mode === 'expansion') {
    return 'controller';
  }
  const partnerInputOffset = details?.partnerCrossMap.indexOf(outputIndex) ?? -1;
  return partnerInputOffset === -1 ? undefined : partnerInputOffset + 1;
}

export function selectHasControlRole(state: RootState, serial: string): boolean {
  const role = selectDeviceDetails(state, serial)?.effectiveRole;
  return role === 'owner' || role === 'operator';
}

export function selectCanSwitchOutput(
  state: RootState,
  serial: string,
  outputIndex: number,
): boolean {
  return (
    selectHasControlRole(state, serial) &&
    selectIsDeviceLive(state, serial) &&
    selectAreChannelsCurrent(state, serial) &&
    selectOutputDriver(state, serial, outputIndex) === undefined &&
    selectPendingCommand(state, serial, outputIndex) === undefined
  );
}
