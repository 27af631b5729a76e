// Shows the playback speed and opens the list of speeds.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../../Redux/hooks';
import { recitationSettingsChanged } from '../../../Redux/slices/recitation';
import { SPEEDS } from '../../../Rules/recitation/settings';
import { AppText } from '../../Components/AppText';
import { CapsuleModal } from '../../Components/CapsuleModal';
import { OptionList } from '../../Components/OptionList';
import { Touchable } from '../../Components/Touchable';

export function SpeedButton() {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const speed = useAppSelector((state) => state.recitation.settings.speed);
  const [isOpen, setIsOpen] = useState(false);
  const options = SPEEDS.map((value) => ({
    value,
    label: value === 1 ? t('recitation.normalSpeed') : t('recitation.speedValue', { speed: value }),
  }));

  function handleChange(selectedSpeed: number) {
    setIsOpen(false);
    dispatch(recitationSettingsChanged({ speed: selectedSpeed }));
  }

  return (
    <>
      <Touchable
        testID="player-speed"
        aria-label={t('recitation.speedButton', { speed })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="caption" tone="accent" align="center" isBold>
          {t('recitation.speedValue', { speed })}
        </AppText>
      </Touchable>
      {isOpen && (
        <CapsuleModal title={t('recitation.speed')} onClose={() => setIsOpen(false)}>
          <OptionList label={t('recitation.speed')} options={options} value={speed} onChange={handleChange} />
        </CapsuleModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
