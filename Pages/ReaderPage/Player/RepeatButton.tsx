// Shows the repeat mode and opens the repeat dialog.
import { useState } from 'react';
import { useLocale } from '../../../Language/LocaleProvider';
import { useAppSelector } from '../../../Redux/hooks';
import { useColors } from '../../../Theme/ThemeProvider';
import { IconButton } from '../../Components/IconButton';
import { RepeatModal } from './RepeatModal';

interface Props {
  surah: number;
  verse: number;
}

export function RepeatButton({ surah, verse }: Props) {
  const colors = useColors();
  const { t } = useLocale();
  const activeRepeat = useAppSelector((state) => state.recitation.repeat);
  const [isOpen, setIsOpen] = useState(false);
  const isRangeInOtherSurah = activeRepeat.mode === 'range' && activeRepeat.range.surah !== surah;
  const repeat = isRangeInOtherSurah ? ({ mode: 'off' } as const) : activeRepeat;
  const isOn = repeat.mode !== 'off';
  return (
    <>
      <IconButton
        testID="player-repeat"
        icon={repeat.mode === 'verse' ? 'repeat-once' : 'repeat'}
        tone={isOn ? 'onAccent' : 'accent'}
        label={t('recitation.repeat.button', { mode: t(`recitation.repeat.modes.${repeat.mode}`) })}
        onPress={() => setIsOpen(true)}
        style={isOn && { backgroundColor: colors.accent }}
      />
      {isOpen && <RepeatModal surah={surah} verse={verse} repeat={repeat} onClose={() => setIsOpen(false)} />}
    </>
  );
}
