export interface NetworkService {
  /** Reports each change of connectivity. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
