// The Earth's magnetic field at a location, from the World Magnetic Model 2025 (valid until 2030).
import { magneticField } from 'magvar';
import type { Coordinates } from '../prayer/types';

export interface GeomagneticField {
  /** Degrees from true north to magnetic north; east is positive. */
  declination: number;
  /** Degrees below the horizontal plane. */
  inclination: number;
  /** Microtesla. */
  strength: number;
  /** False near the magnetic poles, where the horizontal component is too weak for a compass. */
  isCompassUsable: boolean;
}

const NANOTESLA_PER_MICROTESLA = 1000;
/** The boundary of the model's "blackout zone". */
const MIN_HORIZONTAL_NANOTESLA = 2000;

export function calculateGeomagneticField({ lat, lng }: Coordinates, timestamp: number): GeomagneticField {
  const field = magneticField(lat, lng, 0, new Date(timestamp));
  return {
    declination: field.declination,
    inclination: field.inclination,
    strength: field.f / NANOTESLA_PER_MICROTESLA,
    isCompassUsable: field.h >= MIN_HORIZONTAL_NANOTESLA,
  };
}
