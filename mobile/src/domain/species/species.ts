export type Water = 'fresh' | 'salt' | 'both';

/** The patterns in components/fish/markings. */
export type MarkingKind =
  | 'bars'
  | 'thin-bars'
  | 'four-bars'
  | 'wide-bars'
  | 'three-bars'
  | 'saddles'
  | 'long-saddles'
  | 'stripe'
  | 'back-stripe'
  | 'band'
  | 'stripes'
  | 'belly-stripes'
  | 'broken-stripes'
  | 'slanted-stripes'
  | 'blotchy-stripe'
  | 'wavy-lines'
  | 'wing-lines'
  | 'maze'
  | 'chain'
  | 'lateral-line'
  | 'lateral-band'
  | 'spots'
  | 'speckles'
  | 'large-spots'
  | 'back-spots'
  | 'side-spots'
  | 'rear-spots'
  | 'inner-spots'
  | 'belly-spots'
  | 'spot-rows'
  | 'lateral-spots'
  | 'dashes'
  | 'mottling'
  | 'back-blotches'
  | 'three-eyespots'
  | 'five-eyespots'
  | 'wing-eyespots'
  | 'chest-spots'
  | 'dorsal-base-spots'
  | 'tail-spot'
  | 'tail-saddle'
  | 'tail-dots'
  | 'shoulder-spot'
  | 'flank-spot'
  | 'rear-flank-spot'
  | 'belly-patch'
  | 'head'
  | 'ear-flap'
  | 'long-ear-flap'
  | 'ear-rim'
  | 'long-ear-rim'
  | 'ear-spot'
  | 'gill-spot'
  | 'cheek-lines'
  | 'eye-bar'
  | 'eye-stripe'
  | 'eye-line'
  | 'teardrop'
  | 'slanted-teardrop'
  | 'cheek-triangle'
  | 'brow'
  | 'throat-slash'
  | 'gums'
  | 'teeth'
  | 'front-dorsal'
  | 'dorsal-flag'
  | 'dorsal-blotch'
  | 'dorsal-spots'
  | 'rear-dorsal'
  | 'rear-dorsal-blotch'
  | 'rear-dorsal-spots'
  | 'rear-dorsal-tip'
  | 'fin-bands'
  | 'finlets'
  | 'anal-fin'
  | 'anal-tip'
  | 'pelvic-tip'
  | 'lower-fin-edges'
  | 'pectoral-fin'
  | 'pectoral-edge'
  | 'pectoral-spot'
  | 'tail-spots'
  | 'large-tail-spots'
  | 'upper-tail-spots'
  | 'tail-edge-spots'
  | 'upper-tail-blotch'
  | 'lower-tail-blotch'
  | 'lower-tail-bars'
  | 'tail-stripes'
  | 'lower-tail-lobe'
  | 'lower-tail-tip'
  | 'upper-tail-tip'
  | 'tail-tips'
  | 'tail-edge'
  | 'tail'
  | 'lower-fins'
  | 'fin-tips'
  | 'iris'
  | 'barbels';

interface Marking {
  kind: MarkingKind;
  color: string;
}

/** Colors are `#RRGGBB`. The first of `markings` is painted on top. */
export interface Illustration {
  shape: string;
  colors: { back: string; flank: string; belly: string; fins: string };
  markings: Marking[];
}

/** A risk of envenomation, poisoning or serious injury. */
export interface Danger {
  kind: 'venom' | 'toxin' | 'ciguatera' | 'bite' | 'injury';
  text: string;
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
  danger: Danger | null;
  /** How to avoid a minor cut or puncture. */
  handlingTip: string | null;
  description: string;
  illustration: Illustration;
  /** False when the classifier knows the species only through its relatives. */
  hasTrainingPhotos: boolean;
  /** The species that the classifier confuses with this one, most frequent first. */
  confusedIds: string[];
}

export const WATER_LABELS: Record<Water, string> = {
  fresh: 'Freshwater',
  salt: 'Saltwater',
  both: 'Fresh & salt',
};
