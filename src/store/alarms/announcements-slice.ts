import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { PushMessage } from '@/adapters/push-message';
import { api, type Event } from '@/api';

import { deviceRemoved, eventReceived } from '../actions';

const MAX_ANNOUNCEMENT_COUNT = 100;

export interface Announcement extends PushMessage {
  isCleared?: boolean;
}

interface AnnouncementsState {
  /** What the banner holds, newest first. */
  items: Announcement[];
  /** A tapped notification or banner whose screen has not been opened yet. */
  openedMessage: PushMessage | null;
}

const initialState: AnnouncementsState = { items: [], openedMessage: null };

function applyEventUpdate(state: AnnouncementsState, event: Event): void {
  const index = state.items.findIndex(({ eventId }) => eventId === event.id);
  const announcement = state.items[index];
  if (!announcement) {
    return;
  }
  if (event.ackAt === null) {
    announcement.isCleared = event.clearedAt !== null;
  } else {
    state.items.splice(index, 1);
  }
}

export const announcementsSlice = createSlice({
  name: 'announcements',
  initialState,
  reducers: {
    /** A reminder replaces the earlier announcement of its alarm. */
    messageAnnounced(state, { payload }: PayloadAction<PushMessage>) {
      const others = state.items.filter(({ eventId }) => eventId !== payload.eventId);
      state.items = [payload, ...others].slice(0, MAX_ANNOUNCEMENT_COUNT);
    },
    /** The payload holds notification ids. */
    announcementsExpired(state, { payload }: PayloadAction<string[]>) {
      state.items = state.items.filter(({ notificationId }) => !payload.includes(notificationId));
    },
    bannerDismissed(state) {
      state.items = [];
    },
    messageOpened(state, { payload }: PayloadAction<PushMessage>) {
      state.items = state.items.filter(({ serial }) => serial !== payload.serial);
      state.openedMessage = payload;
    },
    openedMessageHandled(state) {
      state.openedMessage = null;
    },
  },
  extraReducers(builder) {
    const { acknowledgeAlarm, acknowledgeAlarms } = api.endpoints;
    builder
      .addCase(deviceRemoved, (state, { payload }) => {
        state.items = state.items.filter(({ serial }) => serial !== payload);
      })
      .addMatcher(
        isAnyOf(eventReceived, acknowledgeAlarm.matchFulfilled, acknowledgeAlarms.matchFulfilled),
        (state, { payload }) => [payload].flat().forEach((event) => applyEventUpdate(state, event)),
      );
  },
});

export const {
  messageAnnounced,
  announcementsExpired,
  bannerDismissed,
  messageOpened,
  openedMessageHandled,
} = announcementsSlice.actions;

export const isMessageDelivered = isAnyOf(messageAnnounced, messageOpened);
