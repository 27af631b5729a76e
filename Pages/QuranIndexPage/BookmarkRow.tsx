// One bookmark: its verse, the opening words and the note, with edit and delete buttons.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadVerseText } from '../../Content/Quran/editions';
import { useLocale } from '../../Language/LocaleProvider';
import { formatVerseLabel } from '../../Language/quranLabels';
import { containsArabic } from '../../Rules/arabic';
import type { Bookmark } from '../../Rules/quran/bookmarks';
import { createPreview } from '../../Rules/quran/excerpt';
import { TOUCH_TARGET } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText, VerseText } from '../Components/AppText';
import { IconButton } from '../Components/IconButton';
import { Touchable } from '../Components/Touchable';
import { useAsync } from '../Hooks/useAsync';
import { useDeleteBookmark } from '../Hooks/useDeleteBookmark';

interface Props {
  bookmark: Bookmark;
  onEdit: (bookmark: Bookmark) => void;
}

export function BookmarkRow({ bookmark, onEdit }: Props) {
  const { surah, verse, note } = bookmark;
  const navigation = useNavigation();
  const deleteBookmark = useDeleteBookmark();
  const colors = useColors();
  const locale = useLocale();
  const { t } = locale;
  const verseText = useAsync(useCallback(() => loadVerseText('uthmani', { surah, verse }), [surah, verse]));
  const verseLabel = formatVerseLabel(bookmark, locale);

  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <Touchable testID={`bookmark-${surah}-${verse}`} onPress={() => navigation.navigate('Reader', { surah, verse })}>
        <View style={styles.title}>
          <AppText variant="heading">{verseLabel}</AppText>
        </View>
        <VerseText size={21}>{createPreview(verseText.data ?? '')}</VerseText>
        {note !== null && (
          <AppText tone="accent" script={containsArabic(note) ? 'ar' : 'en'}>
            {note}
          </AppText>
        )}
      </Touchable>
      <View style={styles.buttons}>
        <IconButton
          icon="pencil-outline"
          iconSize={22}
          label={t('quran.bookmarks.editNoteOn', { verse: verseLabel })}
          onPress={() => onEdit(bookmark)}
        />
        <IconButton
          icon="trash-can-outline"
          iconSize={22}
          label={t('quran.bookmarks.deleteOn', { verse: verseLabel })}
          onPress={() => deleteBookmark(bookmark)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 6, paddingBottom: 12, borderBottomWidth: 1 },
  title: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingEnd: 2 * TOUCH_TARGET },
  buttons: { position: 'absolute', top: 6, end: 0, flexDirection: 'row' },
});
