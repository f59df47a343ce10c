import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { fonts } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

const VARIANTS = {
  score: { fontSize: 32, lineHeight: 40, font: 'display', color: 'textStrong' },
  display: { fontSize: 28, lineHeight: 34, font: 'display', color: 'textStrong' },
  title: { fontSize: 22, lineHeight: 28, font: 'display', color: 'textStrong' },
  subtitle: { fontSize: 20, lineHeight: 26, font: 'display', color: 'textStrong' },
  heading: { fontSize: 16, lineHeight: 22, font: 'heading', color: 'textStrong' },
  rowTitle: { fontSize: 14, lineHeight: 20, font: 'heading', color: 'textStrong' },
  body: { fontSize: 14, lineHeight: 20, font: 'regular', color: 'text' },
  link: { fontSize: 13, lineHeight: 18, font: 'heading', color: 'primary' },
  label: { fontSize: 12, lineHeight: 16, font: 'heading', color: 'textStrong' },
  caption: { fontSize: 12, lineHeight: 16, font: 'regular', color: 'textMuted' },
} as const;

/** The largest system text size that the layouts are built for. */
export const MAX_FONT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  font?: keyof typeof fonts;
}

export function Text({ variant = 'body', color, font, style, ...props }: TextProps) {
  const colors = useColors();
  const defaults = VARIANTS[variant];
  const textStyle = {
    fontSize: defaults.fontSize,
    lineHeight: defaults.lineHeight,
    fontFamily: fonts[font ?? defaults.font],
    color: colors[color ?? defaults.color],
  };
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...props} />
  );
}
