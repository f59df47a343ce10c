import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from '@/screens/account/routes';
import type { ForecastRoutes } from '@/screens/forecast/routes';
import type { IdentifyRoutes } from '@/screens/identify/routes';
import type { LogRoutes } from '@/screens/log/routes';
import type { MapRoutes } from '@/screens/map/routes';
import type { SpeciesRoutes } from '@/screens/species/routes';
import type { StatsRoutes } from '@/screens/stats/routes';
import type { VideoRoutes } from '@/screens/videos/routes';

export type TabRoutes = {
  Forecast: undefined;
  Identify: undefined;
  Log: { query?: string } | undefined;
  Map: { catchId?: string; waypointId?: string } | undefined;
  Videos: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  ForecastRoutes &
  IdentifyRoutes &
  LogRoutes &
  MapRoutes &
  SpeciesRoutes &
  StatsRoutes &
  VideoRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends StackRoutes {}
  }
}
