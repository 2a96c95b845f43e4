import type { RootState } from '../types';
import type { EventList } from './slice';

export function selectEventList(state: RootState, filterKey: string): EventList | undefined {
  return state.eventLists.find((list) => list.key === filterKey);
}
