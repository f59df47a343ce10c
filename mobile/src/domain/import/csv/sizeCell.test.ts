import { parseSizeCell, type SizeUnit } from './sizeCell';

describe('parseSizeCell', () => {
  it.each<[string, SizeUnit | null, number]>([
    ['42', 'cm', 42],
    ['42,5', 'cm', 42.5],
    ['4.25e+01', 'cm', 42.5],
    ['15 3/4', 'in', 40.005],
    ['15 ¾ in', null, 40.005],
    ['15.75"', 'cm', 40.005],
    ['3\' 2"', null, 96.52],
    ['1,250', 'mm', 125],
    ['1.2 m', 'in', 120],
    ['４２', 'cm', 42],
  ])('reads the length %s under the unit %s', (text, unit, expectedCm) => {
    expect(parseSizeCell(text, 'length', unit)).toBeCloseTo(expectedCm, 6);
  });

  it.each<[string, SizeUnit | null, number]>([
    ['7.25', 'lb', 3.28854],
    ['7 lbs 4 oz', null, 3.28854],
    ['7lb4', 'kg', 3.28854],
    ['12 oz', 'lb', 0.34019],
    ['3,5 kg', 'lb', 3.5],
    ['1,250', 'kg', 1.25],
    ['1,250', 'g', 1.25],
    ['2 350', 'g', 2.35],
    ['1.250', 'lb', 0.56699],
  ])('reads the weight %s under the unit %s', (text, unit, expectedKg) => {
    expect(parseSizeCell(text, 'weight', unit)).toBeCloseTo(expectedKg, 4);
  });

  it.each(['', '-', 'n/a', 'NaN', '0', '0 cm', '-1'])(
    'returns null for the placeholder "%s"',
    (text) => {
      expect(parseSizeCell(text, 'length', 'cm')).toBeNull();
    },
  );

  it('assumes no unit for a bare number', () => {
    expect(parseSizeCell('42', 'length', null)).toBeNull();
  });

  it.each(['about 40', '40-45', '3 kg', '#DIV/0!', '-40'])('refuses the length %s', (text) => {
    expect(() => parseSizeCell(text, 'length', 'cm')).toThrow(`“${text}” isn’t a length.`);
  });

  it('refuses a length above the limit', () => {
    expect(() => parseSizeCell('600', 'length', 'cm')).toThrow('longer than any fish');
  });

  it.each<[string, SizeUnit]>([
    ['1,050', 'lb'],
    ['1.250', 'g'],
  ])('refuses %s %s, which has two readings', (text, unit) => {
    expect(() => parseSizeCell(text, 'weight', unit)).toThrow('decimal or a thousands mark');
  });
});
