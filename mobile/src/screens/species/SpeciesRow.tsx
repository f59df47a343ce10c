import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FishTile } from '@/components/fish/FishTile';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Species } from '@/domain/species';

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
        <Text variant="caption" font="slanted">
          {species.scientificName}
        </Text>
        {matchedName !== undefined && (
          <Text variant="caption" color="primary">
            Also called {matchedName}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="chevron" />
    </Card>
  );
}
