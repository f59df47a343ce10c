import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatConfidence } from '@/domain/identification/confidence';
import { describeFamily } from '@/domain/identification/families';
import type { Species } from '@/domain/species/species';
import type { IdentificationResult } from '@/services/identification/history';

import { NO_PHOTOS_TEXT } from './matchResult';

export function SampleNotice() {
  return (
    <Notice
      title="Sample matches"
      message="This server has no fish model, so these aren’t from your photo."
      icon="flask"
    />
  );
}

export function FamilyNotice({ result: { likelyFamily } }: { result: IdentificationResult }) {
  const description = likelyFamily && describeFamily(likelyFamily.family);
  if (!description) return null;
  return (
    <Notice
      icon="fish"
      title={`Probably ${description}`}
      message={`Creel is ${formatConfidence(likelyFamily.confidence)} sure of the family, and less sure of the species.`}
    />
  );
}

/** For a species that is matched from its relatives' photos. */
export function NoPhotosNote({ species }: { species: Species }) {
  if (species.hasTrainingPhotos) return null;
  return (
    <View className="flex-row items-start gap-1">
      <Icon name="eye-off-outline" size={15} color="textMuted" />
      <Text variant="caption" className="flex-1">
        {NO_PHOTOS_TEXT}
      </Text>
    </View>
  );
}

export function MatchDisclaimer() {
  return (
    <Text variant="caption" className="px-4 text-center">
      A match is a best guess. Never decide to eat or keep a fish on a match alone.
    </Text>
  );
}
