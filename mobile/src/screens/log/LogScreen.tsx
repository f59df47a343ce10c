import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { SearchField } from '@/components/controls/SearchField';
import { AdSlot } from '@/components/layout/AdSlot';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { countCatches } from '@/database/catchQueries';
import { catches } from '@/database/schema';
import { formatCatchCount } from '@/domain/catch/logDays';
import { useLatestCatch } from '@/hooks/log/useCatches';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';

import { LogList } from './LogList';
import { SameAgainActions } from './sameAgain/SameAgainActions';

function LogTitle({ catchCount }: { catchCount: number }) {
  return (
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
  );
}

export function LogScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: catchCount = 0 } = useLiveQuery(['catchCount'], countCatches, {
    tables: [catches],
  });
  const { data: latestCatch } = useLatestCatch();
  const [searchText, setSearchText] = useState('');
  const [additionCount, setAdditionCount] = useState(0);
  const query = catchCount > 0 ? searchText.trim() : '';

  function revealNewCatch() {
    setSearchText('');
    setAdditionCount((count) => count + 1);
  }

  // A catch that sync adds while this screen is in front must not interrupt a search.
  const [previousCatchCount, setPreviousCatchCount] = useState(catchCount);
  if (catchCount !== previousCatchCount) {
    setPreviousCatchCount(catchCount);
    if (catchCount > previousCatchCount && !isFocused) revealNewCatch();
  }

  return (
    <Screen>
      <Header
        isTab
        title={<LogTitle catchCount={catchCount} />}
        actions={
          <IconButton
            icon="stats-chart"
            label="Stats"
            onPress={() => navigation.navigate('Stats')}
          />
        }
      >
        {catchCount > 0 && (
          <SearchField label="Search your log" value={searchText} onChangeText={setSearchText} />
        )}
      </Header>
      <View className="flex-1">
        <LogList
          query={query}
          scrollResetKey={`${additionCount} ${query}`}
          onClearSearch={() => setSearchText('')}
        />
        {latestCatch && (
          <View className="absolute inset-x-4 bottom-3" pointerEvents="box-none">
            <SameAgainActions
              isFloating
              template={latestCatch}
              mainAction={{
                icon: 'add',
                label: 'Add catch',
                onPress: () => navigation.navigate('CatchEditor'),
              }}
              onSaved={revealNewCatch}
            />
          </View>
        )}
      </View>
      <AdSlot />
    </Screen>
  );
}
