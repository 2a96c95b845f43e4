import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';

import { translate } from '.';

/** An ISO 8601 string, epoch milliseconds or a Date. All are shown in the phone's time zone. */
type Instant = string | number | Date;

export function formatTime(instant: Instant): string {
  return format(instant, 'HH:mm');
}

export function formatTimeWithSeconds(instant: Instant): string {
  return format(instant, 'HH:mm:ss');
}

export function formatDate(instant: Instant): string {
  return format(instant, isThisYear(instant) ? 'd MMM' : 'd MMM yyyy');
}

function prependDate(time: string, instant: Instant, impliedDay: Instant): string {
  return isSameDay(instant, impliedDay) ? time : `${formatDate(instant)} ${time}`;
}

/** Omits the date on `impliedDay`, which is today or the day of a list's header. */
export function formatTimestamp(instant: Instant, impliedDay: Instant): string {
  return prependDate(formatTime(instant), instant, impliedDay);
}

export function formatTimestampWithSeconds(instant: Instant, impliedDay: Instant): string {
  return prependDate(formatTimeWithSeconds(instant), instant, impliedDay);
}

export function formatDay(instant: Instant, today: Instant): string {
  const elapsedDayCount = differenceInCalendarDays(today, instant);
  if (elapsedDayCount === 0) {
    return translate('time.today');
  }
  if (elapsedDayCount === 1) {
    return translate('time.yesterday');
  }
  return `${format(instant, 'EEE')} ${formatDate(instant)}`;
}
