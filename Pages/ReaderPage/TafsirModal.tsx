// The tafsir of one verse.
import { useCallback } from 'react';
import { loadSurahTexts } from '../../Content/Quran/editions';
import { useLocale } from '../../Language/LocaleProvider';
import { formatVerseLabel } from '../../Language/quranLabels';
import { getTafsirPassage } from '../../Rules/quran/tafsir';
import type { VerseReference } from '../../Rules/quran/verseReference';
import { CapsuleModal } from '../Components/CapsuleModal';
import { LoadingState } from '../Components/LoadingState';
import { useAsync } from '../Hooks/useAsync';
import { TafsirText } from './TafsirText';

interface Props extends VerseReference {
  onClose: () => void;
}

export function TafsirModal({ surah, verse, onClose }: Props) {
  const locale = useLocale();
  const tafsirTexts = useAsync(useCallback(() => loadSurahTexts('muyassar', surah), [surah]));
  return (
    <CapsuleModal title={formatVerseLabel({ surah, verse }, locale)} onClose={onClose}>
      {tafsirTexts.data ? (
        <TafsirText passage={getTafsirPassage(tafsirTexts.data, verse)} />
      ) : (
        <LoadingState result={tafsirTexts} />
      )}
    </CapsuleModal>
  );
}
