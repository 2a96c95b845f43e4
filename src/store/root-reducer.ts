import { combineReducers } from '@reduxjs/toolkit';

import { api } from '@/api';

import { sessionEnded } from './actions';
import { alarmReducers } from './alarms';
import { calendarSlice } from './calendar/slice';
import { channelsSlice } from './channels/slice';
import { commandsSlice } from './commands/slice';
import { connectionSlice } from './connection/slice';
import { devicesSlice } from './devices/slice';
import { eventListsSlice } from './events/slice';
import { sessionSlice } from './session/slice';

export const combinedReducer = combineReducers({
  [api.reducerPath]: api.reducer,
  session: sessionSlice.reducer,
  calendar: calendarSlice.reducer,
  connection: connectionSlice.reducer,
  devices: devicesSlice.reducer,
  channels: channelsSlice.reducer,
  commands: commandsSlice.reducer,
  eventLists: eventListsSlice.reducer,
  ...alarmReducers,
});

export const rootReducer: typeof combinedReducer = (state, action) =>
  // RTK Query resets its own slice through resetApiState, which also aborts its requests.
  combinedReducer(sessionEnded.match(action) ? { api: state?.api } : state, action);
