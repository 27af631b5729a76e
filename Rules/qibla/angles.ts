// Arithmetic on compass angles, in degrees clockwise.

/** Returns the equivalent angle in [0, 360). */
export function normalizeAngle(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDegrees` to `targetDegrees`, in [-180, 180). Positive is clockwise. */
export function getAngleDifference(fromDegrees: number, targetDegrees: number): number {
  return normalizeAngle(targetDegrees - fromDegrees + 180) - 180;
}
