import { Platform } from 'react-native';

import type { Coordinates } from '@/domain/geo/geo';

/** A parenthesis would end the label of a geo: URI, and encodeURIComponent leaves it as it is. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/**
 * A link that shows a named pin in the phone's maps app. It asks for no route, because road
 * directions to a spot on the water fail. On Android any installed chart app can take the link.
 */
export function getMapsAppUrl({ lat, lon }: Coordinates, label: string): string {
  const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return Platform.OS === 'android'
    ? `geo:${position}?q=${position}(${encodeLabel(label)})`
    : `https://maps.apple.com/?ll=${position}&q=${encodeLabel(label)}`;
}
