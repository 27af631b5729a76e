// The Name page.
import { SheetScreen } from '../Components/SheetScreen';

export function NamePage() {
  return <SheetScreen title="" />;
}
