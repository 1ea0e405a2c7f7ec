export interface ConnectivityService {
  /** Reports the current state and then each change. Returns a function that unsubscribes. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}
