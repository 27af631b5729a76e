// Arabic text of the onboarding screens.
import type { ArabicStrings } from '../arabicStrings';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: ArabicStrings<typeof english> = {};
