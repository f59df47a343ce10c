import { useNavigation } from '@react-navigation/native';

import type { MapCamera } from '@/domain/map/viewport';

/** Returns a function that goes back to the Map tab and moves it to `camera`. */
export function useShowOnMap(): (camera: MapCamera) => void {
  const navigation = useNavigation();
  return (camera) =>
    navigation.navigate(
      'Tabs',
      { screen: 'Map', params: { camera: { ...camera } } },
      { pop: true },
    );
}
