// The Onboarding page.
import { SheetScreen } from '../Components/SheetScreen';

export function OnboardingPage() {
  return <SheetScreen title="" />;
}
