// Offers the whole adhan after a tap on an iOS alert, which plays only its opening.
import { useLocale } from '../../../Language/LocaleProvider';
import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { CapsuleModal } from '../../Components/CapsuleModal';
import { useSoundPlayback } from './useSoundPlayback';

interface Props {
  onClose: () => void;
}

export function WholeAdhanModal({ onClose }: Props) {
  const { t } = useLocale();
  const { playingSound, hasFailed, toggleSound } = useSoundPlayback();
  return (
    <CapsuleModal title={t('alerts.sounds.adhan')} onClose={onClose}>
      <AppText align="center" aria-live="polite">
        {t(hasFailed ? 'alerts.playbackFailed' : 'alerts.wholeAdhanOffer')}
      </AppText>
      <Button
        testID="whole-adhan"
        icon={playingSound ? 'stop' : 'play'}
        label={t(playingSound ? 'alerts.stop' : 'alerts.playWholeAdhan')}
        onPress={() => toggleSound('adhan')}
      />
    </CapsuleModal>
  );
}
