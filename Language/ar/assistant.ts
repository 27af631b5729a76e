// Arabic text of the assistant screens.
import type { ArabicStrings } from '../arabicStrings';
import type { assistant as english } from '../en/assistant';

export const assistant: ArabicStrings<typeof english> = {};
