import type { Timeline, TimelineBucket } from '@/api';

/** A short pulse in a long range must still be visible. */
const MIN_BAR_WIDTH = 0.6;

/** An SVG path that fills, of each bucket's width, the share that `getDurationSec` returns. */
export function buildBarPath(
  { start, end, buckets }: Timeline,
  { width, height }: { width: number; height: number },
  getDurationSec: (bucket: TimelineBucket) => number,
): string {
  const rangeSec = (Date.parse(end) - Date.parse(start)) / 1000;
  const bucketWidth = width / buckets.length;
  const durationsSec = buckets.map(getDurationSec);

  function buildBar(durationSec: number, index: number): string {
    if (durationSec === 0) {
      return '';
    }
    const barWidth = Math.max((durationSec / rangeSec) * width, MIN_BAR_WIDTH);
    // A partial bar joins its fuller neighbor, so one long period is drawn without gaps.
    const isRightAligned = (durationsSec[index + 1] ?? 0) > (durationsSec[index - 1] ?? 0);
    const left = isRightAligned ? (index + 1) * bucketWidth - barWidth : index * bucketWidth;
    return `M${left.toFixed(2)} 0V${height}H${(left + barWidth).toFixed(2)}V0Z`;
  }

  return durationsSec.map(buildBar).join('');
}
