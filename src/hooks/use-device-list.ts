import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { selectDeviceCount, selectListedSerials } from '@/store/devices/list-selectors';
import { selectAreDevicesLoaded } from '@/store/devices/selectors';
import { refreshDevices } from '@/store/devices/thunks';

import { useAppDispatch, useAppSelector } from './use-store';

const MIN_SEARCHABLE_DEVICE_COUNT = 8;

interface DeviceList {
  /** Undefined until the devices have been fetched or restored from the cache. */
  serials: string[] | undefined;
  /** Undefined while the list is too short to need a search. */
  search: { value: string; onChangeText: (text: string) => void } | undefined;
  refresh: () => Promise<void>;
}

export function useDeviceList(): DeviceList {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const isLoaded = useAppSelector(selectAreDevicesLoaded);
  const isSearchable = useAppSelector(selectDeviceCount) >= MIN_SEARCHABLE_DEVICE_COUNT;
  const serials = useAppSelector(
    (state) => selectListedSerials(state, isSearchable ? query : ''),
    shallowEqual,
  );
  return {
    serials: isLoaded ? serials : undefined,
    search: isSearchable ? { value: query, onChangeText: setQuery } : undefined,
    refresh: () => dispatch(refreshDevices()),
  };
}
