// The AlertsSection.
export function AlertsSection() {
  return null;
}
