import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Channel, Event, Timeline } from '@/api';
import { Text } from '@/components/text';
import { getChannelColors } from '@/constants/channel-colors';
import { getStateText } from '@/constants/channels';
import { spacing } from '@/constants/theme';
import { useChannelState } from '@/hooks/use-channel-state';
import { useTheme } from '@/hooks/use-theme';
import type { TimelineRange } from '@/hooks/use-timeline';
import { useToday } from '@/hooks/use-today';
import { translate } from '@/lang';
import { formatDuration } from '@/lang/duration';
import { formatTimestamp } from '@/lang/time';

import { TimelineChart } from './timeline-chart';

interface TimelineSummaryProps {
  channel: Channel;
  timeline: Timeline;
  range: TimelineRange;
}

/** "Running since" claims the present state, so it needs a live reading that agrees with `change`. */
function LastChange({ channel, change }: { channel: Channel; change: Event }): ReactElement {
  const { isOn, isLive } = useChannelState(channel);
  const today = useToday();
  const sentence = translate(
    isLive && isOn === change.value ? 'history.timeline.since' : 'history.timeline.lastChange',
    {
      stateText: getStateText(channel, change.value === true),
      time: formatTimestamp(change.at, today),
    },
  );
  const operator =
    change.userName && translate('history.timeline.switchedBy', { name: change.userName });
  return <Text variant="callout">{[sentence, operator].filter(Boolean).join(' · ')}</Text>;
}

function Total({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible style={styles.total}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

export function TimelineSummary({ channel, timeline, range }: TimelineSummaryProps): ReactElement {
  const { foreground } = getChannelColors(channel.color, useTheme());
  const onDuration = formatDuration(timeline.onSec);
  return (
    <>
      {timeline.lastChange && <LastChange channel={channel} change={timeline.lastChange} />}
      <TimelineChart
        timeline={timeline}
        range={range}
        color={foreground}
        label={translate('history.timeline.chartLabel', {
          stateText: channel.onText,
          duration: onDuration,
        })}
      />
      <View style={styles.totals}>
        <Total value={onDuration} label={channel.onText} />
        <Total
          value={timeline.startCount.toLocaleString()}
          label={translate('history.timeline.starts', { count: timeline.startCount })}
        />
        <Total
          value={formatDuration(timeline.offlineSec)}
          label={translate('history.timeline.offline')}
        />
      </View>
      {timeline.noDataSec >= 1 && (
        <Text variant="caption" color="textSecondary">
          {translate('history.timeline.noData', { duration: formatDuration(timeline.noDataSec) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  total: { flexGrow: 1, maxWidth: '100%' },
});
