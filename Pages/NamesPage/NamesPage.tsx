// The Names page.
import { SheetScreen } from '../Components/SheetScreen';

export function NamesPage() {
  return <SheetScreen title="" />;
}
