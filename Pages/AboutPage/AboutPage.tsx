// The About page.
import { SheetScreen } from '../Components/SheetScreen';

export function AboutPage() {
  return <SheetScreen title="" />;
}
