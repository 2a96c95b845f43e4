import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Device, DeviceState } from '@/api';

import { selectIsLive } from '../connection/selectors';
import type { RootState } from '../types';
import type { DeviceDetails } from './slice';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

const mergeDevice = weakMapMemoize(
  (details: DeviceDetails | undefined, deviceState: DeviceState | undefined): Device | undefined =>
    details && deviceState && { ...details, ...deviceState },
);

export function selectAreDevicesLoaded(state: RootState): boolean {
  return state.devices.isLoaded;
}

/** Unlike `selectDevice`, keeps its reference when the device reports. */
export function selectDeviceDetails(state: RootState, serial: string): DeviceDetails | undefined {
  return state.devices.details[serial];
}

function selectDeviceState(state: RootState, serial: string): DeviceState | undefined {
  return state.devices.states[serial];
}

export function selectDevice(state: RootState, serial: string): Device | undefined {
  return mergeDevice(selectDeviceDetails(state, serial), selectDeviceState(state, serial));
}

/** `unknown`: the phone is not live, so the device may be online or offline. */
export type DeviceStatus = 'online' | 'offline' | 'unknown' | 'noData';

export function selectDeviceStatus(state: RootState, serial: string): DeviceStatus {
  const deviceState = selectDeviceState(state, serial);
  if (!deviceState?.lastSeenAt) {
    return 'noData';
  }
  if (!selectIsLive(state)) {
    return 'unknown';
  }
  return deviceState.online ? 'online' : 'offline';
}

/** Whether the stored inputs and outputs are what the device has now. */
export function selectIsDeviceLive(state: RootState, serial: string): boolean {
  return selectDeviceStatus(state, serial) === 'online';
}

export const selectDetailsByName = createSelector(
  [(state: RootState) => state.devices.details],
  (details) =>
    Object.values(details).sort((first, second) => nameCollator.compare(first.name, second.name)),
);

export const selectDevices = createSelector(
  [selectDetailsByName, (state: RootState) => state.devices.states],
  (detailsByName, states) =>
    detailsByName.flatMap((details) => mergeDevice(details, states[details.serial]) ?? []),
);

export const selectActiveAlarmCount = createSelector([selectDetailsByName], (detailsByName) =>
  detailsByName.reduce((count, details) => count + details.activeAlarmCount, 0),
);
