import { createSelector } from '@reduxjs/toolkit';

import { normalizeCode } from '@/validation/code';

import type { RootState } from '../types';
import { selectDetailsByName } from './selectors';
import type { DeviceDetails } from './slice';

/** Ignores letter case, accents, spaces and dashes. */
function normalizeSearchText(text: string): string {
  return normalizeCode(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

const selectMatchingDetails = createSelector(
  [selectDetailsByName, (_state: RootState, query: string) => normalizeSearchText(query)],
  (detailsByName, searchText) =>
    detailsByName.filter(
      ({ name, serial }) =>
        serial.includes(searchText) || normalizeSearchText(name).includes(searchText),
    ),
);

function selectPresence(state: RootState): Record<string, boolean> {
  return state.devices.presence;
}

/** Lower is more urgent. */
function getAttentionRank(details: DeviceDetails, presence: Record<string, boolean>): number {
  if (details.activeAlarmCount > 0) {
    return details.unacknowledgedAlarmCount > 0 ? 0 : 1;
  }
  return presence[details.serial] ? 3 : 2;
}

/** Devices that need attention come first. The sort is stable, so names order each rank. */
export const selectListedSerials = createSelector(
  [selectMatchingDetails, selectPresence],
  (matchingDetails, presence) =>
    matchingDetails
      .map((details) => ({ serial: details.serial, rank: getAttentionRank(details, presence) }))
      .sort((first, second) => first.rank - second.rank)
      .map(({ serial }) => serial),
);

export function selectDeviceCount(state: RootState): number {
  return selectDetailsByName(state).length;
}

export function selectAdditionCount(state: RootState): number {
  return state.devices.additionCount;
}

export const selectOnlineDeviceCount = createSelector(
  [selectDetailsByName, selectPresence],
  (detailsByName, presence) => detailsByName.filter(({ serial }) => presence[serial]).length,
);
