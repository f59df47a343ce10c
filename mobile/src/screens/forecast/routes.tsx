import { Stack, Tab } from '@/navigation/navigators';

import { BiteFactorsScreen } from './factors/BiteFactorsScreen';
import { ForecastLocationScreen } from './location/ForecastLocationScreen';
import { ForecastScreen } from './overview/ForecastScreen';
import { TidesWeatherScreen } from './tidesWeather/TidesWeatherScreen';

export const forecastTab = <Tab.Screen name="Forecast" component={ForecastScreen} />;

export const forecastScreens = (
  // A swipe back starts only at the screen's edge, because a sideways drag reads a chart.
  <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
    <Stack.Screen name="TidesWeather" component={TidesWeatherScreen} />
    <Stack.Screen name="BiteFactors" component={BiteFactorsScreen} />
    <Stack.Screen name="ForecastLocation" component={ForecastLocationScreen} />
  </Stack.Group>
);
