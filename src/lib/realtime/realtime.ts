import type { Schemas } from '@/lib/api/types';

type RealtimeEvents = Schemas['RealtimeEvents'];

type RealtimeEventListeners = {
  [Name in keyof RealtimeEvents]: (payload: RealtimeEvents[Name]) => void;
};

export interface RealtimeListeners {
  events: RealtimeEventListeners;
  /** Called on every connection. Events sent while there was none are lost. */
  onConnect: () => void;
  /** The server closed the connection, which it does when the token is revoked. */
  onRevoked: () => void;
}

/** Opens a connection that reconnects by itself, and returns the function that closes it. */
export type ConnectRealtime = (baseUrl: string, listeners: RealtimeListeners) => () => void;
