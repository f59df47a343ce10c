import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/Text';
import { deleteWaypoint } from '@/database/waypoints';
import type { Coordinates } from '@/domain/geo/geo';
import type { Waypoint } from '@/domain/map/waypoint';
import { useWriteContext } from '@/hooks/log/useDatabase';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useOpenForecast } from '@/hooks/useOpenForecast';
import { useUnits } from '@/hooks/useUnits';
import { describeError } from '@/services/errorDescriptions';
import { showToast } from '@/services/toast';

import { MapCard, PinActions, WaypointDisc } from './MapCard';
import { appendOffset } from './positionText';

interface WaypointCardProps {
  waypoint: Waypoint;
  position: Coordinates | null;
  onClose: () => void;
}

export function WaypointCard({ waypoint, position, onClose }: WaypointCardProps) {
  const navigation = useNavigation();
  const openForecast = useOpenForecast();
  const units = useUnits();
  const context = useWriteContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useExclusiveMutation({
    mutationFn: () => deleteWaypoint(context, waypoint.id),
    onSuccess() {
      showToast('Waypoint deleted');
      onClose();
    },
  });

  return (
    <MapCard
      picture={<WaypointDisc />}
      title={waypoint.name}
      subtitle={appendOffset('Waypoint', position, waypoint, units)}
      onClose={onClose}
    >
      {waypoint.note !== '' && <Text numberOfLines={2}>{waypoint.note}</Text>}
      <PinActions
        position={waypoint}
        name={waypoint.name}
        onForecast={() => openForecast({ ...waypoint, waypointId: waypoint.id })}
        onOpen={() => navigation.navigate('WaypointEditor', { waypointId: waypoint.id })}
        onDelete={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title="Delete this waypoint?"
        message={`“${waypoint.name}” will be removed from your map. This cannot be undone.`}
        confirmLabel="Delete waypoint"
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutateOnce()}
        onCancel={() => setIsConfirming(false)}
      >
        {deletion.isError && (
          <Notice
            tone="error"
            title="Not deleted"
            message={describeError(deletion.error).message}
          />
        )}
      </ConfirmDialog>
    </MapCard>
  );
}
