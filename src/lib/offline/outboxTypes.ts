import type { ErrorParams } from '@/lib/api/ApiError';
import type { SessionDetails, SessionPark } from '@/lib/api/sessions';
import type { Position } from '@/lib/device/location';

/** The error with which the server rejected an item. */
export interface Refusal {
  code: string;
  params: ErrorParams;
}

/** A session that is running on this device, or whose last change the server has not received. */
export interface OutboxSession {
  id: string;
  park: SessionPark;
  startedAt: string;
  /** Null once the server has accepted the check-in. */
  position: Position | null;
  /** `expired`: it reached the maximum duration, or the server no longer has it as active. */
  status: 'active' | 'ended' | 'expired' | 'discarded';
  endedAt: string | null;
  /** The draft while the session is active. */
  details: SessionDetails;
  /** Null until the server has accepted the check-in. */
  visitNumber: number | null;
  refusal: Refusal | null;
}

export interface LocalPhoto {
  id: string;
  uri: string;
}

export interface PhotoTarget {
  parkId: string;
  sessionId?: string | null;
}

export interface OutboxPhoto extends LocalPhoto, Required<PhotoTarget> {
  /** The rider deleted it, and the server must too. */
  isDiscarded: boolean;
  refusal: Refusal | null;
}

/** One rider's items, oldest first. */
export interface OutboxState {
  sessions: OutboxSession[];
  photos: OutboxPhoto[];
}
