import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Channel } from '@/api';
import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/banner';
import { SegmentedControl } from '@/components/segmented-control';
import { Spinner } from '@/components/spinner';
import { spacing } from '@/constants/theme';
import { useTimeline, type TimelineRange } from '@/hooks/use-timeline';
import { translate } from '@/lang';

import { TimelineSummary } from './timeline-summary';

const RANGES: TimelineRange[] = ['24h', '7d', '30d'];
/** The usual height of the summary, so that the sheet does not jump while a range loads. */
const MIN_CONTENT_HEIGHT = 168;

export function TimelinePanel({ channel }: { channel: Channel }): ReactElement {
  const [range, setRange] = useState<TimelineRange>('24h');
  const { timeline, error, refetch } = useTimeline(channel, range);
  const placeholder = error ? (
    <Banner
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      action={{ label: translate('common.retry'), onPress: refetch }}
    />
  ) : (
    <Spinner label={translate('common.loading')} />
  );

  return (
    <>
      <SegmentedControl
        label={translate('history.timeline.rangeLabel')}
        options={RANGES.map((value) => ({
          value,
          label: translate(`history.timeline.range.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <View style={styles.content}>
        {timeline ? (
          <TimelineSummary channel={channel} timeline={timeline} range={range} />
        ) : (
          placeholder
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_CONTENT_HEIGHT, justifyContent: 'center', gap: spacing.lg },
});
