import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { ReadError } from '@/components/catch/CatchFallbackScreen';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Card } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { Pill } from '@/components/Pill';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { getCatchName } from '@/domain/catch/catchNames';
import { formatRankedSize } from '@/domain/catch/catchSize';
import { getMonthIndex } from '@/domain/catch/catchTime';
import { type AnnotatedCatch, filterCatches } from '@/domain/statistics/annotatedCatch';
import { useIsPremium } from '@/hooks/account/useAccount';
import { useAnnotatedCatches } from '@/hooks/log/useAnnotatedCatches';
import { usePersonalBests } from '@/hooks/log/useCatches';
import { useNow } from '@/hooks/useNow';
import { useUnits } from '@/hooks/useUnits';

import { LockedCharts } from './LockedCharts';
import { PatternsCard } from './PatternsCard';
import { type OpenCatches, PremiumCharts } from './PremiumCharts';
import {
  combineFilters,
  type FilterSelection,
  listSelectedOptions,
  StatsFilters,
} from './StatsFilters';
import { TotalsCard } from './TotalsCard';

function useOpenCatches(selection: FilterSelection): OpenCatches {
  const navigation = useNavigation();
  const labels = listSelectedOptions(selection).map(({ label }) => label);
  return (title, filter) =>
    navigation.navigate('CatchList', {
      title,
      detail: labels.join(' · '),
      filter: { ...combineFilters(selection), ...filter },
    });
}

function NoCatches() {
  const navigation = useNavigation();
  return (
    <FirstSyncState>
      <EmptyState
        picture="stats-chart"
        title="No catches to count yet"
        message="Each fish you log shows you more about what works."
      >
        <Button label="Add catch" icon="add" onPress={() => navigation.navigate('CatchEditor')} />
      </EmptyState>
    </FirstSyncState>
  );
}

/** Personal bests are those of the whole log, whatever the filters. */
function PersonalBestsLink() {
  const navigation = useNavigation();
  const units = useUnits();
  const [largest, ...others] = usePersonalBests().data ?? [];
  const otherSpecies = others.length > 0 ? ` and ${others.length} more species` : '';
  return (
    <Card className="p-3">
      <DetailRow
        icon="trophy"
        tint="caution"
        title="Personal bests"
        detail={
          largest
            ? `${getCatchName(largest)} ${formatRankedSize(largest, units)}${otherSpecies}`
            : 'Add a length or weight to set your first'
        }
        onPress={largest && (() => navigation.navigate('PersonalBests'))}
      />
    </Card>
  );
}

interface StatsProps {
  /** The whole log. */
  catches: AnnotatedCatch[];
  currentMonthIndex: number;
}

function BasicStats({ catches, currentMonthIndex }: StatsProps) {
  const openCatches = useOpenCatches({});
  return (
    <>
      <TotalsCard catches={catches} currentMonthIndex={currentMonthIndex} onOpen={openCatches} />
      {catches.length === 0 ? <NoCatches /> : <LockedCharts />}
    </>
  );
}

function PremiumStats({ catches, currentMonthIndex }: StatsProps) {
  const [selection, setSelection] = useState<FilterSelection>({});
  const openCatches = useOpenCatches(selection);
  const matches = useMemo(
    () => filterCatches(catches, combineFilters(selection)),
    [catches, selection],
  );
  return (
    <>
      <StatsFilters
        catches={catches}
        currentMonthIndex={currentMonthIndex}
        selection={selection}
        onChange={setSelection}
      />
      <TotalsCard catches={matches} currentMonthIndex={currentMonthIndex} onOpen={openCatches} />
      {matches.length === 0 ? (
        <EmptyState
          picture="funnel"
          title="No catches match"
          message="Try another period, species or spot."
        >
          <Button variant="tinted" label="Clear filters" onPress={() => setSelection({})} />
        </EmptyState>
      ) : (
        <>
          <PatternsCard catches={matches} onOpen={openCatches} />
          <PersonalBestsLink />
          <PremiumCharts catches={matches} onOpen={openCatches} />
        </>
      )}
    </>
  );
}

function StatsBody({ isPremium }: { isPremium: boolean }) {
  const currentMonthIndex = getMonthIndex({ caughtAt: useNow(), timeZone: undefined });
  const { catches, isError, retry } = useAnnotatedCatches();
  if (isError) return <ReadError onRetry={retry} />;
  const Stats = isPremium && catches?.length ? PremiumStats : BasicStats;
  return (
    <ScreenBody>
      {catches ? (
        <Stats catches={catches} currentMonthIndex={currentMonthIndex} />
      ) : (
        <Skeleton label="Loading stats" heights={[70, 170, 140, 170]} />
      )}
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
