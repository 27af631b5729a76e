// The Reader page.
import { SheetScreen } from '../Components/SheetScreen';

export function ReaderPage() {
  return <SheetScreen title="" />;
}
