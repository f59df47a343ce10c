import type { MarkingKind, Species, Water } from './species';

/** A species as the bundle stores it: a tuple, so that field names are not repeated per row. */
type SpeciesRow = [
  commonName: string,
  scientificName: string,
  otherNames: string[],
  family: string,
  water: Water,
  minLengthCm: number,
  maxLengthCm: number,
  regions: string[],
  isPopular: boolean,
  warning: string | null,
  description: string,
  shape: string,
  colours: [back: string, flank: string, belly: string, fins: string],
  markings: [kind: MarkingKind, colour: string][],
  isRecognisable: boolean,
  confusedIds: string[],
];

export function encodeSpeciesRow(species: Species): string {
  const { shape, colours, markings } = species.illustration;
  const row: SpeciesRow = [
    species.commonName,
    species.scientificName,
    species.otherNames,
    species.family,
    species.water,
    species.minLengthCm,
    species.maxLengthCm,
    species.regions,
    species.isPopular,
    species.warning,
    species.description,
    shape,
    [colours.back, colours.flank, colours.belly, colours.fins],
    markings.map(({ kind, colour }) => [kind, colour]),
    species.isRecognisable,
    species.confusedIds,
  ];
  return JSON.stringify(row);
}

export function decodeSpeciesRow(id: string, encodedRow: string): Species {
  const [
    commonName,
    scientificName,
    otherNames,
    family,
    water,
    minLengthCm,
    maxLengthCm,
    regions,
    isPopular,
    warning,
    description,
    shape,
    [back, flank, belly, fins],
    markings,
    isRecognisable,
    confusedIds,
  ] = JSON.parse(encodedRow) as SpeciesRow;
  return {
    id,
    commonName,
    scientificName,
    otherNames,
    family,
    water,
    minLengthCm,
    maxLengthCm,
    regions,
    isPopular,
    warning,
    description,
    illustration: {
      shape,
      colours: { back, flank, belly, fins },
      markings: markings.map(([kind, colour]) => ({ kind, colour })),
    },
    isRecognisable,
    confusedIds,
  };
}
