export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Position {
  lat: number;
  lng: number;
  accuracyMeters: number;
}

export const POSITION_TIMEOUT_MS = 15_000;

export class LocationError extends Error {
  readonly code: 'timeout' | 'denied' | 'unavailable';

  constructor(code: LocationError['code'], options?: ErrorOptions) {
    super(`Could not read the position: ${code}.`, options);
    this.name = 'LocationError';
    this.code = code;
  }
}

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** A fresh, precise fix, as a check-in needs. Throws `LocationError`. */
  getCurrentPosition(): Promise<Position>;
  /** A quick fix that may be a minute old, for sorting by distance. Throws `LocationError`. */
  getRecentPosition(): Promise<Position>;
}
