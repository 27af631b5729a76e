// Arabic text of the prayer screens.
import type { ArabicStrings } from '../arabicStrings';
import type { prayer as english } from '../en/prayer';

export const prayer: ArabicStrings<typeof english> = {};
