import type { FishShape } from '../fishShape';
import { BASS_SHAPES } from './basses';
import { BOTTOM_FISH_SHAPES } from './bottomFish';
import { CATFISH_SHAPES } from './catfishes';
import { DRUM_SHAPES } from './drums';
import { EEL_SHAPES } from './eels';
import { FLATFISH_SHAPES } from './flatfishes';
import { HERRING_SHAPES } from './herrings';
import { JACK_SHAPES } from './jacks';
import { MINNOW_SHAPES } from './minnows';
import { PIKE_SHAPES } from './pikes';
import { PORGY_SHAPES } from './porgies';
import { PUFFER_SHAPES } from './puffers';
import { RAY_SHAPES } from './rays';
import { REEF_FISH_SHAPES } from './reefFish';
import { SALMONID_SHAPES } from './salmonids';
import { SHARK_SHAPES } from './sharks';
import { SNAPPER_SHAPES } from './snappers';
import { TUNA_SHAPES } from './tunas';
import { WRASSE_SHAPES } from './wrasses';

/** Keyed by the `illustration.shape` of a species. */
export const FISH_SHAPES: Readonly<Record<string, FishShape>> = {
  ...BASS_SHAPES,
  ...BOTTOM_FISH_SHAPES,
  ...CATFISH_SHAPES,
  ...DRUM_SHAPES,
  ...EEL_SHAPES,
  ...FLATFISH_SHAPES,
  ...HERRING_SHAPES,
  ...JACK_SHAPES,
  ...MINNOW_SHAPES,
  ...PIKE_SHAPES,
  ...PORGY_SHAPES,
  ...PUFFER_SHAPES,
  ...RAY_SHAPES,
  ...REEF_FISH_SHAPES,
  ...SALMONID_SHAPES,
  ...SHARK_SHAPES,
  ...SNAPPER_SHAPES,
  ...TUNA_SHAPES,
  ...WRASSE_SHAPES,
};
