import type { ComponentType } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Icon } from '@/components/Icon';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import type { ForecastSpot } from '@/domain/forecast/forecast';

import { ForecastStatus } from './ForecastStatus';
import { MissingSpot } from './location/MissingSpot';
import { useForecastSpot } from './location/useForecastSpot';
import { type DayViewProps, useDayCursor } from './useDayCursor';
import { useForecast } from './useForecast';

interface DayDetailProps {
  title: string;
  /** An instant in the day and hour to open on; now when undefined. */
  time: number | undefined;
  /** Rendered once the spot's weather and tides have loaded. */
  Content: ComponentType<DayViewProps>;
}

function DayDetail({ title, time, Content, spot }: DayDetailProps & { spot: ForecastSpot }) {
  const forecast = useForecast(spot, time);
  const cursor = useDayCursor(forecast, time);
  const { data, day, format } = forecast;
  const nowButton = forecast.isToday && !cursor.isNow && (
    <Button label="Now" variant="surface" isCompact onPress={cursor.resetToNow} />
  );
  return (
    <>
      <Header title={title} actions={nowButton} />
      <ScreenBody contentContainerStyle={{ paddingTop: 12 }}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
          <View className="shrink flex-row items-center gap-1">
            <Icon name="location" size={16} />
            <Text variant="rowTitle" numberOfLines={1} className="shrink">
              {spot.name}
            </Text>
          </View>
          <Text variant="caption">{`${format.day(day.start)}, ${format.date(day.start)}`}</Text>
        </View>
        <ForecastStatus forecast={forecast} />
        {forecast.isLoading && <Skeleton label="Loading forecast" heights={[204, 176, 124]} />}
        {data && (
          <>
            <Content forecast={forecast} cursor={cursor} />
            <Text variant="caption" className="text-center">
              {`Updated ${format.dateTime(data.fetchedAt)} · Drag a chart to read any hour`}
            </Text>
          </>
        )}
      </ScreenBody>
    </>
  );
}

/** The frame of a screen that details one day of the forecast. */
export function DayDetailScreen(props: DayDetailProps) {
  const { spot, missingReason, refreshPosition } = useForecastSpot();
  return (
    <Screen>
      {spot ? (
        <DayDetail {...props} spot={spot} />
      ) : (
        <>
          <Header title={props.title} />
          <MissingSpot reason={missingReason} onRetry={refreshPosition} />
        </>
      )}
    </Screen>
  );
}
