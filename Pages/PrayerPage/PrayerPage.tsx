// The Prayer page.
import { SheetScreen } from '../Components/SheetScreen';

export function PrayerPage() {
  return <SheetScreen title="" />;
}
