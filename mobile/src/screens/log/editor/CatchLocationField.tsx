import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/controls/Chip';
import { OptionSheet } from '@/components/dialogs/OptionSheet';
import { LocationField } from '@/components/map/LocationField';
import { isSpotRequested } from '@/domain/catch/catchForm';
import { type Coordinates, getDistanceKm } from '@/domain/geo/geo';
import { type LocationInput, toLocationInput } from '@/domain/geo/locationInput';
import type { Waypoint } from '@/domain/map/waypoint';
import { formatDistance } from '@/domain/units/units';
import { useLatestCatch } from '@/hooks/log/useCatches';
import { useWaypoints } from '@/hooks/log/useWaypoints';
import { useUnits } from '@/hooks/useUnits';

import { FieldGroup, SuggestionRow } from './fieldParts';
import type { CatchFormProps } from './useCatchForm';

interface WaypointSheetProps {
  waypoints: Waypoint[];
  /** Orders the waypoints by distance; without it they are newest first. */
  origin: Coordinates | null;
  onSelect: (waypoint: Waypoint) => void;
  onClose: () => void;
}

function WaypointSheet({ waypoints, origin, onSelect, onClose }: WaypointSheetProps) {
  const units = useUnits();
  const options = waypoints
    .map((waypoint) => ({ waypoint, distanceKm: origin ? getDistanceKm(origin, waypoint) : 0 }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ waypoint, distanceKm }) => ({
      key: waypoint.id,
      label: waypoint.name,
      detail: origin ? formatDistance(distanceKm, units) : undefined,
      waypoint,
    }));
  return (
    <OptionSheet
      title="Choose a waypoint"
      options={options}
      onSelect={({ waypoint }) => onSelect(waypoint)}
      onClose={onClose}
    />
  );
}

export function CatchLocationField({ form, catchId }: CatchFormProps & { catchId?: string }) {
  const { field, fieldState } = useController({ control: form.control, name: 'location' });
  const { data: latestCatch = null } = useLatestCatch();
  const { data: waypoints = [] } = useWaypoints();
  const [isChoosingWaypoint, setIsChoosingWaypoint] = useState(false);
  const previousCatch = latestCatch?.id === catchId ? null : latestCatch;
  const setPosition = (position: Coordinates) => field.onChange(toLocationInput(position));

  function applyInitialFix(location: LocationInput) {
    if (isSpotRequested(form.getValues('photo'))) return;
    // The fix becomes the default, so that it alone does not count as an unsaved change.
    form.resetField('location', { defaultValue: { ...location, isInitialFix: true } });
  }

  return (
    <FieldGroup label="Location">
      {(previousCatch || waypoints.length > 0) && (
        <SuggestionRow>
          {previousCatch && (
            <Chip icon="fish" label="At last catch" onPress={() => setPosition(previousCatch)} />
          )}
          {waypoints.length > 0 && (
            <Chip icon="flag" label="At a waypoint" onPress={() => setIsChoosingWaypoint(true)} />
          )}
        </SuggestionRow>
      )}
      <LocationField
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
        onInitialFix={applyInitialFix}
      />
      {isChoosingWaypoint && (
        <WaypointSheet
          waypoints={waypoints}
          origin={field.value.coordinates ?? latestCatch}
          onSelect={setPosition}
          onClose={() => setIsChoosingWaypoint(false)}
        />
      )}
    </FieldGroup>
  );
}
