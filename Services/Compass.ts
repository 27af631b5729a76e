// The magnetometer and the accelerometer, read together.
import type { CompassSample } from '../Rules/qibla/heading';
import type { Unsubscribe } from './types';

export const COMPASS_SAMPLE_INTERVAL_MS = 50;

export interface Compass {
  isAvailable(): Promise<boolean>;
  /** The sensors run until the returned function is called. */
  subscribeToSamples(listener: (sample: CompassSample) => void): Unsubscribe;
}
