import { getContrastRatio, MIN_TEXT_CONTRAST } from '../../tests/support/contrast';
import { type ColorName, COLORS_BY_SCHEME, parseHexColor, tints } from './colors';

const SURFACES: ColorName[] = [
  'surface',
  'page',
  'surfaceMuted',
  'surfaceTinted',
  'primaryContainer',
];

const FILLS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  textStrong: [...SURFACES, 'cautionSurface'],
  text: SURFACES,
  mapText: ['mapLand', 'mapWater'],
  textMuted: [...SURFACES, 'cautionSurface'],
  textNeutral: SURFACES,
  primary: SURFACES,
  primaryStrong: SURFACES,
  successText: ['surface', 'page'],
  cautionText: ['surface', 'page'],
  onCautionContainer: ['cautionSurface'],
  errorText: ['surface', 'page'],
  onPrimary: ['primary', 'primaryStrong', 'successText', 'cautionText'],
  onBrand: ['brandStart', 'brandMiddle', 'brandDeep'],
  onInverse: ['surfaceInverse', 'surfaceContrast'],
  onMedia: ['mediaBackground', 'videoBackground'],
};

const TEXT_PAIRS = [
  ...Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([text, fills]) =>
    fills.map((fill) => ({ text, fill })),
  ),
  ...Object.values(tints),
];

test('the contrast ratio matches the reference value of #777777 on white', () => {
  expect(getContrastRatio(parseHexColor('#777777'), [255, 255, 255])).toBeCloseTo(4.48, 2);
});

test.each(Object.entries(COLORS_BY_SCHEME))('%s text colors meet WCAG AA', (_scheme, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ({ text, fill }) =>
      getContrastRatio(parseHexColor(colors[text]), parseHexColor(colors[fill])) <
      MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
