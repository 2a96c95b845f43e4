export interface NetworkMonitor {
  /** Reports that the phone lost, gained or switched its network. Returns a function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
}
