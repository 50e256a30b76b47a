export interface NetworkMonitor {
  isConnected(): boolean;
  /** Calls `listener` when connectivity changes. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
