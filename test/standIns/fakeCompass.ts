// A Compass that repeats one settable sample at the sensors' rate.
import type { CompassSample } from '../../Rules/qibla/heading';
import { COMPASS_SAMPLE_INTERVAL_MS, type Compass } from '../../Services/Compass';
import { simulateCompassSample } from './simulateCompassSample';

export interface FakeCompass extends Compass {
  setAvailable(isAvailable: boolean): void;
  setSample(sample: CompassSample): void;
  getSubscriberCount(): number;
}

export function createFakeCompass(): FakeCompass {
  const timers = new Set<ReturnType<typeof setInterval>>();
  let hasSensors = true;
  let currentSample = simulateCompassSample({ heading: 0 }, { declination: 0, inclination: 45, strength: 46 });

  return {
    isAvailable: async () => hasSensors,
    subscribeToSamples(listener) {
      const timer = setInterval(() => listener(currentSample), COMPASS_SAMPLE_INTERVAL_MS);
      timers.add(timer);
      return () => {
        clearInterval(timer);
        timers.delete(timer);
      };
    },
    setAvailable(isAvailable) {
      hasSensors = isAvailable;
    },
    setSample(sample) {
      currentSample = sample;
    },
    getSubscriberCount: () => timers.size,
  };
}
