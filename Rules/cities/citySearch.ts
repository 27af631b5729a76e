// Finds cities by name, ranked by the quality of the match times the population.
import { normalizeSearchText } from '../arabic';
import type { City } from './city';

export const MAX_CITY_RESULTS = 10;

/** The factors applied to the population, for a match in a display name and in an alias. */
interface MatchWeights {
  name: number;
  alias: number;
}

const EXACT_WEIGHTS: MatchWeights = { name: 100, alias: 1 };
const PREFIX_WEIGHTS: MatchWeights = { name: 1, alias: 0.02 };
const WORD_PREFIX_WEIGHTS: MatchWeights = { name: 0.1, alias: 0.001 };

// Search keys have the form "| name | name |#| alias | alias |", so that each kind of match is one substring test.
const ALIAS_SEPARATOR = '#';
const LEADING_ARTICLE = /^(ال|(al|el|ad|an|ar|as|ash|at|az) )/;

/** Encodes a city's display `names` and its other `aliases` for `searchCities`. */
export function buildSearchKeys(names: string[], aliases: string[]): string {
  const nameKeys = new Set(
    names.map(normalizeSearchText).flatMap((key) => [key, key.replace(LEADING_ARTICLE, ''), key.replaceAll(' ', '')]),
  );
  const aliasKeys = new Set(aliases.map(normalizeSearchText).filter((key) => !nameKeys.has(key)));
  const joinKeys = (keys: Set<string>) => `|${[...keys].map((key) => ` ${key} |`).join('')}`;
  return joinKeys(nameKeys) + ALIAS_SEPARATOR + joinKeys(aliasKeys);
}

/**
 * `cities` is sorted by descending population. `query` is the start of a city's name, optionally followed by its country
 * or state: "london canada", "paris tx".
 */
export function searchCities(cities: City[], query: string): City[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  // A query of several words is ranked once for each split into name and region, so narrow the list first.
  const firstWordPattern = ` ${words[0]} `;
  const candidates = words.length > 1 ? cities.filter((city) => city.searchKeys.includes(firstWordPattern)) : cities;

  for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount -= 1) {
    const name = words.slice(0, nameWordCount).join(' ');
    const results = rankCities(candidates, name, words.slice(nameWordCount));
    if (results.length > 0) {
      return results;
    }
  }
  return [];
}

function rankCities(candidates: City[], name: string, regionWords: string[]): City[] {
  const isInRegion = createRegionMatcher(regionWords);
  // No city is searched for by a one-letter name, so the scan for one letter can end after the largest cities.
  const maxWeight = name.length === 1 ? PREFIX_WEIGHTS.name : EXACT_WEIGHTS.name;
  const topResults: { city: City; score: number }[] = [];
  let minScore = 0;

  for (const city of candidates) {
    if (maxWeight * city.population <= minScore) {
      break;
    }
    const score = city.searchKeys.includes(name) ? getMatchWeight(city.searchKeys, name) * city.population : 0;
    if (score > minScore && isInRegion(city)) {
      topResults.push({ city, score });
      topResults.sort((first, second) => second.score - first.score);
      topResults.splice(MAX_CITY_RESULTS);
      minScore = topResults[MAX_CITY_RESULTS - 1]?.score ?? 0;
    }
  }
  return topResults.map(({ city }) => city);
}

/** Returns the weight of the best kind of match for `name` in `searchKeys`, or 0 if there is none. */
function getMatchWeight(searchKeys: string, name: string): number {
  const getWeight = (pattern: string, weights: MatchWeights) => {
    const offset = searchKeys.indexOf(pattern);
    if (offset < 0) {
      return 0;
    }
    return offset < searchKeys.indexOf(ALIAS_SEPARATOR) ? weights.name : weights.alias;
  };
  const wordWeight = getWeight(` ${name}`, WORD_PREFIX_WEIGHTS);
  if (wordWeight === 0) {
    return 0;
  }
  return Math.max(wordWeight, getWeight(`| ${name}`, PREFIX_WEIGHTS), getWeight(`| ${name} |`, EXACT_WEIGHTS));
}

const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE',
  GB: 'UK England Scotland Wales Britain بريطانيا',
  SA: 'KSA',
  TR: 'Turkey',
  US: 'USA America أمريكا',
};

/** The returned function tests whether each of `regionWords` starts a word of a city's country or state. */
function createRegionMatcher(regionWords: string[]): (city: City) => boolean {
  const resultsByRegionCode = new Map<string, boolean>();
  return ({ countryCode, countryName, stateCode }) => {
    const regionCode = `${stateCode} ${countryCode}`;
    let isMatch = resultsByRegionCode.get(regionCode);
    if (isMatch === undefined) {
      const regionNames = `${regionCode} ${countryName.en} ${countryName.ar} ${COUNTRY_ALIASES[countryCode] ?? ''}`;
      const regionKey = ` ${normalizeSearchText(regionNames)}`;
      isMatch = regionWords.every((word) => regionKey.includes(` ${word}`));
      resultsByRegionCode.set(regionCode, isMatch);
    }
    return isMatch;
  };
}
