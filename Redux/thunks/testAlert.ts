// Schedules an alert a few seconds ahead, through the same channel as the real ones.
import { TEST_ALERT_ID } from '../../Rules/alerts/difference';
import { SECOND_MS } from '../../Rules/dates';
import { selectLocale } from '../slices/preferences';
import type { AppThunk } from '../types';

/** Long enough to lock the phone. */
export const TEST_ALERT_DELAY_SECONDS = 5;

export function scheduleTestAlert(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services: { scheduler, clock, alertSounds } }) => {
    const { t } = selectLocale(getState());
    const prayerAlerts = Object.values(getState().alerts.prayerAlerts);
    const usesAdhan = prayerAlerts.some(({ enabled, sound }) => enabled && sound === 'adhan');
    return scheduler.schedule(
      TEST_ALERT_ID,
      new Date(clock.getTime() + TEST_ALERT_DELAY_SECONDS * SECOND_MS),
      usesAdhan && alertSounds.hasAdhanRecording() ? 'adhan' : 'tone',
      { title: t('alerts.notification.testTitle'), body: t('alerts.notification.testBody'), link: '/prayer' },
    );
  };
}
