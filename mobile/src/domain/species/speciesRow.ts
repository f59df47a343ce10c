import type { Danger, MarkingKind, Species, Water } from './species';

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
  danger: Danger | null,
  handlingTip: string | null,
  description: string,
  shape: string,
  colors: [back: string, flank: string, belly: string, fins: string],
  markings: [kind: MarkingKind, color: string][],
  hasTrainingPhotos: boolean,
  confusedIds: string[],
];

export function encodeSpeciesRow(species: Species): string {
  const { shape, colors, markings } = species.illustration;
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
    species.danger,
    species.handlingTip,
    species.description,
    shape,
    [colors.back, colors.flank, colors.belly, colors.fins],
    markings.map(({ kind, color }) => [kind, color]),
    species.hasTrainingPhotos,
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
    danger,
    handlingTip,
    description,
    shape,
    [back, flank, belly, fins],
    markings,
    hasTrainingPhotos,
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
    danger,
    handlingTip,
    description,
    illustration: {
      shape,
      colors: { back, flank, belly, fins },
      markings: markings.map(([kind, color]) => ({ kind, color })),
    },
    hasTrainingPhotos,
    confusedIds,
  };
}
