// The verse whose action bar is open, and the long-press gesture that selects it.
import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useServices } from '../../Redux/hooks';
import type { ReaderView } from '../../Rules/quran/readerSettings';
import type { Haptics } from '../../Services/Haptics';
import { ACTION_BAR_HEIGHT } from './VerseActionBar';
import type { VerseScroller } from './verseScroller';

interface VerseSelection {
  verse: number;
  /** Whether the action bar fits under the verse. Otherwise it is docked at the bottom of the frame. */
  isInline: boolean;
}

const LONG_PRESS_DURATION_MS = 400;

/** One gesture covers the whole list, since nested Text cannot have its own. Each verse reports its press-in. */
function createVerseLongPress(haptics: Haptics, onLongPress: (verse: number) => void) {
  const press: { verse: number | null } = { verse: null };
  const longPressGesture = Gesture.LongPress()
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(() => {
      if (press.verse === null) return;
      haptics.playVibration('tick');
      onLongPress(press.verse);
      press.verse = null;
    });

  function handlePressIn(verse: number): void {
    press.verse = verse;
  }

  return { longPressGesture, handlePressIn };
}

export function useVerseSelection(scroller: VerseScroller, view: ReaderView) {
  const { haptics } = useServices();
  const [selection, setSelection] = useState<VerseSelection | null>(null);

  const selectVerse = useCallback(
    (verse: number) => {
      const isInline = view === 'verses' && scroller.getSpaceBelowVerse(verse) >= ACTION_BAR_HEIGHT;
      setSelection((current) => (current?.verse === verse ? current : { verse, isInline }));
    },
    [scroller, view],
  );

  const clearSelection = useCallback(() => setSelection(null), []);

  const longPress = useMemo(() => createVerseLongPress(haptics, selectVerse), [haptics, selectVerse]);

  return { selection, selectVerse, clearSelection, ...longPress };
}
