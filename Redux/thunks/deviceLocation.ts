// Requests the device's position and reverse-geocodes it with the bundled cities.
import { loadCities } from '../../Content/Cities/cities';
import { reverseGeocodeCoordinates } from '../../Rules/cities/nearestCity';
import { SECOND_MS } from '../../Rules/dates';
import type { Coordinates, Location } from '../../Rules/prayer/types';
import type { Locator } from '../../Services/Locator';
import type { AppThunk } from '../types';

export const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

export type LocationFailure = 'denied' | 'noFix';
export type DeviceLocationResult = { ok: true; location: Location } | { ok: false; failure: LocationFailure };

/** Never rejects, and does not change the store: the caller decides whether the result is still needed. */
export function findDeviceLocation(): AppThunk<Promise<DeviceLocationResult>> {
  return async (_dispatch, _getState, { services: { locator, clock } }) => {
    try {
      if ((await locator.requestPermission()) !== 'granted') return { ok: false, failure: 'denied' };
      const [position, cities] = await Promise.all([getPositionWithTimeout(locator), loadCities()]);
      const description = reverseGeocodeCoordinates(cities, position, clock.getTimeZone());
      return { ok: true, location: { ...position, ...description, source: 'gps', updatedAt: clock.getTime() } };
    } catch {
      return { ok: false, failure: 'noFix' };
    }
  };
}

function getPositionWithTimeout(locator: Locator): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No fix in ${POSITION_TIMEOUT_MS} ms.`)), POSITION_TIMEOUT_MS);
    locator
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
