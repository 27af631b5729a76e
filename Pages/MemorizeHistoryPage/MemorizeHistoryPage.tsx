// The MemorizeHistory page.
import { SheetScreen } from '../Components/SheetScreen';

export function MemorizeHistoryPage() {
  return <SheetScreen title="" />;
}
