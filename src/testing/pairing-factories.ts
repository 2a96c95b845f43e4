import type { Pairing } from '@/api';
import { EMPTY_CROSS_MAP } from '@/components/ui/pairing/pairing-draft';

export function createPairing(overrides: Partial<Pairing> = {}): Pairing {
  return {
    mode: 'multi',
    partnerSerial: null,
    crossMap: EMPTY_CROSS_MAP,
    partnerCrossMap: EMPTY_CROSS_MAP,
    linkLossState: 'off',
    ...overrides,
  };
}
