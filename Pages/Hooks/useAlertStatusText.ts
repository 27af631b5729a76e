// One line that says until which date alerts are scheduled.
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { getIsoDate } from '../../Rules/dates';

export function useAlertStatusText(): string {
  const { t, formatDate } = useLocale();
  const status = useAppSelector((state) => state.alerts.scheduleStatus);
  const timeZone = useAppSelector((state) => state.prayer.location?.timeZone ?? state.device.timeZone);
  if (status.kind === 'failed') return t('alerts.problems.failed');
  if (status.kind !== 'scheduled') return t(`alerts.status.${status.kind}`);
  const date = formatDate(getIsoDate(status.lastAlertTime, timeZone), { day: 'numeric', month: 'long' });
  return t('alerts.status.scheduled', { date });
}
