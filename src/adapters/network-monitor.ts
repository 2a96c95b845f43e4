export interface NetworkMonitor {
  /** Reports that the phone lost, gained or switched its network. */
  subscribe: (onChange: () => void) => void;
}
