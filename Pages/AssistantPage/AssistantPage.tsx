// The Assistant page.
import { SheetScreen } from '../Components/SheetScreen';

export function AssistantPage() {
  return <SheetScreen title="" />;
}
