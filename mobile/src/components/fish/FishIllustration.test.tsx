import { render, screen } from '@testing-library/react-native';
import { LinearGradient, Path } from 'react-native-svg';

import { COLORS_BY_SCHEME } from '@/constants/colors';
import { getSpecies, listSpecies } from '@/domain/species/speciesLibrary';
import { ColorSchemeContext } from '@/hooks/useTheme';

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

it('draws every species with finite coordinates and valid colors', () => {
  const brokenSpecies = listSpecies().filter(({ illustration }) =>
    /NaN|Infinity|undefined/.test(JSON.stringify(buildDrawing(illustration, true))),
  );

  expect(brokenSpecies.map(({ id }) => id)).toEqual([]);
});

it('draws every marking of every species in its color', () => {
  const undrawnMarkings = listSpecies().flatMap(({ id, illustration }) => {
    const colors = listLayers(illustration).flatMap(({ fill, stroke }) => [fill, stroke]);
    return illustration.markings
      .filter(({ color }) => !colors.includes(color))
      .map(({ kind }) => `${id} ${kind}`);
  });

  expect(undrawnMarkings).toEqual([]);
});

it('draws fewer layers in a thumbnail', () => {
  expect(listLayers(BASS.illustration, false).length).toBeLessThan(
    listLayers(BASS.illustration, true).length,
  );
});

it.each([
  ['scomberomorus-cavalla', 'lateral-line'],
  ['scomberomorus-maculatus', 'dorsal-flag'],
  ['sander-vitreus', 'lower-tail-tip'],
  ['sander-canadensis', 'dorsal-spots'],
  ['platycephalus-fuscus', 'upper-tail-blotch'],
  ['argyrosomus-japonicus', 'lateral-spots'],
  ['tinca-tinca', 'iris'],
])('gives %s its deciding marking, %s', (speciesId, kind) => {
  expect(getSpecies(speciesId).illustration.markings).toContainEqual(
    expect.objectContaining({ kind }),
  );
});

it.each([
  ['light', 0],
  ['dark', 1],
])('in the %s theme draws %i pale rims', (scheme, expectedCount) => {
  render(
    <ColorSchemeContext value={scheme}>
      <FishIllustration species={BASS} width={64} />
    </ColorSchemeContext>,
  );

  const rims = screen
    .UNSAFE_getAllByType(Path)
    .filter(({ props }) => props.stroke === COLORS_BY_SCHEME.dark.textStrong);

  expect(rims).toHaveLength(expectedCount);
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
