// Reduces sensor samples to a smoothed true heading, the turn toward the Qibla, and a calibration warning.
import { getAngleDifference } from './angles';
import type { GeomagneticField } from './geomagneticField';
import { calculateMagneticHeading, calculateTilt, type CompassSample } from './heading';
import { getMagnitude } from './vector';

/** The weight of a new sample. At 20 samples a second, a turn is 95% complete after about half a second. */
const SMOOTHING_FACTOR = 0.25;
/** Hysteresis: the gap between the two thresholds prevents jitter from repeating the vibration. */
const FACING_ENTRY_DEGREES = 2;
const FACING_EXIT_DEGREES = 5;
const MAX_TILT_DEGREES = 65;
/** Two seconds of samples. */
const STRENGTH_WINDOW_SIZE = 40;
/** Both limits are fractions of the model's field strength. */
const MAX_STRENGTH_ERROR = 0.3;
const MAX_STRENGTH_RANGE = 0.2;

/** `unconfirmed` is `facing` according to a disturbed sensor, which can point anywhere. */
export type CompassGuidance = 'turnLeft' | 'turnRight' | 'facing' | 'unconfirmed' | 'holdFlat' | 'noHeading';

export interface CompassReading {
  /** Degrees from true north, continuous across north (359, 360, 361) for animation. Null before a usable sample. */
  heading: number | null;
  /** The shortest rotation to the Qibla; positive is to the right. */
  turnDegrees: number;
  guidance: CompassGuidance;
  needsCalibration: boolean;
  /** Microtesla, oldest first. */
  recentStrengths: number[];
}

export const INITIAL_COMPASS_READING: CompassReading = {
  heading: null,
  turnDegrees: 0,
  guidance: 'noHeading',
  needsCalibration: false,
  recentStrengths: [],
};

/** The sensor reports no accuracy. A calibrated one reads the model's strength in every orientation. */
function isFieldDisturbed(strengths: number[], expectedStrength: number): boolean {
  const minRatio = Math.min(...strengths) / expectedStrength;
  const maxRatio = Math.max(...strengths) / expectedStrength;
  const isImplausible = minRatio < 1 - MAX_STRENGTH_ERROR || maxRatio > 1 + MAX_STRENGTH_ERROR;
  const isUnsteady = maxRatio - minRatio > MAX_STRENGTH_RANGE;
  return isImplausible || isUnsteady;
}

function smoothHeading(previousHeading: number | null, measuredHeading: number): number {
  if (previousHeading === null) return measuredHeading;
  return previousHeading + SMOOTHING_FACTOR * getAngleDifference(previousHeading, measuredHeading);
}

function getGuidance(
  turnDegrees: number,
  needsCalibration: boolean,
  previousGuidance: CompassGuidance,
): CompassGuidance {
  const toleranceDegrees = previousGuidance === 'facing' ? FACING_EXIT_DEGREES : FACING_ENTRY_DEGREES;
  if (Math.abs(turnDegrees) <= toleranceDegrees) return needsCalibration ? 'unconfirmed' : 'facing';
  return turnDegrees > 0 ? 'turnRight' : 'turnLeft';
}

export function applyCompassSample(
  previous: CompassReading,
  sample: CompassSample,
  field: GeomagneticField,
  qiblaBearing: number,
): CompassReading {
  const recentStrengths = [...previous.recentStrengths, getMagnitude(sample.magneticField)].slice(
    -STRENGTH_WINDOW_SIZE,
  );
  const reading = { ...previous, recentStrengths, needsCalibration: isFieldDisturbed(recentStrengths, field.strength) };

  if (calculateTilt(sample) > MAX_TILT_DEGREES) return { ...reading, guidance: 'holdFlat' };
  const magneticHeading = calculateMagneticHeading(sample);
  if (magneticHeading === null) return { ...reading, guidance: 'noHeading' };

  const heading = smoothHeading(previous.heading, magneticHeading + field.declination);
  const turnDegrees = getAngleDifference(heading, qiblaBearing);
  const guidance = getGuidance(turnDegrees, reading.needsCalibration, previous.guidance);
  return { ...reading, heading, turnDegrees, guidance };
}
