export interface NetworkMonitor {
  /** Calls `listener` whenever the device joins or leaves a network. Returns an unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
