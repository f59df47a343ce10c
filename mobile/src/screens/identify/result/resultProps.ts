import type { Identification } from '@/services/identification';

import type { CatchNavigation } from '../useCatchNavigation';
import type { SpeciesMatch } from './MatchList';

export interface MatchResultProps {
  identification: Identification;
  /** Best first; never empty. */
  matches: SpeciesMatch[];
  photoUri: string;
  catchNavigation: CatchNavigation;
}
