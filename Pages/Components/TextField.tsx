// A labelled text input with its error beneath it.
import { StyleSheet, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { ErrorText } from './ErrorText';

interface Props extends TextInputProps {
  label: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({ label, error, containerStyle, style, ...inputProps }: Props) {
  const colors = useColors();
  const inputColors = { backgroundColor: colors.card, borderColor: error ? colors.danger : colors.outline };
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="caption" tone="mutedText">
        {label}
      </AppText>
      <AppTextInput aria-label={label} style={[styles.input, inputColors, style]} {...inputProps} />
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: { paddingHorizontal: 14, paddingVertical: 8, borderWidth: 1, borderRadius: 16 },
});
