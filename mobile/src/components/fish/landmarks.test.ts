import fc from 'fast-check';

import { FEATURE_LABELS } from '@/domain/species/decidingMarks';

import { getDistance } from './geometry';
import { findLandmark, layOutCallouts } from './landmarks';
import { FISH_SHAPES } from './shapes';

describe('findLandmark', () => {
  it('returns only points inside the drawing', () => {
    const isFraction = (value) => value >= 0 && value <= 1;

    const outliers = Object.keys(FISH_SHAPES).flatMap((shapeName) =>
      Object.keys(FEATURE_LABELS)
        .filter((feature) => {
          const landmark = findLandmark(shapeName, feature);
          return landmark && !(isFraction(landmark.x) && isFraction(landmark.y));
        })
        .map((feature) => `${shapeName} ${feature}`),
    );

    expect(outliers).toEqual([]);
  });

  it('mirrors the landmarks of a right-eyed flatfish', () => {
    expect(findLandmark('plaice', 'eye').x).toBeCloseTo(1 - findLandmark('flounder', 'eye').x);
  });

  it('returns undefined for a feature of the whole fish', () => {
    expect(findLandmark('bass', 'color')).toBeUndefined();
  });
});

describe('layOutCallouts', () => {
  it('keeps the number of a landmark that follows a missing one', () => {
    const callouts = layOutCallouts([undefined, { x: 0.5, y: 0.5 }], 240, 20);

    expect(callouts.map(({ number }) => number)).toEqual([2]);
  });

  it('never overlaps two badges', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const landmark = fc.record({ x: fraction, y: fraction });

    fc.assert(
      fc.property(landmark, landmark, (first, second) => {
        const [firstCallout, secondCallout] = layOutCallouts([first, second], 240, 20);

        expect(getDistance(firstCallout.badge, secondCallout.badge)).toBeGreaterThan(20);
      }),
    );
  });
});
