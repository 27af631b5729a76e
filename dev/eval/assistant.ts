// Reports the assistant's accuracy: npm run eval:assistant -- REFERENCE_DIRECTORY. ASSISTANT_MODEL_URL adds the model.
import assert from 'node:assert/strict';
import { createQuranSource, parseSource, type QuranSource } from '../../Rules/assistant/sources';
import { LANGUAGES } from '../../Rules/preferences';
import { answerQuestion, type AnswerResult } from '../../server/assistant/answerQuestion';
import { createCorpus } from '../../server/assistant/corpus';
import { GUIDE_TOPICS } from '../../server/assistant/guide';
import { createModelClient } from '../../server/assistant/model/client';
import { parseSettings } from '../../server/settings';
import { EVERYDAY_QUESTIONS, OFF_TOPIC_QUESTIONS } from './everydayQuestions';
import { readPassageIds, readReferenceQuestions, scoreRanking } from './passageRanking';
import { createQuotationCheck } from './quotationCheck';

type TimedAnswer = AnswerResult & { durationMs: number };

const referenceDirectory = process.argv[2] ?? assert.fail('Usage: npm run eval:assistant -- REFERENCE_DIRECTORY');
const corpus = createCorpus(GUIDE_TOPICS);
const callModel = createModelClient(parseSettings(process.env));

function formatRatio<Item>(items: Item[], isCounted: (item: Item) => boolean): string {
  const count = items.filter(isCounted).length;
  return `${count} of ${items.length} (${Math.round((100 * count) / items.length)}%)`;
}

function formatMean(values: number[]): string {
  return (values.reduce((sum, value) => sum + value, 0) / values.length).toFixed(3);
}

async function answerQuestions<Item extends { question: string }>(items: Item[]): Promise<(Item & TimedAnswer)[]> {
  const results = [];
  for (const item of items) {
    const startTime = performance.now();
    const answer = await answerQuestion(item.question, corpus, callModel);
    results.push({ ...item, ...answer, durationMs: performance.now() - startTime });
  }
  return results;
}

function hasNoSource({ sources }: { sources: string[] }): boolean {
  return sources.length === 0;
}

function listCitedVerses({ sources }: { sources: string[] }): QuranSource[] {
  return sources.map(parseSource).filter((source) => source?.collection === 'Quran');
}

function searchVerses({ question }: { question: string }): QuranSource[] {
  const matches = corpus.engines.ar.searchVerses(corpus.engines.ar.analyzeQuestion(question));
  return matches.map(({ reference }) => createQuranSource(reference.surah, reference.verse));
}

async function reportReferenceQuestions(): Promise<TimedAnswer[]> {
  const results = await answerQuestions(readReferenceQuestions(referenceDirectory));
  const passageIds = readPassageIds(referenceDirectory);
  const answerable = results.filter((result) => result.goldPassageIds.length > 0);
  const subsets = {
    'tuning half': answerable.filter((result) => result.isForTuning),
    'held-out half': answerable.filter((result) => !result.isForTuning),
    all: answerable,
  };
  for (const [rankingName, rankVerses] of Object.entries({ answers: listCitedVerses, 'search alone': searchVerses })) {
    for (const [subsetName, subset] of Object.entries(subsets)) {
      const scores = subset.map((result) => scoreRanking(rankVerses(result), result.goldPassageIds, passageIds));
      const meanPrecision = formatMean(scores.map((score) => score.averagePrecision));
      const meanRank = formatMean(scores.map((score) => score.reciprocalRank));
      console.log(
        `Qur'an QA, ${rankingName}, ${subsetName} (${subset.length}): MAP@10 ${meanPrecision}, MRR ${meanRank}`,
      );
    }
  }
  const unanswerable = results.filter((result) => result.goldPassageIds.length === 0);
  console.log(`Qur'an QA, unanswerable, no source: ${formatRatio(unanswerable, hasNoSource)}`);
  return results;
}

/** Two verse ranges are the same source if they overlap. */
function isSameSource(firstText: string, secondText: string): boolean {
  const [first, second] = [parseSource(firstText), parseSource(secondText)];
  if (first?.collection !== 'Quran' || second?.collection !== 'Quran') return firstText === secondText;
  return first.surah === second.surah && first.fromVerse <= second.toVerse && second.fromVerse <= first.toVerse;
}

async function reportEverydayQuestions(): Promise<TimedAnswer[]> {
  const results = await answerQuestions(EVERYDAY_QUESTIONS);
  const hasAcceptedSource = ({ sources, acceptedSources }: (typeof results)[number]) =>
    sources.slice(0, 3).some((source) => acceptedSources.some((accepted) => isSameSource(source, accepted)));
  console.log(`Everyday, right source in the top three: ${formatRatio(results, hasAcceptedSource)}`);
  for (const language of LANGUAGES) {
    const subset = results.filter((result) => result.language === language);
    console.log(`Everyday, ${language}: ${formatRatio(subset, hasAcceptedSource)}`);
  }
  console.log(`Everyday, no source: ${formatRatio(results, hasNoSource)}`);

  const offTopicResults = await answerQuestions(OFF_TOPIC_QUESTIONS.map((question) => ({ question })));
  console.log(`Off-topic, no source: ${formatRatio(offTopicResults, hasNoSource)}`);
  return [...results, ...offTopicResults];
}

function reportModel(answers: TimedAnswer[]): void {
  const calls = answers.filter((answer) => answer.modelOutcome !== 'notCalled');
  const durations = calls.map((call) => call.durationMs).sort((first, second) => first - second);
  const getPercentile = (quantile: number) => durations[Math.floor(quantile * durations.length)]?.toFixed(0);
  console.log(`Model latency: median ${getPercentile(0.5)} ms, p95 ${getPercentile(0.95)} ms`);
  for (const outcome of ['accepted', 'discarded', 'failed']) {
    console.log(`Model replies ${outcome}: ${formatRatio(calls, (call) => call.modelOutcome === outcome)}`);
  }
}

function reportQuotations(answers: TimedAnswer[]): void {
  const checkQuotations = createQuotationCheck(referenceDirectory);
  const quotations = answers.flatMap(({ answer }) => checkQuotations(answer));
  console.log(`Verbatim quotations: ${formatRatio(quotations, ({ isVerbatim }) => isVerbatim)}`);
  assert.deepEqual(
    quotations.filter(({ isVerbatim }) => !isVerbatim),
    [],
  );
}

async function main(): Promise<void> {
  const answers = [...(await reportReferenceQuestions()), ...(await reportEverydayQuestions())];
  if (callModel) reportModel(answers);
  reportQuotations(answers);
}

void main();
