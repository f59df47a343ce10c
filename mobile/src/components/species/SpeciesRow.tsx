import { View } from 'react-native';

import type { Species } from '@/domain/species/species';

import { FishTile } from '../fish/FishTile';
import { Icon } from '../Icon';
import { Card } from '../layout/Card';
import { Text } from '../Text';

interface SpeciesRowProps {
  species: Species;
  title: string;
  /** A second name, which explains why the row matches the query. */
  note: string | undefined;
  onPress: () => void;
}

export function SpeciesRow({ species, title, note, onPress }: SpeciesRowProps) {
  return (
    <Card label={title} onPress={onPress} className="mb-2 flex-row items-center gap-3 p-2">
      <FishTile species={species} />
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" font="italic">
          {species.scientificName}
        </Text>
        {note !== undefined && (
          <Text variant="caption" color="primary">
            {note}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="iconMuted" />
    </Card>
  );
}
