import { useNavigation } from '@react-navigation/native';

import type { Photo } from '@/domain/photo';

export interface CatchHandoff {
  /** True when the photo belongs to a catch that is already in the log. */
  isLogged: boolean;
  logSpecies: (speciesId: string) => void;
  logUnidentified: () => void;
  openSpecies: (speciesId: string) => void;
  searchSpecies: () => void;
}

/** The ways from a photo into the catch editor. */
export function useCatchHandoff(photo: Photo, catchId: string | undefined): CatchHandoff {
  const navigation = useNavigation();
  const subject = catchId === undefined ? { photo } : { catchId };
  return {
    isLogged: catchId !== undefined,
    logSpecies: (speciesId) => navigation.navigate('CatchEditor', { ...subject, speciesId }),
    logUnidentified: () => navigation.navigate('CatchEditor', { photo, isUnidentified: true }),
    openSpecies: (speciesId) => navigation.navigate('SpeciesDetail', { speciesId, subject }),
    searchSpecies: () => navigation.navigate('SpeciesSearch', { mode: 'log', ...subject }),
  };
}
