// One verse with its translation and tafsir, in the verse-by-verse view.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatVerseMarker } from '../../Content/Quran/verses';
import { useLocale } from '../../Language/LocaleProvider';
import { getTafsirPassage } from '../../Rules/quran/tafsir';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText, VerseText } from '../Components/AppText';
import { Touchable } from '../Components/Touchable';
import { TafsirText } from './TafsirText';
import { ROW_PADDING, type TextRowProps } from './textRow';
import { VerseTagList } from './VerseTagList';

interface Props extends TextRowProps {
  verse: number;
  /** The action bar, if it is open under this verse. */
  children?: ReactNode;
}

export function VerseRow({
  surah,
  verse,
  content,
  playingVerse,
  highlightedVerse,
  onPressIn,
  onSelect,
  children,
}: Props) {
  const { t, isRtl } = useLocale();
  const colors = useColors();
  const isPlaying = verse === playingVerse;
  const tafsirPassage = content.tafsirTexts && getTafsirPassage(content.tafsirTexts, verse);

  return (
    <View style={(isPlaying || verse === highlightedVerse) && { backgroundColor: colors.card }}>
      <Touchable
        testID={`verse-${surah}-${verse}`}
        aria-current={isPlaying}
        accessibilityState={{ selected: isPlaying }}
        accessibilityHint={t('quran.reader.verseHint')}
        onPressIn={() => onPressIn(verse)}
        onPress={() => onSelect(verse)}
        style={styles.texts}
      >
        <VerseText>
          {content.verses[verse - 1]?.text}
          {formatVerseMarker(verse)}
        </VerseText>
        {content.translationTexts && (
          <AppText isScaled script="en" align="script" tone="mutedText">
            {content.translationTexts[verse - 1]}
          </AppText>
        )}
        {tafsirPassage?.lastVerse === verse && <TafsirText passage={tafsirPassage} />}
        <VerseTagList surah={surah} firstVerse={verse} lastVerse={verse} />
      </Touchable>
      {children}
      {isPlaying && (
        <View
          style={[styles.playingIndicator, isRtl ? { start: 0 } : { end: 0 }, { backgroundColor: colors.accent }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 4, paddingHorizontal: ROW_PADDING, paddingVertical: 12 },
  playingIndicator: { position: 'absolute', top: 0, bottom: 0, width: 4 },
});
