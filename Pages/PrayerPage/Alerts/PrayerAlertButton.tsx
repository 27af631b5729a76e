// Shows one prayer's alert setting as an icon, and opens its dialog.
import { useState } from 'react';
import { useLocale } from '../../../Language/LocaleProvider';
import { useAppSelector } from '../../../Redux/hooks';
import type { Prayer } from '../../../Rules/prayer/types';
import type { TextTone } from '../../Components/AppText';
import { IconButton } from '../../Components/IconButton';
import { PrayerAlertModal } from './PrayerAlertModal';
import { SOUND_ICONS } from './soundIcons';

interface Props {
  prayer: Prayer;
  tone?: TextTone;
}

export function PrayerAlertButton({ prayer, tone }: Props) {
  const { t } = useLocale();
  const { enabled, sound } = useAppSelector((state) => state.alerts.prayerAlerts[prayer]);
  const [isModalOpen, setIsModalOpen] = useState(false);
  const stateText = enabled ? t(`alerts.sounds.${sound}`) : t('alerts.off');

  return (
    <>
      <IconButton
        testID={`alert-${prayer}`}
        icon={enabled ? SOUND_ICONS[sound] : 'bell-off-outline'}
        tone={tone}
        label={t('alerts.prayerAlertState', { prayer: t(`prayer.names.${prayer}`), state: stateText })}
        onPress={() => setIsModalOpen(true)}
      />
      {isModalOpen && <PrayerAlertModal prayer={prayer} onClose={() => setIsModalOpen(false)} />}
    </>
  );
}
