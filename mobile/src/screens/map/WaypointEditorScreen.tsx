import { ActivityIndicator } from 'react-native';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useWaypoints } from '@/hooks/log/useWaypoints';
import { useColors } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';

import { WaypointForm } from './WaypointForm';

export function WaypointEditorScreen({ route }: ScreenProps<'WaypointEditor'>) {
  const colors = useColors();
  const { waypointId, position = null } = route.params;
  const { data: waypoints, isPending } = useWaypoints();
  const waypoint = waypoints?.find(({ id }) => id === waypointId);
  const newTitle = position ? 'Add waypoint here' : 'Add waypoint';
  return (
    <Screen>
      <Header title={waypointId ? 'Edit waypoint' : newTitle} />
      {isPending ? (
        <ActivityIndicator aria-label="Loading" className="flex-1" color={colors.primary} />
      ) : (
        <WaypointForm waypoint={waypoint} position={position} />
      )}
    </Screen>
  );
}
