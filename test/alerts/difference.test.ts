// The difference between the pending alerts and the plan.
import { diffAlerts, TEST_ALERT_ID } from '../../Rules/alerts/difference';
import type { ScheduledAlert } from '../../Rules/alerts/scheduledAlert';
import { HOUR_MS, SECOND_MS } from '../../Rules/dates';

const NOW = Date.UTC(2027, 0, 7, 12);
const CONTENT = { title: 'Asr', body: 'Cairo', link: '/prayer' };

function createAlert(id: string, offsetMs = HOUR_MS): ScheduledAlert {
  return { id, date: new Date(NOW + offsetMs), sound: 'adhan', content: { ...CONTENT } };
}

test('is empty when the pending alerts equal the plan', () => {
  expect(diffAlerts([createAlert('asr')], [createAlert('asr')], NOW)).toEqual({ removed: [], changed: [] });
});

test.each<[string, Partial<ScheduledAlert>]>([
  ['date', { date: new Date(NOW + 2 * HOUR_MS) }],
  ['sound', { sound: 'silent' }],
  ['title', { content: { ...CONTENT, title: 'العصر' } }],
  ['body', { content: { ...CONTENT, body: 'Giza' } }],
  ['link', { content: { ...CONTENT, link: '/' } }],
])('replaces an alert whose %s changed, without canceling it', (_field, changes) => {
  const plannedAlert = { ...createAlert('asr'), ...changes };
  expect(diffAlerts([createAlert('asr')], [plannedAlert], NOW)).toEqual({ removed: [], changed: [plannedAlert] });
});

test.each([
  ['a future alert that is not in the plan', createAlert('asr')],
  ['an alert that is an hour overdue', createAlert('asr', -HOUR_MS)],
])('removes %s', (_name, alert) => {
  expect(diffAlerts([alert], [], NOW).removed).toEqual([alert]);
});

test.each([
  ['an alert that became due a second ago', createAlert('asr', -SECOND_MS)],
  ['the test alert', createAlert(TEST_ALERT_ID, 5 * SECOND_MS)],
])('keeps %s', (_name, alert) => {
  expect(diffAlerts([alert], [], NOW).removed).toEqual([]);
});
