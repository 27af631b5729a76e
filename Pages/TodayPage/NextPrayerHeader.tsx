// The NextPrayerHeader.
export function NextPrayerHeader() {
  return null;
}
