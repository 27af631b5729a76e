// The PrayerAdjustments page.
import { SheetScreen } from '../Components/SheetScreen';

export function PrayerAdjustmentsPage() {
  return <SheetScreen title="" />;
}
