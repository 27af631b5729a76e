// File sizes in the interface language.
import type { Locale } from '../../Language/locale';

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatByteCount(byteCount: number, { t }: Locale): string {
  const megabytes = Math.ceil(byteCount / 100_000) / 10;
  return megabytes < 1000
    ? t('recitation.megabytes', { size: megabytes })
    : t('recitation.gigabytes', { size: Math.round(megabytes / 100) / 10 });
}
