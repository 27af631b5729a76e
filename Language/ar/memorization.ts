// Arabic text of the memorization screens.
import type { ArabicStrings } from '../arabicStrings';
import type { memorization as english } from '../en/memorization';

export const memorization: ArabicStrings<typeof english> = {};
