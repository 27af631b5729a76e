// The DhikrSession page.
import { SheetScreen } from '../Components/SheetScreen';

export function DhikrSessionPage() {
  return <SheetScreen title="" />;
}
