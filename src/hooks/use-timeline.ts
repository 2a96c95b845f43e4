import debounce from 'lodash.debounce';
import { useEffect, useMemo } from 'react';

import { useGetTimelineQuery, type Channel, type GetTimelineApiArg, type Timeline } from '@/api';
import { eventReceived } from '@/store/actions';

import { useActionEffect } from './use-action-effect';

export type TimelineRange = NonNullable<GetTimelineApiArg['range']>;

const POLLING_INTERVAL_MS = 60_000;
/** A chattering input causes at most one request in this time. */
const REFETCH_DELAY_MS = 2000;

interface TimelineResult {
  timeline: Timeline | undefined;
  error: unknown;
  refetch: () => void;
}

export function useTimeline(
  { deviceId, kind, index }: Channel,
  range: TimelineRange,
): TimelineResult {
  const { currentData, error, refetch } = useGetTimelineQuery(
    { serial: deviceId, channelKind: kind, channelIndex: index, range },
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  const scheduleRefetch = useMemo(
    () => debounce(refetch, REFETCH_DELAY_MS, { leading: true, maxWait: REFETCH_DELAY_MS }),
    [refetch],
  );

  useEffect(() => scheduleRefetch.cancel, [scheduleRefetch]);
  useActionEffect(eventReceived.match, ({ payload: event }) => {
    const isThisChannel = event.channelKind === kind && event.channelIndex === index;
    if (event.deviceId === deviceId && (isThisChannel || event.type === 'connection')) {
      scheduleRefetch();
    }
  });

  return { timeline: error ? undefined : currentData, error, refetch };
}
