import { useEffect, useEffectEvent } from 'react';

import type { Event } from '@/api';
import type { ApiError } from '@/api/errors';
import { syncCompleted } from '@/store/actions';
import { selectAdditionCount } from '@/store/devices/list-selectors';
import { getFilterKey, type EventFilter } from '@/store/events/event-filter';
import { selectEventList } from '@/store/events/selectors';
import { fetchFirstPage, fetchNextPage, refetchEventList } from '@/store/events/thunks';

import { useActionEffect } from './use-action-effect';
import { useIsLive } from './use-connection';
import { useAppDispatch, useAppSelector } from './use-store';

export interface EventListResult {
  /** Newest first. Undefined until a page has been fetched or restored from the cache. */
  events: Event[] | undefined;
  /** False until the list has been fetched on the open connection. */
  isLive: boolean;
  error: ApiError | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  refresh: () => Promise<void>;
}

/** A paged list of events that follows the socket and is available offline. */
export function useEventList(filter: EventFilter): EventListResult {
  const dispatch = useAppDispatch();
  const isConnectionLive = useIsLive();
  const filterKey = getFilterKey(filter);
  const list = useAppSelector((state) => selectEventList(state, filterKey));
  // A list over all devices gains the earlier events of a device that the user joins.
  const additionCount = useAppSelector((state) => (filter.serial ? 0 : selectAdditionCount(state)));
  const refresh = (): Promise<void> => dispatch(refetchEventList(filter));
  const loadFirstPage = useEffectEvent(() => void dispatch(fetchFirstPage(filter)));

  useEffect(() => loadFirstPage(), [filterKey, additionCount]);
  useActionEffect(syncCompleted.match, () => void refresh());

  return {
    events: list?.window?.events,
    isLive: isConnectionLive && list?.isCurrent === true,
    error: list?.error,
    hasMore: list?.window?.hasMore ?? false,
    isLoadingMore: Boolean(list?.request?.cursor),
    loadMore: () => void dispatch(fetchNextPage(filter)),
    refresh,
  };
}
