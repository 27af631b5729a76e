// The Memorize page.
import { SheetScreen } from '../Components/SheetScreen';

export function MemorizePage() {
  return <SheetScreen title="" />;
}
