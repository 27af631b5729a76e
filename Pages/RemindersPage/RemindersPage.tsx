// The daily reminder of each adhkar collection, and the status of the scheduled alerts.
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { selectAlertProblem } from '../../Redux/slices/alerts';
import { COLLECTIONS } from '../../Rules/adhkar/collections';
import { AlertProblemNotice } from '../Components/AlertProblemNotice';
import { AlertStatusCard } from '../Components/AlertStatusCard';
import { AppText } from '../Components/AppText';
import { ScrollContent } from '../Components/ScrollContent';
import { SheetScreen } from '../Components/SheetScreen';
import { ReminderCard } from './ReminderCard';

export function RemindersPage() {
  const { t } = useLocale();
  const problem = useAppSelector(selectAlertProblem);
  return (
    <SheetScreen title={t('alerts.reminders.title')}>
      <ScrollContent>
        <AlertProblemNotice />
        {COLLECTIONS.map((collection) => (
          <ReminderCard key={collection} collection={collection} />
        ))}
        <AppText variant="caption" align="center" tone="mutedText">
          {t('alerts.reminders.skipHint')}
        </AppText>
        {!problem && <AlertStatusCard />}
      </ScrollContent>
    </SheetScreen>
  );
}
