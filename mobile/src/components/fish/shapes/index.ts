import type { FishShape } from '../fishShape';
import { BASS_SHAPES } from './basses';
import { BOTTOM_FISH_SHAPES } from './bottomFish';
import { CATFISH_SHAPES } from './catfishes';
import { EEL_SHAPES } from './eels';
import { INVERTEBRATE_SHAPES } from './invertebrates';
import { MINNOW_SHAPES } from './minnows';
import { PELAGIC_SHAPES } from './pelagics';
import { REEF_GRAZER_SHAPES } from './reefGrazers';
import { REEF_PREDATOR_SHAPES } from './reefPredators';
import { SALMONID_SHAPES } from './salmonids';
import { SHARK_SHAPES } from './sharks';

/** Keyed by the `illustration.shape` of a species. */
export const FISH_SHAPES: Readonly<Record<string, FishShape>> = {
  ...BASS_SHAPES,
  ...BOTTOM_FISH_SHAPES,
  ...CATFISH_SHAPES,
  ...EEL_SHAPES,
  ...INVERTEBRATE_SHAPES,
  ...MINNOW_SHAPES,
  ...PELAGIC_SHAPES,
  ...REEF_GRAZER_SHAPES,
  ...REEF_PREDATOR_SHAPES,
  ...SALMONID_SHAPES,
  ...SHARK_SHAPES,
};
