// One verse in the search results, with the matching words marked.
import { useNavigation } from '@react-navigation/native';
import { Fragment, useCallback } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { isArabicEdition, loadExcerpt } from '../../Content/Quran/search';
import type { SearchEdition } from '../../Content/Quran/types';
import { useLocale } from '../../Language/LocaleProvider';
import { formatVerseLabel } from '../../Language/quranLabels';
import { formatVerseReference, type VerseReference } from '../../Rules/quran/verseReference';
import type { VerseMatches } from '../../Rules/quran/verseSearch';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText, VerseText } from '../Components/AppText';
import { Touchable } from '../Components/Touchable';
import { useAsync } from '../Hooks/useAsync';

interface Props extends VerseReference {
  /** Omitted when the query is a reference: the row then shows the start of the verse. */
  verseMatches?: VerseMatches<SearchEdition>;
}

export function VerseResultRow({ surah, verse, verseMatches }: Props) {
  const navigation = useNavigation();
  const colors = useColors();
  const locale = useLocale();
  const edition = verseMatches?.edition ?? 'uthmani';
  const matchers = verseMatches?.matchers;
  const excerpt = useAsync(
    useCallback(() => loadExcerpt({ surah, verse }, edition, matchers ?? []), [surah, verse, edition, matchers]),
  );

  const segments = excerpt.data?.map(({ text, isMatch }, index) => (
    <Fragment key={index}>
      {index > 0 && ' '}
      {isMatch ? <Text style={{ color: colors.accent, backgroundColor: colors.card }}>{text}</Text> : text}
    </Fragment>
  ));

  return (
    <Touchable
      testID={`result-${surah}-${verse}`}
      onPress={() => navigation.navigate('Reader', { surah, verse })}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <View style={styles.titles}>
        <AppText variant="heading" style={styles.title}>
          {formatVerseLabel({ surah, verse }, locale)}
        </AppText>
        <AppText variant="caption" tone="mutedText">
          {locale.formatDigits(formatVerseReference({ surah, verse }))}
        </AppText>
      </View>
      {isArabicEdition(edition) ? (
        <VerseText size={22}>{segments}</VerseText>
      ) : (
        <AppText isScaled script="en" align="script">
          {segments}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The minimum height reserves a line for the excerpt, so that the list does not mount extra rows while it loads.
  row: { minHeight: 100, gap: 4, paddingVertical: 12, borderBottomWidth: 1 },
  titles: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
