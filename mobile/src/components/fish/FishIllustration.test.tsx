import { render, screen } from '@testing-library/react-native';
import { LinearGradient, Path } from 'react-native-svg';

import { getSpecies, listSpecies } from '@/domain/species/speciesLibrary';

import { buildDrawing } from './drawing';
import { FishIllustration } from './FishIllustration';
import { FISH_SHAPES } from './shapes';

const BASS = getSpecies('micropterus-nigricans');

function listLayers(illustration, isDetailed = true) {
  const { behindBody, onBody, aboveBody } = buildDrawing(illustration, isDetailed);
  return [...behindBody, ...onBody, ...aboveBody];
}

it('has exactly the shapes that the library uses', () => {
  const usedShapes = new Set(listSpecies().map((species) => species.illustration.shape));

  expect(Object.keys(FISH_SHAPES).sort()).toEqual([...usedShapes].sort());
});

it('draws every species with finite coordinates and valid colours', () => {
  const brokenSpecies = listSpecies().filter(({ illustration }) =>
    /NaN|Infinity|undefined/.test(JSON.stringify(buildDrawing(illustration, true))),
  );

  expect(brokenSpecies.map(({ id }) => id)).toEqual([]);
});

it('draws every marking of every species in its colour', () => {
  const undrawnMarkings = listSpecies().flatMap(({ id, illustration }) => {
    const fills = listLayers(illustration).map((layer) => layer.fill);
    return illustration.markings
      .filter(({ colour }) => !fills.includes(colour))
      .map(({ kind }) => `${id} ${kind}`);
  });

  expect(undrawnMarkings).toEqual([]);
});

it('leaves fine detail out of a thumbnail', () => {
  render(<FishIllustration species={BASS} width={300} />);
  const detailedPathCount = screen.UNSAFE_getAllByType(Path).length;

  screen.rerender(<FishIllustration species={BASS} width={64} />);

  expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThan(detailedPathCount);
});

it('gives each instance its own gradient id', () => {
  render(
    <>
      <FishIllustration species={BASS} width={64} />
      <FishIllustration species={undefined} width={64} />
    </>,
  );

  const [first, second] = screen.UNSAFE_getAllByType(LinearGradient);

  expect(first.props.id).not.toBe(second.props.id);
});
