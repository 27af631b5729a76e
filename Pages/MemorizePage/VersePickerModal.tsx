// A grid of a surah's verse numbers.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useTheme } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { CapsuleModal } from '../Components/CapsuleModal';
import { Touchable } from '../Components/Touchable';

interface Props {
  title: string;
  value: number;
  firstVerse: number;
  lastVerse: number;
  onSelect: (verse: number) => void;
  onClose: () => void;
}

export function VersePickerModal({ title, value, firstVerse, lastVerse, onSelect, onClose }: Props) {
  const { formatDigits } = useLocale();
  const { palette } = useTheme();
  const verses = Array.from({ length: lastVerse - firstVerse + 1 }, (_, index) => firstVerse + index);

  return (
    <CapsuleModal title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {verses.map((verse) => (
          <Touchable
            key={verse}
            testID={`option-${verse}`}
            role="radio"
            aria-checked={verse === value}
            onPress={() => onSelect(verse)}
            style={[styles.cell, { backgroundColor: verse === value ? palette.gold : palette.card }]}
          >
            <AppText align="center" isBold={verse === value} tone={verse === value ? 'onAccent' : 'text'}>
              {formatDigits(verse)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </CapsuleModal>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, justifyContent: 'center' },
  cell: { width: 50, height: 50, justifyContent: 'center', borderRadius: 25 },
});
