/** Design tokens that are the same in both themes; colors.ts has the colors. */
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
