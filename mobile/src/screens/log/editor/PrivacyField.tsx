import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DetailRow } from '@/components/DetailRow';
import { Text } from '@/components/Text';
import { PRIVACY_LEVELS } from '@/domain/catch';
import { useIsPremium } from '@/hooks/useAccount';
import { useSession } from '@/stores/sessionStore';

import { PRIVACY_OPTIONS } from '../privacyOptions';
import type { CatchFormProps } from './useCatchForm';

function LockedPrivacy() {
  const navigation = useNavigation();
  const isSignedIn = useSession() !== null;
  return (
    <Card className="p-3">
      <DetailRow
        icon="lock-closed"
        tint="amber"
        title="Your spot stays hidden when shared"
        detail="With Premium you can share it exactly or approximately."
        // Buying would sign a guest in, which closes the editor with its unsaved entries.
        onPress={isSignedIn ? () => navigation.navigate('Paywall') : undefined}
      />
    </Card>
  );
}

export function PrivacyField({ form }: CatchFormProps) {
  const { field } = useController({ control: form.control, name: 'privacy' });
  if (!useIsPremium()) return <LockedPrivacy />;
  return (
    <View className="gap-1.5">
      <Text variant="link" color="body">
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
            isSelected={privacy === field.value}
            onPress={() => field.onChange(privacy)}
          />
        ))}
      </View>
      <Text variant="caption">
        {PRIVACY_OPTIONS[field.value].description} Your own map always has the exact pin.
      </Text>
    </View>
  );
}
