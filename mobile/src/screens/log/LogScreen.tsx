import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { SearchField } from '@/components/controls/SearchField';
import { AdSlot } from '@/components/layout/AdSlot';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { countCatches } from '@/database/catchQueries';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';
import type { TabRoutes } from '@/navigation/routes';

import { formatCatchCount } from './logItems';
import { LogList } from './LogList';

export function LogScreen({ route }: BottomTabScreenProps<TabRoutes, 'Log'>) {
  const navigation = useNavigation();
  const { data: catchCount = 0 } = useLiveQuery(['catchCount'], countCatches);
  const [searchText, setSearchText] = useState(route.params?.query ?? '');

  // Each navigation brings a new params object, also when it repeats the previous query.
  const [appliedParams, setAppliedParams] = useState(route.params);
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    if (route.params?.query !== undefined) setSearchText(route.params.query);
  }

  return (
    <Screen>
      <Header
        isTab
        title={
          <View className="flex-row items-baseline gap-3">
            <Text variant="title" color="onBrand" role="heading">
              Log
            </Text>
            {catchCount > 0 && (
              <Text color="onBrand" font="label" numberOfLines={1} className="shrink">
                {formatCatchCount(catchCount)}
              </Text>
            )}
          </View>
        }
        actions={
          <IconButton
            icon="stats-chart"
            label="Stats"
            onPress={() => navigation.navigate('Stats')}
          />
        }
      >
        {catchCount > 0 && (
          <SearchField
            label="Search species or bait"
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </Header>
      <LogList
        query={catchCount > 0 ? searchText.trim() : ''}
        onClearSearch={() => setSearchText('')}
      />
      <AdSlot />
    </Screen>
  );
}
