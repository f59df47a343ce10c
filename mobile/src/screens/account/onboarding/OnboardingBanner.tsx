import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';

import { FishIllustration } from '@/components/fish/FishIllustration';
import { Text } from '@/components/Text';
import { getSpecies } from '@/domain/species/speciesLibrary';

import { WaveBanner } from '../WaveBanner';

const LOGO_STYLE = { width: 44, height: 44 };
const MAX_TROUT_WIDTH = 320;

export function OnboardingBanner() {
  const { width, height } = useWindowDimensions();
  const troutWidth = Math.min(width * 0.82, height * 0.38, MAX_TROUT_WIDTH);
  return (
    <WaveBanner className="grow">
      <View className="flex-row items-center gap-2.5 pt-1">
        <View className="overflow-hidden rounded-thumbnail border border-onBrand/40">
          <Image source={require('../../../../assets/images/icon.png')} style={LOGO_STYLE} />
        </View>
        <Text variant="display" color="onBrand">
          Creel
        </Text>
      </View>
      <View className="grow items-center justify-center">
        <View className="absolute h-[260px] w-[260px] rounded-full bg-onBrand/5" />
        <View className="absolute h-[176px] w-[176px] rounded-full bg-onBrand/10" />
        <View className="absolute left-1 top-5 h-1.5 w-1.5 rounded-full border border-onBrand/50 bg-onBrand/20" />
        <View className="absolute left-4 top-10 h-3.5 w-3.5 rounded-full border border-onBrand/50 bg-onBrand/20" />
        <View className="absolute left-2 top-16 h-2 w-2 rounded-full border border-onBrand/50 bg-onBrand/20" />
        <View className="absolute right-0 top-0">
          <FishIllustration species={getSpecies('perca-flavescens')} width={troutWidth * 0.32} />
        </View>
        <View className="absolute bottom-0 left-0">
          <FishIllustration species={getSpecies('lepomis-gibbosus')} width={troutWidth * 0.28} />
        </View>
        <View style={{ transform: [{ rotate: '7deg' }] }}>
          <FishIllustration species={getSpecies('oncorhynchus-mykiss')} width={troutWidth} />
        </View>
      </View>
    </WaveBanner>
  );
}
