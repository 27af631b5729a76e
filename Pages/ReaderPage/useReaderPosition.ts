// Tracks the reader's current verse, and saves it as the reading position unless the visit is a look-up.
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { readingPositionChanged, readingPositionScrolled, selectReadingPosition } from '../../Redux/slices/quran';
import { selectIsRecitationPlaying } from '../../Redux/slices/recitation';
import { hasReadBeyondLookup } from '../../Rules/quran/readingPosition';

/** While the recitation plays it saves the position itself, so this hook saves nothing. */
export function useReaderPosition(surah: number, lookupVerse: number | undefined) {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsRecitationPlaying);
  const savedPosition = useAppSelector(selectReadingPosition);
  const savedVerse = savedPosition?.surah === surah ? savedPosition.verse : undefined;
  const [currentVerse, setCurrentVerse] = useState(lookupVerse ?? savedVerse ?? 1);

  function savePosition(verse: number) {
    if (!isPlaying) dispatch(readingPositionChanged({ surah, verse }));
  }

  const handleOpen = useEffectEvent(() => {
    if (lookupVerse === undefined && savedVerse === undefined) savePosition(1);
  });
  useEffect(() => handleOpen(), []);

  function handleJump(verse: number) {
    setCurrentVerse(verse);
    savePosition(verse);
  }

  function handleUserScroll(verse: number) {
    if (verse === currentVerse) return;
    setCurrentVerse(verse);
    if (savedVerse === currentVerse && !isPlaying) {
      dispatch(readingPositionScrolled({ surah, verse }));
    } else if (lookupVerse === undefined || hasReadBeyondLookup(lookupVerse, verse)) {
      savePosition(verse);
    }
  }

  return { currentVerse, setCurrentVerse, handleJump, handleUserScroll };
}
