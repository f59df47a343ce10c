import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { ThemedModal } from '@/components/dialogs/ThemedModal';
import { FishTile } from '@/components/fish/FishTile';
import type { Catch } from '@/domain/catch/catch';
import { getCatchName, getCatchSpecies } from '@/domain/catch/catchNames';
import { useCatchPhoto } from '@/hooks/log/useCatchPhoto';

const PAGE_MARGINS = 32;
/** Leaves the name in view under an upright photo. */
const MAX_HEIGHT_FRACTION = 0.5;
const DEFAULT_ASPECT_RATIO = 4 / 3;
const ILLUSTRATION_ASPECT_RATIO = 2.2;

interface PhotoViewerProps {
  uri: string;
  description: string;
  onClose: () => void;
}

function PhotoViewer({ uri, description, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  return (
    <ThemedModal statusBarTranslucent animationType="fade" onRequestClose={onClose}>
      <View
        className="flex-1 gap-2 bg-mediaBackground"
        style={{ paddingTop: insets.top + 4, paddingBottom: insets.bottom }}
      >
        <View className="px-4">
          <IconButton icon="close" label="Close photo" onPress={onClose} />
        </View>
        <Image
          source={{ uri }}
          accessibilityLabel={description}
          contentFit="contain"
          style={{ flex: 1 }}
        />
      </View>
    </ThemedModal>
  );
}

/** The whole photo, which fills the screen on a tap; without one, the species' illustration. */
export function CatchHero({ record }: { record: Catch }) {
  const uri = useCatchPhoto(record.photoKey, 'full');
  const window = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const width = window.width - PAGE_MARGINS;

  if (uri === null) {
    return (
      <View accessible role="img" aria-label="Fish illustration">
        <FishTile
          species={getCatchSpecies(record)}
          width={width}
          height={width / ILLUSTRATION_ASPECT_RATIO}
        />
      </View>
    );
  }

  const description = `Photo of ${getCatchName(record)}`;
  return (
    <>
      <Pressable
        role="button"
        aria-label="View photo"
        className="overflow-hidden rounded-card bg-mediaBackground active:opacity-90"
        style={{ height: Math.min(width / aspectRatio, window.height * MAX_HEIGHT_FRACTION) }}
        onPress={() => setIsEnlarged(true)}
      >
        <Image
          source={{ uri }}
          accessibilityLabel=""
          blurRadius={24}
          style={[StyleSheet.absoluteFill, { opacity: 0.6 }]}
        />
        <Image
          source={{ uri }}
          accessibilityLabel={description}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </Pressable>
      {isEnlarged && (
        <PhotoViewer uri={uri} description={description} onClose={() => setIsEnlarged(false)} />
      )}
    </>
  );
}
