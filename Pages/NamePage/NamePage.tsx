// One Name with its explanation and verse, and buttons to the previous and next Names.
import { StyleSheet, View } from 'react-native';
import { findName, NAMES } from '../../Content/Names/names';
import { useLocale } from '../../Language/LocaleProvider';
import type { StackPageProps } from '../../routes';
import { AppText, ArabicText } from '../Components/AppText';
import { Button } from '../Components/Button';
import { EmptyState } from '../Components/EmptyState';
import { FramedPage } from '../Components/FramedPage';
import { PageScreen } from '../Components/PageScreen';
import { ScrollContent } from '../Components/ScrollContent';
import { StarBadge } from '../Components/StarBadge';
import { NameVerseCard } from './NameVerseCard';

// Already larger than other Arabic at the highest font scale, so it is not scaled.
const NAME_FONT_SIZE = 56;

export function NamePage({ navigation, route }: StackPageProps<'Name'>) {
  const { t, language } = useLocale();
  const name = findName(route.params.number);

  if (!name) {
    return (
      <PageScreen title={t('names.title')}>
        <EmptyState
          icon="magnify"
          title={t('names.notFoundTitle')}
          message={t('names.notFound')}
          action={{ label: t('names.showAll'), onPress: () => navigation.popTo('Names') }}
        />
      </PageScreen>
    );
  }
  return (
    <PageScreen title={t('names.title')}>
      <FramedPage>
        <ScrollContent key={name.number} contentContainerStyle={styles.content}>
          <View style={styles.heading}>
            <StarBadge number={name.number} size={54} tone="accent" />
            <ArabicText
              testID="name-arabic"
              role="heading"
              size={NAME_FONT_SIZE}
              isScaled={false}
              style={styles.arabic}
              tone="accent"
              align="center"
              allowFontScaling={false}
            >
              {name.arabic}
            </ArabicText>
            <AppText testID="name-transliteration" variant="title" script="en" align="center">
              {name.transliteration}
            </AppText>
            <AppText variant="label" tone="mutedText" align="center" isScaled>
              {language === 'ar' ? name.meaningAr : name.meaning}
            </AppText>
          </View>
          <AppText align="center" isScaled>
            {name.explanation[language]}
          </AppText>
          {name.occurrence ? (
            <NameVerseCard arabicName={name.arabic} occurrence={name.occurrence} />
          ) : (
            <AppText variant="caption" tone="mutedText" align="center">
              {t('names.fromList')}
            </AppText>
          )}
        </ScrollContent>
      </FramedPage>
      <View style={styles.buttons}>
        <Button
          kind="secondary"
          label={t('common.previous')}
          disabled={name.number === 1}
          onPress={() => navigation.setParams({ number: name.number - 1 })}
          style={styles.button}
        />
        <Button
          label={t('common.next')}
          disabled={name.number === NAMES.length}
          onPress={() => navigation.setParams({ number: name.number + 1 })}
          style={styles.button}
        />
      </View>
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18 },
  heading: { alignItems: 'center' },
  // A vowel above a shadda rises past the line, where phones clip it.
  arabic: { paddingTop: 14 },
  buttons: { flexDirection: 'row', gap: 12, paddingHorizontal: 12, paddingBottom: 12 },
  button: { flex: 1 },
});
