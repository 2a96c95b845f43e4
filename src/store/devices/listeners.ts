import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '@/api';

import { deviceChanged, deviceRemoved } from '../actions';
import type { AppStartListening } from '../types';
import { refetchDevice } from './thunks';

const { getDevice, listChannels, removeDevice } = api.endpoints;

const isDeviceRequestRejected = isAnyOf(getDevice.matchRejected, listChannels.matchRejected);

export function startDeviceListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: deviceChanged,
    async effect({ payload: { serial } }, { dispatch }) {
      dispatch(api.util.invalidateTags([{ type: 'Settings', id: serial }]));
      await dispatch(refetchDevice(serial));
    },
  });

  startListening({
    predicate: isDeviceRequestRejected,
    effect({ payload: error, meta }, { dispatch }) {
      if (error?.code === 'deviceNotFound') {
        dispatch(deviceRemoved(meta.arg.originalArgs.serial));
      }
    },
  });

  startListening({
    matcher: removeDevice.matchFulfilled,
    effect({ meta }, { dispatch }) {
      dispatch(deviceRemoved(meta.arg.originalArgs.serial));
    },
  });
}
