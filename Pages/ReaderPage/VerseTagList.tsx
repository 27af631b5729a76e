// Labels the sajda verses and the bookmarked verses of a row.
import { StyleSheet, View } from 'react-native';
import { SAJDA_VERSES } from '../../Content/Quran/divisions';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { selectBookmarks } from '../../Redux/slices/quran';
import type { VerseReference } from '../../Rules/quran/verseReference';
import { AppText } from '../Components/AppText';
import { Icon, type IconName } from '../Components/Icon';

interface Props {
  surah: number;
  firstVerse: number;
  lastVerse: number;
}

export function VerseTagList({ surah, firstVerse, lastVerse }: Props) {
  const { t } = useLocale();
  const bookmarks = useAppSelector(selectBookmarks);

  function createTags(references: readonly VerseReference[], icon: IconName, tag: string) {
    return references
      .filter((reference) => reference.surah === surah && reference.verse >= firstVerse && reference.verse <= lastVerse)
      .map(({ verse }) => ({
        icon,
        label: firstVerse === lastVerse ? tag : t('quran.reader.tagAtVerse', { tag, verse }),
      }));
  }

  const tags = [
    ...createTags(SAJDA_VERSES, 'mosque', t('quran.reader.sajda')),
    ...createTags(bookmarks, 'bookmark', t('quran.reader.bookmarked')),
  ];
  if (tags.length === 0) return null;

  return (
    <View style={styles.list}>
      {tags.map(({ icon, label }) => (
        <View key={label} style={styles.tag}>
          <Icon name={icon} size={16} tone="accent" />
          <AppText variant="caption" tone="accent" isBold>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  tag: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
