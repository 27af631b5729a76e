// The error beneath an input. Its icon tells it from a hint, and screen readers announce it.
import { StyleSheet, View } from 'react-native';
import { useLiveRegion } from '../Hooks/useLiveRegion';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  /** Undefined while the input is valid. Keep the component mounted: iOS announces only a change of `message`. */
  message: string | undefined;
}

export function ErrorText({ message }: Props) {
  const liveRegionProps = useLiveRegion(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={18} tone="danger" />
      <AppText role="alert" variant="caption" tone="danger" style={styles.message} {...liveRegionProps}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
