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

/** The most common catches of the most fished regions, most common first. */
export const REGIONAL_CATCH_IDS: Record<string, string[]> = {
  'inland-north-america': [
    'micropterus-nigricans',
    'oncorhynchus-mykiss',
    'lepomis-macrochirus',
    'micropterus-dolomieu',
    'sander-vitreus',
    'esox-lucius',
    'pomoxis-nigromaculatus',
    'ictalurus-punctatus',
    'perca-flavescens',
    'salmo-trutta',
  ],
  'inland-europe': [
    'cyprinus-carpio',
    'esox-lucius',
    'perca-fluviatilis',
    'salmo-trutta',
    'rutilus-rutilus',
    'abramis-brama',
    'oncorhynchus-mykiss',
    'tinca-tinca',
    'squalius-cephalus',
    'sander-lucioperca',
    'barbus-barbus',
    'scardinius-erythrophthalmus',
  ],
  'inland-oceania': [
    'maccullochella-peelii',
    'macquaria-ambigua',
    'percalates-novemaculeatus',
    'salmo-trutta',
    'oncorhynchus-mykiss',
    'perca-fluviatilis',
    'lates-calcarifer',
    'cyprinus-carpio',
  ],
  'atlantic-nw': [
    'morone-saxatilis',
    'pomatomus-saltatrix',
    'paralichthys-dentatus',
    'centropristis-striata',
    'tautoga-onitis',
    'stenotomus-chrysops',
  ],
  'atlantic-ne': [
    'dicentrarchus-labrax',
    'scomber-scombrus',
    'gadus-morhua',
    'pollachius-pollachius',
    'merlangius-merlangus',
    'platichthys-flesus',
    'scyliorhinus-canicula',
    'labrus-bergylta',
    'pleuronectes-platessa',
    'raja-clavata',
  ],
  'atlantic-wc': [
    'sciaenops-ocellatus',
    'cynoscion-nebulosus',
    'centropomus-undecimalis',
    'archosargus-probatocephalus',
    'lutjanus-griseus',
    'pogonias-cromis',
    'paralichthys-lethostigma',
    'scomberomorus-maculatus',
    'caranx-hippos',
    'lutjanus-campechanus',
  ],
  'pacific-ne': [
    'oncorhynchus-tshawytscha',
    'oncorhynchus-kisutch',
    'ophiodon-elongatus',
    'sebastes-melanops',
    'hippoglossus-stenolepis',
  ],
  'pacific-ec': [
    'paralabrax-clathratus',
    'paralichthys-californicus',
    'amphistichus-argenteus',
    'paralabrax-nebulifer',
    'umbrina-roncador',
  ],
  'pacific-sw': [
    'platycephalus-fuscus',
    'acanthopagrus-australis',
    'pagrus-auratus',
    'sillago-ciliata',
    'pomatomus-saltatrix',
    'arripis-trutta',
    'seriola-lalandi',
    'argyrosomus-japonicus',
  ],
};

/** Maps a species id to its lowest index in the `REGIONAL_CATCH_IDS` lists of `regions`. */
export function getRegionalRanks(regions: string[]): Map<string, number> {
  const ranks = new Map<string, number>();
  for (const region of regions) {
    REGIONAL_CATCH_IDS[region]?.forEach((id, index) => {
      ranks.set(id, Math.min(index, ranks.get(id) ?? index));
    });
  }
  return ranks;
}

/** Sort comparator: top catches, then other popular catches, then the rest. */
export function comparePopularity(first: Species, second: Species): number {
  return getPopularityRank(first) - getPopularityRank(second);
}

function getPopularityRank(species: Species): number {
  const topIndex = TOP_CATCH_IDS.indexOf(species.id);
  if (topIndex >= 0) return topIndex;
  return TOP_CATCH_IDS.length + (species.isPopular ? 0 : 1);
}
