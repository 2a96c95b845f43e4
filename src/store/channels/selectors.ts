import type { Channel } from '@/api';

import type { RootState } from '../types';

export function selectChannels(state: RootState, serial: string): Channel[] | undefined {
  return state.channels[serial]?.channels;
}

export function selectAreChannelsCurrent(state: RootState, serial: string): boolean {
  return state.channels[serial]?.isCurrent === true;
}
