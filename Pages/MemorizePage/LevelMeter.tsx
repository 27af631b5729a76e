// The latest microphone levels as a row of bars.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { useColors } from '../../Theme/ThemeProvider';

interface Props {
  /** In dBFS, oldest first. */
  levelsDb: number[];
}

const MIN_LEVEL_DB = -55;
const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 64;

export function LevelMeter({ levelsDb }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={t('memorization.recording.level')} style={styles.meter}>
      {levelsDb.map((levelDb, index) => {
        const height = Math.max(BAR_WIDTH, (1 - levelDb / MIN_LEVEL_DB) * MAX_BAR_HEIGHT);
        return <View key={index} style={[styles.bar, { height, backgroundColor: colors.accent }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH, marginTop: 12 },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
