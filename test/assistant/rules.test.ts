// The question, source and answer formats that the app and the server share.
import {
  formatAnswer,
  formatAnswerForClipboard,
  parseAnswer,
  type AnswerBlock,
} from '../../Rules/assistant/answerBlocks';
import { groupExchanges, type ChatMessage } from '../../Rules/assistant/chat';
import { detectLanguage, findQuestionError } from '../../Rules/assistant/question';
import { createQuranSource, formatSource, parseSource } from '../../Rules/assistant/sources';

test.each([
  ['white space and direction marks', ' \n\u200F', 'emptyQuestion'],
  ['500 letters between spaces', ` ${'ص'.repeat(500)} `, null],
  ['500 emoji', '🕌'.repeat(500), null],
  ['501 letters', 'a'.repeat(501), 'questionTooLong'],
])('findQuestionError handles %s', (_name, question, expected) => {
  expect(findQuestionError(question)).toBe(expected);
});

test.each([
  ['What does الصمد mean?', 'en'],
  ['ما حكم Bitcoin', 'ar'],
  ['Prophet Muhammad ﷺ', 'en'],
  ['٢:٢٥٥', 'ar'],
  ['2:255', 'en'],
])('detectLanguage maps %s to %s', (text, expected) => {
  expect(detectLanguage(text)).toBe(expected);
});

test.each(['Quran 2:255', 'Quran 2:183-185', 'Bukhari 1933', 'Muslim 8'])('the source %s round-trips', (text) => {
  expect(formatSource(parseSource(text)!)).toBe(text);
});

test.each(['Tirmidhi 3507', 'Quran 2', ''])('parseSource rejects %j', (text) => {
  expect(parseSource(text)).toBeNull();
});

test('every block type round-trips through an answer', () => {
  const blocks: AnswerBlock[] = [
    { type: 'heading', text: 'Fasting' },
    { type: 'paragraph', text: 'A summary.' },
    { type: 'note', text: 'A note.' },
    { type: 'quotation', source: createQuranSource(112, 2), text: 'ٱللَّهُ ٱلصَّمَدُ', explanation: 'God [the] Absolute.' },
    { type: 'quotation', source: { collection: 'Bukhari', number: 1 }, text: 'إنما الأعمال بالنيات' },
  ];
  expect(parseAnswer(formatAnswer(blocks))).toEqual(blocks);
});

describe('formatAnswerForClipboard', () => {
  test('converts the font-specific marks of a verse', () => {
    expect(formatAnswerForClipboard('﴿د\u0657 ل\u06E1﴾ [Quran 2:2]')).toBe('﴿د\u064B ل\u0652﴾ [Quran 2:2]');
  });

  test('leaves the sukun of a hadith between two verses unchanged', () => {
    const answer = '﴿قل﴾ [Quran 112:1]\n\n«من\u0652» [Bukhari 1]\n\n﴿قل﴾ [Quran 113:1]';
    expect(formatAnswerForClipboard(answer)).toBe(answer);
  });
});

test('groupExchanges gives an answer only to the question just before it', () => {
  const messages = (['assistant', 'user', 'user', 'assistant'] as const).map((role, index): ChatMessage => ({
    id: String(index),
    role,
    text: '',
    sources: [],
    createdAt: 0,
  }));
  expect(groupExchanges(messages)).toEqual([{ question: messages[1] }, { question: messages[2], answer: messages[3] }]);
});
