import type { Photo } from '@/domain/photo';
import { Stack } from '@/navigation/navigators';

import { SpeciesDetailScreen } from './SpeciesDetailScreen';
import { SpeciesSearchScreen } from './SpeciesSearchScreen';

/** The fish being identified: a new photo, or a catch that is already in the log. */
export interface CatchSubject {
  photo?: Photo;
  catchId?: string;
}

export type SpeciesRoutes = {
  /** With `subject`, the page offers its species for that fish. */
  SpeciesDetail: { speciesId: string; subject?: CatchSubject };
  /** In `log` mode the choice goes on to the catch editor, with `photo` and `catchId`. */
  SpeciesSearch: { mode: 'browse' } | ({ mode: 'log' } & CatchSubject);
};

export const speciesScreens = (
  <Stack.Group>
    <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
    <Stack.Screen name="SpeciesSearch" component={SpeciesSearchScreen} />
  </Stack.Group>
);
