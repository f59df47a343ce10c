import { useNavigation } from '@react-navigation/native';

import type { Photo } from '@/domain/photo/photo';

export interface CatchNavigation {
  /** True when the photo belongs to a catch that is already in the log. */
  isLogged: boolean;
  logSpecies: (speciesId: string) => void;
  logUnidentified: () => void;
  openSpecies: (speciesId: string) => void;
  searchSpecies: () => void;
}

/** The ways from a photo into the catch editor. */
export function useCatchNavigation(photo: Photo, catchId: string | undefined): CatchNavigation {
  const navigation = useNavigation();
  const editorParams = catchId === undefined ? { photo } : { catchId };
  return {
    isLogged: catchId !== undefined,
    logSpecies: (speciesId) => navigation.navigate('CatchEditor', { ...editorParams, speciesId }),
    logUnidentified: () => navigation.navigate('CatchEditor', { photo, isUnidentified: true }),
    openSpecies: (speciesId) => navigation.navigate('SpeciesDetail', { speciesId, editorParams }),
    searchSpecies: () => navigation.navigate('SpeciesSearch', { mode: 'log', ...editorParams }),
  };
}
