// An inline message with an icon and, optionally, the action that resolves it.
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface Props {
  message: string;
  icon?: IconName;
  action?: ButtonAction;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, icon = 'information-outline', action, testID, style }: Props) {
  return (
    <Card testID={testID} aria-live="polite" style={[styles.notice, style]}>
      <View style={styles.row}>
        <Icon name={icon} size={22} tone="accent" />
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button kind="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
});
