import { createSlice, current, isAnyOf, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { api, type Device, type DeviceState } from '@/api';
import { getRequestTime } from '@/api/base-api';

import { commandReceived, deviceRemoved, deviceStateReceived, socketReady } from '../actions';

/** The fields of a device that do not change with each report. */
export type DeviceDetails = Omit<Device, Exclude<keyof DeviceState, 'serial'>>;

interface DevicesState {
  details: Record<string, DeviceDetails>;
  /** Kept apart from `details`, so that a report re-renders only what shows it. */
  states: Record<string, DeviceState>;
  /** The `online` of each state. Most reports keep its reference, so the list is not sorted again. */
  presence: Record<string, boolean>;
  /** The highest stateVersion since `ready`. A restored backup can lower it between connections. */
  stateVersions: Record<string, number>;
  /** Monotonic time of the request that supplied `details`, or of the device's removal. */
  updatedAtMs: Record<string, number>;
  /** Grows whenever a device is added, even if it was listed before. */
  additionCount: number;
  isLoaded: boolean;
}

const initialState: DevicesState = {
  details: {},
  states: {},
  presence: {},
  stateVersions: {},
  updatedAtMs: {},
  additionCount: 0,
  isLoaded: false,
};

/** Keeps the reference of every part that is unchanged, so that its subscribers do not render. */
function assignShared<Value>(record: Record<string, Value>, key: string, value: Value): void {
  const previous = record[key];
  record[key] = previous
    ? copyWithStructuralSharing(current(previous as Draft<Value>), value)
    : value;
}

function storeState(state: DevicesState, deviceState: DeviceState): void {
  const { serial, stateVersion } = deviceState;
  const knownVersion = state.stateVersions[serial] ?? -1;
  // Without a new report, a device can only go from online to offline.
  if (stateVersion > knownVersion || (stateVersion === knownVersion && !deviceState.online)) {
    state.stateVersions[serial] = stateVersion;
    state.presence[serial] = deviceState.online;
    assignShared(state.states, serial, deviceState);
  }
}

function storeDevice(state: DevicesState, device: Device, requestedAtMs = 0): void {
  const { inputs, outputs, lastSeenAt, online, stateVersion, ...details } = device;
  const { serial } = device;
  if (requestedAtMs >= (state.updatedAtMs[serial] ?? 0)) {
    if (!state.details[serial]) {
      state.additionCount += 1;
    }
    state.updatedAtMs[serial] = requestedAtMs;
    assignShared(state.details, serial, details);
    storeState(state, { serial, inputs, outputs, lastSeenAt, online, stateVersion });
  }
}

const { listDevices, getDevice, claimDevice, updateDevice } = api.endpoints;

export const isDeviceResponse = isAnyOf(
  getDevice.matchFulfilled,
  claimDevice.matchFulfilled,
  updateDevice.matchFulfilled,
);

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    devicesRestored(state, { payload }: PayloadAction<Device[]>) {
      payload.forEach((device) => storeDevice(state, device));
      state.isLoaded = true;
    },
    reportsTimedOut(state, { payload }: PayloadAction<DeviceState[]>) {
      payload.forEach((deviceState) => storeState(state, { ...deviceState, online: false }));
    },
  },
  extraReducers(builder) {
    builder
      .addCase(socketReady, (state) => {
        state.stateVersions = {};
      })
      .addCase(deviceStateReceived, (state, { payload }) => storeState(state, payload))
      .addCase(commandReceived, (state, { payload: command }) => {
        const details = state.details[command.serial];
        const { userId, userName, ackAt } = command;
        // A command that was confirmed late keeps the state `timeout`, but has `ackAt`.
        if (details && ackAt !== null) {
          details.lastOperator = { userId, userName, at: ackAt };
        }
      })
      .addCase(deviceRemoved, (state, { payload: serial, meta }) => {
        delete state.details[serial];
        delete state.states[serial];
        delete state.presence[serial];
        delete state.stateVersions[serial];
        state.updatedAtMs[serial] = meta.removedAtMs;
      })
      .addMatcher(listDevices.matchFulfilled, (state, { payload, meta }) => {
        payload.forEach((device) => storeDevice(state, device, getRequestTime(meta)));
        state.isLoaded = true;
      })
      .addMatcher(isDeviceResponse, (state, { payload, meta }) => {
        storeDevice(state, payload, getRequestTime(meta));
      });
  },
});

export const { devicesRestored, reportsTimedOut } = devicesSlice.actions;
