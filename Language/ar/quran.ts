// Arabic text of the quran screens.
import type { ArabicStrings } from '../arabicStrings';
import type { quran as english } from '../en/quran';

export const quran: ArabicStrings<typeof english> = {};
