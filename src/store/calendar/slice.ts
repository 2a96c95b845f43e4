import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { startOfToday } from 'date-fns/startOfToday';

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState: () => ({ todayMs: startOfToday().getTime() }),
  reducers: {
    dayChanged: (_state, { payload: todayMs }: PayloadAction<number>) => ({ todayMs }),
  },
});

export const { dayChanged } = calendarSlice.actions;
