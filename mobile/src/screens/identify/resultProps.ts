import type { Identification } from '@/services/identification';

import type { SpeciesMatch } from './MatchList';
import type { CatchHandoff } from './useCatchHandoff';

export interface MatchResultProps {
  identification: Identification;
  /** Best first; never empty. */
  matches: SpeciesMatch[];
  photoUri: string;
  handoff: CatchHandoff;
}
