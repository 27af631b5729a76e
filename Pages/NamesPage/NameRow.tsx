// One Name in the list: its number, Arabic, transliteration and meaning.
import { StyleSheet } from 'react-native';
import type { Name } from '../../Content/Names/names';
import { useLocale } from '../../Language/LocaleProvider';
import { AppText, ArabicText } from '../Components/AppText';
import { ListRow } from '../Components/ListRow';
import { StarBadge } from '../Components/StarBadge';

interface Props {
  name: Name;
  onPress: () => void;
}

export function NameRow({ name, onPress }: Props) {
  const isArabic = useLocale().language === 'ar';
  return (
    <ListRow
      testID={`name-${name.number}`}
      title={isArabic ? name.arabic : name.transliteration}
      subtitle={isArabic ? name.meaningAr : name.meaning}
      start={<StarBadge number={name.number} />}
      end={
        isArabic ? (
          <AppText variant="label" script="en" tone="mutedText" align="end" style={styles.transliteration}>
            {name.transliteration}
          </AppText>
        ) : (
          <ArabicText size={25} isScaled={false} style={styles.arabic}>
            {name.arabic}
          </ArabicText>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  arabic: { maxWidth: '42%' },
  transliteration: { maxWidth: '34%' },
});
