// The LocationSection.
export function LocationSection() {
  return null;
}
