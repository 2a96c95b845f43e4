import { selectTodayMs } from '@/store/calendar/selectors';

import { useAppSelector } from './use-store';

/**
 * The start of the phone's current day, in epoch milliseconds. A render must not read the clock
 * itself, because React Compiler would keep the result past midnight.
 */
export function useToday(): number {
  return useAppSelector(selectTodayMs);
}
