// The Device service on Expo's modules.
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import type { Device } from '../Services/Device';

export function createExpoDevice(): Device {
  return {
    getLanguage() {
      const languageCodes = getLocales().map((locale) => locale.languageCode);
      return languageCodes.find((code) => code === 'ar' || code === 'en') ?? 'en';
    },
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
    createUuid: () => randomUUID(),
    openSettings() {
      if (Platform.OS !== 'web') void Linking.openSettings();
    },
    keepScreenAwake() {
      const tag = randomUUID();
      // The system may refuse or drop the lock; the screen then dims as usual.
      const activation = activateKeepAwakeAsync(tag).catch(() => {});
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
