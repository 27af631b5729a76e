// Typed reminder times.
import { parseTimeInput } from '../../Rules/alerts/timeOfDay';

test.each([
  ['6', '30', 'am', 6, 30],
  ['٠٦', '٣٠', 'am', 6, 30],
  [' 6 ', '5', 'pm', 18, 5],
  ['12', '00', 'am', 0, 0],
  ['12', '00', 'pm', 12, 0],
  ['18', '00', 'am', 18, 0],
  ['12', '00', null, 12, 0],
] as const)('parses hour %p, minute %p and period %p as %d:%d', (hourText, minuteText, period, hour, minute) => {
  expect(parseTimeInput(hourText, minuteText, period)).toEqual({ hour, minute });
});

test.each([
  ['', '30'],
  ['24', '00'],
  ['6', '60'],
  ['-1', '00'],
  ['6.5', '00'],
  ['six', '30'],
])('rejects hour %p and minute %p', (hourText, minuteText) => {
  expect(parseTimeInput(hourText, minuteText, null)).toBeNull();
});
