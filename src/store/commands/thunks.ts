import { api, REFETCH_OPTIONS, type Command } from '@/api';
import type { ApiError } from '@/api/errors';
import type { SocketCommandRequest } from '@/api/socket-client';

import { commandReceived, sessionEnded, socketReady } from '../actions';
import { getServerTime } from '../connection/selectors';
import { subscribeToActions } from '../subscribe-to-actions';
import type { AppThunk } from '../types';
import { selectCanSwitchOutput, selectPendingCommand } from './selectors';
import { commandSent, commandSettled, commandUnanswered } from './slice';

export const COMMAND_TIMEOUT_MS = 10_000;
/** Shorter than the timeout, so a command that the app has given up on can no longer switch. */
export const COMMAND_EXPIRY_MS = 8000;

type CommandTarget = Pick<Command, 'serial' | 'outputIndex' | 'value'>;

export type CommandOutcome =
  | { type: Exclude<Command['state'], 'pending'> }
  | { type: 'refused'; error: ApiError }
  | { type: 'signedOut' }
  /** Nothing was sent: the output has a pending command, or cannot be switched now. */
  | { type: 'alreadyPending' | 'unavailable' };

/** Fetches an update that may have been emitted while the socket was closed. */
function refetchCommand(serial: string, cmdId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { data } = await dispatch(
      api.endpoints.getCommand.initiate({ serial, cmdId }, REFETCH_OPTIONS),
    );
    if (data) {
      dispatch(commandReceived(data));
    }
  };
}

function emitCommand(request: SocketCommandRequest): AppThunk<Promise<CommandOutcome>> {
  return (dispatch, _getState, { socketClient }) =>
    new Promise((resolve) => {
      let hasReply = false;
      const timer = setTimeout(() => {
        settleWith({ type: 'timeout' });
        if (!hasReply) {
          dispatch(commandUnanswered(request));
        }
      }, COMMAND_TIMEOUT_MS);
      const unsubscribe = dispatch(
        subscribeToActions((action) => {
          if (socketReady.match(action)) {
            void dispatch(refetchCommand(request.serial, request.cmdId));
          } else if (sessionEnded.match(action)) {
            settleWith({ type: 'signedOut' });
          } else if (commandReceived.match(action)) {
            const { cmdId, state } = action.payload;
            if (cmdId === request.cmdId && state !== 'pending') {
              settleWith({ type: state });
            }
          }
        }),
      );

      function settleWith(outcome: CommandOutcome): void {
        clearTimeout(timer);
        unsubscribe();
        resolve(outcome);
      }

      socketClient.sendCommand(request, (reply) => {
        hasReply = true;
        if ('error' in reply) {
          settleWith({ type: 'refused', error: reply.error });
        } else {
          dispatch(commandReceived(reply.command));
        }
      });
    });
}

/** Sends the command once. It is never queued or retried, and never changes the stored outputs. */
export function sendCommand(target: CommandTarget): AppThunk<Promise<CommandOutcome>> {
  return async (dispatch, getState, { createUuid }) => {
    if (selectPendingCommand(getState(), target.serial, target.outputIndex)) {
      return { type: 'alreadyPending' };
    }
    if (!selectCanSwitchOutput(getState(), target.serial, target.outputIndex)) {
      return { type: 'unavailable' };
    }
    const cmdId = createUuid();
    const nowMs = getServerTime(getState());
    const expiresAt = new Date(nowMs + COMMAND_EXPIRY_MS).toISOString();
    dispatch(
      commandSent({ ...target, cmdId, sentAt: new Date(nowMs).toISOString(), userName: null }),
    );
    const outcome = await dispatch(emitCommand({ ...target, cmdId, expiresAt }));
    dispatch(commandSettled(cmdId));
    return outcome;
  };
}

/** Ends the spinner of another member's command whose last update never arrived. */
export function expirePendingCommands(): AppThunk {
  return (dispatch, getState) => {
    const cutoffMs = getServerTime(getState()) - COMMAND_TIMEOUT_MS;
    getState()
      .commands.pending.filter((command) => Date.parse(command.sentAt) <= cutoffMs)
      .forEach((command) => dispatch(commandSettled(command.cmdId)));
  };
}
