import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/Text';
import { FREE_QUOTA_LIMIT } from '@/domain/identification/quota';

export function PlansUnavailable() {
  const navigation = useNavigation();
  return (
    <View className="gap-3.5">
      <View className="gap-1.5 rounded-card bg-surfaceTinted p-5">
        <Text variant="heading" role="heading" className="text-center">
          Plans are unavailable
        </Text>
        <Text color="textMuted" className="text-center">
          Premium can’t be bought right now. Today’s forecast, your log, the map and{' '}
          {FREE_QUOTA_LIMIT} identifications a month are free.
        </Text>
      </View>
      <Button label="Keep using Creel" onPress={navigation.goBack} />
    </View>
  );
}
