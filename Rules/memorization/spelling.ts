// Reduces a word to its letters, and lists the spellings under which a correctly recited word can be transcribed.
import { normalizeArabic } from '../arabic';
import { applyRewrites, type Rewrite } from '../rewrites';

// Marks that stand for a letter. Stripping them would turn كِتَٰب into كتب, which is another word.
const LETTER_MARK_REWRITES: Rewrite[] = [
  [/(لل[\u064E\u0651]*)\u0670(?=ه)/g, '$1'], // اللّٰه
  [/و\u0670(?=[ةا])/g, 'ا'], // الصلوٰة
  [/ى\u0670(?=.*[ء-ي])/g, 'ا'], // أدرىٰك
  [/ى\u0670/g, 'ى'], // علىٰ
  [/\u0670/g, 'ا'], // any other dagger alef
  [/\u06E7/g, 'ي'], // small high yeh
  [/ى?[\u064B-\u0652]*[\u0654\u0655]/g, 'ء'], // combining hamza
];

// Persian and Urdu code points for Arabic letters, which a multilingual model can emit.
const CODE_POINT_REWRITES: Rewrite[] = [
  [/[یے]/g, 'ي'],
  [/ک/g, 'ك'],
  [/[ہھە]/g, 'ه'],
  [/ۃ/g, 'ة'],
];

// Letters whose written form varies between writers.
const LETTER_FORM_REWRITES: Rewrite[] = [
  [/([يتن])ؤ(?!و)/g, '$1و'], // keeps يؤتون apart from يأتون
  [/[ءؤئ]/g, 'ا'], // يقرءون, يقرؤون, يقرأون
  [/ى(?=.)/g, 'ي'], // شىء
];

// Each rewrite adds a spelling with the same pronunciation. They apply to the expected word only, and in this order.
const SPELLING_VARIANTS: Rewrite[] = [
  [/اوات/, 'وات'], // السموات
  [/(.)وو/, '$1و'], // داود; an initial و is the conjunction
  [/(.)ي[يى]/, '$1ي'], // يحي
  [/^(و?[يه])اا/, '$1ا'], // يأيها, هأنتم
  [/وا$/, 'و'], // جاءو
  [/(..)و$/, '$1وا'], // يتلوا
];

// Final letters that writers interchange. ه does not lead to ت, nor ا to ي: جعله and جعلت, or إنا and إني, differ.
const FINAL_LETTER_VARIANTS: Record<string, string[]> = {
  ة: ['ه', 'ت'],
  ه: ['ة'],
  ت: ['ة'],
  ى: ['ي', 'ا'],
  ي: ['ى'],
  ا: ['ى'],
};

// إلى and إلا differ in their final letter alone, and are different words.
const ILA_OR_ILLA = /^[وف]?ال[اى]$/;

/** Returns the Arabic letters of `word`, with dagger alefs written out and hamza seats unified. */
export function toComparisonKey(word: string): string {
  const spelledOut = applyRewrites(applyRewrites(word.normalize('NFKC'), CODE_POINT_REWRITES), LETTER_MARK_REWRITES);
  const letters = normalizeArabic(spelledOut).replace(/[^ء-ي]/g, '');
  return applyRewrites(letters, LETTER_FORM_REWRITES);
}

function listFinalLetterVariants(key: string): string[] {
  const variants = (FINAL_LETTER_VARIANTS[key.slice(-1)] ?? []).map((letter) => key.slice(0, -1) + letter);
  return ILA_OR_ILLA.test(key) ? variants.filter((variant) => !ILA_OR_ILLA.test(variant)) : variants;
}

/** Returns the comparison keys of `writtenForms`, which spell one word, and of their orthographic variants. */
export function listAcceptedKeys(writtenForms: string[]): string[] {
  const keys = [...new Set(writtenForms.map(toComparisonKey))];
  for (const [pattern, replacement] of SPELLING_VARIANTS) {
    keys.push(...keys.filter((key) => pattern.test(key)).map((key) => key.replace(pattern, replacement)));
  }
  return [...new Set([...keys, ...keys.flatMap(listFinalLetterVariants)])];
}
