// The verses of one mushaf page as a single paragraph, in the flowing view.
import { Fragment } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { getPageNumber } from '../../Content/Quran/divisions';
import { formatVerseMarker } from '../../Content/Quran/verses';
import { useLocale } from '../../Language/LocaleProvider';
import { useColors, useTheme } from '../../Theme/ThemeProvider';
import { AppText, VerseText } from '../Components/AppText';
import { ROW_PADDING, type TextRowProps, type VerseLayoutHandler } from './textRow';
import { useParagraphLayout } from './useParagraphLayout';
import { VerseTagList } from './VerseTagList';

interface Props extends TextRowProps {
  firstVerse: number;
  lastVerse: number;
  onVerseLayout: VerseLayoutHandler;
}

// react-native-web's Text has no onPressIn.
const PRESS_IN_EVENT = Platform.OS === 'web' ? 'onPointerDown' : 'onPressIn';
// Above this scale a line holds so few words that justification leaves wide gaps.
const MAX_JUSTIFIED_FONT_SCALE = 1.3;

export function FlowingRow({
  surah,
  firstVerse,
  lastVerse,
  content,
  playingVerse,
  highlightedVerse,
  onPressIn,
  onSelect,
  onVerseLayout,
}: Props) {
  const { t } = useLocale();
  const colors = useColors();
  const { fontScale } = useTheme();
  // On Android, React Native gives justified text left gravity, whatever its script.
  const isJustified = Platform.OS !== 'android' && fontScale <= MAX_JUSTIFIED_FONT_SCALE;
  const paragraphProps = useParagraphLayout(firstVerse, onVerseLayout);

  // The paragraph starts at the row's top, so offsets within it are offsets within the row.
  return (
    <View style={styles.row}>
      <VerseText {...paragraphProps} align="center" style={isJustified && styles.justified}>
        {content.verses.slice(firstVerse - 1, lastVerse).map(({ number, text }) => {
          const isPlaying = number === playingVerse;
          return (
            <Fragment key={number}>
              <Text
                testID={`verse-${surah}-${number}`}
                role="link"
                aria-current={isPlaying}
                accessibilityState={{ selected: isPlaying }}
                {...{ [PRESS_IN_EVENT]: () => onPressIn(number) }}
                onPress={() => onSelect(number)}
                style={[
                  (isPlaying || number === highlightedVerse) && { backgroundColor: colors.card },
                  isPlaying && { color: colors.accent },
                ]}
              >
                {text + formatVerseMarker(number)}
              </Text>{' '}
            </Fragment>
          );
        })}
      </VerseText>
      <VerseTagList surah={surah} firstVerse={firstVerse} lastVerse={lastVerse} />
      <View style={styles.pageFooter}>
        <View style={[styles.rule, { backgroundColor: colors.outline }]} />
        <AppText variant="caption" tone="mutedText">
          {t('quran.pageNumber', { page: getPageNumber({ surah, verse: firstVerse }) })}
        </AppText>
        <View style={[styles.rule, { backgroundColor: colors.outline }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: ROW_PADDING },
  justified: { textAlign: 'justify' },
  pageFooter: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  rule: { flex: 1, height: 1 },
});
