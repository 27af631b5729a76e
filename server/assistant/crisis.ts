// Recognizes a question about ending one's life. It always maps to the guide's topic, which says where to get help.
import { splitWords } from './text/words';

export const CRISIS_TOPIC_ID = 'despair-of-life';

// These match normalized text.
const CRISIS_PHRASES = [
  /suicid|self harm|\b(kill|harm)(ing)? (my ?self|oneself)|\b(end|ending|take|taking) my (own )?life/,
  /\b(want to|wanna) (die\b(?! as| a muslim)|hurt my ?self)/,
  /[اين]نتحا?ر|[اب](قتل|وذي|موت) (نفسي|حالي)|انهي حياتي|(اريد|عايزه?|عاوزه?|ابغي|ابي|بدي|اتمني) (ان )?(اموت|الموت)/,
];

export function isCrisisQuestion(question: string): boolean {
  const text = splitWords(question).join(' ');
  return CRISIS_PHRASES.some((phrase) => phrase.test(text));
}
