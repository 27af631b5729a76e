// A swatch for each of the six accents.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { ACCENTS, type Accent } from '../../Rules/preferences';
import { getPalette } from '../../Theme/palette';
import { useColors } from '../../Theme/ThemeProvider';
import { Icon } from '../Components/Icon';
import { Touchable } from '../Components/Touchable';

interface Props {
  value: Accent;
  onChange: (accent: Accent) => void;
}

export function AccentPicker({ value, onChange }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={t('more.settings.accent')} style={styles.row}>
      {ACCENTS.map((accent) => {
        const isSelected = accent === value;
        const swatchColors = {
          backgroundColor: getPalette(accent, 'day').header,
          borderColor: isSelected ? colors.accent : colors.outline,
        };
        return (
          <Touchable
            key={accent}
            role="radio"
            aria-label={t(`more.settings.accents.${accent}`)}
            aria-checked={isSelected}
            onPress={() => onChange(accent)}
            style={[styles.swatch, swatchColors]}
          >
            {isSelected && <Icon name="check" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: 22 },
});
