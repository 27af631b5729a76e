// The bundled cities, their search and typed coordinates.
import { loadCities } from '../../Content/Cities/cities';
import { normalizeSearchText } from '../../Rules/arabic';
import type { City } from '../../Rules/cities/city';
import { MAX_CITY_RESULTS, searchCities } from '../../Rules/cities/citySearch';
import { parseCoordinates } from '../../Rules/cities/coordinateInput';
import { calculateDistanceKm } from '../../Rules/geo';

let cities: City[];

beforeAll(async () => {
  cities = await loadCities();
});

const getLabel = (city: City) => [city.name.en, city.stateCode, city.countryCode].filter(Boolean).join(', ');
const searchLabels = (query: string) => searchCities(cities, query).map(getLabel);

describe('the bundled cities', () => {
  test('number about 25,000', () => {
    expect(Math.round(cities.length / 1000)).toBe(25);
  });

  test('have a population of at least 15,000', () => {
    expect(cities.filter((city) => !(city.population >= 15_000))).toEqual([]);
  });

  test('exclude sections of a city', () => {
    expect(cities.map(getLabel)).not.toContain('Kreuzberg, DE');
  });

  test('have a valid IANA zone', () => {
    for (const timeZone of new Set(cities.map((city) => city.timeZone))) {
      expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
    }
  });

  test('that share a name differ by country, state or landmark', () => {
    const descriptions = cities.map((city) => {
      const landmark = city.landmarkIndex === null ? undefined : cities[city.landmarkIndex];
      const landmarkText = landmark ? `${Math.round(calculateDistanceKm(city, landmark))} ${landmark.name.en}` : '';
      return normalizeSearchText(`${getLabel(city)} ${landmarkText}`);
    });
    expect(descriptions.sort().filter((description, index) => description === descriptions[index - 1])).toEqual([]);
  });

  test('include an Arabic display name and country for a main city', () => {
    expect(searchCities(cities, 'Alexandria')[0]).toMatchObject({
      name: { ar: 'الإسكندرية' },
      countryName: { ar: 'مصر' },
    });
  });
});

describe('searchCities', () => {
  test.each([
    ['Makkah', 'Makkah, SA'],
    ['mecca', 'Makkah, SA'],
    ['مكه', 'Makkah, SA'],
    ['مَكَّة', 'Makkah, SA'],
    ['القاهرة', 'Cairo, EG'],
    ['المدينة', 'Madinah, SA'],
    ['istanbul', 'Istanbul, TR'],
    ['İSTANBUL', 'Istanbul, TR'],
    ['sao paulo', 'São Paulo, BR'],
    ['Tromso', 'Tromsø, NO'],
    ['Dearborn', 'Dearborn, MI, US'],
    ['  new   YORK ', 'New York City, NY, US'],
    ['lon', 'London, GB'],
    ['York', 'York, GB'],
    ['Bombay', 'Mumbai, IN'],
    ['Cologne', 'Köln, DE'],
    ['اسكندريه', 'Alexandria, EG'],
    ['ابوظبي', 'Abu Dhabi, AE'],
    ['کراچی', 'Karachi, PK'],
    ['london canada', 'London, CA'],
    ['Paris, TX', 'Paris, TX, US'],
    ['birmingham usa', 'Birmingham, AL, US'],
    ['طرابلس لبنان', 'Tripoli, LB'],
  ])('"%s" finds %s first', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });

  test('ranks cities of the same name by population', () => {
    expect(searchLabels('hyderabad').slice(0, 2)).toEqual(['Hyderabad, IN', 'Hyderabad, PK']);
  });

  test('finds each city with an Arabic display name by that name', () => {
    const namedCities = cities.filter((city) => city.name.ar !== city.name.en);
    expect(namedCities.filter((city) => !searchCities(cities, city.name.ar).includes(city))).toEqual([]);
  });

  test('limits the number of results', () => {
    expect(searchLabels('a')).toHaveLength(MAX_CITY_RESULTS);
  });

  test.each(['', '   ', '|', '#', '.*', 'zzzzqq', 'cairo zzzz'])('"%s" finds nothing', (query) => {
    expect(searchLabels(query)).toEqual([]);
  });
});

describe('parseCoordinates', () => {
  test.each(['21.42, -39.83', ' 21.42  -39.83 ', '٢١٫٤٢، -٣٩٫٨٣'])('parses "%s"', (input) => {
    expect(parseCoordinates(input)).toEqual({ lat: 21.42, lng: -39.83 });
  });

  test.each(['', '21.42', '91, 0', '0, 181', '21,42 39,83', 'Cairo 12'])('rejects "%s"', (input) => {
    expect(parseCoordinates(input)).toBeNull();
  });
});
