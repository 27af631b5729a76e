// One verse in practice mode. A hidden word keeps its size, so revealing it moves nothing.
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { formatVerseMarker } from '../../Content/Quran/verses';
import type { VerseWord } from '../../Rules/memorization/expectedWords';
import { useColors } from '../../Theme/ThemeProvider';
import { VerseText } from '../Components/AppText';
import { WordRow } from './WordRow';

interface Props {
  words: VerseWord[];
  /** The first hidden word of the range. Undefined once all are revealed. */
  nextWord?: VerseWord;
  onPress: () => void;
  onNextWordLayout: (event: LayoutChangeEvent) => void;
}

function isBefore(first: VerseWord, second: VerseWord): boolean {
  return first.verse === second.verse ? first.index < second.index : first.verse < second.verse;
}

export function PracticeVerse({ words, nextWord, onPress, onNextWordLayout }: Props) {
  const colors = useColors();

  return (
    // Screen readers and keyboards use the "Next word" button instead.
    <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.verse}>
      <WordRow>
        {words.map((word) => {
          const isRevealed = !nextWord || isBefore(word, nextWord);
          const isNext = word === nextWord;
          return (
            // The key remounts a word when it becomes the next one, which fires onLayout.
            <WordRow key={`${word.index}-${isNext}`} onLayout={isNext ? onNextWordLayout : undefined}>
              <View testID={isRevealed ? 'word-revealed' : 'word-hidden'} aria-hidden={!isRevealed}>
                <VerseText style={!isRevealed && styles.hiddenText}>{word.text}</VerseText>
                {!isRevealed && (
                  <View
                    style={[
                      styles.cover,
                      { backgroundColor: colors.card, borderColor: isNext ? colors.accent : colors.card },
                    ]}
                  />
                )}
              </View>
              {word === words.at(-1) && <VerseText>{formatVerseMarker(word.verse).trim()}</VerseText>}
            </WordRow>
          );
        })}
      </WordRow>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  verse: { paddingHorizontal: 18, paddingVertical: 8 },
  hiddenText: { opacity: 0 },
  cover: { position: 'absolute', top: '22%', bottom: '22%', start: 0, end: 0, borderWidth: 1.5, borderRadius: 10 },
});
