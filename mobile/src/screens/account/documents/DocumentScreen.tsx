import { View } from 'react-native';

import { IconDisc } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';

import { DOCUMENTS } from './documents';

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const { title, sections } = DOCUMENTS[route.params.name];
  return (
    <Screen>
      <Header title={title} />
      <ScreenBody>
        {sections.map(({ icon, heading, text }) => (
          <Card key={heading} className="gap-2 p-4">
            <View className="flex-row items-center gap-3">
              <IconDisc name={icon} size={32} />
              <Text variant="heading" role="heading" className="flex-1">
                {heading}
              </Text>
            </View>
            <Text>{text}</Text>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
