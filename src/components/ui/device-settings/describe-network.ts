import type { Device } from '@/api';
import { translate } from '@/lang';

export function describeNetwork({ netType, ssid }: Pick<Device, 'netType' | 'ssid'>): string {
  if (!netType) {
    return translate('setup.settings.notReported');
  }
  const netTypeName = translate(`setup.netType.${netType}`);
  return ssid ? translate('setup.network', { netType: netTypeName, ssid }) : netTypeName;
}
