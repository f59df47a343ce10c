import { ActivityIndicator } from 'react-native';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useColors } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';

import { useMapPins } from './useMapPins';
import { WaypointForm } from './WaypointForm';

export function WaypointEditorScreen({ route }: ScreenProps<'WaypointEditor'>) {
  const colors = useColors();
  const { waypointId, position = null } = route.params;
  const { waypoints, newestPin, isLoading } = useMapPins();
  const waypoint = waypoints.find(({ id }) => id === waypointId);
  const newTitle = position ? 'Add waypoint here' : 'Add waypoint';
  return (
    <Screen>
      <Header title={waypointId ? 'Edit waypoint' : newTitle} />
      {isLoading ? (
        <ActivityIndicator aria-label="Loading" className="flex-1" color={colors.primary} />
      ) : (
        <WaypointForm
          waypointId={waypointId}
          name={waypoint?.name ?? ''}
          note={waypoint?.note ?? ''}
          position={waypoint ?? position}
          initialCenter={newestPin}
        />
      )}
    </Screen>
  );
}
