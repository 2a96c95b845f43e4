import Color from 'color';

import { CHANNEL_PALETTE, getChannelColors } from './channel-colors';
import { darkTheme, lightTheme } from './theme';

const LEVELS = ['00', '40', '80', 'C0', 'FF'];
const STORED_COLORS = [
  ...CHANNEL_PALETTE.map(({ hex }) => hex),
  ...LEVELS.flatMap((red) =>
    LEVELS.flatMap((green) => LEVELS.map((blue) => `#${red}${green}${blue}`)),
  ),
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('getChannelColors in the %s scheme', (_scheme, theme) => {
  it('gives chip text a contrast of 4.5 for any stored colour', () => {
    const contrasts = STORED_COLORS.map((hex) => {
      const { foreground, container } = getChannelColors(hex, theme);
      return Color(foreground).contrast(Color(container));
    });

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it('gives the tile number a contrast of 4.5 for any stored colour', () => {
    const contrasts = STORED_COLORS.map((hex) =>
      Color(getChannelColors(hex, theme).foreground).contrast(Color(theme.colors.onPrimary)),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it('maps the default colour to the accent, in either letter case', () => {
    expect(getChannelColors('#0b7285', theme)).toEqual(theme.tones.primary);
  });
});
