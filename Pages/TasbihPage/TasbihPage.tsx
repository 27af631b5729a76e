// The Tasbih page.
import { SheetScreen } from '../Components/SheetScreen';

export function TasbihPage() {
  return <SheetScreen title="" />;
}
