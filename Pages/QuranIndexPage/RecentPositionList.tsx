// A row of chips that return to the reading position or to a recent one.
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatSurahName, formatVerseLabel } from '../../Language/quranLabels';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { readingPositionChanged, selectReadingPosition, selectRecentPositions } from '../../Redux/slices/quran';
import { formatVerseReference, isSameVerse, type VerseReference } from '../../Rules/quran/verseReference';
import { SCREEN_PADDING, TOUCH_TARGET } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { Icon } from '../Components/Icon';
import { Touchable } from '../Components/Touchable';

interface ChipProps {
  position: VerseReference;
  isCurrent?: boolean;
}

function PositionChip({ position, isCurrent }: ChipProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const locale = useLocale();
  const tone = isCurrent ? 'accent' : 'text';
  const labelKey = isCurrent ? 'quran.recent.continueFrom' : 'quran.recent.returnTo';

  function resumeReading() {
    dispatch(readingPositionChanged(position));
    navigation.navigate('Reader', { surah: position.surah });
  }

  return (
    <Touchable
      testID={`recent-${position.surah}-${position.verse}`}
      aria-label={locale.t(labelKey, { verse: formatVerseLabel(position, locale) })}
      onPress={resumeReading}
      style={[styles.chip, { borderColor: isCurrent ? colors.accent : colors.outline }]}
    >
      <Icon name={isCurrent ? 'book-open-page-variant' : 'history'} size={18} tone={tone} />
      <AppText variant="caption" tone={tone} isBold={isCurrent}>
        {formatSurahName(position.surah, locale)} {locale.formatDigits(position.verse)}
      </AppText>
    </Touchable>
  );
}

export function RecentPositionList() {
  const currentPosition = useAppSelector(selectReadingPosition);
  const recentPositions = useAppSelector(selectRecentPositions);
  if (!currentPosition) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      <PositionChip position={currentPosition} isCurrent />
      {recentPositions
        .filter((position) => !isSameVerse(position, currentPosition))
        .map((position) => (
          <PositionChip key={formatVerseReference(position)} position={position} />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
  },
});
