import type { MarkingKind } from '@/domain/species/species';

import { FIN_MARKINGS, type FinMarkingStyle } from './finMarkings';
import { HEAD_MARKINGS } from './headMarkings';
import { LINE_MARKINGS } from './lineMarkings';
import type { BodyMarkingStyle } from './primitives';
import { SPOT_MARKINGS } from './spotMarkings';

// The kinds in neither table recolor a whole part: tail, lower-fins, fin-tips, iris and barbels.
export const BODY_MARKING_STYLES: Partial<Record<MarkingKind, BodyMarkingStyle>> = {
  ...LINE_MARKINGS,
  ...SPOT_MARKINGS,
  ...HEAD_MARKINGS,
};

export const FIN_MARKING_STYLES: Partial<Record<MarkingKind, FinMarkingStyle>> = FIN_MARKINGS;
