// The Storage page.
import { SheetScreen } from '../Components/SheetScreen';

export function StoragePage() {
  return <SheetScreen title="" />;
}
