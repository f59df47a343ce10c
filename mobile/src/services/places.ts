import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadPlaces, type Places } from '@/domain/places';

import { useServices } from './ServicesContext';

const PLACES_ASSET: number = require('../../assets/data/places.zip');

/** The bundled places. The file is read when the first caller is enabled. */
export function usePlaces(isEnabled = true): UseQueryResult<Places> {
  const { assets } = useServices();
  return useQuery({
    queryKey: ['places'],
    queryFn: () => loadPlaces(() => assets.readBytes(PLACES_ASSET)),
    enabled: isEnabled,
    staleTime: Infinity,
  });
}
