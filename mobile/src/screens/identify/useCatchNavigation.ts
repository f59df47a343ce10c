import { useNavigation } from '@react-navigation/native';

import { getCatch } from '@/database/catchQueries';
import type { Photo } from '@/domain/photo/photo';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';
import type { CatchEditorParams } from '@/navigation/routes';

export interface CatchNavigation {
  editorParams: CatchEditorParams;
  /** True when the photo belongs to a catch that is in the log. */
  isLogged: boolean;
  /** The library species of that catch. */
  loggedSpeciesId: string | undefined;
  /** Opens the editor with this species, or the catch if it already has it. */
  logSpecies: (speciesId: string) => void;
  logUnidentified: () => void;
  openSpecies: (speciesId: string) => void;
  searchSpecies: () => void;
}

/** Navigation from a photo to its catch. A `catchId` that is not in the log gives a new catch. */
export function useCatchNavigation(photo: Photo, catchId: string | undefined): CatchNavigation {
  const navigation = useNavigation();
  const { data: loggedCatch } = useLiveQuery(['identifiedCatch', catchId], async (database) =>
    catchId === undefined ? null : getCatch(database, catchId),
  );
  const isLogged = catchId !== undefined && loggedCatch !== null;
  const editorParams = { photo, catchId: isLogged ? catchId : undefined };

  function logSpecies(speciesId: string) {
    if (loggedCatch?.speciesId === speciesId) {
      navigation.navigate('CatchDetail', { catchId: loggedCatch.id });
    } else {
      navigation.navigate('CatchEditor', { ...editorParams, speciesId });
    }
  }

  return {
    editorParams,
    isLogged,
    loggedSpeciesId: loggedCatch?.speciesId ?? undefined,
    logSpecies,
    logUnidentified: () => navigation.navigate('CatchEditor', { photo, isUnidentified: true }),
    openSpecies: (speciesId) => navigation.navigate('SpeciesDetail', { speciesId, editorParams }),
    searchSpecies: () => navigation.navigate('SpeciesSearch', { mode: 'log', ...editorParams }),
  };
}
