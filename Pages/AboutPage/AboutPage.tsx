// The app's name and version, what is model-written, and the credits.
import Constants from 'expo-constants';
import { Image, StyleSheet, View } from 'react-native';
import { CREDITS } from '../../Content/credits';
import { useLocale } from '../../Language/LocaleProvider';
import { AppText } from '../Components/AppText';
import { Card } from '../Components/Card';
import { Notice } from '../Components/Notice';
import { ScrollContent } from '../Components/ScrollContent';
import { SheetScreen } from '../Components/SheetScreen';

export function AboutPage() {
  const { t, language } = useLocale();
  return (
    <SheetScreen title={t('more.rows.About.title')}>
      <ScrollContent>
        <View style={styles.identity}>
          <Image
            aria-label={t('common.appName')}
            source={require('../../assets/splash-icon.png')}
            style={styles.logo}
          />
          <AppText variant="heading">{t('more.about.tagline')}</AppText>
          <AppText variant="caption" tone="mutedText">
            {/* Latin digits in both languages: an Arabic-Indic zero looks like the dots around it. */}
            {t('more.about.version', { version: Constants.expoConfig?.version ?? '' })}
          </AppText>
        </View>
        <Notice testID="about-notice" message={t('more.about.review')} />
        <AppText role="heading" variant="title">
          {t('more.about.credits')}
        </AppText>
        {CREDITS.map(({ subject, source, terms }) => (
          <Card key={subject.en}>
            <AppText variant="heading">{subject[language]}</AppText>
            <AppText tone="mutedText">{source[language]}</AppText>
            <AppText variant="caption" tone="accent">
              {terms[language]}
            </AppText>
          </Card>
        ))}
      </ScrollContent>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: 8 },
  logo: { width: 132, height: 132, marginBottom: 10 },
});
