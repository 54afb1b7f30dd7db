import type { LocationError, Position } from '@/lib/device/location';
import { type Coordinates, getDistanceMeters } from '@/lib/geo/distance';
import { CHECK_IN_RADIUS_METERS, MAX_ACCURACY_METERS } from './limits';

type PositionProblem =
  { kind: 'tooFar'; distanceMeters: number } | { kind: 'imprecise'; accuracyMeters: number };

export type CheckInProblem =
  | PositionProblem
  | { kind: 'activeElsewhere'; parkName: string }
  | { kind: LocationError['code'] | 'parkClosed' | 'parkNotApproved' | 'failed' };

export type CheckInResult = CheckInProblem | { kind: 'checkedIn' };

/** Returns why `position` allows no check-in at `park`, or null if it allows one. */
export function checkPosition(position: Position, park: Coordinates): PositionProblem | null {
  // The distance from an imprecise position means nothing, so accuracy is checked first.
  if (position.accuracyMeters > MAX_ACCURACY_METERS) {
    return { kind: 'imprecise', accuracyMeters: position.accuracyMeters };
  }
  const distanceMeters = getDistanceMeters(position, park);
  return distanceMeters > CHECK_IN_RADIUS_METERS ? { kind: 'tooFar', distanceMeters } : null;
}
