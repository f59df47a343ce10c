import { useNavigation } from '@react-navigation/native';

import { ReadError } from '@/components/catch/CatchFallbackScreen';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { Pill } from '@/components/Pill';
import { listCatchFacts } from '@/database/catchFacts';
import { getLargestCatch } from '@/database/catchQueries';
import { getMonthIndex } from '@/domain/catch/catchTime';
import { computeStatistics } from '@/domain/statistics/statistics';
import { useIsPremium } from '@/hooks/account/useAccount';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';
import { useNow } from '@/hooks/useNow';

import { LockedCharts } from './LockedCharts';
import { PremiumCharts } from './PremiumCharts';
import { TotalsCard } from './TotalsCard';

function NoCatches() {
  const navigation = useNavigation();
  return (
    <EmptyState
      picture="stats-chart"
      title="No catches to count yet"
      message="Each fish you log shows you more about what works."
    >
      <Button label="Add catch" icon="add" onPress={() => navigation.navigate('CatchEditor')} />
    </EmptyState>
  );
}

function StatsBody({ isPremium }: { isPremium: boolean }) {
  const monthIndex = getMonthIndex({ caughtAt: useNow(), timeZone: undefined });
  const { data, isError, refetch } = useLiveQuery(['statistics', monthIndex], async (database) => ({
    statistics: computeStatistics(await listCatchFacts(database), monthIndex),
    largestCatch: await getLargestCatch(database),
  }));

  if (isError) return <ReadError onRetry={() => void refetch()} />;
  if (!data) {
    return (
      <ScreenBody>
        <Skeleton label="Loading stats" heights={[70, 170, 140, 170]} />
      </ScreenBody>
    );
  }
  const Charts = isPremium ? PremiumCharts : LockedCharts;
  return (
    <ScreenBody>
      <TotalsCard {...data} />
      {data.statistics.totalCount === 0 ? <NoCatches /> : <Charts statistics={data.statistics} />}
    </ScreenBody>
  );
}

export function StatsScreen() {
  const isPremium = useIsPremium();
  return (
    <Screen>
      <Header
        title="Stats"
        actions={isPremium && <Pill label="Premium" icon="star" tint="caution" size="large" />}
      />
      <StatsBody isPremium={isPremium} />
    </Screen>
  );
}
