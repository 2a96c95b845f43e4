import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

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

function prependDateUnlessToday(instant: Instant, time: string): string {
  return isToday(instant) ? time : `${formatDate(instant)} ${time}`;
}

export function formatTimestamp(instant: Instant): string {
  return prependDateUnlessToday(instant, formatTime(instant));
}

export function formatTimestampWithSeconds(instant: Instant): string {
  return prependDateUnlessToday(instant, formatTimeWithSeconds(instant));
}

export function formatDay(instant: Instant): string {
  if (isToday(instant)) {
    return translate('time.today');
  }
  if (isYesterday(instant)) {
    return translate('time.yesterday');
  }
  return `${format(instant, 'EEE')} ${formatDate(instant)}`;
}
