// Reverse-geocodes coordinates offline, to the name, country and time zone of a bundled city.
import { calculateDistanceKm } from '../geo';
import type { Coordinates, Location } from '../prayer/types';
import type { City } from './city';

interface CityDistance {
  city: City;
  distanceKm: number;
}

// A city is nearby if it is at most this much farther than the closest one.
const NEARBY_MARGIN_KM = 100;
// Beyond this distance, the closest city is no evidence of the time zone.
const REMOTE_DISTANCE_KM = 500;
// Added to every distance, so that the centre of a small suburb does not outweigh the city around it.
const DISTANCE_OFFSET_KM = 4;

/** `deviceTimeZone` is null when the device is not known to be at `coordinates`. */
export function reverseGeocodeCoordinates(
  cities: City[],
  coordinates: Coordinates,
  deviceTimeZone: string | null,
): Pick<Location, 'name' | 'countryCode' | 'timeZone'> {
  const cityDistances = cities.map((city) => ({ city, distanceKm: calculateDistanceKm(coordinates, city) }));
  const minDistanceKm = cityDistances.reduce((min, { distanceKm }) => Math.min(min, distanceKm), Infinity);
  const nearbyCities = cityDistances
    .filter(({ distanceKm }) => distanceKm <= minDistanceKm + NEARBY_MARGIN_KM)
    .sort((first, second) => getWeightedDistance(first) - getWeightedDistance(second))
    .map(({ city }) => city);
  const [nearestCity] = nearbyCities;
  if (!nearestCity) {
    throw new RangeError(`No city is near lat=${coordinates.lat}, lng=${coordinates.lng}.`);
  }

  // Near a border, the device's zone shows which side the user is on.
  const { countryCode, timeZone } = nearbyCities.find((city) => city.timeZone === deviceTimeZone) ?? nearestCity;
  const isRemote = minDistanceKm > REMOTE_DISTANCE_KM;
  return { name: nearestCity.name, countryCode, timeZone: isRemote ? (deviceTimeZone ?? timeZone) : timeZone };
}

function getWeightedDistance({ city, distanceKm }: CityDistance): number {
  return (distanceKm + DISTANCE_OFFSET_KM) / Math.cbrt(city.population);
}
