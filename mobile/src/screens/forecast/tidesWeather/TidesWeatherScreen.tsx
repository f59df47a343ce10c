import type { ScreenProps } from '@/navigation/routes';

import { DayDetailScreen } from '../DayDetailScreen';
import type { DayViewProps } from '../useDayCursor';
import { PressureCard } from './PressureCard';
import { RainCard } from './RainCard';
import { TideCard } from './TideCard';
import { WindCard } from './WindCard';

function Charts(props: DayViewProps) {
  return (
    <>
      <TideCard {...props} />
      <WindCard {...props} />
      <PressureCard {...props} />
      <RainCard {...props} />
    </>
  );
}

export function TidesWeatherScreen({ route }: ScreenProps<'TidesWeather'>) {
  return (
    <DayDetailScreen
      title="Tides & Weather"
      time={route.params?.time}
      hasNightView
      Content={Charts}
    />
  );
}
