// Marks the screen while answers and transcripts come from the stand-in instead of the server.
import { useSyncExternalStore } from 'react';
import { StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { devServices } from './services';

const { remoteAI } = devServices;

export function RemoteBadge() {
  const mode = useSyncExternalStore(remoteAI.subscribeToMode, remoteAI.getMode);
  if (mode === 'real') return null;
  return (
    <Text testID="remote-badge" style={styles.badge}>
      Stand-in server: {mode}
    </Text>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    start: 0,
    paddingHorizontal: 6,
    backgroundColor: '#222222',
    color: '#F3D48B',
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: 'none',
  },
});
