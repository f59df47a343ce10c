import groupsJson from './decidingMarks.json';

/** What a deciding mark describes, with the label that anglers see. */
export const FEATURE_LABELS = {
  shape: 'Body shape',
  size: 'Size',
  color: 'Colour',
  scales: 'Scales and skin',
  range: 'Where it lives',
  head: 'Head',
  snout: 'Snout',
  mouth: 'Mouth',
  jaw: 'Jaw',
  teeth: 'Teeth',
  gums: 'Gums',
  tongue: 'Tongue',
  chin: 'Chin',
  barbels: 'Whiskers',
  throat: 'Throat',
  eye: 'Eye',
  cheek: 'Cheek',
  gillCover: 'Gill cover',
  earFlap: 'Ear flap',
  back: 'Back',
  side: 'Markings',
  wings: 'Wings',
  lateralLine: 'Lateral line',
  belly: 'Belly',
  dorsalFin: 'Dorsal fin',
  dorsalSpines: 'Dorsal spines',
  frontDorsalFin: 'Front dorsal fin',
  rearDorsalFin: 'Rear dorsal fin',
  finlets: 'Finlets',
  pectoralFin: 'Pectoral fin',
  pelvicFins: 'Pelvic fins',
  analFin: 'Anal fin',
  lowerFins: 'Lower fins',
  tailBase: 'Base of the tail',
  tail: 'Tail',
};

export type Feature = keyof typeof FEATURE_LABELS;

/** How one feature differs between two species. */
export interface DecidingMark {
  feature: Feature;
  firstText: string;
  secondText: string;
}

type SpeciesIdsByText = Record<string, string[]>;

/** An identification key for species that resemble each other, most decisive feature first. */
export interface SpeciesGroup {
  name: string;
  features: Partial<Record<Feature, SpeciesIdsByText>>;
}

export const SPECIES_GROUPS = groupsJson as unknown as SpeciesGroup[];

const MIN_MARK_COUNT = 2;
const MAX_MARK_COUNT = 3;

/** Returns two or three marks from the first group that separates the species, or none. */
export function findDecidingMarks(firstId: string, secondId: string): DecidingMark[] {
  const marks = findGroups(firstId)
    .map((group) => listDifferences(group, firstId, secondId))
    .find((differences) => differences.length >= MIN_MARK_COUNT);
  return marks?.slice(0, MAX_MARK_COUNT) ?? [];
}

/** Returns the ids of the species from which deciding marks separate `speciesId`. */
export function listComparableIds(speciesId: string): string[] {
  const memberIds = new Set(findGroups(speciesId).flatMap(listMemberIds));
  return [...memberIds].filter((otherId) => findDecidingMarks(speciesId, otherId).length > 0);
}

/** An id occurs once for each feature that describes it. */
export function listMemberIds(group: SpeciesGroup): string[] {
  return Object.values(group.features).flatMap((idsByText) => Object.values(idsByText).flat());
}

let groupsBySpeciesId: Map<string, SpeciesGroup[]> | undefined;

function findGroups(speciesId: string): SpeciesGroup[] {
  groupsBySpeciesId ??= indexGroups();
  return groupsBySpeciesId.get(speciesId) ?? [];
}

function indexGroups(): Map<string, SpeciesGroup[]> {
  const index = new Map<string, SpeciesGroup[]>();
  for (const group of SPECIES_GROUPS) {
    for (const speciesId of new Set(listMemberIds(group))) {
      index.set(speciesId, [...(index.get(speciesId) ?? []), group]);
    }
  }
  return index;
}

function listDifferences(group: SpeciesGroup, firstId: string, secondId: string): DecidingMark[] {
  return Object.entries(group.features).flatMap(([feature, idsByText]) => {
    const firstText = findText(idsByText, firstId);
    const secondText = findText(idsByText, secondId);
    if (firstText === undefined || secondText === undefined || firstText === secondText) return [];
    return [{ feature: feature as Feature, firstText, secondText }];
  });
}

function findText(idsByText: SpeciesIdsByText, speciesId: string): string | undefined {
  return Object.keys(idsByText).find((text) => idsByText[text].includes(speciesId));
}
