import type { Device, Pairing } from '@/api';
import { CHANNEL_INDEXES } from '@/constants/channels';

/** Item i is the index of the output that input i + 1 drives on the other device. */
export type CrossMap = Pairing['crossMap'];

export const EMPTY_CROSS_MAP: CrossMap = CHANNEL_INDEXES.map(() => null);

export function isPairMode(mode: Pairing['mode']): boolean {
  return mode === 'wiredPair' || mode === 'netPair';
}

/** The maps name the channels of one particular partner, so another partner starts without any. */
export function changePartner(pairing: Pairing, partnerSerial: string | null): Pairing {
  if (partnerSerial === pairing.partnerSerial) {
    return pairing;
  }
  return { ...pairing, partnerSerial, crossMap: EMPTY_CROSS_MAP, partnerCrossMap: EMPTY_CROSS_MAP };
}

/** The pairing that saving `draft` stores. A draft keeps its maps while a single mode is selected. */
export function resolveDraft(draft: Pairing): Pairing {
  return isPairMode(draft.mode) ? draft : { ...changePartner(draft, null), linkLossState: 'off' };
}

function isSameMap(first: CrossMap, second: CrossMap): boolean {
  return first.every((outputIndex, offset) => outputIndex === second[offset]);
}

export function isSamePairing(first: Pairing, second: Pairing): boolean {
  return (
    first.mode === second.mode &&
    first.partnerSerial === second.partnerSerial &&
    first.linkLossState === second.linkLossState &&
    isSameMap(first.crossMap, second.crossMap) &&
    isSameMap(first.partnerCrossMap, second.partnerCrossMap)
  );
}

export function findDrivingInput(crossMap: CrossMap, outputIndex: number): number | null {
  const offset = crossMap.indexOf(outputIndex);
  return offset === -1 ? null : offset + 1;
}

/** An output has one driving input, so the input that drove `outputIndex` until now loses it. */
export function assignOutput(
  crossMap: CrossMap,
  inputIndex: number,
  outputIndex: number | null,
): CrossMap {
  return crossMap.map((currentIndex, offset) => {
    if (offset + 1 === inputIndex) {
      return outputIndex;
    }
    return currentIndex === outputIndex ? null : currentIndex;
  });
}

/** Why `candidate` cannot be the partner of the device `serial`, or null if it can. */
export function getPartnerConflict(
  candidate: Pick<Device, 'partnerSerial' | 'supportsWiredPair'>,
  serial: string,
  mode: Pairing['mode'],
): 'taken' | 'wiredUnsupported' | null {
  if (candidate.partnerSerial !== null && candidate.partnerSerial !== serial) {
    return 'taken';
  }
  return mode === 'wiredPair' && !candidate.supportsWiredPair ? 'wiredUnsupported' : null;
}
