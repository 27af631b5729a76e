// One surah in the reader: the location bar, the framed text and the docked player.
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { getSurah } from '../../Content/Quran/surahs';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { selectReaderSettings, selectTranslation } from '../../Redux/slices/quran';
import { useTheme } from '../../Theme/ThemeProvider';
import { FramedPage } from '../Components/FramedPage';
import { IconButton } from '../Components/IconButton';
import { LoadingState } from '../Components/LoadingState';
import { PageScreen } from '../Components/PageScreen';
import { useAsync } from '../Hooks/useAsync';
import { useKeepAwake } from '../Hooks/useKeepAwake';
import { GoToVerseModal } from './GoToVerseModal';
import { LocationBar } from './LocationBar';
import { DockedPlayer } from './Player/DockedPlayer';
import { ReaderOptionsModal } from './ReaderOptionsModal';
import { loadSurahContent } from './surahContent';
import { useFollowRecitation } from './useFollowRecitation';
import { useReaderPosition } from './useReaderPosition';
import { VerseList } from './VerseList';
import type { VerseModalRequest } from './VerseModal';
import type { VerseScroller } from './verseScroller';

interface Props {
  surah: number;
  /** Opens at this verse without moving the reading position. If omitted, opens at the position or at verse 1. */
  lookupVerse?: number;
  onOpenSurah: (surah: number) => void;
  onOpenVerseModal: (request: VerseModalRequest) => void;
}

export function SurahReader({ surah, lookupVerse, onOpenSurah, onOpenVerseModal }: Props) {
  useKeepAwake();
  const { t, language } = useLocale();
  const { fontScale } = useTheme();
  const windowSize = useWindowDimensions();
  const { view, isTafsirVisible } = useAppSelector(selectReaderSettings);
  const translation = useAppSelector(selectTranslation);
  const content = useAsync(
    useCallback(() => loadSurahContent(surah, translation, isTafsirVisible), [surah, translation, isTafsirVisible]),
  );
  const scrollerRef = useRef<VerseScroller>(null);
  const position = useReaderPosition(surah, lookupVerse);
  const { currentVerse } = position;
  const recitation = useFollowRecitation({
    surah,
    currentVerse,
    scrollerRef,
    onFollowVerse: position.setCurrentVerse,
    onFollowSurah: onOpenSurah,
  });
  const [destinationVerse, setDestinationVerse] = useState(currentVerse > 1 ? currentVerse : lookupVerse);
  const [openModal, setOpenModal] = useState<'options' | 'goToVerse' | null>(null);

  // A browser gives a covered screen no size, which would corrupt the list's measurements and its scroll offset.
  const isMeasurable = useIsFocused() || Platform.OS !== 'web';
  // Each of these changes every row's height, so the list is mounted again at the current verse.
  const layoutKey = [
    view,
    translation,
    isTafsirVisible,
    language,
    fontScale,
    windowSize.width,
    windowSize.fontScale,
  ].join();

  function handleUserScroll(verse: number) {
    position.handleUserScroll(verse);
    recitation.handleUserScroll();
  }

  function goToVerse(verse: number) {
    setOpenModal(null);
    setDestinationVerse(verse);
    position.handleJump(verse);
    recitation.handleJump(verse);
    void scrollerRef.current?.scrollToVerse(verse);
  }

  return (
    <PageScreen
      title={`سورة ${getSurah(surah).nameAr}`}
      headerEnd={
        <IconButton
          testID="reader-options"
          icon="tune-variant"
          label={t('quran.options.title')}
          onPress={() => setOpenModal('options')}
        />
      }
    >
      <LocationBar
        surah={surah}
        verse={currentVerse}
        onFollowRecitation={recitation.isSuspended ? recitation.resumeFollowing : undefined}
        onGoToVerse={() => setOpenModal('goToVerse')}
      />
      <FramedPage style={styles.frame}>
        {content.data && isMeasurable ? (
          <VerseList
            key={layoutKey}
            scrollerRef={scrollerRef}
            surah={surah}
            view={view}
            content={content.data}
            initialVerse={currentVerse}
            playingVerse={recitation.playingVerse}
            destinationVerse={destinationVerse === currentVerse ? destinationVerse : undefined}
            onUserScroll={handleUserScroll}
            onOpenSurah={onOpenSurah}
            onOpenVerseModal={onOpenVerseModal}
          />
        ) : (
          <LoadingState result={content} />
        )}
      </FramedPage>
      <DockedPlayer surah={surah} startVerse={currentVerse} />
      {openModal === 'options' && <ReaderOptionsModal onClose={() => setOpenModal(null)} />}
      {openModal === 'goToVerse' && (
        <GoToVerseModal surah={surah} onSubmit={goToVerse} onClose={() => setOpenModal(null)} />
      )}
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: 0 },
});
