// A row of two to five short options, of which one is chosen.
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
}

export function SegmentedControl<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, { borderColor: colors.outline }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}
          >
            <AppText variant="caption" align="center" isBold={isSelected} tone={isSelected ? 'onAccent' : 'text'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: 2, borderWidth: 1, borderRadius: 25 },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: 22 },
});
