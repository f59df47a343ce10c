import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadPlaces, type Places } from '@/domain/geo/places';

import placesAsset from '../../assets/data/places.zip';
import { useServices } from './useServices';

/** The bundled places. The file is read when the first caller is enabled. */
export function usePlaces(isEnabled = true): UseQueryResult<Places> {
  const { assets } = useServices();
  return useQuery({
    queryKey: ['places'],
    queryFn: () => loadPlaces(() => assets.readBytes(placesAsset)),
    enabled: isEnabled,
    staleTime: Infinity,
  });
}
