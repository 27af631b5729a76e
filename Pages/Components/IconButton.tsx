// A round button that shows only an icon; its label is for screen readers.
import { StyleSheet } from 'react-native';
import type { TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  iconSize?: number;
  tone?: TextTone;
  isDirectional?: boolean;
}

export function IconButton({ icon, label, iconSize, tone, isDirectional, style, ...touchableProps }: Props) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={iconSize} tone={tone} isDirectional={isDirectional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
