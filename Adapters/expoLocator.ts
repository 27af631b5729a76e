// The Locator service on expo-location.
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Locator } from '../Services/Locator';

// Balanced accuracy (100 m) works indoors. Without maximumAge, browsers return a cached position of any age.
const POSITION_OPTIONS = { accuracy: Accuracy.Balanced, maximumAge: 0 };

export function createExpoLocator(): Locator {
  return {
    async requestPermission() {
      const { status } = await requestForegroundPermissionsAsync();
      return status;
    },
    async getPosition() {
      const { coords } = await getCurrentPositionAsync(POSITION_OPTIONS);
      return { lat: coords.latitude, lng: coords.longitude };
    },
  };
}
