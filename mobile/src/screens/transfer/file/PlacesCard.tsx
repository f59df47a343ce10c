import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Card, SectionTitle } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { type Coordinates, formatCoordinates } from '@/domain/geo/geo';
import { type CatchChoices, type Place, toRowSpot } from '@/domain/import/catchChoices';

import { PagedRows } from '../PagedRows';
import { SpotPicker } from '../SpotPicker';
import { formatCount } from '../transferText';

interface PlacesCardProps {
  places: Place[];
  spots: CatchChoices['spots'];
  /** A position from another row of the file, for the map to start at. */
  fileSpot: Coordinates | null;
  onChange: (spots: CatchChoices['spots']) => void;
}

function getPlaceName({ name }: Place): string {
  return name || 'No place name';
}

/** Asks for one spot for each place name of the rows that have no position. */
export function PlacesCard({ places, spots, fileSpot, onChange }: PlacesCardProps) {
  const [editedPlaces, setEditedPlaces] = useState<Place[]>([]);
  const openPlaces = places.filter(({ key }) => !spots.has(key));
  const editedRowCount = editedPlaces.reduce((sum, { rowCount }) => sum + rowCount, 0);

  function selectSpot(position: Coordinates) {
    const spot = toRowSpot(position);
    onChange(new Map([...spots, ...editedPlaces.map(({ key }) => [key, spot] as const)]));
    setEditedPlaces([]);
  }

  function renderPlace(place: Place) {
    const spot = spots.get(place.key);
    return (
      <DetailRow
        key={place.key}
        icon={spot ? 'checkmark' : 'location'}
        tint={spot ? 'success' : 'caution'}
        title={getPlaceName(place)}
        detail={`${formatCount(place.rowCount, 'row')} · ${spot ? formatCoordinates(spot) : 'Choose the spot'}`}
        onPress={() => setEditedPlaces([place])}
      />
    );
  }

  return (
    <Card>
      <SectionTitle title="Spots">
        {openPlaces.length > 0 ? (
          <Pill tint="caution" label={`${openPlaces.length} to choose`} />
        ) : (
          <Pill tint="success" icon="checkmark" label="All chosen" />
        )}
      </SectionTitle>
      <Text color="textMuted">These rows have no position. Choose it once for each place.</Text>
      <PagedRows items={places} renderRow={renderPlace} />
      {openPlaces.length > 1 && (
        <Button
          isCompact
          variant="tinted"
          label={openPlaces.length === places.length ? 'One spot for all' : 'One spot for the rest'}
          onPress={() => setEditedPlaces(openPlaces)}
        />
      )}
      {editedPlaces.length > 0 && (
        <SpotPicker
          subject={
            editedPlaces.length === 1
              ? getPlaceName(editedPlaces[0])
              : `${editedPlaces.length} places`
          }
          detail={formatCount(editedRowCount, 'row')}
          value={spots.get(editedPlaces[0].key) ?? null}
          initialCenter={[...spots.values()].at(-1) ?? fileSpot}
          onSelect={selectSpot}
          onClose={() => setEditedPlaces([])}
        />
      )}
    </Card>
  );
}
