// A city of the bundled list, and its conversion to a location.
import type { Coordinates, Location } from '../prayer/types';
import type { LocalizedText } from '../preferences';

export interface City extends Coordinates {
  /** The index in the list, which is sorted by descending population. */
  index: number;
  name: LocalizedText;
  countryCode: string;
  countryName: LocalizedText;
  /** The postal abbreviation of the state in the United States; empty elsewhere. */
  stateCode: string;
  /** The index of a large city nearby, if one is needed to disambiguate this name within its country or state. */
  landmarkIndex: number | null;
  timeZone: string;
  population: number;
  /** The output of `buildSearchKeys`. */
  searchKeys: string;
}

export function createCityLocation({ lat, lng, name, countryCode, timeZone }: City, updatedAt: number): Location {
  return { lat, lng, name, countryCode, timeZone, source: 'manual', updatedAt };
}
