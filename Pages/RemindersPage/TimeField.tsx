// An hour or minute that can be typed, or stepped with the buttons above and below it.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { CARD_RADIUS } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { AppTextInput } from '../Components/AppTextInput';
import { IconButton } from '../Components/IconButton';

interface Props {
  name: 'hour' | 'minute';
  text: string;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
}

export function TimeField({ name, text, onChangeText, onStep }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  const label = t(`alerts.timePicker.${name}`);
  return (
    <View style={styles.column}>
      <AppText variant="caption" align="center" tone="mutedText">
        {label}
      </AppText>
      <IconButton
        icon="chevron-up"
        label={t('alerts.timePicker.increase', { field: label })}
        onPress={() => onStep(1)}
      />
      <AppTextInput
        testID={`time-picker-${name}`}
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, { backgroundColor: colors.card }]}
      />
      <IconButton
        icon="chevron-down"
        label={t('alerts.timePicker.decrease', { field: label })}
        onPress={() => onStep(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: 96 },
  input: { height: 72, borderRadius: CARD_RADIUS, fontSize: 36, textAlign: 'center' },
});
