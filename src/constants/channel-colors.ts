import Color from 'color';

import { lightTheme, type Theme, type ToneColors } from './theme';

/** The colours that the channel editor offers. Red and amber are reserved for alarms and warnings. */
export const CHANNEL_PALETTE = [
  { name: 'teal', hex: '#0B7285' },
  { name: 'green', hex: '#17753D' },
  { name: 'blue', hex: '#1C5FC4' },
  { name: 'violet', hex: '#6741D9' },
  { name: 'magenta', hex: '#9C2F9E' },
  { name: 'slate', hex: '#3F5266' },
] as const;

const MIN_TEXT_CONTRAST = 4.5;
const CONTAINER_TINT_WEIGHT = 0.14;
const LIGHTNESS_STEP_PERCENT = 2;

function deriveToneColors(foreground: Color, theme: Theme): ToneColors {
  const container = Color(theme.colors.surface).mix(foreground, CONTAINER_TINT_WEIGHT);
  const colors = { foreground: foreground.hex(), container: container.hex() };
  if (Color(colors.foreground).contrast(Color(colors.container)) >= MIN_TEXT_CONTRAST) {
    return colors;
  }
  const step = theme.isDark ? LIGHTNESS_STEP_PERCENT : -LIGHTNESS_STEP_PERCENT;
  return deriveToneColors(foreground.lightness(foreground.lightness() + step), theme);
}

/** Maps a stored #RRGGBB to a pair of the same hue whose text contrast is at least 4.5:1. */
export function getChannelColors(hex: string, theme: Theme): ToneColors {
  switch (hex.toUpperCase()) {
    case lightTheme.colors.primary:
      return theme.tones.primary;
    case lightTheme.colors.success:
      return theme.tones.success;
    default:
      return deriveToneColors(Color(hex), theme);
  }
}
