import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Defs, Path, Pattern, Svg } from 'react-native-svg';

import type { Timeline } from '@/api';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';
import type { TimelineRange } from '@/hooks/use-timeline';
import { formatDate, formatTime } from '@/lang/time';

import { buildBarPath } from './bar-path';

const CHART_HEIGHT = 48;
const TICK_POSITIONS = [0, 0.25, 0.5, 0.75];
const HATCH_PATH = 'M-1 5L1 7M0 0L6 6M5 -1L7 1';

interface TimelineChartProps {
  timeline: Timeline;
  range: TimelineRange;
  color: string;
  label: string;
}

function TimelineAxis({
  timeline,
  range,
}: Pick<TimelineChartProps, 'timeline' | 'range'>): ReactElement {
  const styles = useStyles();
  const startMs = Date.parse(timeline.start);
  const durationMs = Date.parse(timeline.end) - startMs;
  const formatTick = range === '24h' ? formatTime : formatDate;
  const textProps = {
    variant: 'caption',
    color: 'textSecondary',
    maxFontSizeMultiplier: 1.2,
  } as const;
  return (
    <View aria-hidden style={styles.axis}>
      {TICK_POSITIONS.map((position) => (
        <Text key={position} {...textProps} style={styles.tick}>
          {formatTick(startMs + position * durationMs)}
        </Text>
      ))}
    </View>
  );
}

/** Solid bars show time ON. Hatching marks time offline or without data. */
export function TimelineChart({ timeline, range, color, label }: TimelineChartProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const chartSize = { width, height: CHART_HEIGHT };

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.chart}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg {...chartSize}>
          <Defs>
            <Pattern id="hatch" patternUnits="userSpaceOnUse" width={6} height={6}>
              <Path d={HATCH_PATH} stroke={colors.muted} strokeWidth={1.5} />
            </Pattern>
          </Defs>
          <Path d={buildBarPath(timeline, chartSize, (bucket) => bucket.onSec)} fill={color} />
          <Path
            d={buildBarPath(timeline, chartSize, (bucket) =>
              Math.max(bucket.offlineSec, bucket.noDataSec),
            )}
            fill="url(#hatch)"
          />
        </Svg>
      </View>
      <TimelineAxis timeline={timeline} range={range} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: {
    height: CHART_HEIGHT,
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
  axis: { flexDirection: 'row', marginTop: spacing.xs },
  tick: { flex: 1, paddingLeft: spacing.xs, borderLeftWidth: 1, borderColor: colors.indicatorOff },
}));
