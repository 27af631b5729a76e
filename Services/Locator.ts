// The device's position, read once on request.
import type { Coordinates } from '../Rules/prayer/types';
import type { PermissionStatus } from './types';

export interface Locator {
  /** Shows the system prompt if the user has not yet answered it. */
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects if location services are off. Has no timeout: it stays pending until the device has a fix. */
  getPosition(): Promise<Coordinates>;
}
