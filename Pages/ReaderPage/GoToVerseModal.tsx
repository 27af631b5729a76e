// Asks for a verse number of the open surah.
import { useState } from 'react';
import { getSurah, isValidVerseReference } from '../../Content/Quran/surahs';
import { useLocale } from '../../Language/LocaleProvider';
import { parseInteger } from '../../Rules/digits';
import { CapsuleModal } from '../Components/CapsuleModal';
import { TextField } from '../Components/TextField';

interface Props {
  surah: number;
  onSubmit: (verse: number) => void;
  onClose: () => void;
}

export function GoToVerseModal({ surah, onSubmit, onClose }: Props) {
  const { t } = useLocale();
  const [input, setInput] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const lastVerse = getSurah(surah).verseCount;

  function handleChangeText(text: string) {
    setInput(text);
    setIsInvalid(false);
  }

  function handleSubmit() {
    const verse = parseInteger(input);
    if (verse !== null && isValidVerseReference({ surah, verse })) onSubmit(verse);
    else setIsInvalid(true);
  }

  return (
    <CapsuleModal
      title={t('quran.goToVerse.title')}
      onClose={onClose}
      action={{ label: t('quran.goToVerse.submit'), onPress: handleSubmit }}
    >
      <TextField
        testID="go-to-verse-input"
        autoFocus
        inputMode="numeric"
        enterKeyHint="go"
        submitBehavior="submit"
        label={t('quran.goToVerse.label', { lastVerse })}
        value={input}
        error={isInvalid ? t('quran.goToVerse.invalid', { lastVerse }) : undefined}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
    </CapsuleModal>
  );
}
