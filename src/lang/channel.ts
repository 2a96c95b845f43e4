import type { ChannelKey } from '@/constants/channels';

import { translate } from '.';

/** "Input 3" or "Output 1". */
export function formatChannelNumber({ kind, index }: ChannelKey): string {
  return translate(`common.channel.${kind}`, { index });
}
