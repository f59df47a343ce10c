import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { Coordinates } from '@/domain/geo/geo';
import { type LocationInput, toLocationInput } from '@/domain/geo/locationInput';
import type { PinKind } from '@/domain/map/clustering';
import { usePermission } from '@/hooks/usePermission';
import { usePosition } from '@/hooks/usePosition';
import { useServices } from '@/hooks/useServices';

import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { CoordinatesField } from './CoordinatesField';
import { LocationPicker } from './LocationPicker';
import { LocationPreview } from './LocationPreview';

const MANUAL_ENTRY_HINT = 'Choose the spot on the map or enter coordinates.';

interface LocationFieldProps {
  value: LocationInput;
  onChange: (value: LocationInput) => void;
  error?: string;
  /** Where the picker starts without a position, in preference to the last catch. */
  initialCenter?: Coordinates | null;
  /** Receives a fix that is taken on mount, unless a position is set before it arrives. */
  onInitialFix?: (value: LocationInput) => void;
  kind?: PinKind;
}

/** A position that is set on the map, from GPS or by typing. */
export function LocationField({
  value,
  onChange,
  error,
  initialCenter,
  onInitialFix,
  kind = 'catch',
}: LocationFieldProps) {
  const { location, links } = useServices();
  const permission = usePermission('location');
  const { requestStatus: status, requestPosition, cancelRequest } = usePosition();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const requestInitialFix = useEffectEvent(() => {
    if (!onInitialFix || value.text !== '') return;
    void requestPosition(
      (position) => onInitialFix(toLocationInput(position)),
      () => location.getPermission(),
    );
  });
  useEffect(() => requestInitialFix(), []);

  // Any other change, also one that the form makes, outranks a fix that is still on its way.
  const cancelPendingFix = useEffectEvent(cancelRequest);
  useEffect(() => () => cancelPendingFix(), [value.text]);

  function requestFix() {
    void requestPosition(
      (position) => onChange(toLocationInput(position)),
      permission.requestPermission,
    );
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmPosition(position: Coordinates) {
    setIsPickerOpen(false);
    // An unmoved pin keeps the text as it was typed.
    if (position !== value.coordinates) onChange(toLocationInput(position));
  }

  return (
    <View className="gap-3">
      {status === 'denied' && permission.status !== 'granted' && (
        <Notice icon="location" title="Location is off for Creel" message={MANUAL_ENTRY_HINT}>
          {permission.status === 'blocked' && (
            <Button
              isCompact
              label="Open Settings"
              variant="surface"
              onPress={() => void links.openSettings()}
            />
          )}
        </Notice>
      )}
      {status === 'unavailable' && (
        <Notice
          tone="caution"
          icon="location"
          title="No GPS signal yet"
          message={MANUAL_ENTRY_HINT}
        />
      )}
      <LocationPreview coordinates={value.coordinates} kind={kind} onPress={openPicker} />
      {isPickerOpen && (
        <LocationPicker
          kind={kind}
          value={value.coordinates}
          initialCenter={initialCenter}
          onConfirm={confirmPosition}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
      <Button
        isCompact
        variant="tinted"
        icon="locate"
        label="Use my location"
        isLoading={status === 'locating'}
        onPress={requestFix}
      />
      <CoordinatesField value={value} onChange={onChange} error={error} />
    </View>
  );
}
