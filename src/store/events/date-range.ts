import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

export const RETENTION_DAYS = 90;

/** Whole days of the phone's time zone: the last `dayCount` including today, or two dates inclusive. */
export type DateRange = { dayCount: number } | { firstDay: Date; lastDay: Date };

export function getFirstDay(dayCount: number, today: Date): Date {
  return startOfDay(addDays(today, 1 - dayCount));
}

/** The half-open instants of `range`. Calendar arithmetic gives a day its 23, 24 or 25 hours. */
export function getRangeBounds(range: DateRange, today: Date): { from?: string; to?: string } {
  if ('dayCount' in range) {
    // Without a bound, the default list has the same cache key on every day.
    return range.dayCount === RETENTION_DAYS
      ? {}
      : { from: getFirstDay(range.dayCount, today).toISOString() };
  }
  return {
    from: startOfDay(range.firstDay).toISOString(),
    to: startOfDay(addDays(range.lastDay, 1)).toISOString(),
  };
}
