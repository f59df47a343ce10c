import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { AdSlot } from '@/components/layout/AdSlot';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import type { ForecastSpot } from '@/domain/forecast/forecast';
import { useColors } from '@/hooks/useTheme';

import { ForecastStatus } from '../ForecastStatus';
import { MissingSpot } from '../location/MissingSpot';
import { useForecastSpot } from '../location/useForecastSpot';
import { useDayCursor } from '../useDayCursor';
import { useForecast } from '../useForecast';
import { BiteWindowsCard } from './BiteWindowsCard';
import { DayStrip } from './DayStrip';
import { ForecastHeader } from './ForecastHeader';
import { SkyTiles } from './SkyTiles';
import { TideTile } from './TideTile';
import { WeatherTiles } from './WeatherTiles';

const BODY_STYLE = { gap: 8, paddingTop: 12, paddingBottom: 8 };

interface SpotForecastProps {
  spot: ForecastSpot;
  onRefresh: () => void;
}

function SpotForecast({ spot, onRefresh }: SpotForecastProps) {
  const colors = useColors();
  const [dayStart, setDayStart] = useState<number>();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const forecast = useForecast(spot, dayStart);
  const cursor = useDayCursor(forecast);
  const view = { forecast, cursor };

  async function refreshForecast() {
    setIsRefreshing(true);
    onRefresh();
    await forecast.refresh();
    setIsRefreshing(false);
  }

  function selectDay(start: number) {
    setDayStart(start);
    cursor.resetToNow();
  }

  return (
    <>
      <ForecastHeader forecast={forecast} />
      <ScreenBody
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
        <ForecastStatus forecast={forecast} />
        <BiteWindowsCard {...view} />
        {forecast.isLoading && <Skeleton label="Loading forecast" heights={[58]} />}
        {forecast.day.bestHour && <WeatherTiles {...view} />}
        <SkyTiles {...view} />
        <TideTile {...view} />
      </ScreenBody>
    </>
  );
}

export function ForecastScreen() {
  const { spot, missingReason, refreshPosition } = useForecastSpot();
  return (
    <Screen>
      {spot ? (
        <SpotForecast key={spot.timeZone} spot={spot} onRefresh={refreshPosition} />
      ) : (
        <>
          <Header title="Forecast" isTab />
          <MissingSpot reason={missingReason} onRetry={refreshPosition} />
        </>
      )}
      <AdSlot />
    </Screen>
  );
}
