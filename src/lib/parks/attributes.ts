import type { Park } from '@/lib/api/parks';

export type ParkFeature = Park['features'][number];
export type ParkSurface = NonNullable<Park['surface']>;

export const PARK_FEATURES: readonly ParkFeature[] = [
  'bowl',
  'street',
  'vert',
  'pump_track',
  'mini_ramp',
  'rails',
  'stairs',
];

export const PARK_SURFACES: readonly ParkSurface[] = [
  'concrete',
  'wood',
  'asphalt',
  'metal',
  'mixed',
];
