import { type ComponentType, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/layout/Header';
import { ScreenBody } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { getUpdatedAt } from '@/domain/forecast/forecastData';
import { toLocalTime } from '@/domain/time/dateTime';
import { useNow } from '@/hooks/useNow';

import { DayPager } from './DayPager';
import { ForecastStatus } from './ForecastStatus';
import { SpotScreen } from './location/SpotScreen';
import type { SelectedSpot } from './location/useForecastSpot';
import { type DayViewProps, useDayCursor } from './useDayCursor';
import { useForecast } from './useForecast';

/** From this local hour, a screen opens on the night, since the next tides are after midnight. */
const NIGHT_VIEW_START_HOUR = 21;

interface DayDetailProps {
  title: string;
  /** An instant in the day and hour to open on; now when undefined. */
  time: number | undefined;
  hasNightView?: boolean;
  /** Rendered once the spot's weather and tides have loaded. */
  Content: ComponentType<DayViewProps>;
}

function DayDetail(props: DayDetailProps & { spot: SelectedSpot }) {
  const { title, time, hasNightView = false, Content, spot } = props;
  const [dayTime, setDayTime] = useState(time);
  const localHour = toLocalTime(useNow(), spot.timeZone).hour;
  const isNightDefault = hasNightView && localHour >= NIGHT_VIEW_START_HOUR;
  const [isNight, setIsNight] = useState(isNightDefault && time === undefined);
  const forecast = useForecast(spot, dayTime, isNight);
  const cursor = useDayCursor(forecast, time);
  const { data, format } = forecast;

  function showNow() {
    setDayTime(undefined);
    setIsNight(isNightDefault);
    cursor.moveTo();
  }

  return (
    <>
      <Header
        title={title}
        actions={
          !cursor.isNow && <Button label="Now" variant="surface" isCompact onPress={showNow} />
        }
      />
      <ScreenBody contentContainerStyle={{ paddingTop: 12 }}>
        <DayPager
          forecast={forecast}
          onSelectDay={setDayTime}
          onToggleNight={hasNightView ? () => setIsNight(!isNight) : undefined}
        />
        <ForecastStatus forecast={forecast} />
        {forecast.isLoading && <Skeleton label="Loading forecast" heights={[204, 176, 124]} />}
        {data && (
          <>
            <Content forecast={forecast} cursor={cursor} />
            <Text variant="caption" className="text-center">
              {`Updated ${format.formatDateTime(getUpdatedAt(data))} · Drag a chart to read any hour`}
            </Text>
          </>
        )}
      </ScreenBody>
    </>
  );
}

/** The layout of a screen that shows one day of the forecast in detail. */
export function DayDetailScreen(props: DayDetailProps) {
  return (
    <SpotScreen title={props.title}>{(spot) => <DayDetail {...props} spot={spot} />}</SpotScreen>
  );
}
