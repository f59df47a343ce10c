import { View } from 'react-native';

import { type Privacy, PRIVACY_LEVELS } from '@/domain/catch/catch';

import { ChipGroup } from '../controls/ChipGroup';
import { Text } from '../Text';
import { PRIVACY_OPTIONS } from './privacyOptions';

const OPTIONS = PRIVACY_LEVELS.map((value) => ({ value, label: PRIVACY_OPTIONS[value].label }));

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
      <ChipGroup label="Location when shared" options={OPTIONS} value={value} onChange={onChange} />
      <Text variant="caption">
        {PRIVACY_OPTIONS[value].description} Your own map always has the exact pin.
      </Text>
    </View>
  );
}
