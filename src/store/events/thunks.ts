import { nanoid } from '@reduxjs/toolkit';

import { api, type EventPage } from '@/api';
import { isApiError } from '@/api/errors';

import type { AppThunk } from '../types';
import { getFilterKey, type EventFilter } from './event-filter';
import { selectEventList } from './selectors';
import { pageFailed, pageReceived, pageRequested } from './slice';

export const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

interface PageArguments {
  /** Makes the cache key unique, so RTK Query never joins a request that began earlier. */
  requestId: string;
  cursor: string | null;
  limit: number;
}

function fetchPage(
  filter: EventFilter,
  pageArguments: PageArguments,
): AppThunk<Promise<EventPage>> {
  const { listAlarms, listEvents } = api.endpoints;
  const options = { subscribe: false };
  return (dispatch) =>
    filter.source === 'events'
      ? dispatch(listEvents.initiate({ ...filter, ...pageArguments }, options)).unwrap()
      : dispatch(listAlarms.initiate({ ...filter, ...pageArguments }, options)).unwrap();
}

/** Fetches `eventCount` events from `cursor`, in as many requests as the server's limit needs. */
function fetchEvents(
  filter: EventFilter,
  cursor: string | null,
  eventCount: number,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const requestId = nanoid();
    dispatch(pageRequested({ filter, requestId, cursor }));
    try {
      let page: EventPage = { items: [], nextCursor: cursor };
      do {
        const limit = Math.min(eventCount - page.items.length, MAX_PAGE_SIZE);
        const next = await dispatch(
          fetchPage(filter, { requestId, cursor: page.nextCursor, limit }),
        );
        page = { items: [...page.items, ...next.items], nextCursor: next.nextCursor };
      } while (page.nextCursor !== null && page.items.length < eventCount);
      dispatch(pageReceived({ requestId, page }));
    } catch (error) {
      // Any other rejection is the abort at sign-out, which has removed the list.
      if (isApiError(error)) {
        dispatch(pageFailed({ requestId, error }));
      }
    }
  };
}

export function fetchFirstPage(filter: EventFilter): AppThunk<Promise<void>> {
  return fetchEvents(filter, null, PAGE_SIZE);
}

/** Fetches as many events as are loaded, so that a list that has been scrolled keeps its length. */
export function refetchEventList(filter: EventFilter): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const loadedCount =
      selectEventList(getState(), getFilterKey(filter))?.window?.events.length ?? 0;
    return dispatch(fetchEvents(filter, null, Math.max(loadedCount, PAGE_SIZE)));
  };
}

export function fetchNextPage(filter: EventFilter): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const list = selectEventList(getState(), getFilterKey(filter));
    if (!list?.window?.hasMore || list.request) {
      return;
    }
    // A list that is outdated or has no cursor is fetched from the start.
    const cursor = list.isCurrent ? list.nextCursor : null;
    const repeatedCount = cursor === null ? list.window.events.length : 0;
    await dispatch(fetchEvents(filter, cursor, repeatedCount + PAGE_SIZE));
  };
}
