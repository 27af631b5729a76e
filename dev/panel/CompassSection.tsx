// The CompassSection.
export function CompassSection() {
  return null;
}
