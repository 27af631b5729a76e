// The Reminders page.
import { SheetScreen } from '../Components/SheetScreen';

export function RemindersPage() {
  return <SheetScreen title="" />;
}
