import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { IconDisc } from '@/components/Icon';
import { useFirstSyncContent } from '@/components/sync/FirstSyncState';
import type { PositionRequestStatus } from '@/hooks/usePosition';
import { useServices } from '@/hooks/useServices';

import { MapCard } from './MapCard';
import type { MapPins } from './useMapPins';

interface LocationHintProps {
  status: PositionRequestStatus;
  onClose: () => void;
}

/** The reason that "Show my location" got no position. */
export function LocationHint({ status, onClose }: LocationHintProps) {
  const { links } = useServices();
  const isDenied = status === 'denied';
  return (
    <MapCard
      picture={<IconDisc name="location" tint="caution" size={48} />}
      title={isDenied ? 'Location is off for Creel' : 'No GPS signal yet'}
      subtitle={
        isDenied
          ? 'Allow it to see where you are and how far each spot is.'
          : 'Check that location is on, and try under open sky.'
      }
      onClose={onClose}
    >
      {isDenied && (
        <Button
          isCompact
          label="Open Settings"
          variant="tinted"
          onPress={() => void links.openSettings()}
        />
      )}
    </MapCard>
  );
}

/** The empty and error states of the pins; nothing otherwise. */
export function PinsHint({ pins, isHidden }: { pins: MapPins; isHidden: boolean }) {
  const [isDismissed, setIsDismissed] = useState(false);
  const firstSync = useFirstSyncContent({ isCompact: true });
  const dismiss = () => setIsDismissed(true);
  if (isDismissed || isHidden) return null;
  if (pins.retry) {
    return (
      <MapCard
        picture={<IconDisc name="alert-circle" tint="error" size={48} />}
        title="Your pins could not be loaded"
        onClose={dismiss}
      >
        <Button isCompact label="Try again" variant="tinted" onPress={pins.retry} />
      </MapCard>
    );
  }
  if (pins.catchPins.length + pins.waypoints.length > 0) return null;
  if (firstSync) {
    const { picture, title, message, action } = firstSync;
    return (
      <MapCard picture={picture} title={title} subtitle={message} onClose={dismiss}>
        {action}
      </MapCard>
    );
  }
  return (
    <MapCard
      picture={<IconDisc name="map" size={48} />}
      title="No pins yet"
      subtitle="Every catch you log appears here. Touch and hold the map to save a waypoint."
      onClose={dismiss}
    />
  );
}
