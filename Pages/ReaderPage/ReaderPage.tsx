// The reader's route: validates the surah and verse parameters, which can come from a link.
import { useCallback, useState } from 'react';
import { isValidVerseReference } from '../../Content/Quran/surahs';
import { useLocale } from '../../Language/LocaleProvider';
import type { StackPageProps } from '../../routes';
import { InvalidReferenceState } from '../Components/InvalidReferenceState';
import { PageScreen } from '../Components/PageScreen';
import { SurahReader } from './SurahReader';
import { VerseModal, type VerseModalRequest } from './VerseModal';

export function ReaderPage({ route, navigation }: StackPageProps<'Reader'>) {
  const { t } = useLocale();
  const { surah, verse } = route.params;
  // Kept above the list, so that a note being typed survives the recitation scrolling on or entering the next surah.
  const [modalRequest, setModalRequest] = useState<VerseModalRequest | null>(null);
  const openSurah = useCallback(
    (nextSurah: number) => navigation.setParams({ surah: nextSurah, verse: undefined }),
    [navigation],
  );

  if (!isValidVerseReference({ surah, verse: verse ?? 1 })) {
    return (
      <PageScreen title={t('quran.title')}>
        <InvalidReferenceState
          surah={surah}
          onOpenSurah={openSurah}
          onOpenIndex={() => navigation.popTo('Tabs', { screen: 'Quran' })}
        />
      </PageScreen>
    );
  }

  return (
    <>
      <SurahReader
        key={`${surah}:${verse}`}
        surah={surah}
        lookupVerse={verse}
        onOpenSurah={openSurah}
        onOpenVerseModal={setModalRequest}
      />
      {modalRequest && <VerseModal request={modalRequest} onClose={() => setModalRequest(null)} />}
    </>
  );
}
