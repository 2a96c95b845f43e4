import type { NetConfig } from '@/api';
import type { IconName } from '@/components/icon';

export const NET_TYPE_ICONS: Record<NetConfig['netType'], IconName> = {
  wifi: 'wifi',
  modem: 'signal-cellular-3',
};
