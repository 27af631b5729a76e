// The status of the scheduled alerts, the test button, and a link to the adhkar reminders.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../../Language/LocaleProvider';
import { AlertStatusCard } from '../../Components/AlertStatusCard';
import { CapsuleModal } from '../../Components/CapsuleModal';
import { ListRow } from '../../Components/ListRow';

interface Props {
  onClose: () => void;
}

export function AlertStatusModal({ onClose }: Props) {
  const { t } = useLocale();
  const navigation = useNavigation();

  function openReminders() {
    onClose();
    navigation.navigate('Reminders');
  }

  return (
    <CapsuleModal title={t('alerts.title')} onClose={onClose}>
      <AlertStatusCard />
      <ListRow shape="card" title={t('alerts.reminders.title')} onPress={openReminders} />
    </CapsuleModal>
  );
}
