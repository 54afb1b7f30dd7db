import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { subscribeToResume } from '@/lib/connection';
import { useDependencies } from '@/lib/dependencies';
import { LocationError } from '@/lib/device/location';
import { triggerHaptic } from '@/lib/haptics';
import { selectActiveSession } from '@/lib/offline/outboxSelectors';
import { type CheckInResult, checkPosition } from '@/lib/sessions/checkIn';
import { getEndTime } from '@/lib/sessions/time';
import type { CheckInPark } from './useCheckInPark';
import { useOutbox } from './useOutbox';

interface AttemptOptions {
  /** False on a return to the app, where Android's prompt would reopen after each refusal. */
  canPrompt?: boolean;
  endsActiveSession?: boolean;
}

/** The results that the rider resolves in the system's settings. */
const SETTINGS_RESULT_KINDS = ['denied', 'unavailable', 'imprecise'];

function parseError(error: Error): CheckInResult {
  return { kind: error instanceof LocationError ? error.code : 'failed' };
}

/** Attempts a check-in at `park` on mount. `result` is undefined while an attempt runs. */
export function useCheckIn(park: CheckInPark) {
  const { location } = useDependencies();
  const outbox = useOutbox();
  const isMountedRef = useRef(false);

  async function checkIn(options: AttemptOptions): Promise<CheckInResult> {
    if (park.status !== 'approved') {
      return { kind: park.status === 'closed' ? 'parkClosed' : 'parkNotApproved' };
    }
    const activeSession = selectActiveSession(await outbox.readState());
    if (activeSession?.park.id === park.id) return { kind: 'checkedIn' };

    if (options.canPrompt ?? true) await location.requestPermission();
    const position = await location.getCurrentPosition();
    // A fix can take 15 s, and closing the screen meanwhile cancels the check-in.
    if (!isMountedRef.current) return { kind: 'failed' };
    const problem = checkPosition(position, park);
    if (problem) return problem;

    if (activeSession) {
      if (!options.endsActiveSession) {
        return { kind: 'activeElsewhere', parkName: activeSession.park.name };
      }
      await outbox.endSession(activeSession.id, getEndTime(activeSession));
    }
    const { id, name, features, timeZone, coverPhotoId } = park;
    const isStarted = await outbox.startSession({
      id: randomUUID(),
      park: { id, name, features, timeZone, coverPhotoId },
      startedAt: new Date().toISOString(),
      position,
    });
    // A session from another device may have been adopted while the position was read.
    if (!isStarted) return checkIn({ canPrompt: false });
    triggerHaptic('success');
    return { kind: 'checkedIn' };
  }

  const { mutate: attempt, data, error } = useMutation({ mutationFn: checkIn });
  const result = error ? parseError(error) : data;

  useEffect(() => {
    isMountedRef.current = true;
    attempt({});
    return () => {
      isMountedRef.current = false;
    };
  }, [attempt]);

  const isAwaitingSettings = SETTINGS_RESULT_KINDS.includes(result?.kind ?? '');
  useEffect(() => {
    if (isAwaitingSettings) return subscribeToResume(() => attempt({ canPrompt: false }));
  }, [isAwaitingSettings, attempt]);

  return { result, attempt };
}
