import { useWindowDimensions, View } from 'react-native';

import { FishIllustration } from '@/components/fish/FishIllustration';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { getSpecies } from '@/services/speciesLibrary';

import { WaveBanner } from '../WaveBanner';

export function PaywallBanner({ title }: { title: string }) {
  const { width } = useWindowDimensions();
  return (
    <WaveBanner>
      <View className="absolute bottom-5 right-7 h-36 w-36 rounded-full bg-white/10" />
      <View className="min-h-11 flex-row items-center">
        <Pill label="Creel Premium" tint="amber" icon="star" size="large" />
      </View>
      <View className="mb-1.5 mt-1.5 flex-row items-center">
        <Text variant="display" color="white" role="heading" className="flex-1">
          {title}
        </Text>
        <View className="-mb-5 -mr-3" style={{ transform: [{ rotate: '8deg' }] }}>
          <FishIllustration
            species={getSpecies('thunnus-albacares')}
            width={width * (width < 360 ? 0.28 : 0.42)}
          />
        </View>
      </View>
    </WaveBanner>
  );
}
