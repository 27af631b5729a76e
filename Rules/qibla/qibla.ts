// The great-circle bearing and distance from a location to the Kaaba, on a sphere.
import { Coordinates as AdhanCoordinates, Qibla as calculateBearing } from 'adhan';
import { calculateDistanceKm } from '../geo';
import type { Coordinates, Location } from '../prayer/types';

export const KAABA: Coordinates = { lat: 21.4225, lng: 39.8262 };

/** A position is accurate to about 100 m, so a bearing from closer than this can point anywhere. */
const KAABA_RADIUS_KM = 0.15;
const MECCA_RADIUS_KM = 20;

export interface Qibla {
  /** Degrees clockwise from true north. */
  bearing: number;
  distanceKm: number;
}

/**
 * - `atKaaba`: there is no bearing.
 * - `meccaCity`: the location is Mecca's city center, whose bearing is wrong for most of the city.
 * - `nearKaaba`: the bearing is right, but only close to the saved position.
 */
export type KaabaProximity = 'atKaaba' | 'meccaCity' | 'nearKaaba' | 'distant';

export function calculateQibla(coordinates: Coordinates): Qibla {
  return {
    bearing: calculateBearing(new AdhanCoordinates(coordinates.lat, coordinates.lng)),
    distanceKm: calculateDistanceKm(coordinates, KAABA),
  };
}

export function getKaabaProximity(distanceKm: number, source: Location['source']): KaabaProximity {
  if (distanceKm <= KAABA_RADIUS_KM) return 'atKaaba';
  if (distanceKm > MECCA_RADIUS_KM) return 'distant';
  return source === 'manual' ? 'meccaCity' : 'nearKaaba';
}
