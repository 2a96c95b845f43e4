import { createDeviceState } from '@/testing/factories';
import { createPairing } from '@/testing/pairing-factories';

import { listOutputChanges, predictSwitching } from './output-changes';
import { EMPTY_CROSS_MAP } from './pairing-draft';

describe('listOutputChanges', () => {
  // Input 1 of A drives output 2 of B, and input 3 of B drives output 4 of A.
  const pairedWithB = createPairing({
    mode: 'netPair',
    partnerSerial: 'B',
    crossMap: EMPTY_CROSS_MAP.with(0, 2),
    partnerCrossMap: EMPTY_CROSS_MAP.with(2, 4),
  });

  it('lists the newly driven outputs of both devices', () => {
    expect(listOutputChanges('A', createPairing(), pairedWithB)).toEqual([
      { serial: 'B', changes: [{ outputIndex: 2, source: { serial: 'A', inputIndex: 1 } }] },
      { serial: 'A', changes: [{ outputIndex: 4, source: { serial: 'B', inputIndex: 3 } }] },
    ]);
  });

  it('lists nothing when only the link-loss choice changes', () => {
    expect(listOutputChanges('A', pairedWithB, { ...pairedWithB, linkLossState: 'hold' })).toEqual(
      [],
    );
  });

  it('covers three devices when the partner changes and the maps do not', () => {
    expect(listOutputChanges('A', pairedWithB, { ...pairedWithB, partnerSerial: 'C' })).toEqual([
      { serial: 'C', changes: [{ outputIndex: 2, source: { serial: 'A', inputIndex: 1 } }] },
      { serial: 'A', changes: [{ outputIndex: 4, source: { serial: 'C', inputIndex: 3 } }] },
      { serial: 'B', changes: [{ outputIndex: 2, source: null }] },
    ]);
  });

  it('releases only the outputs of the former partner in expansion mode', () => {
    expect(listOutputChanges('A', pairedWithB, createPairing({ mode: 'expansion' }))).toEqual([
      { serial: 'B', changes: [{ outputIndex: 2, source: null }] },
    ]);
  });
});

describe('predictSwitching', () => {
  it.each([
    [{ inputs: 0b1 }, { outputs: 0 }, 'on'],
    [{ inputs: 0 }, { outputs: 0b10 }, 'off'],
    [{ inputs: 0b1 }, { outputs: 0b10 }, 'none'],
    [{ online: false }, {}, 'unknown'],
    [{}, { online: false }, 'unknown'],
  ])('for input 1 of %j and output 2 of %j is %s', (inputState, outputState, expected) => {
    const output = { device: createDeviceState(outputState), index: 2 };
    const input = { device: createDeviceState(inputState), index: 1 };

    expect(predictSwitching(output, input)).toBe(expected);
  });
});
