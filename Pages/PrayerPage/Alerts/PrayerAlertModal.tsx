// Turns one prayer's alert on or off and chooses its sound.
import { useLocale } from '../../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../../Redux/hooks';
import { prayerAlertChanged } from '../../../Redux/slices/alerts';
import type { PrayerAlert } from '../../../Rules/alerts/settings';
import type { Prayer } from '../../../Rules/prayer/types';
import { AlertProblemNotice } from '../../Components/AlertProblemNotice';
import { CapsuleModal } from '../../Components/CapsuleModal';
import { SwitchRow } from '../../Components/SwitchRow';
import { SoundList } from './SoundList';

interface Props {
  prayer: Prayer;
  onClose: () => void;
}

export function PrayerAlertModal({ prayer, onClose }: Props) {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const { enabled, sound } = useAppSelector((state) => state.alerts.prayerAlerts[prayer]);
  const changeAlert = (changes: Partial<PrayerAlert>) => dispatch(prayerAlertChanged({ prayer, changes }));

  return (
    <CapsuleModal
      title={t('alerts.prayerAlert', { prayer: t(`prayer.names.${prayer}`) })}
      closeLabel={t('common.done')}
      onClose={onClose}
    >
      <AlertProblemNotice />
      <SwitchRow
        testID="alert-enabled"
        title={t('alerts.notifyMe')}
        value={enabled}
        onChange={(isEnabled) => changeAlert({ enabled: isEnabled })}
      />
      <SoundList
        value={enabled ? sound : null}
        onChange={(newSound) => changeAlert({ enabled: true, sound: newSound })}
      />
    </CapsuleModal>
  );
}
