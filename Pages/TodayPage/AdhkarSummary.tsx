// The AdhkarSummary.
export function AdhkarSummary() {
  return null;
}
