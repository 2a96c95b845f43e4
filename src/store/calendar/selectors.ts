import type { RootState } from '../types';

export function selectTodayMs(state: RootState): number {
  return state.calendar.todayMs;
}
