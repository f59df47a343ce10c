import type { Species } from './species';

/** A fixed order for the most common catches: "bass" lists Largemouth before Australian. */
export const TOP_CATCH_IDS = [
  'micropterus-nigricans',
  'oncorhynchus-mykiss',
  'lepomis-macrochirus',
  'esox-lucius',
  'cyprinus-carpio',
  'micropterus-dolomieu',
  'sander-vitreus',
  'salmo-trutta',
  'ictalurus-punctatus',
  'morone-saxatilis',
  'perca-flavescens',
  'perca-fluviatilis',
  'pomoxis-nigromaculatus',
  'sciaenops-ocellatus',
  'dicentrarchus-labrax',
  'lutjanus-campechanus',
  'salvelinus-fontinalis',
  'salmo-salar',
  'oncorhynchus-tshawytscha',
  'gadus-morhua',
  'scomber-scombrus',
  'centropomus-undecimalis',
  'coryphaena-hippurus',
  'thunnus-albacares',
  'paralichthys-dentatus',
  'caranx-hippos',
  'lates-calcarifer',
  'sander-lucioperca',
  'abramis-brama',
  'rutilus-rutilus',
];

/** Sort comparator: top catches, then other popular catches, then the rest. */
export function comparePopularity(first: Species, second: Species): number {
  return getPopularityRank(first) - getPopularityRank(second);
}

function getPopularityRank(species: Species): number {
  const topIndex = TOP_CATCH_IDS.indexOf(species.id);
  if (topIndex >= 0) return topIndex;
  return TOP_CATCH_IDS.length + (species.isPopular ? 0 : 1);
}
