import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

interface StepIntroProps {
  illustration: ReactNode;
  title: string;
  children: ReactNode;
}

export function StepIntro({ illustration, title, children }: StepIntroProps) {
  return (
    <View className="mb-2 items-center gap-1.5">
      <View className="mb-1.5 h-24 w-24 items-center justify-center rounded-full bg-primaryContainer">
        {illustration}
      </View>
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="w-full text-center">
        {children}
      </Text>
    </View>
  );
}
