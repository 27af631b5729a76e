// Home: the next prayer, today's adhkar, the reading position and shortcuts.
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SCREEN_PADDING, SHEET_RADIUS } from '../../Theme/metrics';
import { useTheme } from '../../Theme/ThemeProvider';
import { AdhkarSummary } from './AdhkarSummary';
import { ContinueQuranCard } from './ContinueQuranCard';
import { HeaderOrnament } from './HeaderOrnament';
import { NextPrayerHeader } from './NextPrayerHeader';
import { ShortcutRow } from './ShortcutRow';

// The header is tall, so it scrolls with the sheet.
export function TodayPage() {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { backgroundColor: palette.header, paddingTop: insets.top }]}>
      <HeaderOrnament />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={[CONTENT_COLUMN, styles.header]}>
          <NextPrayerHeader />
        </View>
        <View style={[styles.sheet, { backgroundColor: palette.sheet }]}>
          <View style={[CONTENT_COLUMN, styles.cards]}>
            <AdhkarSummary />
            <ContinueQuranCard />
            <ShortcutRow />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  scrollContent: { flexGrow: 1 },
  header: { flexGrow: 1 },
  sheet: { flexGrow: 1, borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  cards: { flexGrow: 1, justifyContent: 'space-around', padding: SCREEN_PADDING, gap: 16 },
});
