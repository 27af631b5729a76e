// The searchable list of the 99 Names, with the sources of the number and of the list.
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { NAMES } from '../../Content/Names/names';
import { useLocale } from '../../Language/LocaleProvider';
import type { StackPageProps } from '../../routes';
import { createNameSearch } from '../../Rules/names/search';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { AppText } from '../Components/AppText';
import { CapsuleModal } from '../Components/CapsuleModal';
import { Card } from '../Components/Card';
import { EmptyState } from '../Components/EmptyState';
import { IconButton } from '../Components/IconButton';
import { SearchField } from '../Components/SearchField';
import { SheetScreen } from '../Components/SheetScreen';
import { NameRow } from './NameRow';

const searchNames = createNameSearch(NAMES);

function HadithCard() {
  const { t } = useLocale();
  return (
    <Card style={styles.hadith}>
      <AppText variant="label" align="center">
        {t('names.hadith')}
      </AppText>
      <AppText variant="caption" tone="accent" align="center">
        {t('names.hadithSource')}
      </AppText>
      <AppText variant="caption" tone="mutedText" align="center">
        {t('names.listSource')}
      </AppText>
    </Card>
  );
}

export function NamesPage({ navigation }: StackPageProps<'Names'>) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  const names = searchNames(query);
  return (
    <SheetScreen
      title={t('names.title')}
      headerEnd={
        <IconButton
          testID="names-about"
          icon="information-outline"
          label={t('names.about')}
          onPress={() => setIsAboutOpen(true)}
        />
      }
    >
      <SearchField
        testID="names-search"
        placeholder={t('names.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        // Each query's results start at the top.
        key={query}
        data={names}
        keyExtractor={(name) => String(name.number)}
        renderItem={({ item }) => (
          <NameRow name={item} onPress={() => navigation.navigate('Name', { number: item.number })} />
        )}
        ListHeaderComponent={names.length === NAMES.length ? HadithCard : null}
        ListEmptyComponent={<EmptyState icon="magnify" message={t('names.noResults')} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
      {isAboutOpen && (
        <CapsuleModal title={t('names.about')} onClose={() => setIsAboutOpen(false)}>
          <AppText>{t('names.aboutList')}</AppText>
          <AppText tone="mutedText">{t('names.authorship')}</AppText>
        </CapsuleModal>
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_PADDING, marginTop: SCREEN_PADDING, marginBottom: 6 },
  list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  hadith: { marginVertical: 6, gap: 2 },
});
