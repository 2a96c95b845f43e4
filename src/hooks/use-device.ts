import type { Device } from '@/api';
import {
  selectDevice,
  selectDeviceDetails,
  selectDeviceStatus,
  type DeviceStatus,
} from '@/store/devices/selectors';
import type { DeviceDetails } from '@/store/devices/slice';

import { useAppSelector } from './use-store';

export function useDevice(serial: string): Device | undefined {
  return useAppSelector((state) => selectDevice(state, serial));
}

/** Unlike `useDevice`, does not render when the device reports. */
export function useDeviceDetails(serial: string): DeviceDetails | undefined {
  return useAppSelector((state) => selectDeviceDetails(state, serial));
}

export function useDeviceStatus(serial: string): DeviceStatus {
  return useAppSelector((state) => selectDeviceStatus(state, serial));
}
