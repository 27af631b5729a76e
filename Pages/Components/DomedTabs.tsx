// Tabs attached to the top edge of the sheet.
import { StyleSheet, View } from 'react-native';
import { SHEET_RADIUS } from '../../Theme/metrics';
import { useTheme } from '../../Theme/ThemeProvider';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

export function DomedTabs<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  const { palette } = useTheme();
  return (
    <View role="tablist" style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectedStyle = { backgroundColor: palette.sheet, borderColor: palette.sheet };
        return (
          <Touchable
            key={option.value}
            role="tab"
            testID={`tab-${option.value}`}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected ? selectedStyle : { borderColor: `${palette.badgeOutline}88` }]}
          >
            <AppText variant="label" align="center" isBold={isSelected} numberOfLines={1}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingHorizontal: SHEET_RADIUS - 6, marginTop: 6 },
  tab: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 20,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
});
