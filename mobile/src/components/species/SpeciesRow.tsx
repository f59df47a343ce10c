import { View } from 'react-native';

import type { Species } from '@/domain/species/species';

import { FishTile } from '../fish/FishTile';
import { Icon } from '../Icon';
import { Card } from '../layout/Card';
import { Text } from '../Text';

interface SpeciesRowProps {
  species: Species;
  /** The other name that the search matched, which explains why the row is listed. */
  matchedName: string | undefined;
  onPress: () => void;
}

export function SpeciesRow({ species, matchedName, onPress }: SpeciesRowProps) {
  return (
    <Card
      label={species.commonName}
      onPress={onPress}
      className="mb-2 flex-row items-center gap-3 p-2"
    >
      <FishTile species={species} />
      <View className="flex-1">
        <Text variant="rowTitle">{species.commonName}</Text>
        <Text variant="caption" font="italic">
          {species.scientificName}
        </Text>
        {matchedName !== undefined && (
          <Text variant="caption" color="primary">
            Also called {matchedName}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="iconMuted" />
    </Card>
  );
}
