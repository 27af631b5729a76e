// A scrolling column with the screen's padding and even gaps.
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SCREEN_PADDING } from '../../Theme/metrics';

export function ScrollContent({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
  return (
    <ScrollView
      // A browser scrolls by keyboard only what can take focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SCREEN_PADDING, gap: 12 },
});
