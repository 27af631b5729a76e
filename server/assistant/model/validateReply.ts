// Accepts a model's reply only if it is plain prose about the candidate passages, with no quotation or citation.
import { z } from 'zod';
import { stripArabicMarks } from '../../../Rules/arabic';
import { formatSource } from '../../../Rules/assistant/sources';
import type { Language } from '../../../Rules/preferences';
import { listTopicPassages, type Passage } from '../passages';
import type { Retrieval } from '../retrieval';
import { createTermSet, getMatchStrength, getSubjectWeight, measureCoverage } from '../search/termMatching';
import { findMentionedVerses } from '../search/verseMentions';
import type { Analyzer } from '../text/analyzer';
import { splitWords } from '../text/words';
import { MAX_ANSWER_LENGTH, type CandidatePassage } from './prompt';

export interface ValidReply {
  text: string;
  /** Empty if the model found that no passage answers the question. */
  passages: Passage[];
}

const replySchema = z.object({ ids: z.array(z.string()), answer: z.string().max(MAX_ANSWER_LENGTH) });

const PASSAGE_LABELS = /\s*[[(]P\d+(?:\s*[,،]\s*P\d+)*[\])]/g;

// An allowlist: letters of the answer's language and sentence punctuation. It excludes digits, colons, brackets and
// quotation marks. An apostrophe passes only after a letter, where it cannot open a quotation.
const PLAIN_PROSE: Record<Language, RegExp> = {
  ar: /^[\u0621-\u064A][\u0621-\u064A ﷺ،؛؟.,!-]*$/,
  en: /^\p{Script=Latin}(?:[\p{Script=Latin} ﷺ.,;?!—–-]|(?<=\p{L})['’])*$/u,
};

// These match normalized text: names of sources and scholars, then formulas that introduce a quotation.
const ATTRIBUTIONS = [
  /\b(bukhari|sahih|sunan|musnad|muwatta|tirmidhi|nasai|bayhaqi|tabarani|albani|nawawi|shaykh|sheikh|surah?|surat|chapter)\b/,
  /\b(ibn|abu|ahmad|maliki?|shafii?|hanafi|hanbali|narrated|narrates|(in|by|to|imam) muslim(?! \w))/,
  /\b(verses?|ayah|hadith) (number|one|two|three|four|five|six|seven|eight|nine|ten)/,
  /\b(allah|god|lord|prophet|messenger|muhammad|quran|verse|hadith|he) (\w+ ){0,5}(said|says|stated|states|reads)\b/,
  /بخاري|صحيح مسلم|عند مسلم|ترمذي|النسايي|بيهقي|طبراني|الباني|النووي|الموطا|مسند|سوره|متفق عليه|رواه|اخرجه/,
  /ابن (ماجه|تيميه|القيم|باز|عثيمين|كثير|حجر|حبان)|اب[وي] (داود|حنيفه|هريره)|الشافعي|الامام (مالك|احمد|مسلم)/,
  /(قال|يقول|قوله|لقول) (الله|تعالي|سبحانه|عز|ربنا|النبي|الرسول|رسول|صلي|عليه)|في الحديث/,
];

const MIN_SENTENCE_COVERAGE = 0.5;

function hasQuotationOrCitation(text: string, language: Language): boolean {
  const normalizedText = splitWords(text).join(' ');
  return (
    !PLAIN_PROSE[language].test(stripArabicMarks(text)) ||
    ATTRIBUTIONS.some((attribution) => attribution.test(normalizedText)) ||
    findMentionedVerses(text).length > 0
  );
}

/** Requires `evidence` to cover each sentence of `text`, which rejects an unmarked quotation from training data. */
function isSupportedByEvidence(text: string, evidence: string[], analyzeText: Analyzer['analyzeText']): boolean {
  const evidenceTerms = createTermSet(evidence.flatMap(analyzeText));
  return text
    .split(/[.;?!؛؟]/)
    .map(analyzeText)
    .filter((terms) => terms.length > 0)
    .every(
      (terms) =>
        measureCoverage(terms, getSubjectWeight, (term) => getMatchStrength(term, evidenceTerms)) >=
        MIN_SENTENCE_COVERAGE,
    );
}

function parseReply(content: string): z.infer<typeof replySchema> | null {
  try {
    return replySchema.parse(JSON.parse(content));
  } catch {
    return null;
  }
}

/** Returns null if the reply must be discarded. Ids that are not in `candidatePassages` are dropped. */
export function validateReply(
  content: string,
  candidatePassages: CandidatePassage[],
  { language, topics }: Retrieval,
  analyzeText: Analyzer['analyzeText'],
): ValidReply | null {
  const reply = parseReply(content);
  if (!reply) return null;
  if (reply.ids.length === 0) return { text: '', passages: [] };

  const selectedPassages = candidatePassages.filter(({ id }) => reply.ids.includes(id));
  const text = reply.answer.replace(PASSAGE_LABELS, '').replace(/\s+/g, ' ').trim();
  if (selectedPassages.length === 0 || hasQuotationOrCitation(text, language)) return null;

  const selectedSources = selectedPassages.map(({ passage }) => formatSource(passage));
  const summaries = topics
    .filter((topic) => listTopicPassages(topic).some((passage) => selectedSources.includes(formatSource(passage))))
    .map((topic) => topic.summary[language]);
  const evidence = [...selectedPassages.map((selected) => selected.text), ...summaries];
  return isSupportedByEvidence(text, evidence, analyzeText)
    ? { text, passages: selectedPassages.map(({ passage }) => passage) }
    : null;
}
