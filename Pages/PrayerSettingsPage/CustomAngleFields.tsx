// The Fajr and Isha angles of the custom method.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { CUSTOM_ANGLE_RANGE, parseCustomAngle } from '../../Rules/prayer/settings';
import type { TwilightAngles } from '../../Rules/prayer/types';
import { TextField } from '../Components/TextField';
import { useNumberInput } from '../Hooks/useNumberInput';

interface Props {
  angles: TwilightAngles;
  onChange: (angles: TwilightAngles) => void;
}

export function CustomAngleFields(props: Props) {
  return (
    <View style={styles.row}>
      <AngleField prayer="fajr" {...props} />
      <AngleField prayer="isha" {...props} />
    </View>
  );
}

function AngleField({ prayer, angles, onChange }: Props & { prayer: keyof TwilightAngles }) {
  const { t, formatNumber } = useLocale();
  const { inputProps, isInvalid } = useNumberInput({
    value: angles[prayer],
    onChange: (angle) => onChange({ ...angles, [prayer]: angle }),
    parseText: parseCustomAngle,
    formatValue: formatNumber,
  });
  return (
    <TextField
      testID={`angle-${prayer}`}
      label={t(`prayer.settings.${prayer}Angle`)}
      error={isInvalid ? t('prayer.settings.angleError', CUSTOM_ANGLE_RANGE) : undefined}
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      containerStyle={styles.field}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
});
