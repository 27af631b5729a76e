// Whether the app is in the foreground.
import type { Unsubscribe } from './types';

export interface Lifecycle {
  /** Calls `listener` with the current state, then on each change. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
