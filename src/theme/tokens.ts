const fixedColors = {
  pickup: '#10B981',
  destination: '#EF4444',
  star: '#F59E0B',
  gradientStart: '#2563EB',
  gradientEnd: '#152D5E',
  /** Fills that carry `onFill` text in both themes. */
  successFill: '#047857',
  errorFill: '#DC2626',
  onFill: '#FFFFFF',
  scrim: 'rgba(2, 6, 23, 0.6)',
};

export const lightColors = {
  ...fixedColors,
  primary: '#152D5E',
  onPrimary: '#FFFFFF',
  accent: '#2563EB',
  accentTint: '#EFF6FF',
  background: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  text: '#0F172A',
  secondary: '#5B6678',
  border: '#E2E8F0',
  success: '#047857',
  successTint: '#ECFDF5',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  error: '#B91C1C',
  errorTint: '#FEF2F2',
  sky: '#E6EDFE',
  skyline: '#C3D4FA',
  road: '#B0C4F1',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  primary: '#60A5FA',
  onPrimary: '#0B1320',
  accent: '#60A5FA',
  accentTint: '#1B3153',
  background: '#0B1320',
  card: '#1A2438',
  inset: '#243049',
  text: '#FFFFFF',
  secondary: '#A3B0C4',
  border: '#2E3B52',
  success: '#34D399',
  successTint: '#12372F',
  warning: '#FBBF24',
  warningTint: '#3A3019',
  error: '#F87171',
  errorTint: '#3B1E26',
  sky: '#16233F',
  skyline: '#24385F',
  road: '#2F4775',
};

/** A text colour and the tint behind it. */
export const TONES = {
  accent: {color: 'accent', tint: 'accentTint'},
  success: {color: 'success', tint: 'successTint'},
  warning: {color: 'warning', tint: 'warningTint'},
  error: {color: 'error', tint: 'errorTint'},
  neutral: {color: 'secondary', tint: 'inset'},
} as const;
export type Tone = keyof typeof TONES;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export type Space = keyof typeof spacing;

export const radii = {
  tag: 8,
  control: 12,
  card: 16,
  chip: 20,
  sheet: 24,
} as const;
export const sizes = {touchTarget: 44, control: 52} as const;
export const floatingShadow = '0 2px 10px rgba(15, 23, 42, 0.18)';

export const fonts = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export const typography = {
  hero: {
    fontFamily: fonts.extraBold,
    fontSize: 30,
    lineHeight: 37,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  header: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24},
  heading: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  lead: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.bold, fontSize: 14, lineHeight: 20},
  body: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  chip: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  tag: {fontFamily: fonts.bold, fontSize: 12, lineHeight: 16},
  caption: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 16},
} as const;
