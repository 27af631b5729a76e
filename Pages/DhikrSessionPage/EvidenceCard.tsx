// A dhikr's virtue, its sources with their grades, and any note on its wording or count.
import { StyleSheet, View } from 'react-native';
import type { Evidence } from '../../Content/Adhkar/types';
import { useLocale } from '../../Language/LocaleProvider';
import { useColors } from '../../Theme/ThemeProvider';
import { AppText } from '../Components/AppText';
import { Card } from '../Components/Card';
import { Icon } from '../Components/Icon';
import { formatSources } from './formatSources';

interface Props {
  evidence: Evidence;
}

export function EvidenceCard({ evidence }: Props) {
  const locale = useLocale();
  const colors = useColors();
  return (
    <Card>
      <AppText variant="caption" isBold>
        {locale.t('adhkar.session.virtue')}
      </AppText>
      <AppText variant="caption" isScaled>
        {evidence.virtue[locale.language]}
      </AppText>
      <View style={[styles.sourceRow, { borderColor: colors.outline }]}>
        <Icon name="book-open-page-variant" size={18} tone="mutedText" />
        <View style={styles.sources}>
          <AppText variant="caption" tone="mutedText">
            {formatSources(evidence, locale).join('\n')}
          </AppText>
          {evidence.note && (
            <AppText variant="caption" tone="mutedText">
              {evidence.note[locale.language]}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sourceRow: { flexDirection: 'row', alignItems: 'baseline', gap: 8, marginTop: 2, paddingTop: 8, borderTopWidth: 1 },
  sources: { flex: 1, gap: 6 },
});
