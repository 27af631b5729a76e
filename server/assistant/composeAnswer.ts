// Writes an answer from retrieved texts. Every quotation and source in any answer is inserted here.
import { formatAnswer, type AnswerBlock } from '../../Rules/assistant/answerBlocks';
import { formatSource } from '../../Rules/assistant/sources';
import type { Language, LocalizedText } from '../../Rules/preferences';
import type { AssistantAnswer } from '../../Services/RemoteAI';
import type { GuideTopic } from './guide/topic';
import { listTopicPassages, MAX_QUOTED_VERSE_COUNT, quotePassage, type Passage } from './passages';
import { listVerses } from './quranText';
import { listPassages, type Retrieval } from './retrieval';

// Further related verses are listed as sources only.
const MAX_QUOTED_RELATED_COUNT = 3;

const LABELS = {
  noSource: { en: 'No source found — consult a scholar.', ar: 'لم يُعثر على مصدر — استشر أهل العلم.' },
  namedVerses: { en: 'The text you asked about', ar: 'النص الذي سألت عنه' },
  shortened: { en: 'Only the first verses are shown.', ar: 'هذه الآيات الأولى فقط.' },
  relatedVerses: { en: 'Related texts, not a ruling', ar: 'نصوص ذات صلة، وليست فتوى' },
  approximate: {
    en: 'The nearest topic found. It may not cover your exact question.',
    ar: 'هذا أقرب موضوع وُجد، وقد لا يطابق سؤالك تمامًا.',
  },
  summary: { en: 'A model-written summary of the texts below.', ar: 'ملخّص كتبه نموذج آلي للنصوص التالية.' },
  modelAnswer: { en: 'A model-written answer based on the texts below.', ar: 'جواب كتبه نموذج آلي من النصوص التالية.' },
  schoolsDiffer: {
    en: 'The schools of law differ on this, so no verdict is given here.',
    ar: 'في المسألة خلاف بين المذاهب، ولا ترجيح هنا.',
  },
} satisfies Record<string, LocalizedText>;

function createNote(label: keyof typeof LABELS, language: Language): AnswerBlock {
  return { type: 'note', text: LABELS[label][language] };
}

function composeNamedVerses({ namedVerses, language }: Retrieval): AnswerBlock[] {
  if (namedVerses.length === 0) return [];
  const blocks = namedVerses.flatMap((range) => [
    ...quotePassage(range, language, true),
    ...(listVerses(range).length > MAX_QUOTED_VERSE_COUNT ? [createNote('shortened', language)] : []),
  ]);
  return [{ type: 'heading', text: LABELS.namedVerses[language] }, ...blocks];
}

function composeTopic(topic: GuideTopic, { namedVerses, isApproximate, language }: Retrieval): AnswerBlock[] {
  const quotedSources = namedVerses.map(formatSource);
  const passages = listTopicPassages(topic).filter((passage) => !quotedSources.includes(formatSource(passage)));
  return [
    { type: 'heading', text: topic.title[language] },
    ...(isApproximate ? [createNote('approximate', language)] : []),
    { type: 'paragraph', text: topic.summary[language] },
    ...(topic.schoolsDiffer ? [createNote('schoolsDiffer', language)] : []),
    createNote('summary', language),
    ...passages.flatMap((passage) => quotePassage(passage, language, false)),
  ];
}

function composeRelatedVerses({ relatedVerses, language }: Retrieval): AnswerBlock[] {
  if (relatedVerses.length === 0) return [];
  return [
    { type: 'heading', text: LABELS.relatedVerses[language] },
    ...relatedVerses.slice(0, MAX_QUOTED_RELATED_COUNT).flatMap((verse) => quotePassage(verse, language, false)),
  ];
}

export function composeNoSourceAnswer(language: Language): AssistantAnswer {
  return { answer: LABELS.noSource[language], sources: [] };
}

export function composeRetrievedAnswer(retrieval: Retrieval): AssistantAnswer {
  const blocks = [
    ...composeNamedVerses(retrieval),
    ...retrieval.topics.flatMap((topic) => composeTopic(topic, retrieval)),
    ...composeRelatedVerses(retrieval),
  ];
  return { answer: formatAnswer(blocks), sources: listPassages(retrieval).map(formatSource) };
}

/** `text` is a model's validated reply, and `passages` are those that it selected. */
export function composeModelAnswer(
  text: string,
  passages: Passage[],
  { topics, language }: Retrieval,
): AssistantAnswer {
  const blocks: AnswerBlock[] = [
    { type: 'paragraph', text },
    ...(topics.some((topic) => topic.schoolsDiffer) ? [createNote('schoolsDiffer', language)] : []),
    createNote('modelAnswer', language),
    ...passages.flatMap((passage) => quotePassage(passage, language, false)),
  ];
  return { answer: formatAnswer(blocks), sources: passages.map(formatSource) };
}
