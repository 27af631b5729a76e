// A capsule button with a text label.
import { StyleSheet } from 'react-native';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText, type TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonKind = 'primary' | 'secondary' | 'plain' | 'danger';

interface Props extends TouchableProps {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
}

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

const LABEL_TONES: Record<ButtonKind, TextTone> = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'text',
  danger: 'danger',
};

export function Button({ label, kind = 'primary', icon, style, ...touchableProps }: Props) {
  const colors = useColors();
  const kindStyle = {
    primary: { backgroundColor: colors.accent, borderColor: colors.accent },
    secondary: { borderColor: colors.accent },
    plain: { borderColor: 'transparent' },
    danger: { borderColor: colors.danger },
  }[kind];
  return (
    <Touchable style={[styles.button, kindStyle, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={20} tone={LABEL_TONES[kind]} />}
      <AppText isBold align="center" tone={LABEL_TONES[kind]} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 4,
    borderRadius: 25,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
