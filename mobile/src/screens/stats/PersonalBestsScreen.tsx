import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { CatchRow } from '@/components/catch/CatchRow';
import { Header } from '@/components/layout/Header';
import { ListCell } from '@/components/layout/ListCell';
import { Screen, useBottomPadding } from '@/components/layout/Screen';
import { usePersonalBests } from '@/hooks/log/useCatches';
import type { ScreenProps } from '@/navigation/routes';

export function PersonalBestsScreen({ navigation }: ScreenProps<'PersonalBests'>) {
  const { data: bests } = usePersonalBests();
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <Header title="Personal bests" />
      <FlashList
        CellRendererComponent={ListCell}
        data={bests}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingTop: 16, paddingBottom }}
        renderItem={({ item }) => (
          <View className="px-4 pb-2.5">
            <CatchRow
              record={item}
              isPersonalBest
              onPress={() => navigation.navigate('CatchDetail', { catchId: item.id })}
            />
          </View>
        )}
      />
    </Screen>
  );
}
