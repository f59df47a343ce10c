import { getContrastRatio, MIN_TEXT_CONTRAST } from '../../tests/support/contrast';
import { type ColorName, colors, tints } from './theme';

const LIGHT_SURFACES: ColorName[] = ['white', 'page', 'muted', 'primaryWash', 'primaryTint'];

const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  title: [...LIGHT_SURFACES, 'cautionTint', 'mapLand', 'mapWater'],
  body: [...LIGHT_SURFACES, 'mapLand', 'mapWater'],
  secondary: [...LIGHT_SURFACES, 'cautionTint'],
  slateText: LIGHT_SURFACES,
  primary: LIGHT_SURFACES,
  primaryDark: LIGHT_SURFACES,
  goodText: ['white', 'page'],
  cautionText: ['white', 'page'],
  amberText: ['cautionTint'],
  errorText: ['white', 'page'],
  white: ['primary', 'primaryDark', 'gradientMiddle', 'goodText', 'title', 'night', 'black'],
};

const TEXT_PAIRS = [
  ...Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, fills]) =>
    fills.map((fill) => ({ text, fill })),
  ),
  ...Object.values(tints),
];

function parseHexColor(hexColor: string) {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}

test('the contrast ratio matches the reference value of #777777 on white', () => {
  expect(getContrastRatio(parseHexColor('#777777'), [255, 255, 255])).toBeCloseTo(4.48, 2);
});

test.each(TEXT_PAIRS)('$text text on $fill meets WCAG AA', ({ text, fill }) => {
  const ratio = getContrastRatio(parseHexColor(colors[text]), parseHexColor(colors[fill]));

  expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
