/** Design tokens. tailwind.config.js turns them into classes such as `bg-primaryTint`. */
export const colors = {
  primary: '#0057FF',
  primaryDark: '#0B3D91',
  primaryTint: '#E6F0FF',
  primaryWash: '#F1F6FF',
  gradientMiddle: '#0068FA',
  gradientEnd: '#00C6FF',

  white: '#FFFFFF',
  black: '#000000',
  page: '#F8FAFC',
  muted: '#F1F5F9',
  border: '#E2E8F0',
  divider: '#EDF1F6',
  night: '#07142B',
  tileStart: '#F1F8FF',
  tileEnd: '#DFEFFD',

  title: '#0F172A',
  body: '#334155',
  secondary: '#5B6B82',
  chevron: '#94A3B8',

  good: '#27AE60',
  goodText: '#15803D',
  caution: '#F39C12',
  cautionText: '#B45309',
  cautionTint: '#FFFBEB',
  cautionBorder: '#FDE68A',
  error: '#DC2626',
  errorText: '#B91C1C',
  errorTint: '#FEF2F2',

  greenFill: '#DCFCE7',
  greenText: '#166534',
  amberFill: '#FEF3C7',
  amberText: '#92400E',
  tealFill: '#D9F6F8',
  tealText: '#0E6674',
  violetFill: '#EDE9FE',
  violetText: '#5B43D6',
  slateText: '#475569',

  chartMinor: '#22B8F0',
  chartGust: '#CFE3FF',
  chartBar: '#8FB8FF',
  chartTide: '#0891B2',
  chartPressure: '#6C5CE7',
  moonLight: '#FDF0C2',
  moonDark: '#334166',

  waypoint: '#D9600A',
  waypointTint: '#FFEDD5',
  mapLand: '#F3F4EA',
  mapWater: '#86C2F0',
  mapShore: '#C3E5FB',
  mapShallows: '#A5D4F6',
  mapShoreline: '#93BBD8',
  mapBorder: '#C2C6B4',
} as const;

export type ColorName = keyof typeof colors;

/** Fill and text colours of pills and icon discs. */
export const tints = {
  blue: { fill: 'primaryTint', text: 'primary' },
  green: { fill: 'greenFill', text: 'greenText' },
  amber: { fill: 'amberFill', text: 'amberText' },
  teal: { fill: 'tealFill', text: 'tealText' },
  violet: { fill: 'violetFill', text: 'violetText' },
  slate: { fill: 'muted', text: 'slateText' },
  red: { fill: 'errorTint', text: 'errorText' },
  white: { fill: 'white', text: 'primaryDark' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type TintName = keyof typeof tints;

export const fonts = {
  regular: 'Poppins_400Regular',
  italic: 'Poppins_400Regular_Italic',
  label: 'Poppins_500Medium',
  heading: 'Poppins_600SemiBold',
  display: 'Poppins_700Bold',
} as const;

export const radii = { thumbnail: '12px', control: '14px', card: '16px', bar: '24px' } as const;

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(15, 23, 42, 0.07)' },
  overPhoto: { boxShadow: '0 6px 20px rgba(15, 23, 42, 0.12)' },
  overMap: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.2)' },
  tabBar: { boxShadow: '0 -4px 14px rgba(15, 23, 42, 0.05)' },
  button: { boxShadow: '0 6px 14px rgba(0, 87, 255, 0.22)' },
} as const;

/** Radius of the header's and the tab bar's corners, by which full-bleed content underlaps them. */
export const BAR_RADIUS = 24;
