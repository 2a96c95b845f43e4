import type { UnknownAction } from '@reduxjs/toolkit';

import type { ServerEvents } from '@/api/socket-client';

import {
  alarmReceived,
  channelReceived,
  commandReceived,
  deviceChanged,
  deviceStateReceived,
  eventReceived,
  socketReady,
} from '../actions';
import type { AppThunk } from '../types';
import { getServerTime } from './selectors';
import { heartbeatReceived, socketClosed, socketRefused } from './slice';

const SOCKET_ACTIONS: {
  [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => UnknownAction;
} = {
  ready: socketReady,
  state: deviceStateReceived,
  presence: deviceStateReceived,
  'channel.updated': channelReceived,
  'command.update': commandReceived,
  alarm: alarmReceived,
  event: eventReceived,
  'device.updated': deviceChanged,
};

/** A newer server may emit events that this version does not know. */
function isKnownEvent(name: string): name is keyof ServerEvents {
  return name in SOCKET_ACTIONS;
}

export function openSocket(token: string): AppThunk {
  return (dispatch, getState, { socketClient }) => {
    socketClient.connect(token, {
      onEvent(name, payload) {
        if (isKnownEvent(name)) {
          dispatch(SOCKET_ACTIONS[name](payload as never));
        }
      },
      onHeartbeat: () => dispatch(heartbeatReceived(getServerTime(getState()))),
      onConnectionLost: () => dispatch(socketClosed()),
      onRefused: () => dispatch(socketRefused()),
    });
  };
}
