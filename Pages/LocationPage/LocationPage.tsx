// The Location page.
import { SheetScreen } from '../Components/SheetScreen';

export function LocationPage() {
  return <SheetScreen title="" />;
}
