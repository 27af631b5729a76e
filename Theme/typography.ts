// The type scale: Amiri for titles and all Arabic, Hafs for verses, the system font for English body text.
import { Platform, type TextStyle } from 'react-native';
import type { Language } from '../Rules/preferences';
import { FONT_FAMILY } from './fonts';

interface VariantDefinition {
  /** Amiri's Arabic is small for its point size, so Arabic sizes are larger. */
  size: Record<Language, number>;
  /** Whether English is set in Amiri too. */
  isSerif?: boolean;
  isBold?: boolean;
  /** Line height of Arabic as a multiple of the font size. Fully vowelled text needs more than interface text. */
  arabicLineHeight?: number;
}

const VARIANTS = {
  display: { size: { en: 50, ar: 50 }, isSerif: true, isBold: true },
  title: { size: { en: 24, ar: 24 }, isSerif: true, isBold: true },
  heading: { size: { en: 19, ar: 20 }, isSerif: true, isBold: true },
  label: { size: { en: 17, ar: 17 }, isSerif: true },
  body: { size: { en: 16, ar: 18 } },
  caption: { size: { en: 14, ar: 16 } },
  dhikr: { size: { en: 27, ar: 27 }, isSerif: true, arabicLineHeight: 2.1 },
  verse: { size: { en: 27, ar: 27 }, arabicLineHeight: 2.05 },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof VARIANTS;

// Amiri's own ascent plus descent. Phones clip glyphs in a shorter line.
const ARABIC_LINE_HEIGHT = 1.76;
const ENGLISH_LINE_HEIGHT = 1.42;

interface TypeOptions {
  isBold?: boolean;
  size?: number;
  scale?: number;
}

/** iOS shortens a line from the top only, which raises its text. Android and browsers shorten both sides equally. */
function getAmiriOffsetStyle(fontSize: number, lineHeightRatio: number): TextStyle {
  const missingHeight = fontSize * (ARABIC_LINE_HEIGHT - lineHeightRatio);
  return Platform.OS === 'ios' && missingHeight > 0 ? { top: Math.round(missingHeight / 2) } : {};
}

export function getTypeStyle(variant: TextVariant, script: Language, options: TypeOptions = {}): TextStyle {
  const definition: VariantDefinition = VARIANTS[variant];
  const isBold = options.isBold ?? definition.isBold ?? false;
  const fontSize = (options.size ?? definition.size[script]) * (options.scale ?? 1);
  const lineHeightRatio = script === 'ar' ? (definition.arabicLineHeight ?? ARABIC_LINE_HEIGHT) : ENGLISH_LINE_HEIGHT;
  const metrics = { fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) };

  if (variant === 'verse') return { ...metrics, fontFamily: FONT_FAMILY.verse };
  if (script === 'ar' || definition.isSerif) {
    const fontFamily = isBold ? FONT_FAMILY.bold : FONT_FAMILY.regular;
    return { ...metrics, ...getAmiriOffsetStyle(fontSize, lineHeightRatio), fontFamily };
  }
  return { ...metrics, fontWeight: isBold ? '700' : '400' };
}
