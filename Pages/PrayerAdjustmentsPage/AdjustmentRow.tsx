// One time's adjustment: typed, or stepped a minute at a time.
import { Platform, StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatSignedNumber } from '../../Language/prayerLabels';
import { ADJUSTMENT_MINUTES_RANGE, parseAdjustmentMinutes } from '../../Rules/prayer/settings';
import type { TimeName } from '../../Rules/prayer/types';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { AppTextInput } from '../Components/AppTextInput';
import { Card } from '../Components/Card';
import { ErrorText } from '../Components/ErrorText';
import { IconButton } from '../Components/IconButton';
import { useNumberInput } from '../Hooks/useNumberInput';

interface Props {
  name: TimeName;
  /** Today's adjusted time; undefined until a location is set. */
  timeText?: string;
  minutes: number;
  onChange: (minutes: number) => void;
}

// The numeric keypads of iOS have no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export function AdjustmentRow({ name, timeText, minutes, onChange }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const colors = useColors();
  const title = t(`prayer.names.${name}`);
  const { inputProps, isInvalid, setValue } = useNumberInput({
    value: minutes,
    onChange,
    parseText: parseAdjustmentMinutes,
    formatValue: (value) => formatSignedNumber(value, locale),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <AppText variant="heading">{title}</AppText>
          {timeText !== undefined && (
            <AppText testID={`adjusted-${name}`} aria-live="polite" variant="caption" tone="mutedText">
              {timeText}
            </AppText>
          )}
        </View>
        <IconButton
          icon="minus"
          label={t('prayer.adjustments.earlier', { name: title })}
          disabled={minutes <= ADJUSTMENT_MINUTES_RANGE.min}
          onPress={() => setValue(minutes - 1)}
          style={{ backgroundColor: colors.button }}
        />
        <AppTextInput
          testID={`adjustment-${name}`}
          aria-label={t('prayer.adjustments.input', { name: title })}
          keyboardType={SIGNED_KEYBOARD_TYPE}
          enterKeyHint="done"
          autoCorrect={false}
          selectTextOnFocus
          style={[styles.input, { borderColor: isInvalid ? colors.danger : colors.outline }]}
          {...inputProps}
        />
        <IconButton
          icon="plus"
          label={t('prayer.adjustments.later', { name: title })}
          disabled={minutes >= ADJUSTMENT_MINUTES_RANGE.max}
          onPress={() => setValue(minutes + 1)}
          style={{ backgroundColor: colors.button }}
        />
      </View>
      <ErrorText
        message={isInvalid ? t('prayer.adjustments.error', { max: ADJUSTMENT_MINUTES_RANGE.max }) : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
  input: { width: 64, borderWidth: 1, borderRadius: 16, textAlign: 'center' },
});
