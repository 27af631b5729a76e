// Arabic text of the qibla screens.
import type { ArabicStrings } from '../arabicStrings';
import type { qibla as english } from '../en/qibla';

export const qibla: ArabicStrings<typeof english> = {};
