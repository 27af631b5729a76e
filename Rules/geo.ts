// Distances on a spherical Earth.
import type { Coordinates } from './prayer/types';
import { toRadians } from './radians';

const EARTH_MEAN_RADIUS_KM = 6371.0088;

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_MEAN_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
