// The PrayerSettings page.
import { SheetScreen } from '../Components/SheetScreen';

export function PrayerSettingsPage() {
  return <SheetScreen title="" />;
}
