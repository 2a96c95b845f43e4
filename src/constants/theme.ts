import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import type { MD3Theme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sheet: 28, card: 22, button: 18, field: 16, tile: 12, pill: 999 } as const;

export const size = {
  touchTarget: 44,
  control: 52,
  row: 56,
  tile: 36,
  contentMaxWidth: 800,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

/** Upper limit of the font scale for text in a box of fixed size, such as a tile or a badge. */
export const FIXED_BOX_MAX_FONT_SCALE = 1.3;

export const typography = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  callout: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

const lightColors = {
  background: '#F1F3F5',
  surface: '#FFFFFF',
  surfaceVariant: '#E6EAEE',
  text: '#11181C',
  textSecondary: '#566069',
  primary: '#0B7285',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF1F4',
  success: '#17753D',
  successContainer: '#DFF4E6',
  error: '#C4252B',
  onError: '#FFFFFF',
  errorContainer: '#FDE7E7',
  warning: '#8F5400',
  warningContainer: '#FFF0D1',
  indicatorOff: '#CED6DC',
  muted: '#8A949D',
  pressed: '#11181C14',
  inverseSurface: '#1D252B',
  inverseText: '#F1F3F5',
  scrim: '#000000',
};

type Colors = typeof lightColors;

const darkColors: Colors = {
  background: '#0C1013',
  surface: '#181E23',
  surfaceVariant: '#252D34',
  text: '#ECEFF1',
  textSecondary: '#9BA7B1',
  primary: '#4CC9DE',
  onPrimary: '#0C1013',
  primaryContainer: '#11343B',
  success: '#4FD18B',
  successContainer: '#13321F',
  error: '#FF7B7F',
  onError: '#0C1013',
  errorContainer: '#3D1719',
  warning: '#FFC154',
  warningContainer: '#392A0C',
  indicatorOff: '#39444D',
  muted: '#74808A',
  pressed: '#ECEFF11A',
  inverseSurface: '#ECEFF1',
  inverseText: '#11181C',
  scrim: '#000000',
};

export type ColorName = keyof Colors;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export interface ToneColors {
  foreground: string;
  container: string;
}

interface PaperOverrides {
  colors: Partial<MD3Theme['colors']>;
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  paperOverrides: PaperOverrides;
  navigation: NavigationTheme;
}

function createTones(colors: Colors): Record<Tone, ToneColors> {
  return {
    neutral: { foreground: colors.textSecondary, container: colors.surfaceVariant },
    primary: { foreground: colors.primary, container: colors.primaryContainer },
    success: { foreground: colors.success, container: colors.successContainer },
    warning: { foreground: colors.warning, container: colors.warningContainer },
    error: { foreground: colors.error, container: colors.errorContainer },
  };
}

function createPaperOverrides(colors: Colors): PaperOverrides {
  return {
    colors: {
      // Most tokens have their Material 3 name; the others are mapped below.
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      onPrimaryContainer: colors.primary,
      onErrorContainer: colors.error,
      inverseOnSurface: colors.inverseText,
      outline: colors.muted,
    },
  };
}

function createNavigationTheme(baseTheme: NavigationTheme, colors: Colors): NavigationTheme {
  return {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.surface,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: 'System', fontWeight: '400' },
      medium: { fontFamily: 'System', fontWeight: '500' },
      bold: { fontFamily: 'System', fontWeight: '600' },
      heavy: { fontFamily: 'System', fontWeight: '700' },
    },
  };
}

function createTheme({ colors, isDark }: Pick<Theme, 'colors' | 'isDark'>): Theme {
  return {
    isDark,
    colors,
    tones: createTones(colors),
    paperOverrides: createPaperOverrides(colors),
    navigation: createNavigationTheme(isDark ? DarkTheme : DefaultTheme, colors),
  };
}

export const lightTheme = createTheme({ colors: lightColors, isDark: false });

export const darkTheme = createTheme({ colors: darkColors, isDark: true });
