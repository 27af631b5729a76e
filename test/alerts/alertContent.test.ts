// The text and links of scheduled alerts.
import { locationChosen } from '../../Redux/slices/prayer';
import { TROMSO } from '../prayer/locations';
import { dispatchAndFlush } from '../support/testApp';
import { findPendingAlert, returnToForeground, startCairoApp } from './support';

const FAJR_ID = 'prayer-fajr-2027-01-07';

test('a prayer alert names the prayer, its time and the location', async () => {
  const alert = await findPendingAlert(await startCairoApp(), FAJR_ID);
  expect(alert?.content).toEqual({ title: 'Time for Fajr', body: '5:20 AM in Cairo', link: '/prayer' });
});

test("Friday's Dhuhr is named Jumu'ah", async () => {
  const alert = await findPendingAlert(await startCairoApp(), 'prayer-dhuhr-2027-01-08');
  expect(alert?.content.title).toMatch(/Jumu.ah/);
});

test('an estimated time is labeled', async () => {
  const app = await startCairoApp();
  await dispatchAndFlush(app, locationChosen(TROMSO));
  expect((await findPendingAlert(app, FAJR_ID))?.content.body).toContain('estimated');
});

test('an adhan alert says so when the build lacks the recording', async () => {
  const app = await startCairoApp();
  app.services.alertSounds.setAdhanRecording(false);
  await returnToForeground(app);
  expect((await findPendingAlert(app, FAJR_ID))?.content.body).toContain('no adhan recording');
});

test('a truncated adhan links to the whole one', async () => {
  const app = await startCairoApp();
  app.services.alertSounds.setAdhanTruncated(true);
  await returnToForeground(app);
  expect((await findPendingAlert(app, FAJR_ID))?.content.link).toBe('/prayer?adhan=fajr');
});
