// Arabic text of the adhkar screens.
import type { ArabicStrings } from '../arabicStrings';
import type { adhkar as english } from '../en/adhkar';

export const adhkar: ArabicStrings<typeof english> = {};
