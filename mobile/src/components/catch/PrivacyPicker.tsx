import { View } from 'react-native';

import { type Privacy, PRIVACY_LEVELS } from '@/domain/catch/catch';

import { Chip } from '../controls/Chip';
import { Text } from '../Text';
import { PRIVACY_OPTIONS } from './privacyOptions';

interface PrivacyPickerProps {
  value: Privacy;
  onChange: (privacy: Privacy) => void;
}

export function PrivacyPicker({ value, onChange }: PrivacyPickerProps) {
  return (
    <View className="gap-1.5">
      <Text variant="link" color="text">
        Location when shared
      </Text>
      <View
        role="radiogroup"
        aria-label="Location when shared"
        className="flex-row flex-wrap gap-2"
      >
        {PRIVACY_LEVELS.map((privacy) => (
          <Chip
            key={privacy}
            label={PRIVACY_OPTIONS[privacy].label}
            isSelected={privacy === value}
            onPress={() => onChange(privacy)}
          />
        ))}
      </View>
      <Text variant="caption">
        {PRIVACY_OPTIONS[value].description} Your own map always has the exact pin.
      </Text>
    </View>
  );
}
