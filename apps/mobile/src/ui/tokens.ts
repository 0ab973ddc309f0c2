export type ColorScheme = 'light' | 'dark';

const darkColors = {
  background: '#111315',
  surface: '#1B1E21',
  surfaceRaised: '#282C30',
  border: '#353A3F',
  text: '#F4F1EA',
  textMuted: '#A3A8AD',
  accent: '#FF6B35',
  onAccent: '#1A0C05',
  accentSurface: '#35231C',
  success: '#4CC38A',
  onSuccess: '#07170F',
  successSurface: '#1A2C25',
  error: '#FF8A80',
  errorSurface: '#362425',
  scrim: '#000000A6',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  background: '#F6F3EE',
  surface: '#FFFFFF',
  surfaceRaised: '#ECE7DF',
  border: '#DDD7CD',
  text: '#17191B',
  textMuted: '#5F666C',
  accent: '#B83D0A',
  onAccent: '#FFFFFF',
  accentSurface: '#FDEFE7',
  success: '#187247',
  onSuccess: '#FFFFFF',
  successSurface: '#E7F3EB',
  error: '#B3261E',
  errorSurface: '#FBE9E6',
  scrim: '#17191B80',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  dark: darkColors,
  light: lightColors,
};

export const PHASE_COLORS = {
  prepare: { background: '#E9E4DA', text: '#140A05' },
  hang: { background: '#FF6B35', text: '#140A05' },
  rest: { background: '#4CB8D9', text: '#140A05' },
  setRest: { background: '#1F4459', text: '#F4F1EA' },
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const SCREEN_MARGIN = SPACING.xl;
export const RADII = { card: 20, button: 16, field: 12, pill: 999 } as const;
export const BUTTON_HEIGHT = 54;
export const TOUCH_TARGET_SIZE = 44;

export const FONTS = {
  regular: 'Barlow_400Regular',
  semiBold: 'Barlow_600SemiBold',
  condensed: 'BarlowCondensed_700Bold',
} as const;

/** Limits on the system text size. Titles and numerals start large, so they grow less. */
export const MAX_FONT_SCALES = { text: 2, condensed: 1.3 } as const;
