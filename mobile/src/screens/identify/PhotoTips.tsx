import { View } from 'react-native';

import { Pill } from '@/components/Pill';
import type { TintName } from '@/constants/colors';

export function PhotoTips({ tint }: { tint: TintName }) {
  return (
    <View className="flex-row flex-wrap justify-center gap-1.5">
      <Pill label="Side on" icon="fish" tint={tint} />
      <Pill label="Fill the frame" icon="scan" tint={tint} />
      <Pill label="Good light" icon="sunny" tint={tint} />
    </View>
  );
}
