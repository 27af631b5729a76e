// Arabic text of the alerts screens.
import type { ArabicStrings } from '../arabicStrings';
import type { alerts as english } from '../en/alerts';

export const alerts: ArabicStrings<typeof english> = {};
