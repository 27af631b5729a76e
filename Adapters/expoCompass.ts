// The Compass service on expo-sensors.
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { scaleVector, type Vector } from '../Rules/qibla/vector';
import { COMPASS_SAMPLE_INTERVAL_MS, type Compass } from '../Services/Compass';

export function createExpoCompass(): Compass {
  // A device that lies face up reports z = -1 g on iOS and z = +1 g on Android. The magnetometer's axes agree.
  const accelerationSign = Platform.OS === 'ios' ? -1 : 1;

  return {
    async isAvailable() {
      return (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync());
    },

    subscribeToSamples(listener) {
      let up: Vector | null = null;
      Accelerometer.setUpdateInterval(COMPASS_SAMPLE_INTERVAL_MS);
      Magnetometer.setUpdateInterval(COMPASS_SAMPLE_INTERVAL_MS);
      const accelerometerSubscription = Accelerometer.addListener((acceleration) => {
        up = scaleVector(acceleration, accelerationSign);
      });
      const magnetometerSubscription = Magnetometer.addListener((magneticField) => {
        if (up) listener({ magneticField, up });
      });
      return () => {
        accelerometerSubscription.remove();
        magnetometerSubscription.remove();
      };
    },
  };
}
