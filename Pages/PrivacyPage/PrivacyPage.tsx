// Says what leaves the phone, and when.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { AppText } from '../Components/AppText';
import { Card } from '../Components/Card';
import { ScrollContent } from '../Components/ScrollContent';
import { SheetScreen } from '../Components/SheetScreen';
import { StarBadge } from '../Components/StarBadge';

const SECTIONS = [
  { key: 'device', icon: 'shield-lock-outline' },
  { key: 'location', icon: 'map-marker-outline' },
  { key: 'recitation', icon: 'headphones' },
  { key: 'remote', icon: 'message-text-outline' },
  { key: 'alerts', icon: 'bell-outline' },
] as const;

export function PrivacyPage() {
  const { t } = useLocale();
  return (
    <SheetScreen title={t('more.rows.Privacy.title')}>
      <ScrollContent>
        {SECTIONS.map(({ key, icon }) => (
          <Card key={key} testID={`privacy-${key}`}>
            <View style={styles.heading}>
              <StarBadge icon={icon} />
              <AppText role="heading" variant="heading" style={styles.title}>
                {t(`more.privacy.${key}.title`)}
              </AppText>
            </View>
            <AppText tone="mutedText">{t(`more.privacy.${key}.body`)}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
