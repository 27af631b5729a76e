// A rounded panel, in the card colour of the current surface.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_RADIUS } from '../../Theme/metrics';
import { useColors } from '../../Theme/ThemeProvider';

export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.card }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, paddingHorizontal: 16, paddingVertical: 14, gap: 6 },
});
