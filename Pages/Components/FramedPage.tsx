// The rounded outline around text on the pale page.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { FRAME_RADIUS } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';

export function FramedPage({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return <View style={[styles.frame, { borderColor: colors.outline }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, margin: 12, overflow: 'hidden', borderWidth: 1.5, borderRadius: FRAME_RADIUS },
});
