// Finds cities by name, ranked by the quality of the match times the population.
import { normalizeSearchText } from '../arabic';
import type { City } from './city';

export const MAX_CITY_RESULTS = 8;

/** A substring of the search keys, and the factors applied to the population when it is in a name or in an alias. */
interface MatchKind {
  pattern: string;
  nameWeight: number;
  aliasWeight: number;
}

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
  const firstWordPattern = `${words[0]} `;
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
  const matchKinds = getMatchKinds(name);
  const maxWeight = Math.max(...matchKinds.map((kind) => kind.nameWeight));
  const topResults: { city: City; score: number }[] = [];
  let minScore = 0;

  for (const city of candidates) {
    if (maxWeight * city.population <= minScore) {
      break;
    }
    const score = city.searchKeys.includes(name) ? getMatchWeight(city.searchKeys, matchKinds) * city.population : 0;
    if (score > minScore && isInRegion(city)) {
      topResults.push({ city, score });
      topResults.sort((first, second) => second.score - first.score);
      topResults.splice(MAX_CITY_RESULTS);
      minScore = topResults[MAX_CITY_RESULTS - 1]?.score ?? 0;
    }
  }
  return topResults.map(({ city }) => city);
}

/** Returns the kinds of match from weakest to strongest: start of a word, start of a name, whole name. */
function getMatchKinds(name: string): MatchKind[] {
  const prefixKinds = [
    { pattern: ` ${name}`, nameWeight: 0.1, aliasWeight: 0.001 },
    { pattern: `| ${name}`, nameWeight: 1, aliasWeight: 0.02 },
  ];
  const exactKind = { pattern: `| ${name} |`, nameWeight: 100, aliasWeight: 1 };
  // One letter is never a whole name, which lets its scan end after the largest cities.
  return name.length === 1 ? prefixKinds : [...prefixKinds, exactKind];
}

/** Returns the highest weight among the matches in `searchKeys`, or 0 if there is none. */
function getMatchWeight(searchKeys: string, matchKinds: MatchKind[]): number {
  let weight = 0;
  for (const { pattern, nameWeight, aliasWeight } of matchKinds) {
    const offset = searchKeys.indexOf(pattern);
    // Each pattern contains the previous one, so the rest cannot match either.
    if (offset < 0) {
      break;
    }
    weight = Math.max(weight, offset < searchKeys.indexOf(ALIAS_SEPARATOR) ? nameWeight : aliasWeight);
  }
  return weight;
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
