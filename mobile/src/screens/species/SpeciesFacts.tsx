import { Card } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import type { Species } from '@/domain/species/species';
import { listContinentNames, listSeaNames } from '@/domain/species/speciesRegions';

export function SpeciesFacts({ species }: { species: Species }) {
  const facts = [
    { icon: 'earth', title: 'Inland waters', names: listContinentNames(species.regions) },
    { icon: 'water', title: 'Seas', names: listSeaNames(species.regions) },
    { icon: 'pricetag', title: 'Also called', names: species.otherNames },
    { icon: 'git-branch', title: 'Family', names: [species.family] },
  ] as const;
  return (
    <Card>
      {facts
        .filter(({ names }) => names.length > 0)
        .map(({ icon, title, names }) => (
          <DetailRow key={title} icon={icon} title={title} detail={names.join(', ')} />
        ))}
    </Card>
  );
}
