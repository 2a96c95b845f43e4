import { translate } from '.';

/** "45 s", "12 min" or "9 h 07". Hours do not roll over into days, as on a run-hour meter. */
export function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  if (seconds < 60) {
    return translate('history.duration.seconds', { seconds });
  }
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) {
    return translate('history.duration.minutes', { minutes });
  }
  return translate('history.duration.hours', {
    hours: Math.floor(minutes / 60),
    minutes: String(minutes % 60).padStart(2, '0'),
  });
}
