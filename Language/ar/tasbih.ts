// Arabic text of the tasbih screens.
import type { ArabicStrings } from '../arabicStrings';
import type { tasbih as english } from '../en/tasbih';

export const tasbih: ArabicStrings<typeof english> = {};
