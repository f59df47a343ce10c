import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { ThemedModal } from '@/components/dialogs/ThemedModal';
import { FishIllustration } from '@/components/fish/FishIllustration';
import { BrandGradient } from '@/components/layout/BrandGradient';
import type { Catch } from '@/domain/catch/catch';
import { getCatchName, getCatchSpecies } from '@/domain/catch/catchNames';
import { useCatchPhoto } from '@/hooks/log/useCatchPhoto';

const HEIGHT_BELOW_STATUS_BAR = 232;

/** The photo, which opens uncropped on a tap; without one, the species' illustration. */
export function CatchHero({ record }: { record: Catch }) {
  const uri = useCatchPhoto(record.photoKey, 'full');
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const height = insets.top + HEIGHT_BELOW_STATUS_BAR;

  if (uri === null) {
    return (
      <View
        accessible
        role="img"
        aria-label="Fish illustration"
        className="items-center justify-end pb-11"
        style={{ height }}
      >
        <BrandGradient />
        <View>
          <FishIllustration species={getCatchSpecies(record)} width={Math.min(width - 64, 280)} />
        </View>
      </View>
    );
  }

  const description = `Photo of ${getCatchName(record)}`;
  return (
    <>
      <Pressable
        role="button"
        aria-label="View photo"
        className="bg-mediaBackground active:opacity-90"
        style={{ height }}
        onPress={() => setIsEnlarged(true)}
      >
        <Image source={{ uri }} accessibilityLabel={description} style={StyleSheet.absoluteFill} />
      </Pressable>
      <ThemedModal
        statusBarTranslucent
        animationType="fade"
        visible={isEnlarged}
        onRequestClose={() => setIsEnlarged(false)}
      >
        <View className="flex-1 bg-mediaBackground px-4" style={{ paddingTop: insets.top + 4 }}>
          <Image
            source={{ uri }}
            accessibilityLabel={description}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
          <IconButton icon="close" label="Close photo" onPress={() => setIsEnlarged(false)} />
        </View>
      </ThemedModal>
    </>
  );
}
