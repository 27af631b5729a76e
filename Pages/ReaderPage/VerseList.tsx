// The virtualized text of a surah in either view, with long-press selection and the verse action bar.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import type { ReaderView } from '../../Rules/quran/readerSettings';
import { FlowingRow } from './FlowingRow';
import { createReaderRows, type ReaderRow, type SurahContent } from './surahContent';
import { SurahFooter } from './SurahFooter';
import { SurahHeading } from './SurahHeading';
import { useVerseSelection } from './useVerseSelection';
import { VerseActionBar } from './VerseActionBar';
import type { VerseModalRequest } from './VerseModal';
import { VerseRow } from './VerseRow';
import { createVerseScroller, type VerseScroller } from './verseScroller';

/** `surah`, `view` and `initialVerse` are read once: change the key to change them. */
interface Props {
  scrollerRef: Ref<VerseScroller>;
  surah: number;
  view: ReaderView;
  content: SurahContent;
  initialVerse: number;
  playingVerse?: number;
  /** The verse that the user navigated to. It is highlighted. */
  destinationVerse?: number;
  onUserScroll: (verse: number) => void;
  onOpenSurah: (surah: number) => void;
  onOpenVerseModal: (request: VerseModalRequest) => void;
}

/** How far beyond the viewport rows are rendered, in dp. */
const DRAW_DISTANCE = 300;

function getRowType(row: ReaderRow): string {
  return row.kind;
}

/** FlashList keeps the visible row still while rows above it are measured, but only if it has a key extractor. */
function getRowKey(_row: ReaderRow, index: number): string {
  return String(index);
}

export function VerseList({
  scrollerRef,
  surah,
  view,
  content,
  initialVerse,
  playingVerse,
  destinationVerse,
  onUserScroll,
  onOpenSurah,
  onOpenVerseModal,
}: Props) {
  const listRef = useRef<FlashListRef<ReaderRow>>(null);
  const [rows] = useState(() => createReaderRows(surah, view));
  // The scroller opens the list at initialVerse. FlashList's initialScrollIndex leaves stale offsets after that row, and
  // shows another verse when row heights differ greatly.
  const [scroller] = useState(() => createVerseScroller(rows, initialVerse));
  const { selection, selectVerse, clearSelection, handlePressIn, longPressGesture } = useVerseSelection(scroller, view);
  // The first frame renders only the visible rows.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const highlightedVerse = selection?.verse ?? destinationVerse;
  useImperativeHandle(scrollerRef, () => scroller, [scroller]);

  const renderRow = useCallback(
    ({ item: row }: { item: ReaderRow }) => {
      const textRowProps = {
        surah,
        content,
        playingVerse,
        highlightedVerse,
        onPressIn: handlePressIn,
        onSelect: selectVerse,
      };
      switch (row.kind) {
        case 'heading':
          return <SurahHeading surah={surah} />;
        case 'verse':
          return (
            <VerseRow {...textRowProps} verse={row.firstVerse}>
              {selection?.isInline && selection.verse === row.firstVerse && (
                <VerseActionBar
                  surah={surah}
                  verse={selection.verse}
                  onOpenVerseModal={onOpenVerseModal}
                  onClose={clearSelection}
                />
              )}
            </VerseRow>
          );
        case 'page':
          return (
            <FlowingRow
              {...textRowProps}
              firstVerse={row.firstVerse}
              lastVerse={row.lastVerse}
              onVerseLayout={scroller.handlePageLayout}
            />
          );
        case 'footer':
          return <SurahFooter surah={surah} onOpenSurah={onOpenSurah} />;
      }
    },
    [
      surah,
      content,
      playingVerse,
      highlightedVerse,
      selection,
      scroller,
      handlePressIn,
      selectVerse,
      clearSelection,
      onOpenSurah,
      onOpenVerseModal,
    ],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const verse = scroller.handleScroll(nativeEvent.contentOffset.y);
    if (verse !== null) onUserScroll(verse);
  }

  function handleListLayout() {
    if (listRef.current) scroller.handleListLayout(listRef.current);
  }

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={longPressGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.list}>
          <FlashList
            ref={listRef}
            testID="verse-list"
            data={rows}
            drawDistance={drawDistance}
            renderItem={renderRow}
            getItemType={getRowType}
            keyExtractor={getRowKey}
            onCommitLayoutEffect={handleListLayout}
            onScroll={handleScroll}
            onScrollBeginDrag={scroller.handleDragStart}
            onScrollEndDrag={scroller.handleDragEnd}
          />
        </View>
      </GestureDetector>
      {selection && !selection.isInline && (
        <View style={styles.dockedActionBar}>
          <VerseActionBar
            surah={surah}
            verse={selection.verse}
            onOpenVerseModal={onOpenVerseModal}
            onClose={clearSelection}
          />
        </View>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  dockedActionBar: { position: 'absolute', start: 0, end: 0, bottom: 0 },
});
