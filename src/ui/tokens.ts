export const lightColors = {
  background: '#F6F3EC',
  surface: '#FFFFFF',
  outline: '#E6E1D5',
  headerBackground: '#111A30',
  headerControl: '#2A3246',
  onHeader: '#FFFFFF',
  textPrimary: '#16191F',
  textSecondary: '#535862',
  textTertiary: '#666A73',
  primary: '#2448A8',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6ECFA',
  success: '#17663F',
  successContainer: '#E0F1E6',
  warning: '#7A4E00',
  warningContainer: '#FBEFCF',
  error: '#B02A22',
  errorContainer: '#FBE6E2',
  tertiary: '#5A41B8',
  tertiaryContainer: '#ECE8FC',
  neutralContainer: '#EFEBE1',
  highlight: '#F8DF94',
  scrim: '#111A3080',
  shadow: '#16191F29',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  background: '#0E121B',
  surface: '#181E2B',
  outline: '#272F40',
  headerBackground: '#070A11',
  headerControl: '#202533',
  onHeader: '#F3F4F7',
  textPrimary: '#F3F4F7',
  textSecondary: '#B4BAC7',
  textTertiary: '#929AAB',
  primary: '#A7BEFF',
  onPrimary: '#0E121B',
  primaryContainer: '#1E2A4A',
  success: '#7FD6A4',
  successContainer: '#15301F',
  warning: '#EBC66F',
  warningContainer: '#352B12',
  error: '#F29A91',
  errorContainer: '#3B1D1C',
  tertiary: '#BCAEFA',
  tertiaryContainer: '#282247',
  neutralContainer: '#222938',
  highlight: '#5C4A16',
  scrim: '#000000A6',
  shadow: '#00000066',
};

/** The tokens for content on `headerBackground`, which is dark in both themes. */
export function getHeaderColors(colors: Colors): Colors {
  return {
    ...colors,
    background: colors.headerBackground,
    surface: colors.headerControl,
    outline: colors.headerControl,
    textPrimary: colors.onHeader,
    textSecondary: darkColors.textSecondary,
    textTertiary: darkColors.textTertiary,
    primary: darkColors.primary,
    onPrimary: darkColors.onPrimary,
    primaryContainer: darkColors.primaryContainer,
    neutralContainer: colors.headerControl,
  };
}

/** The illustration shows paper, so it keeps these colors in both themes. */
export const illustrationColors = {
  page: '#FFFFFF',
  backPage: darkColors.primary,
  heading: '#C8CBD4',
  text: '#E5E7EC',
  connector: lightColors.outline,
  markers: [lightColors.primary, '#DDA92F', lightColors.error, lightColors.success],
};

export const toneColors = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  tertiary: { foreground: 'tertiary', background: 'tertiaryContainer' },
  neutral: { foreground: 'textSecondary', background: 'neutralContainer' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof toneColors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24 } as const;
export const radius = { input: 14, card: 20, sheet: 28, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

/** Android selects a weight by family name, so no style sets `fontWeight`. */
export const fontFamilies = {
  regular: 'Manrope_400Regular',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
  mono: 'IBMPlexMono_500Medium',
} as const;

const { regular, semiBold, bold, extraBold, mono } = fontFamilies;

export const typography = {
  screenTitle: { fontFamily: extraBold, fontSize: 30, lineHeight: 35, letterSpacing: -0.6 },
  formTitle: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  cardTitle: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  secondaryStrong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  mono: { fontFamily: mono, fontSize: 16, lineHeight: 22 },
  monoSmall: { fontFamily: mono, fontSize: 13, lineHeight: 20 },
} as const;

export type TextVariant = keyof typeof typography;
