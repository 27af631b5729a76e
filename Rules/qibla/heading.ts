// The tilt-compensated magnetic heading of the device.
import { toDegrees } from '../radians';
import { normalizeAngle } from './angles';
import { getCrossProduct, getMagnitude, scaleVector, type Vector } from './vector';

export interface CompassSample {
  /** Microtesla. */
  magneticField: Vector;
  /** Points away from the ground, in g: (0, 0, 1) for a device that lies face up. */
  up: Vector;
}

/** Microtesla. A smaller horizontal component along the top edge gives no direction. */
const MIN_PROJECTED_FIELD = 0.1;

/**
 * Returns the direction of the device's top edge in degrees clockwise from magnetic north, or null if `sample`
 * defines none: free fall, a vertical top edge, or the zero field that iOS reports before calibration.
 */
export function calculateMagneticHeading({ magneticField, up }: CompassSample): number | null {
  const unitUp = scaleVector(up, 1 / getMagnitude(up));
  const east = getCrossProduct(magneticField, unitUp);
  const north = getCrossProduct(unitUp, east);
  const hasDirection = Math.hypot(east.y, north.y) >= MIN_PROJECTED_FIELD;
  return hasDirection ? normalizeAngle(toDegrees(Math.atan2(east.y, north.y))) : null;
}

/** Returns the angle between the screen and the horizontal plane in degrees: 0 face up, 180 face down. */
export function calculateTilt({ up }: CompassSample): number {
  return toDegrees(Math.atan2(Math.hypot(up.x, up.y), up.z));
}
