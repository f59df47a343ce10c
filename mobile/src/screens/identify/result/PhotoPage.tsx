import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';

/** The whole photo, with a blurred copy filling the bars that its shape leaves. */
export function FittedPhoto({ uri, height }: { uri: string; height: number }) {
  return (
    <View className="overflow-hidden bg-mediaBackground" style={{ height }}>
      <Image
        source={uri}
        blurRadius={30}
        style={{ position: 'absolute', inset: -24, opacity: 0.7 }}
      />
      <Image
        source={uri}
        accessibilityLabel="Your photo"
        contentFit="contain"
        style={{ flex: 1 }}
      />
    </View>
  );
}

interface PhotoPageProps {
  title: string;
  cropUri: string;
  children: ReactNode;
}

export function PhotoPage({ title, cropUri, children }: PhotoPageProps) {
  const { height } = useWindowDimensions();
  return (
    <Screen>
      <Header title={title} />
      <ScreenBody>
        <View className="overflow-hidden rounded-card">
          <FittedPhoto uri={cropUri} height={height / 4} />
        </View>
        {children}
      </ScreenBody>
    </Screen>
  );
}
