// Conversion between Western and Arabic-Indic digits, and parsing of numbers as users type them.
const ARABIC_INDIC_ZERO = 0x0660;
const EXTENDED_ARABIC_INDIC_ZERO = 0x06f0;

/** Replaces Arabic-Indic (٠-٩) and extended Arabic-Indic (۰-۹) digits in `text` with 0-9. */
export function toWesternDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, (digit) => String(digit.charCodeAt(0) - EXTENDED_ARABIC_INDIC_ZERO));
}

export function toArabicDigits(text: string): string {
  return text.replace(/\d/g, (digit) => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)));
}

/** Parses a signed decimal in either digit set. Returns null if `input` is anything else. */
export function parseDecimal(input: string): number | null {
  const text = toWesternDigits(input)
    .replace(/[\u061C\u200E\u200F]/g, '')
    .replace('−', '-')
    .replace('٫', '.')
    .trim();
  return /^[+-]?\d+(\.\d+)?$/.test(text) ? Number(text) : null;
}

/** Parses a signed integer, with or without thousands separators. Returns null if `input` is anything else. */
export function parseInteger(input: string): number | null {
  const text = toWesternDigits(input).replace(/(\d)[,٬](?=\d{3}(\D|$))/g, '$1');
  // "1.000" is one in some locales and a thousand in others.
  return /[.٫]/.test(text) ? null : parseDecimal(text);
}
