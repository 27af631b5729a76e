// Arabic text of the recitation screens.
import type { ArabicStrings } from '../arabicStrings';
import type { recitation as english } from '../en/recitation';

export const recitation: ArabicStrings<typeof english> = {};
