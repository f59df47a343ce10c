import { useRef, useState } from 'react';
import { RefreshControl, type ScrollView } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { AdSlot } from '@/components/layout/AdSlot';
import { ScreenBody } from '@/components/layout/Screen';
import { useColors } from '@/hooks/useTheme';

import { ForecastStatus } from '../ForecastStatus';
import { SpotScreen } from '../location/SpotScreen';
import type { SelectedSpot } from '../location/useForecastSpot';
import { useDayCursor } from '../useDayCursor';
import { useForecast } from '../useForecast';
import { useDownloadSchedule } from '../useForecastData';
import { BestTimesCard } from './BestTimesCard';
import { BiteWindowsCard } from './BiteWindowsCard';
import { DayStrip } from './DayStrip';
import { ForecastHeader } from './ForecastHeader';
import { SkyTiles } from './SkyTiles';
import { TideTile } from './TideTile';
import { WeatherTiles } from './WeatherTiles';

const BODY_STYLE = { gap: 8, paddingTop: 12, paddingBottom: 8 };

interface SpotForecastProps {
  spot: SelectedSpot;
  onRefresh: () => void;
}

function SpotForecast({ spot, onRefresh }: SpotForecastProps) {
  const colors = useColors();
  const scrollView = useRef<ScrollView>(null);
  const [dayTime, setDayTime] = useState<number>();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const forecast = useForecast(spot, dayTime);
  const cursor = useDayCursor(forecast);
  useDownloadSchedule(forecast);
  const view = { forecast, cursor };
  const hasTides = Boolean(forecast.data?.tideStation);

  async function refreshForecast() {
    setIsRefreshing(true);
    onRefresh();
    await forecast.refresh();
    setIsRefreshing(false);
  }

  function selectDay(dayStart: number) {
    setDayTime(dayStart);
    cursor.moveTo();
  }

  function selectBestTime(time: number) {
    setDayTime(time);
    cursor.moveTo(time);
    scrollView.current?.scrollTo({ y: 0 });
  }

  return (
    <>
      <ForecastHeader forecast={forecast} />
      <ScreenBody
        ref={scrollView}
        contentContainerStyle={BODY_STYLE}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshForecast}
            colors={[colors.primary]}
            tintColor={colors.primary}
          />
        }
      >
        <DayStrip forecast={forecast} onSelect={selectDay} />
        {forecast.isLoading && <Skeleton label="Loading forecast" heights={[52]} />}
        {hasTides && <TideTile {...view} />}
        <ForecastStatus forecast={forecast} />
        <BiteWindowsCard {...view} />
        {forecast.day.bestHour && <WeatherTiles {...view} />}
        <SkyTiles {...view} />
        {!hasTides && <TideTile {...view} />}
        <BestTimesCard forecast={forecast} onSelect={selectBestTime} />
      </ScreenBody>
    </>
  );
}

export function ForecastScreen() {
  return (
    <SpotScreen title="Forecast" isTab footer={<AdSlot />}>
      {(spot, refreshPosition) => (
        <SpotForecast key={spot.timeZone} spot={spot} onRefresh={refreshPosition} />
      )}
    </SpotScreen>
  );
}
