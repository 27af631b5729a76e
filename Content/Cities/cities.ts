// Loads the bundled city list on first use.
import type { City } from '../../Rules/cities/city';
import type { LocalizedText } from '../../Rules/preferences';

/** The tab-separated fields of one generated row. An empty `arabicName` means that the English name is shown. */
export type CityRow = [
  englishName: string,
  arabicName: string,
  countryCode: string,
  stateCode: string,
  landmarkIndex: string,
  timeZone: string,
  lat: string,
  lng: string,
  population: string,
  searchKeys: string,
];

export interface CityFile {
  countryNames: Record<string, LocalizedText>;
  rows: string[];
}

let cachedCities: City[] | null = null;

/** Returns every city, sorted by descending population. */
export async function loadCities(): Promise<City[]> {
  const { default: cityFile } = await import('./generated/cities.json');
  cachedCities ??= parseCityFile(cityFile);
  return cachedCities;
}

function parseCityFile({ countryNames, rows }: CityFile): City[] {
  return rows.map((row, index) => {
    const [englishName, arabicName, countryCode, stateCode, landmarkIndex, timeZone, lat, lng, population, searchKeys] =
      row.split('\t') as CityRow;
    return {
      index,
      name: { en: englishName, ar: arabicName || englishName },
      countryCode,
      countryName: countryNames[countryCode] ?? { en: countryCode, ar: countryCode },
      stateCode,
      landmarkIndex: landmarkIndex === '' ? null : Number(landmarkIndex),
      timeZone,
      lat: Number(lat),
      lng: Number(lng),
      population: Number(population),
      searchKeys,
    };
  });
}
