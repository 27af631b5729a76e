// Arabic text of the names screens.
import type { ArabicStrings } from '../arabicStrings';
import type { names as english } from '../en/names';

export const names: ArabicStrings<typeof english> = {};
