import { Image } from 'expo-image';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { clampCropView, type CropView, zoomCropView } from '@/domain/identification/crop';
import type { Photo } from '@/domain/photo/photo';

import { FRAME_RADIUS, FrameGuide } from '../FrameGuide';

interface CropFrameProps {
  photo: Photo;
  size: number;
  view: SharedValue<CropView>;
}

export function CropFrame({ photo, size, view }: CropFrameProps) {
  const photoSize = { width: photo.width, height: photo.height };
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { zoom, offsetX, offsetY } = view.get();
      view.set(
        clampCropView(
          { zoom, offsetX: offsetX + changeX / size, offsetY: offsetY + changeY / size },
          photoSize,
        ),
      );
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    view.set(zoomCropView(view.get(), scaleChange, photoSize));
  });
  const photoStyle = useAnimatedStyle(() => {
    const { zoom, offsetX, offsetY } = view.get();
    return {
      transform: [{ translateX: offsetX * size }, { translateY: offsetY * size }, { scale: zoom }],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden bg-onMedia/10"
        style={{ borderRadius: FRAME_RADIUS }}
      >
        <Animated.View style={[photoStyle, { pointerEvents: 'none' }]}>
          <Image
            source={photo.uri}
            accessibilityLabel="Your photo"
            contentFit="contain"
            allowDownscaling={false}
            style={{ width: size, height: size }}
          />
        </Animated.View>
        <FrameGuide size={size} />
      </View>
    </GestureDetector>
  );
}
