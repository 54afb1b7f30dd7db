/** The server enforces each of these too. */
export const CHECK_IN_RADIUS_METERS = 300;
export const MAX_ACCURACY_METERS = 300;
export const MAX_SESSION_DURATION_MS = 6 * 60 * 60 * 1000;
export const MAX_NOTES_LENGTH = 500;
export const MAX_PHOTO_COUNT = 5;
export const MAX_TRICK_COUNT = 20;
export const MAX_TRICK_LENGTH = 40;

export function getAutoCloseTimeMs({ startedAt }: { startedAt: string }): number {
  return Date.parse(startedAt) + MAX_SESSION_DURATION_MS;
}
