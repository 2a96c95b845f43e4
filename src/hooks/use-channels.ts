import { useListChannelsQuery, type Channel } from '@/api';
import { selectChannels } from '@/store/channels/selectors';

import { useAppSelector } from './use-store';

interface ChannelsResult {
  channels: Channel[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function useChannels(serial: string): ChannelsResult {
  const { error, refetch } = useListChannelsQuery(
    { serial },
    { selectFromResult: (result) => ({ error: result.isFetching ? undefined : result.error }) },
  );
  const channels = useAppSelector((state) => selectChannels(state, serial));
  return { channels, error, refetch: async () => refetch() };
}
