import type { ConnectRealtime, RealtimeListeners } from '@/lib/realtime/realtime';

/** A realtime connection whose server side the test plays, by calling the listeners. */
export function createTestRealtime() {
  const openConnections = new Set<RealtimeListeners>();

  const connectRealtime: ConnectRealtime = (_baseUrl, listeners) => {
    openConnections.add(listeners);
    return () => openConnections.delete(listeners);
  };

  function getListeners(): RealtimeListeners {
    const [listeners] = openConnections;
    if (!listeners) throw new Error('No realtime connection is open.');
    return listeners;
  }

  return { connectRealtime, getListeners, openConnections };
}
