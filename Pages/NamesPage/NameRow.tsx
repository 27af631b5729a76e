// One Name in the list: its number, Arabic, transliteration and meaning.
import { StyleSheet, View } from 'react-native';
import type { Name } from '../../Content/Names/names';
import { useLocale } from '../../Language/LocaleProvider';
import { useColors, useTheme } from '../../Theme/ThemeProvider';
import { AppText, ArabicText } from '../Components/AppText';
import { StarBadge } from '../Components/StarBadge';
import { Touchable } from '../Components/Touchable';

// Above this font scale, the Arabic and the meaning no longer fit side by side on a phone.
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface Props {
  name: Name;
  onPress: () => void;
}

export function NameRow({ name, onPress }: Props) {
  const colors = useColors();
  const isArabic = useLocale().language === 'ar';
  const hasTwoColumns = useTheme().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const arabic = (
    <ArabicText size={25} align={isArabic || !hasTwoColumns ? 'start' : 'end'} style={styles.arabic}>
      {name.arabic}
    </ArabicText>
  );
  const transliteration = (
    <AppText variant={isArabic ? 'label' : 'heading'} script="en" align={isArabic && hasTwoColumns ? 'end' : 'start'}>
      {name.transliteration}
    </AppText>
  );
  const [primaryName, secondaryName] = isArabic ? [arabic, transliteration] : [transliteration, arabic];
  return (
    <Touchable testID={`name-${name.number}`} onPress={onPress} style={[styles.row, { borderColor: colors.divider }]}>
      <StarBadge number={name.number} />
      <View style={[styles.mainColumn, !hasTwoColumns && styles.singleColumn]}>
        {primaryName}
        {!hasTwoColumns && secondaryName}
        <AppText variant="caption" tone="mutedText" isScaled>
          {isArabic ? name.meaningAr : name.meaning}
        </AppText>
      </View>
      {hasTwoColumns && <View style={styles.endColumn}>{secondaryName}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 70, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6, borderBottomWidth: 1 },
  mainColumn: { flex: 1 },
  singleColumn: { paddingVertical: 8 },
  endColumn: { maxWidth: '38%' },
  arabic: { paddingTop: 4 },
});
