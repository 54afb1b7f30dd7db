import { Platform } from 'react-native';
import type { Coordinates } from '@/lib/geo/distance';

export const LINK_PREFIX = 'rollcall://';

export function getParkUrl(parkId: string): string {
  return `${LINK_PREFIX}parks/${parkId}`;
}

export function getRiderUrl(handle: string): string {
  return `${LINK_PREFIX}riders/${handle}`;
}

/** A URL that opens the route to `destination` in the platform's maps app. */
export function getDirectionsUrl({ lat, lng }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
