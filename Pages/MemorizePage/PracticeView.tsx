// Practice without a microphone or a connection: the words are hidden, and each tap reveals the next.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { listVerseWords, type VerseSpellings, type VerseWord } from '../../Rules/memorization/expectedWords';
import { AppText } from '../Components/AppText';
import { FramedPage } from '../Components/FramedPage';
import { IconButton } from '../Components/IconButton';
import { ProgressBar } from '../Components/ProgressBar';
import { useKeepAwake } from '../Hooks/useKeepAwake';
import { ActionBar } from './ActionBar';
import { PracticeVerse } from './PracticeVerse';

interface Props {
  verses: VerseSpellings[];
  onClose: () => void;
}

export function PracticeView({ verses, onClose }: Props) {
  const { t } = useLocale();
  const listRef = useRef<FlashListRef<VerseWord[]>>(null);
  const [revealedCount, setRevealedCount] = useState(0);
  const wordsByVerse = useMemo(() => verses.map(listVerseWords), [verses]);
  const words = useMemo(() => wordsByVerse.flat(), [wordsByVerse]);
  const nextWord = words[revealedCount];
  const progressLabel = t('memorization.practice.progress', { revealed: revealedCount, total: words.length });
  useKeepAwake();

  function revealNextWord() {
    setRevealedCount((count) => Math.min(count + 1, words.length));
  }

  function revealRestOfVerse() {
    setRevealedCount(words.findLastIndex(({ verse }) => verse === nextWord?.verse) + 1);
  }

  function scrollToNextWord(verseIndex: number, { nativeEvent }: LayoutChangeEvent) {
    const list = listRef.current;
    const wordOffset = (list?.getLayout(verseIndex)?.y ?? 0) + nativeEvent.layout.y;
    list?.scrollToOffset({ offset: Math.max(0, wordOffset - list.getWindowSize().height / 2), animated: true });
  }

  function restartPractice() {
    setRevealedCount(0);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon="undo"
          isDirectional
          tone="accent"
          label={t('memorization.practice.undo')}
          disabled={revealedCount === 0}
          onPress={() => setRevealedCount(revealedCount - 1)}
        />
        <View style={styles.progress}>
          <ProgressBar progress={revealedCount / words.length} label={progressLabel} />
          <AppText variant="caption" tone="mutedText" align="center">
            {revealedCount === 0 ? t('memorization.practice.hint') : progressLabel}
          </AppText>
        </View>
        <IconButton
          testID="practice-reveal-verse"
          icon="eye-outline"
          tone="accent"
          label={t('memorization.practice.revealVerse')}
          disabled={!nextWord}
          onPress={revealRestOfVerse}
        />
      </View>
      <FramedPage>
        {/* Handles taps below a range that does not fill the frame. */}
        <Pressable accessible={false} tabIndex={-1} onPress={revealNextWord} style={styles.fill}>
          <FlashList
            ref={listRef}
            data={wordsByVerse}
            extraData={revealedCount}
            contentContainerStyle={styles.verses}
            renderItem={({ item, index }) => (
              <PracticeVerse
                words={item}
                nextWord={nextWord}
                onPress={revealNextWord}
                onNextWordLayout={(event) => scrollToNextWord(index, event)}
              />
            )}
          />
        </Pressable>
      </FramedPage>
      <ActionBar
        secondary={
          nextWord
            ? { label: t('common.close'), onPress: onClose }
            : { label: t('memorization.practice.restart'), onPress: restartPractice }
        }
        primary={
          nextWord
            ? { testID: 'practice-next', label: t('memorization.practice.next'), onPress: revealNextWord }
            : { label: t('common.done'), onPress: onClose }
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 10, paddingTop: 12 },
  progress: { flex: 1, gap: 6, paddingTop: 8 },
  verses: { paddingVertical: 12 },
});
