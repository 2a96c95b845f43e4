import { generatedApi } from './generated/endpoints';

export * from './generated/endpoints';

function provideDeviceTag<Type>(type: Type) {
  return {
    providesTags: (_result: unknown, _error: unknown, { serial }: { serial: string }) => [
      { type, id: serial },
    ],
  };
}

/** Every tag is invalidated after a reconnect, and a device's `Settings` by `device.updated`. */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    listMembers: provideDeviceTag('Settings' as const),
    listAlarmRules: provideDeviceTag('Settings' as const),
    getPairing: provideDeviceTag('Settings' as const),
    getNetConfig: provideDeviceTag('Settings' as const),
    listChannels: provideDeviceTag('Channels' as const),
    // store/events keeps the pages.
    listEvents: { keepUnusedDataFor: 1 },
    listAlarms: { keepUnusedDataFor: 1 },
    getTimeline: { providesTags: ['Snapshot'] },
    getEvent: { providesTags: ['Snapshot'] },
    getPushStatus: { providesTags: ['Snapshot'] },
    getDeletionPreview: { providesTags: ['Snapshot'] },
  },
});

/** Makes `initiate` send a request even if the result is cached, and keep no subscription. */
export const REFETCH_OPTIONS = { forceRefetch: true, subscribe: false };
