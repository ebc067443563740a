export interface NetworkMonitor {
  /** Calls `listener` when connectivity changes, and returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
