// The Adhkar page.
import { SheetScreen } from '../Components/SheetScreen';

export function AdhkarPage() {
  return <SheetScreen title="" />;
}
