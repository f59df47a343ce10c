/**
 * Color tokens, named by role; `onX` is text or an icon on `X`. Components read them as classes
 * (`bg-surface`), as a `color` prop or through `useColors()`.
 */
const lightColors = {
  // Actions and selection
  primary: '#0057FF',
  onPrimary: '#FFFFFF',
  primaryStrong: '#0B3D91',
  primaryContainer: '#E6F0FF',

  // The header gradient
  brandStart: '#0057FF',
  brandMiddle: '#0068FA',
  brandEnd: '#00C6FF',
  brandDeep: '#0B3D91',
  onBrand: '#FFFFFF',

  // Surfaces and lines
  page: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  surfaceTinted: '#F1F6FF',
  surfaceInverse: '#0F172A',
  surfaceContrast: '#000000',
  onInverse: '#FFFFFF',
  border: '#E2E8F0',
  divider: '#EDF1F6',
  scrim: '#07142B',
  tileStart: '#F1F8FF',
  tileEnd: '#DFEFFD',

  // Photos, the camera and videos, which are dark in both themes
  mediaBackground: '#07142B',
  videoBackground: '#000000',
  onMedia: '#FFFFFF',

  // Text and icons
  textStrong: '#0F172A',
  text: '#334155',
  textNeutral: '#475569',
  textMuted: '#5B6B82',
  iconMuted: '#94A3B8',

  // Status
  success: '#27AE60',
  successText: '#15803D',
  successContainer: '#DCFCE7',
  onSuccessContainer: '#166534',
  caution: '#F39C12',
  cautionText: '#B45309',
  cautionSurface: '#FFFBEB',
  cautionBorder: '#FDE68A',
  cautionContainer: '#FEF3C7',
  onCautionContainer: '#92400E',
  error: '#DC2626',
  errorText: '#B91C1C',
  errorContainer: '#FEF2F2',

  // Categories without a status
  secondaryContainer: '#D9F6F8',
  onSecondaryContainer: '#0E6674',
  tertiaryContainer: '#EDE9FE',
  onTertiaryContainer: '#5B43D6',

  // Charts
  chartMinor: '#22B8F0',
  chartGust: '#CFE3FF',
  chartBar: '#8FB8FF',
  chartTide: '#0891B2',
  chartPressure: '#6C5CE7',
  moonLight: '#FDF0C2',
  moonDark: '#334166',

  // Map
  markerRim: '#FFFFFF',
  waypoint: '#D9600A',
  waypointContainer: '#FFEDD5',
  // `mapLand` and `mapWater` equal those of the server's tiles, which they adjoin.
  mapLand: '#F4F4EC',
  mapWater: '#8CC4F0',
  mapBorder: '#A8A4BC',
  mapGrid: '#5B6B82',
  mapText: '#27364D',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

/** Navy surfaces that get lighter as they rise, and a dim header that preserves night vision. */
const darkColors: Colors = {
  primary: '#6FA8FF',
  onPrimary: '#04122B',
  primaryStrong: '#CFE0FF',
  primaryContainer: '#1B3158',

  brandStart: '#0A2A6B',
  brandMiddle: '#0C3A82',
  brandEnd: '#0A7499',
  brandDeep: '#0A2A6B',
  onBrand: '#F2F6FC',

  page: '#0A1220',
  surface: '#141F33',
  surfaceMuted: '#1E2B42',
  surfaceTinted: '#162846',
  surfaceInverse: '#DCE5F2',
  surfaceContrast: '#FFFFFF',
  onInverse: '#0A1220',
  border: '#2C3B55',
  divider: '#212E46',
  scrim: '#01040A',
  tileStart: '#33507A',
  tileEnd: '#264067',

  mediaBackground: '#07142B',
  videoBackground: '#000000',
  onMedia: '#FFFFFF',

  textStrong: '#EEF3FA',
  text: '#CBD6E6',
  textNeutral: '#B4C1D4',
  textMuted: '#9AAAC2',
  iconMuted: '#6B7D99',

  success: '#3DCB82',
  successText: '#5FDB99',
  successContainer: '#12382A',
  onSuccessContainer: '#8DE8B6',
  caution: '#F5B040',
  cautionText: '#F7BE60',
  cautionSurface: '#2A2415',
  cautionBorder: '#5C4818',
  cautionContainer: '#43340F',
  onCautionContainer: '#FAD48C',
  error: '#F87171',
  errorText: '#FF9C9C',
  errorContainer: '#3A1B24',

  secondaryContainer: '#103844',
  onSecondaryContainer: '#7FDDEB',
  tertiaryContainer: '#2C2757',
  onTertiaryContainer: '#C2B6FF',

  chartMinor: '#2AA3B8',
  chartGust: '#2B4570',
  chartBar: '#3D63A3',
  chartTide: '#35C2DF',
  chartPressure: '#A497FF',
  moonLight: '#FDF0C2',
  moonDark: '#3E4D75',

  markerRim: '#EEF3FA',
  waypoint: '#FF9A4D',
  waypointContainer: '#45290F',
  mapLand: '#0C1424',
  mapWater: '#185090',
  mapBorder: '#5C6484',
  mapGrid: '#8EA2C0',
  mapText: '#DCE5F2',
};

export const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };

export type ColorScheme = keyof typeof COLORS_BY_SCHEME;

/** Fill and text colors of pills and icon discs. */
export const tints = {
  primary: { fill: 'primaryContainer', text: 'primary' },
  success: { fill: 'successContainer', text: 'onSuccessContainer' },
  caution: { fill: 'cautionContainer', text: 'onCautionContainer' },
  error: { fill: 'errorContainer', text: 'errorText' },
  secondary: { fill: 'secondaryContainer', text: 'onSecondaryContainer' },
  tertiary: { fill: 'tertiaryContainer', text: 'onTertiaryContainer' },
  neutral: { fill: 'surfaceMuted', text: 'textNeutral' },
  surface: { fill: 'surface', text: 'primaryStrong' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type TintName = keyof typeof tints;

/** The red, green and blue values of a `#RRGGBB` color, from 0 to 255. */
export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}
