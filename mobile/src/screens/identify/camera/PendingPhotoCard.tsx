import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useHistoryMutation } from '@/hooks/useIdentificationHistory';
import { useServices } from '@/hooks/useServices';
import {
  getCropPath,
  type IdentificationRecord,
  removeRecord,
} from '@/services/identification/history';

export function PendingPhotoCard({ record }: { record: IdentificationRecord }) {
  const navigation = useNavigation();
  const { files } = useServices();
  const removal = useHistoryMutation(removeRecord);
  return (
    <Card className="w-[92%] max-w-[350px] flex-row items-center self-center p-2">
      <Pressable
        role="button"
        aria-label="Get the result of your last photo"
        onPress={() => navigation.navigate('IdentifyResult', { recordId: record.id })}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <Image
          source={files.getUri(getCropPath(record))}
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
        onPress={() => removal.mutate(record.id)}
      />
    </Card>
  );
}
