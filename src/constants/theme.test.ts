import Color from 'color';

import { darkTheme, lightTheme, type ColorName } from './theme';

const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
  ['text', 'surfaceVariant'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'surfaceVariant'],
  ['primary', 'background'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['error', 'background'],
  ['error', 'errorContainer'],
  ['onError', 'error'],
  ['inverseText', 'inverseSurface'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_scheme, { colors }) => {
  it.each(TEXT_ON_BACKGROUND)('has a contrast of 4.5 for %s on %s', (text, background) => {
    expect(Color(colors[text]).contrast(Color(colors[background]))).toBeGreaterThanOrEqual(4.5);
  });
});
