// Finds the guide topic for a hadith that a question names by number, such as "Bukhari 1933".
import type { GuideTopic } from '../guide/topic';
import { splitWords } from '../text/words';

// These match normalized text. "Muslim" is also a common word, so its number must end the question.
const MENTIONS = {
  Bukhari: /(?:bukhari|بخاري) (?:(?:hadith|number|no|حديث|رقم) )*(\d+)/,
  Muslim: /(?:muslim|مسلم) (?:(?:hadith|number|no|حديث|رقم) )*(\d+)(?: say| mean| about)?$/,
};

export function findTopicOfMentionedHadith(question: string, topics: GuideTopic[]): GuideTopic | undefined {
  const text = splitWords(question).join(' ');
  const numbers = {
    Bukhari: Number(MENTIONS.Bukhari.exec(text)?.[1]),
    Muslim: Number(MENTIONS.Muslim.exec(text)?.[1]),
  };
  return topics.find((topic) => topic.hadith.some(({ collection, number }) => numbers[collection] === number));
}
