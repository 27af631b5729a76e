// Parses coordinates typed into the city search, for locations that are not in the city list.
import { parseDecimal } from '../digits';
import type { Coordinates } from '../prayer/types';

/** Parses "latitude, longitude" in decimal degrees. Returns null for other text or for values out of range. */
export function parseCoordinates(input: string): Coordinates | null {
  const [lat = null, lng = null, ...extraValues] = input
    .trim()
    .split(/[\s,،;]+/)
    .map(parseDecimal);
  if (lat === null || lng === null || extraValues.length > 0) {
    return null;
  }
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
