// An icon in a filled circle with its label beneath.
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  isDirectional?: boolean;
}

export function RoundAction({ icon, label, isDirectional, style, ...touchableProps }: Props) {
  const colors = useColors();
  return (
    <Touchable style={[styles.action, style]} {...touchableProps}>
      <View style={[styles.circle, { backgroundColor: colors.button }]}>
        <Icon name={icon} isDirectional={isDirectional} />
      </View>
      <AppText variant="caption" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', gap: 4 },
  circle: { width: 48, height: 48, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
});
