// The month grid of the adhkar calendar.
import { getMonthStart, getMonthWeeks } from '../../Rules/adhkar/calendar';

test('the month before January is December of the previous year', () => {
  expect(getMonthStart('2027-01-31', -1)).toBe('2026-12-01');
});

test.each([
  ['Sunday', 0, 5],
  ['Monday', 1, 4],
  ['Saturday', 6, 6],
])('a Friday falls in the expected column of a week that starts on %s', (_name, firstWeekday, expectedIndex) => {
  expect(getMonthWeeks('2027-01-01', firstWeekday)[0].indexOf('2027-01-01')).toBe(expectedIndex);
});

test('February of a leap year has 29 days', () => {
  expect(getMonthWeeks('2028-02-01', 1).flat().filter(Boolean)).toHaveLength(29);
});
