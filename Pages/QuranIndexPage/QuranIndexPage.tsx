// The QuranIndex page.
import { SheetScreen } from '../Components/SheetScreen';

export function QuranIndexPage() {
  return <SheetScreen title="" />;
}
