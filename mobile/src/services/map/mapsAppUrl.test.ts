import { Platform } from 'react-native';

import { getMapsAppUrl } from './mapsAppUrl';

test('a name stays one value in the link to the maps app', () => {
  const label = 'Reed%20%28N%29%20%26q%3D%231';

  expect(getMapsAppUrl({ lat: 32.7712, lon: -1e-6 }, 'Reed (N) &q=#1')).toBe(
    Platform.select({
      ios: `https://maps.apple.com/?ll=32.771200,-0.000001&q=${label}`,
      android: `geo:32.771200,-0.000001?q=32.771200,-0.000001(${label})`,
    }),
  );
});
