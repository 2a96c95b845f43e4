import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Command } from '@/api';
import type { SocketCommandRequest } from '@/api/socket-client';

import { commandReceived } from '../actions';
import { isDeviceResponse } from '../devices/slice';

const MAX_SETTLED_ID_COUNT = 200;

export type PendingCommand = Pick<
  Command,
  'cmdId' | 'serial' | 'outputIndex' | 'value' | 'sentAt'
> & {
  /** The member who sent it, or null if it was sent from this phone. */
  userName: string | null;
};

interface CommandsState {
  /** At most one for each output. */
  pending: PendingCommand[];
  /** A response that was delayed in transit can still list one of these as pending. */
  settledIds: string[];
}

const initialState: CommandsState = { pending: [], settledIds: [] };

function addPendingCommand(state: CommandsState, command: PendingCommand): void {
  const { cmdId, serial, outputIndex } = command;
  if (state.settledIds.includes(cmdId) || state.pending.some((other) => other.cmdId === cmdId)) {
    return;
  }
  state.pending = [
    ...state.pending.filter(
      (other) => other.serial !== serial || other.outputIndex !== outputIndex,
    ),
    command,
  ];
}

function settleCommand(state: CommandsState, cmdId: string): void {
  state.pending = state.pending.filter((command) => command.cmdId !== cmdId);
  state.settledIds = [...state.settledIds, cmdId].slice(-MAX_SETTLED_ID_COUNT);
}

function storeCommand(state: CommandsState, command: Command): void {
  if (command.state === 'pending') {
    addPendingCommand(state, command);
  } else {
    settleCommand(state, command.cmdId);
  }
}

/** The command timed out without any reply from the server. */
export const commandUnanswered = createAction<SocketCommandRequest>('commands/unanswered');

export const commandsSlice = createSlice({
  name: 'commands',
  initialState,
  reducers: {
    commandSent: (state, { payload }: PayloadAction<PendingCommand>) =>
      addPendingCommand(state, payload),
    commandSettled: (state, { payload: cmdId }: PayloadAction<string>) =>
      settleCommand(state, cmdId),
  },
  extraReducers(builder) {
    builder
      .addCase(commandReceived, (state, { payload }) => storeCommand(state, payload))
      .addMatcher(api.endpoints.listDevices.matchFulfilled, (state, { payload: devices }) => {
        devices
          .flatMap((device) => device.pendingCommands)
          .forEach((command) => storeCommand(state, command));
      })
      .addMatcher(isDeviceResponse, (state, { payload: device }) => {
        device.pendingCommands.forEach((command) => storeCommand(state, command));
      });
  },
});

export const { commandSent, commandSettled } = commandsSlice.actions;
