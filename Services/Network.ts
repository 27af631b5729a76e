// Whether the device has a connection, as the operating system reports it. No request is made.
import type { Unsubscribe } from './types';

export interface Network {
  /** Calls `listener` with the current state, then on each change. */
  watchConnection(listener: (isOnline: boolean) => void): Unsubscribe;
}
