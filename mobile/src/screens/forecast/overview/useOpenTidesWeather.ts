import { useNavigation } from '@react-navigation/native';

import type { DayCursor } from '../useDayCursor';

export function useOpenTidesWeather({ isNow, reading }: DayCursor): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('TidesWeather', isNow ? undefined : { time: reading.time });
}
