// The text size slider, with a step button at each end.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { FONT_SCALE } from '../../Rules/preferences';
import { AppSlider } from './AppSlider';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';

interface Props {
  value: number;
  onChange: (fontScale: number) => void;
}

export function FontScaleCard({ value, onChange }: Props) {
  const { t } = useLocale();
  const percentText = t('more.settings.fontPercent', { percent: Math.round(value * 100) });
  return (
    <Card>
      <View style={styles.row}>
        <AppText>{t('more.settings.fontSize')}</AppText>
        <AppText isBold tone="accent">
          {percentText}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton icon="minus" label={t('more.settings.smaller')} onPress={() => onChange(value - FONT_SCALE.step)} />
        <AppSlider
          label={t('more.settings.fontSize')}
          valueText={percentText}
          value={value}
          minimumValue={FONT_SCALE.min}
          maximumValue={FONT_SCALE.max}
          step={FONT_SCALE.step}
          onValueChange={onChange}
          style={styles.slider}
        />
        <IconButton icon="plus" label={t('more.settings.larger')} onPress={() => onChange(value + FONT_SCALE.step)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slider: { flex: 1 },
});
