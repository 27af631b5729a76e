// The Compass service in a browser, which has no magnetometer.
import type { Compass } from '../Services/Compass';

export function createExpoCompass(): Compass {
  return {
    isAvailable: async () => false,
    subscribeToSamples: () => () => {},
  };
}
