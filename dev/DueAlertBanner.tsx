// The DueAlertBanner.
export function DueAlertBanner() {
  return null;
}
