// The plain-text layout of an answer: the server writes it from blocks, and the app parses it back to draw them.
import { toStandardEncoding } from '../quran/standardEncoding';
import { formatSource, parseSource, type Source } from './sources';

export interface Quotation {
  type: 'quotation';
  /** One verse, or the hadith that `text` is an excerpt of. */
  source: Source;
  text: string;
  /** The translation or tafsir of a verse. */
  explanation?: string;
}

export type AnswerBlock = { type: 'heading' | 'paragraph' | 'note'; text: string } | Quotation;

const BLOCK_SEPARATOR = '\n\n';
const HEADING_PREFIX = '# ';
const NOTE_PREFIX = '* ';
const QUOTATION = /^[﴿«](.+)[﴾»] \[(.+)\](?:\n(.+))?$/;
const QUOTED_VERSES = /﴿[^﴾]*﴾/g;

function formatQuotation({ source, text, explanation }: Quotation): string {
  const quotedText = source.collection === 'Quran' ? `﴿${text}﴾` : `«${text}»`;
  return `${quotedText} [${formatSource(source)}]${explanation ? `\n${explanation}` : ''}`;
}

function formatBlock(block: AnswerBlock): string {
  switch (block.type) {
    case 'heading':
      return HEADING_PREFIX + block.text;
    case 'note':
      return NOTE_PREFIX + block.text;
    case 'paragraph':
      return block.text;
    case 'quotation':
      return formatQuotation(block);
  }
}

function parseBlock(blockText: string): AnswerBlock {
  if (blockText.startsWith(HEADING_PREFIX)) return { type: 'heading', text: blockText.slice(HEADING_PREFIX.length) };
  if (blockText.startsWith(NOTE_PREFIX)) return { type: 'note', text: blockText.slice(NOTE_PREFIX.length) };
  const [, text, sourceText = '', explanation] = QUOTATION.exec(blockText) ?? [];
  const source = parseSource(sourceText);
  return text && source ? { type: 'quotation', source, text, explanation } : { type: 'paragraph', text: blockText };
}

export function formatAnswer(blocks: AnswerBlock[]): string {
  return blocks.map(formatBlock).join(BLOCK_SEPARATOR);
}

export function parseAnswer(answer: string): AnswerBlock[] {
  return answer.split(BLOCK_SEPARATOR).map(parseBlock);
}

/** Converts only the quoted verses from the Hafs font's encoding. The rest of `answer` is already standard Unicode. */
export function formatAnswerForClipboard(answer: string): string {
  return answer.replace(QUOTED_VERSES, (verseText) => toStandardEncoding(verseText));
}
