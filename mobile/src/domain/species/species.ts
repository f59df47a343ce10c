export type Water = 'fresh' | 'salt' | 'both';

export type MarkingKind =
  | 'bars'
  | 'wide-bars'
  | 'three-bars'
  | 'stripe'
  | 'stripes'
  | 'band'
  | 'blotchy-stripe'
  | 'spots'
  | 'speckles'
  | 'dashes'
  | 'mottling'
  | 'saddles'
  | 'wavy-lines'
  | 'tail-spot'
  | 'shoulder-spot'
  | 'flank-spot'
  | 'ear-flap'
  | 'eye-bar'
  | 'tail'
  | 'lower-fins'
  | 'fin-tips'
  | 'head';

interface Marking {
  kind: MarkingKind;
  colour: string;
}

/** Colours are `#RRGGBB`. `markings` lists the most distinctive one first. */
export interface Illustration {
  shape: string;
  colours: { back: string; flank: string; belly: string; fins: string };
  markings: Marking[];
}

export interface Species {
  id: string;
  commonName: string;
  scientificName: string;
  otherNames: string[];
  family: string;
  water: Water;
  minLengthCm: number;
  maxLengthCm: number;
  /** Codes of FAO fishing areas, such as `atlantic-nw` and `inland-europe`. */
  regions: string[];
  isPopular: boolean;
  warning: string | null;
  description: string;
  illustration: Illustration;
  /** False when the classifier has no class for the species. */
  isRecognisable: boolean;
  /** The species that the classifier confuses with this one, most frequent first. */
  confusedIds: string[];
}

export const WATER_LABELS: Record<Water, string> = {
  fresh: 'Freshwater',
  salt: 'Saltwater',
  both: 'Fresh & salt',
};
