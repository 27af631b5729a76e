// Computes what ideal sensors read for a given device orientation and geomagnetic field.
import type { GeomagneticField } from '../../Rules/qibla/geomagneticField';
import type { CompassSample } from '../../Rules/qibla/heading';
import type { Vector } from '../../Rules/qibla/vector';
import { toRadians } from '../../Rules/radians';

/** Degrees. */
export interface DeviceOrientation {
  /** Direction of the top edge, clockwise from true north. */
  heading: number;
  /** Positive raises the top edge. */
  pitch?: number;
  /** Positive lowers the right edge. */
  roll?: number;
}

type SimulatedField = Omit<GeomagneticField, 'isCompassUsable'>;

/** Returns the coordinates of a fixed point after its two axes rotate counterclockwise by `degrees`. */
function rotateAxes(first: number, second: number, degrees: number): [number, number] {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return [first * cosine + second * sine, second * cosine - first * sine];
}

/** Converts `worldVector` (x east, y north, z up) to the device's frame. */
function toDeviceFrame(worldVector: Vector, { heading, pitch = 0, roll = 0 }: DeviceOrientation): Vector {
  let { x, y, z } = worldVector;
  [x, y] = rotateAxes(x, y, -heading);
  [y, z] = rotateAxes(y, z, pitch);
  [z, x] = rotateAxes(z, x, roll);
  return { x, y, z };
}

export function simulateCompassSample(orientation: DeviceOrientation, field: SimulatedField): CompassSample {
  const horizontalStrength = field.strength * Math.cos(toRadians(field.inclination));
  const worldField = {
    x: horizontalStrength * Math.sin(toRadians(field.declination)),
    y: horizontalStrength * Math.cos(toRadians(field.declination)),
    z: -field.strength * Math.sin(toRadians(field.inclination)),
  };
  return {
    magneticField: toDeviceFrame(worldField, orientation),
    up: toDeviceFrame({ x: 0, y: 0, z: 1 }, orientation),
  };
}
