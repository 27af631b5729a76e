// The text and link of each kind of alert, and the names of the Android channels.
import type { Locale } from './locale';
import type { PlannedAlert, PrayerSubject } from '../Rules/alerts/plan';
import type { AlertContent, AlertSound } from '../Rules/alerts/scheduledAlert';
import { getDisplayName } from '../Rules/prayer/schedule';
import type { AlertSounds } from '../Services/AlertSounds';

export function getChannelNames({ t }: Locale): Record<AlertSound, string> {
  return { adhan: t('alerts.channels.adhan'), tone: t('alerts.channels.tone'), silent: t('alerts.channels.silent') };
}

function getPrayerContent({ prayer, day, location }: PrayerSubject, { t, language, formatTime }: Locale): AlertContent {
  const bodyKey = day.estimatedTimes.includes(prayer) ? 'estimatedPrayerBody' : 'prayerBody';
  return {
    title: t('alerts.notification.prayerTitle', { prayer: t(`prayer.names.${getDisplayName(prayer, day.date)}`) }),
    body: t(`alerts.notification.${bodyKey}`, {
      time: formatTime(day.times[prayer], location.timeZone),
      location: location.name[language],
    }),
    link: '/prayer',
  };
}

function getAdhanContent(subject: PrayerSubject, locale: Locale, alertSounds: AlertSounds): AlertContent {
  const content = getPrayerContent(subject, locale);
  if (!alertSounds.hasAdhanRecording()) {
    return { ...content, body: `${content.body}\n${locale.t('alerts.adhanMissing')}` };
  }
  return alertSounds.isAdhanTruncated() ? { ...content, link: `/prayer?adhan=${subject.prayer}` } : content;
}

export function getAlertContent(
  { subject, sound }: PlannedAlert,
  locale: Locale,
  alertSounds: AlertSounds,
): AlertContent {
  const { t } = locale;
  switch (subject.kind) {
    case 'prayer':
      return sound === 'adhan' ? getAdhanContent(subject, locale, alertSounds) : getPrayerContent(subject, locale);
    case 'reminder':
      return {
        title: t(`adhkar.names.${subject.collection}`),
        body: t(`alerts.notification.reminderBody.${subject.collection}`),
        link: `/adhkar/${subject.collection}`,
      };
    case 'renewal':
      return {
        title: t('alerts.notification.renewalTitle'),
        body: t('alerts.notification.renewalBody'),
        link: '/prayer',
      };
  }
}
