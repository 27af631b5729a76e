// The device's clock.
import { getCalendars } from 'expo-localization';
import type { Clock } from '../Services/Clock';

export function createSystemClock(): Clock {
  return {
    getTime: () => Date.now(),
    // The operating system is asked because a JavaScript engine can cache the zone that it started in.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
