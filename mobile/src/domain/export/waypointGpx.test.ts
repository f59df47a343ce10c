import { readWaypointFile } from '../../../tests/support/importFiles';
import { formatGpxWaypoint, GPX_END, GPX_START } from './waypointGpx';

const WAYPOINT = {
  id: '1',
  name: 'Rock & <reef>',
  note: 'Ebb "only"\n]]> 🎣',
  lat: 32.7712,
  lon: -79.8946,
  createdAt: Date.parse('2023-08-20T19:18:07Z'),
};

it('is imported again as the same waypoint', async () => {
  const { waypoints } = await readWaypointFile(GPX_START + formatGpxWaypoint(WAYPOINT) + GPX_END);
  expect(waypoints).toEqual([{ ...WAYPOINT, id: expect.any(String) }]);
});

it('leaves out the characters that XML forbids', () => {
  expect(formatGpxWaypoint({ ...WAYPOINT, name: 'A\x1bB' })).toContain('<name>AB</name>');
});

it('writes a tiny angle without an exponent', () => {
  expect(formatGpxWaypoint({ ...WAYPOINT, lon: 1e-7 })).toContain('lon="0.000000100"');
});
