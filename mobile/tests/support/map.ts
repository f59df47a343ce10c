import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCatch } from '@/database/catchWrites';
import { getOwnerDatabase } from '@/database/database';
import { createWaypoint } from '@/database/waypoints';
import type { CatchFields } from '@/domain/catch/catch';
import type { WaypointFields } from '@/domain/map/waypoint';
import type { MapSurfaceProps } from '@/services/map/mapSurface';

import { createCatchFields } from './catchFields';
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from './createTestServices';
import { openTab, renderApp } from './renderApp';

interface MapOptions extends TestServiceOptions {
  catches?: Partial<CatchFields>[];
  waypoints?: WaypointFields[];
  /** Runs before the app is rendered. */
  arrange?: (services: TestServices) => unknown;
}

/** A map adapter that draws nothing; tests read its props. */
function StubMap() {
  return null;
}

/** The props of the map in front. */
export function getSurface(): MapSurfaceProps {
  return screen.UNSAFE_getAllByType(StubMap).at(-1)!.props as MapSurfaceProps;
}

/** Jest has no layout, so this reports a size to the map in front. */
export function layOutMap(): void {
  fireEvent(screen.getAllByTestId('map').at(-1)!, 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}

export async function showMapTab(): Promise<void> {
  await openTab('Map');
  await screen.findByTestId('map');
  layOutMap();
}

export async function openMap({
  catches = [],
  waypoints = [],
  arrange,
  ...options
}: MapOptions = {}) {
  const services = { ...createTestServices(options), Map: StubMap as never };
  const database = await getOwnerDatabase(services.openDatabase, 'guest');
  const context = { ...services, database };
  for (const fields of catches) await createCatch(context, createCatchFields(fields));
  for (const fields of waypoints) await createWaypoint(context, fields);
  await arrange?.(services);
  await renderApp({ services });
  await showMapTab();
  await waitFor(() => {
    const { shapes, tileLayer } = getSurface();
    expect(shapes.length > 1 || !tileLayer.isOffline).toBe(true);
  });
  return { services, database, context };
}

export function getPinLabels(): string[] {
  return getSurface().markers.map((marker) => marker.label);
}

export function pressPin(label: string): void {
  const marker = getSurface().markers.find((candidate) => candidate.label === label);
  if (!marker) throw new Error(`No marker has label "${label}"; found ${getPinLabels()}.`);
  act(() => marker.onPress?.());
}
