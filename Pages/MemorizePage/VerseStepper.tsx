// A verse number with minus and plus buttons. Tapping the number opens a grid of verse numbers.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { CARD_RADIUS } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { IconButton } from '../Components/IconButton';
import { Touchable } from '../Components/Touchable';
import { VersePickerModal } from './VersePickerModal';

interface Props {
  label: string;
  value: number;
  verseCount: number;
  /** The first verse that the grid offers. */
  firstGridVerse?: number;
  onChange: (verse: number) => void;
  testID: string;
}

export function VerseStepper({ label, value, verseCount, firstGridVerse = 1, onChange, testID }: Props) {
  const { t, formatDigits } = useLocale();
  const colors = useColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectVerse(verse: number) {
    setIsPickerOpen(false);
    onChange(verse);
  }

  return (
    <View style={[styles.stepper, { backgroundColor: colors.card }]}>
      <IconButton
        icon="minus"
        iconSize={20}
        tone="accent"
        label={t('memorization.picker.decrease', { label })}
        disabled={value === 1}
        onPress={() => onChange(value - 1)}
      />
      <Touchable testID={testID} onPress={() => setIsPickerOpen(true)} style={styles.value}>
        <AppText variant="caption" size={13} tone="mutedText" align="center">
          {label}
        </AppText>
        <AppText isBold size={18} align="center">
          {formatDigits(value)}
        </AppText>
      </Touchable>
      <IconButton
        icon="plus"
        iconSize={20}
        tone="accent"
        label={t('memorization.picker.increase', { label })}
        disabled={value === verseCount}
        onPress={() => onChange(value + 1)}
      />
      {isPickerOpen && (
        <VersePickerModal
          title={label}
          value={value}
          firstVerse={firstGridVerse}
          lastVerse={verseCount}
          onSelect={selectVerse}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: CARD_RADIUS },
  value: { flex: 1, justifyContent: 'center', paddingVertical: 6 },
});
