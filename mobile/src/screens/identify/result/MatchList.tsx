import { Pressable, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { FishTile } from '@/components/fish/FishTile';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { formatConfidence } from '@/domain/identification/confidence';
import type { SpeciesMatch } from '@/domain/identification/matches';
import type { Water } from '@/domain/species/species';

import { NoPhotosNote } from './MatchNotices';
import { describeMatch } from './matchResult';

const SHORT_WATER_LABELS: Record<Water, string> = {
  fresh: 'Fresh',
  salt: 'Salt',
  both: 'Fresh & salt',
};

interface MatchRowProps {
  match: SpeciesMatch;
  isUncertain: boolean;
  onPress: () => void;
}

function MatchRow({ match: { species, confidence }, isUncertain, onPress }: MatchRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={describeMatch({ species, confidence })}
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-divider py-2 active:opacity-70"
    >
      <FishTile species={species} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row justify-between gap-2">
          <Text variant="rowTitle" className="shrink">
            {species.commonName}
          </Text>
          <Text variant="rowTitle" color={isUncertain ? 'cautionText' : 'primary'}>
            {formatConfidence(confidence)}
          </Text>
        </View>
        <View className="mb-0.5 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" font="italic" className="shrink">
            {species.scientificName}
          </Text>
          <Pill label={SHORT_WATER_LABELS[species.water]} tint="secondary" size="small" />
        </View>
        <ProgressBar fraction={confidence} color={isUncertain ? 'caution' : 'primary'} />
        <NoPhotosNote species={species} />
      </View>
      <Icon name="chevron-forward" size={16} color="iconMuted" />
    </Pressable>
  );
}

interface MatchListProps {
  matches: SpeciesMatch[];
  title?: string;
  isUncertain?: boolean;
  onOpenSpecies: (speciesId: string) => void;
  onRejectAll: () => void;
}

export function MatchList({
  matches,
  title,
  isUncertain = false,
  onOpenSpecies,
  onRejectAll,
}: MatchListProps) {
  return (
    <Card className="px-3 py-1">
      {title !== undefined && matches.length > 0 && (
        <Text variant="rowTitle" color="textNeutral" role="heading" className="px-1 pt-2">
          {title}
        </Text>
      )}
      {matches.map((match) => (
        <MatchRow
          key={match.species.id}
          match={match}
          isUncertain={isUncertain}
          onPress={() => onOpenSpecies(match.species.id)}
        />
      ))}
      <Button label="None of these" icon="search" variant="link" onPress={onRejectAll} />
    </Card>
  );
}
