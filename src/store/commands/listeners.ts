import { api } from '@/api';

import { sessionEnded } from '../actions';
import { commandUnanswered } from './slice';
import { getServerTime, selectIsLive } from '../connection/selectors';
import { heartbeatReceived } from '../connection/slice';
import type { AppStartListening } from '../types';

export function startCommandListeners(startListening: AppStartListening): void {
  // The server may never have seen this command. Once it has expired, the server only records it
  // as a timeout, so that History shows the attempt.
  startListening({
    actionCreator: commandUnanswered,
    async effect({ payload: { serial, ...commandRequest } }, { condition, dispatch, getState }) {
      // A heartbeat proves the connection; the status alone stays `live` for a while on a dead one.
      await condition(
        (action, state) =>
          sessionEnded.match(action) || (heartbeatReceived.match(action) && selectIsLive(state)),
      );
      if (
        selectIsLive(getState()) &&
        Date.parse(commandRequest.expiresAt) < getServerTime(getState())
      ) {
        await dispatch(
          api.endpoints.createCommand.initiate({ serial, commandRequest }, { track: false }),
        );
      }
    },
  });
}
