import type { Photo } from '@/domain/photo';

export type SpeciesRoutes = {
  SpeciesDetail: { speciesId: string };
  /** In `log` mode the choice goes on to the catch editor, with `photo` and `catchId`. */
  SpeciesSearch: { mode: 'browse' } | { mode: 'log'; photo?: Photo; catchId?: string };
};

export const speciesScreens = null;
