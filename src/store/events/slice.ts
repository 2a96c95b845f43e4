import { createSlice, current, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Event, type EventPage } from '@/api';
import type { ApiError } from '@/api/errors';

import { alarmReceived, deviceRemoved, eventReceived, syncCompleted } from '../actions';
import { getFilterKey, type EventFilter } from './event-filter';
import { mergeEvent, truncateWindow, type EventWindow } from './event-window';

export const MAX_DEVICE_LIST_COUNT = 16;
/** How far live events may grow a list before its oldest events are dropped. */
export const MAX_LIVE_EVENT_COUNT = 500;

interface PageRequest {
  id: string;
  /** Null if the response replaces the list. */
  cursor: string | null;
  /** Received since the request began, and so possibly missing from its response. */
  liveEvents: Event[];
}

export interface EventList {
  key: string;
  filter: EventFilter;
  window?: EventWindow;
  /** False if `window` predates the connection, and so may have missed events and updates. */
  isCurrent: boolean;
  /** Continues `window`. Null at the end of the list, and after a restore or a truncation. */
  nextCursor: string | null;
  maxEventCount: number;
  request?: PageRequest;
  error?: ApiError;
}

/** Least recently requested first. */
const initialState: EventList[] = [];

function createList(filter: EventFilter): EventList {
  return {
    key: getFilterKey(filter),
    filter,
    isCurrent: false,
    nextCursor: null,
    maxEventCount: MAX_LIVE_EVENT_COUNT,
  };
}

function storeLiveEvent(list: EventList, event: Event): void {
  if (list.filter.serial && list.filter.serial !== event.deviceId) {
    return;
  }
  list.request?.liveEvents.push(event);
  if (!list.window) {
    return;
  }
  const window = mergeEvent(current(list).window as EventWindow, event);
  // A running request for the next page needs the window to end where its cursor begins.
  const isOverLimit = window.events.length > list.maxEventCount && !list.request;
  list.window = isOverLimit ? truncateWindow(window, list.maxEventCount) : window;
  list.nextCursor = isOverLimit ? null : list.nextCursor;
}

function storePage(list: EventList, page: EventPage): void {
  const { filter, request, window } = current(list);
  const earlierEvents = (request?.cursor && window?.events) || [];
  const events = [...earlierEvents, ...page.items];
  const fetchedWindow = { filter, events, hasMore: page.nextCursor !== null };
  list.window = (request?.liveEvents ?? []).reduce(mergeEvent, fetchedWindow);
  list.isCurrent ||= !request?.cursor;
  list.nextCursor = page.nextCursor;
  list.maxEventCount = events.length + MAX_LIVE_EVENT_COUNT;
  list.request = undefined;
}

/** Lists over all devices are never evicted, because their tab stays mounted. */
function evictOldLists(lists: EventList[]): EventList[] {
  const evictedLists = lists.filter((list) => list.filter.serial).slice(0, -MAX_DEVICE_LIST_COUNT);
  return lists.filter((list) => !evictedLists.includes(list));
}

function removeDeviceEvents(lists: EventList[], serial: string): EventList[] {
  return lists
    .filter((list) => list.filter.serial !== serial)
    .map(({ window, ...list }) => ({
      ...list,
      window: window && {
        ...window,
        events: window.events.filter((event) => event.deviceId !== serial),
      },
    }));
}

export const eventListsSlice = createSlice({
  name: 'eventLists',
  initialState,
  reducers: {
    eventListsRestored: (_lists, { payload }: PayloadAction<EventWindow[]>) =>
      payload.map((window) => ({ ...createList(window.filter), window })),

    /** Supersedes the list's running request, whose response is then ignored. */
    pageRequested(
      lists,
      { payload }: PayloadAction<{ filter: EventFilter; requestId: string; cursor: string | null }>,
    ) {
      const { filter, requestId, cursor } = payload;
      const key = getFilterKey(filter);
      const list = current(lists).find((other) => other.key === key) ?? createList(filter);
      const request = { id: requestId, cursor, liveEvents: [] };
      const otherLists = current(lists).filter((other) => other.key !== key);
      return evictOldLists([...otherLists, { ...list, request, error: undefined }]);
    },

    pageReceived(lists, { payload }: PayloadAction<{ requestId: string; page: EventPage }>) {
      const list = lists.find(({ request }) => request?.id === payload.requestId);
      if (list) {
        storePage(list, payload.page);
      }
    },

    pageFailed(lists, { payload }: PayloadAction<{ requestId: string; error: ApiError }>) {
      const list = lists.find(({ request }) => request?.id === payload.requestId);
      if (list) {
        list.request = undefined;
        list.error = payload.error;
      }
    },
  },
  extraReducers(builder) {
    const { acknowledgeAlarm, acknowledgeAlarms } = api.endpoints;
    builder
      .addCase(syncCompleted, (lists) => {
        for (const list of lists) {
          list.isCurrent = false;
        }
      })
      .addCase(deviceRemoved, (lists, { payload }) => removeDeviceEvents(current(lists), payload))
      .addMatcher(
        isAnyOf(
          eventReceived,
          alarmReceived,
          acknowledgeAlarm.matchFulfilled,
          acknowledgeAlarms.matchFulfilled,
        ),
        (lists, { payload }) => {
          for (const event of [payload].flat()) {
            lists.forEach((list) => storeLiveEvent(list, event));
          }
        },
      );
  },
});

export const { eventListsRestored, pageRequested, pageReceived, pageFailed } =
  eventListsSlice.actions;
