// The user's choices for prayer alerts and adhkar reminders, and their defaults.
import type { Collection } from '../adhkar/collections';
import type { Prayer } from '../prayer/types';
import type { AlertSound } from './scheduledAlert';

export interface PrayerAlert {
  enabled: boolean;
  sound: AlertSound;
}

export interface Reminder {
  enabled: boolean;
  /** HH:mm on the device's clock. Applies unless `isAfterPrayer` is set and there is a location. */
  time: string;
  isAfterPrayer: boolean;
}

export interface AlertSettings {
  prayerAlerts: Record<Prayer, PrayerAlert>;
  reminders: Record<Collection, Reminder>;
}

/** The prayer that each collection's reminder can follow. */
export const REMINDER_PRAYERS = { morning: 'fajr', evening: 'asr', sleep: 'isha' } as const satisfies Record<
  Collection,
  Prayer
>;

/** Leaves time for the prayer itself. */
export const AFTER_PRAYER_DELAY_MINUTES = 30;

const DEFAULT_PRAYER_ALERT: PrayerAlert = { enabled: true, sound: 'adhan' };

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  prayerAlerts: {
    fajr: DEFAULT_PRAYER_ALERT,
    dhuhr: DEFAULT_PRAYER_ALERT,
    asr: DEFAULT_PRAYER_ALERT,
    maghrib: DEFAULT_PRAYER_ALERT,
    isha: DEFAULT_PRAYER_ALERT,
  },
  reminders: {
    morning: { enabled: false, time: '06:30', isAfterPrayer: false },
    evening: { enabled: false, time: '17:00', isAfterPrayer: false },
    sleep: { enabled: false, time: '22:00', isAfterPrayer: false },
  },
};
