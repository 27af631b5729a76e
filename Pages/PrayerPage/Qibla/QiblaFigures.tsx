// The Qibla's bearing and distance, side by side.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../Language/LocaleProvider';
import { normalizeAngle } from '../../../Rules/qibla/angles';
import type { Qibla } from '../../../Rules/qibla/qibla';
import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';

interface Props {
  qibla: Qibla;
  isNearKaaba: boolean;
}

export function QiblaFigures({ qibla, isNearKaaba }: Props) {
  const { t } = useLocale();
  const figures = [
    {
      testID: 'qibla-bearing',
      value: t('qibla.bearing', { degrees: normalizeAngle(Math.round(qibla.bearing)) }),
      caption: t('qibla.fromTrueNorth'),
    },
    {
      testID: 'qibla-distance',
      value: t('qibla.distance', { distance: Number(qibla.distanceKm.toFixed(isNearKaaba ? 1 : 0)) }),
      caption: t(isNearKaaba ? 'qibla.toKaaba' : 'qibla.toMecca'),
    },
  ];
  return (
    <View style={styles.row}>
      {figures.map(({ testID, value, caption }) => (
        <Card key={testID} accessible style={styles.card}>
          <AppText testID={testID} variant="title" align="center">
            {value}
          </AppText>
          <AppText variant="caption" align="center" tone="mutedText">
            {caption}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: 10 },
  card: { flex: 1, gap: 0, paddingHorizontal: 8, paddingVertical: 10 },
});
