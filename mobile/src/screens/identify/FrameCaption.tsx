import { View } from 'react-native';

import { Text } from '@/components/Text';

export function FrameCaption({ title, detail }: { title: string; detail: string }) {
  return (
    <View className="items-center px-4">
      <Text variant="rowTitle" color="onMedia" className="text-center" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      <Text
        variant="link"
        font="regular"
        color="onMedia"
        className="text-center opacity-90"
        maxFontSizeMultiplier={1.2}
      >
        {detail}
      </Text>
    </View>
  );
}
