// Lays out the words of a verse as separate views, wrapping from right to left in either interface language.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../Theme/ThemeProvider';
import { useLocale } from '../../Language/LocaleProvider';

const WORD_GAP = 7;

export function WordRow({ style, ...viewProps }: ViewProps) {
  const { isRtl } = useLocale();
  const { fontScale } = useTheme();
  const flowStyle = { flexDirection: isRtl ? 'row' : 'row-reverse', columnGap: WORD_GAP * fontScale } as const;
  return <View style={[styles.row, flowStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'center' },
});
