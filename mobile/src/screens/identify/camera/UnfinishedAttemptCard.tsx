import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useServices';
import { getAttemptCropUri, type IdentificationAttempt } from '@/services/identification';

interface UnfinishedAttemptCardProps {
  attempt: IdentificationAttempt;
  onDiscard: () => void;
}

export function UnfinishedAttemptCard({ attempt, onDiscard }: UnfinishedAttemptCardProps) {
  const navigation = useNavigation();
  const { files } = useServices();
  return (
    <Card className="w-[92%] max-w-[350px] flex-row items-center self-center p-2">
      <Pressable
        role="button"
        aria-label="Get the result of your last photo"
        onPress={() => navigation.navigate('IdentifyResult', { attempt })}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <Image
          source={getAttemptCropUri(files, attempt)}
          style={{ width: 44, height: 44, borderRadius: 10 }}
        />
        <View className="flex-1">
          <Text variant="rowTitle">Your last photo is waiting</Text>
          <Text variant="link">Get its result</Text>
        </View>
      </Pressable>
      <IconButton
        icon="close"
        label="Discard your last photo"
        variant="plain"
        onPress={onDiscard}
      />
    </Card>
  );
}
