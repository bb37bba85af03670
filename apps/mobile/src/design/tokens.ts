const darkColors = {
  background: '#101418',
  panel: '#151C22',
  border: '#26313A',
  text: '#F7FAFC',
  secondary: '#CAD2D9',
  muted: '#7F8C96',
  accent: '#7DD3FC',
  onAccent: '#0A1117',
  accentSurface: '#14242E',
  highlight: '#1F4A61',
  danger: '#F87171',
  warning: '#F59E0B',
  success: '#34D399',
  backdrop: '#000000B3',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  background: '#F4F7F9',
  panel: '#FFFFFF',
  border: '#D5DDE3',
  text: '#101418',
  secondary: '#36434D',
  muted: '#5A6873',
  accent: '#036596',
  onAccent: '#FFFFFF',
  accentSurface: '#E3F2FB',
  highlight: '#B5E1F8',
  danger: '#B91C1C',
  warning: '#92500A',
  success: '#047050',
  backdrop: '#10141880',
};

export const themeColors = { dark: darkColors, light: lightColors };

export const radius = { panel: 14, row: 12, chip: 10, round: 999 };
export const padding = { page: 20, panel: 16, row: 12 };
export const gap = { tight: 4, small: 8, medium: 10, large: 14 };
export const iconSize = { small: 16, medium: 20, large: 24 };

export const MIN_TOUCH_TARGET = 44;

/** One family for each weight: Android does not select a bundled font by `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
  mono: 'JetBrainsMono-Medium',
};

export const typography = {
  pageTitle: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headerTitle: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  reading: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  meta: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  status: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  timestamp: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
  timer: { fontFamily: fonts.mono, fontSize: 48, lineHeight: 58 },
} as const;
