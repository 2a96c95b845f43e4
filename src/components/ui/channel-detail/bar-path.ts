import type { Timeline, TimelineBucket } from '@/api';

/** A short pulse in a long range must still be visible. */
const MIN_VISIBLE_SHARE = 0.12;

/**
 * The SVG outline of one bar for each bucket.
 * A bar's height is the share of the bucket that `getDurationSec` returns.
 */
export function buildBarPath(
  { start, end, buckets }: Timeline,
  { width, height }: { width: number; height: number },
  getDurationSec: (bucket: TimelineBucket) => number,
): string {
  const bucketSec = (Date.parse(end) - Date.parse(start)) / 1000 / buckets.length;
  const steps = buckets.map((bucket, index) => {
    const share = getDurationSec(bucket) / bucketSec;
    const barHeight = share === 0 ? 0 : Math.max(share, MIN_VISIBLE_SHARE) * height;
    return `V${(height - barHeight).toFixed(1)}H${(((index + 1) * width) / buckets.length).toFixed(1)}`;
  });
  return `M0 ${height}${steps.join('')}V${height}Z`;
}
