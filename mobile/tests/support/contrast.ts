/** Red, green and blue, each from 0 to 255. */
export type Rgb = number[];

/** WCAG 2.2 level AA for text below 18 pt, which is applied here to text of every size. */
export const MIN_TEXT_CONTRAST = 4.5;

function getRelativeLuminance(color: Rgb): number {
  const [red, green, blue] = color
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(first: Rgb, second: Rgb): number {
  const luminances = [first, second].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
