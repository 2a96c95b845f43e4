import type { DeviceState, Pairing } from '@/api';
import { CHANNEL_INDEXES, isChannelOn } from '@/constants/channels';

import { EMPTY_CROSS_MAP, findDrivingInput, type CrossMap } from './pairing-draft';

export interface DrivingInput {
  serial: string;
  inputIndex: number;
}

interface OutputChange {
  outputIndex: number;
  /** Null if the output is no longer driven. */
  source: DrivingInput | null;
}

export interface DeviceOutputChanges {
  serial: string;
  changes: OutputChange[];
}

/** The device that drives the outputs of `targetSerial` under the pairing of `serial`, and its map. */
function getIncomingMap(
  serial: string,
  pairing: Pairing,
  targetSerial: string,
): [string | null, CrossMap] {
  if (targetSerial === serial) {
    return [pairing.partnerSerial, pairing.partnerCrossMap];
  }
  return targetSerial === pairing.partnerSerial
    ? [serial, pairing.crossMap]
    : [null, EMPTY_CROSS_MAP];
}

/** The outputs whose driving input changes, on the device, its new partner and its former partner. */
export function listOutputChanges(
  serial: string,
  saved: Pairing,
  next: Pairing,
): DeviceOutputChanges[] {
  function findSource(
    pairing: Pairing,
    targetSerial: string,
    outputIndex: number,
  ): DrivingInput | null {
    const [sourceSerial, crossMap] = getIncomingMap(serial, pairing, targetSerial);
    const inputIndex = findDrivingInput(crossMap, outputIndex);
    return sourceSerial && inputIndex ? { serial: sourceSerial, inputIndex } : null;
  }

  function listChanges(targetSerial: string): OutputChange[] {
    return CHANNEL_INDEXES.flatMap((outputIndex) => {
      const previous = findSource(saved, targetSerial, outputIndex);
      const source = findSource(next, targetSerial, outputIndex);
      const isUnchanged =
        previous?.serial === source?.serial && previous?.inputIndex === source?.inputIndex;
      return isUnchanged ? [] : [{ outputIndex, source }];
    });
  }

  // In expansion mode the controller takes over all of the device's outputs, so none is released.
  const ownSerial = next.mode === 'expansion' ? null : serial;
  return [...new Set([next.partnerSerial, ownSerial, saved.partnerSerial])]
    .filter((targetSerial) => targetSerial !== null)
    .map((targetSerial) => ({ serial: targetSerial, changes: listChanges(targetSerial) }))
    .filter(({ changes }) => changes.length > 0);
}

/** What an output does when an input starts to drive it. Only live states allow a prediction. */
export function predictSwitching(
  output: { device: DeviceState; index: number },
  input: { device: DeviceState; index: number },
): 'on' | 'off' | 'none' | 'unknown' {
  if (!output.device.online || !input.device.online) {
    return 'unknown';
  }
  const isInputOn = isChannelOn(input.device.inputs, input.index);
  if (isInputOn === isChannelOn(output.device.outputs, output.index)) {
    return 'none';
  }
  return isInputOn ? 'on' : 'off';
}
