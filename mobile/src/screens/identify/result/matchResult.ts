import { formatConfidence } from '@/domain/identification/confidence';
import type { SpeciesMatch } from '@/domain/identification/matches';
import type { IdentificationResult } from '@/services/identification/history';

import type { CatchNavigation } from '../useCatchNavigation';

export interface MatchResultProps {
  result: IdentificationResult;
  /** Best first; never empty. */
  matches: SpeciesMatch[];
  cropUri: string;
  catchNavigation: CatchNavigation;
}

const QUALITY_HINTS = {
  blurred: 'This photo is blurred. Wipe the lens and hold still.',
  dark: 'This photo is dark. Turn to the light or use the flash.',
};

export const NO_PHOTOS_TEXT = 'Creel has seen no photos of it';

/** The accessible name of a match. */
export function describeMatch({ species, confidence }: SpeciesMatch): string {
  const description = `${species.commonName}, ${formatConfidence(confidence)}`;
  return species.hasTrainingPhotos ? description : `${description}. ${NO_PHOTOS_TEXT}`;
}

export function describePhotoQuality({ qualityHint }: IdentificationResult): string | undefined {
  return qualityHint ? QUALITY_HINTS[qualityHint] : undefined;
}

/** The label of the button that calls `logSpecies` with `speciesId`. */
export function getLogButtonLabel(
  { isLogged, loggedSpeciesId }: CatchNavigation,
  speciesId: string,
  updateLabel = 'Use this species',
): string {
  if (!isLogged) return 'Log this catch';
  return loggedSpeciesId === speciesId ? 'Open this catch' : updateLabel;
}
