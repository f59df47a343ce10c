import type { Photo } from '@/domain/photo';
import { Stack } from '@/navigation/navigators';

import { SpeciesDetailScreen } from './SpeciesDetailScreen';
import { SpeciesSearchScreen } from './SpeciesSearchScreen';

export type SpeciesRoutes = {
  SpeciesDetail: { speciesId: string };
  /** In `log` mode the choice goes on to the catch editor, with `photo` and `catchId`. */
  SpeciesSearch: { mode: 'browse' } | { mode: 'log'; photo?: Photo; catchId?: string };
};

export const speciesScreens = (
  <Stack.Group>
    <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
    <Stack.Screen name="SpeciesSearch" component={SpeciesSearchScreen} />
  </Stack.Group>
);
