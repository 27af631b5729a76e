// Converts the bundled text for use outside the app, where the Hafs font is not available.

// The Hafs font gives these code points its own meanings. Any other font would draw different vowels.
const STANDARD_MARKS: Record<string, string> = {
  '\u0657': '\u064B', // Staggered fathatan, encoded as an inverted damma.
  '\u065E': '\u064C', // Staggered dammatan, encoded as a fatha with two dots.
  '\u0656': '\u064D', // Staggered kasratan, encoded as a subscript alef.
  '\u0652': '\u06DF', // The silent-letter sign, encoded as a sukun.
  '\u06E1': '\u0652', // Sukun, encoded as a dotless head of khah.
};
const FONT_SPECIFIC_MARKS = new RegExp(Object.keys(STANDARD_MARKS).join('|'), 'g');

export function toStandardEncoding(verseText: string): string {
  return verseText.replace(FONT_SPECIFIC_MARKS, (mark) => STANDARD_MARKS[mark] ?? mark);
}
