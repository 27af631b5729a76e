// A bare text input in the surface's colours and the interface's font and direction.
import { TextInput, type TextInputProps } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useColors, useTheme } from '../../Theme/ThemeProvider';
import { getTypeStyle } from '../../Theme/typography';

export function AppTextInput({ style, ...inputProps }: TextInputProps) {
  const colors = useColors();
  const { mode } = useTheme();
  const { language, isRtl } = useLocale();
  const { fontFamily, fontSize } = getTypeStyle('body', language);
  return (
    <TextInput
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.accent}
      keyboardAppearance={mode === 'night' ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.5}
      style={[{ minHeight: 48, color: colors.text, fontFamily, fontSize, textAlign: isRtl ? 'right' : 'left' }, style]}
      {...inputProps}
    />
  );
}
