import { listCatchesByIds } from '@/database/catchQueries';
import type { Coordinates } from '@/domain/geo/geo';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';

import { CatchCard } from './CatchCard';
import { PinListCard } from './PinListCard';
import type { MapPins } from './useMapPins';
import { type Selection, selectOnePin } from './usePinSelection';
import { WaypointCard } from './WaypointCard';

interface SelectionCardProps {
  selection: Selection;
  pins: MapPins;
  position: Coordinates | null;
  onSelect: (selection: Selection | null) => void;
}

/** The card of one pin or the list of several; nothing once the selected pins are deleted. */
export function SelectionCard({ selection, pins, position, onSelect }: SelectionCardProps) {
  const { catchIds, waypointIds } = selection;
  const { data: catches } = useLiveQuery(['catchesByIds', catchIds], (database) =>
    listCatchesByIds(database, catchIds),
  );
  const waypoints = pins.waypoints.filter(({ id }) => waypointIds.includes(id));
  if (!catches) return null;

  const count = catches.length + waypoints.length;
  const cardProps = { position, onClose: () => onSelect(null) };
  if (count === 0) return null;
  if (count === 1 && catches.length === 1) return <CatchCard {...cardProps} record={catches[0]} />;
  if (count === 1)
    return <WaypointCard key={waypoints[0].id} {...cardProps} waypoint={waypoints[0]} />;
  return (
    <PinListCard
      {...cardProps}
      title={selection.title ?? `${count} pins at this spot`}
      catches={catches}
      waypoints={waypoints}
      onSelect={(kind, id) => onSelect(selectOnePin(kind, id))}
    />
  );
}
