import fc from 'fast-check';

import { getLabelBox, splitLine } from './labelLayout';

const CHART_WIDTH = 326;
const LINE = { top: 20, bottom: 160 };

test('a line beside a label is not split', () => {
  const box = getLabelBox('04:38', { x: 100, y: 50 }, CHART_WIDTH);

  expect(splitLine(200, LINE, [box])).toEqual([LINE]);
});

test('a line through a label continues above and below it', () => {
  const box = getLabelBox('04:38', { x: 100, y: 50 }, CHART_WIDTH);

  expect(splitLine(100, LINE, [box])).toEqual([
    { top: LINE.top, bottom: box.top },
    { top: box.bottom, bottom: LINE.bottom },
  ]);
});

test('no segment of a split line is inside a label', () => {
  const position = fc.record({ x: fc.nat(CHART_WIDTH), y: fc.nat(LINE.bottom) });
  const property = fc.property(fc.nat(CHART_WIDTH), fc.array(position), (x, positions) => {
    const boxes = positions.map((point) => getLabelBox('10:52 am', point, CHART_WIDTH));

    const coveredBoxes = splitLine(x, LINE, boxes).flatMap(({ top, bottom }) =>
      boxes.filter(
        (box) => box.left <= x && x <= box.right && top < box.bottom && box.top < bottom,
      ),
    );

    expect(coveredBoxes).toEqual([]);
  });

  fc.assert(property, { seed: 1 });
});
