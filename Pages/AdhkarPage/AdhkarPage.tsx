// The Adhkar tab: today's three collections, the streak and a month calendar.
import { useLocale } from '../../Language/LocaleProvider';
import type { TabPageProps } from '../../routes';
import { COLLECTIONS } from '../../Rules/adhkar/collections';
import { IconButton } from '../Components/IconButton';
import { ScrollContent } from '../Components/ScrollContent';
import { SheetScreen } from '../Components/SheetScreen';
import { CollectionCard } from './CollectionCard';
import { MonthCalendar } from './MonthCalendar';
import { StreakCard } from './StreakCard';

export function AdhkarPage({ navigation }: TabPageProps<'Adhkar'>) {
  const { t } = useLocale();
  return (
    <SheetScreen
      title={t('adhkar.title')}
      headerEnd={
        <IconButton
          icon="bell-outline"
          label={t('adhkar.reminders')}
          onPress={() => navigation.navigate('Reminders')}
        />
      }
    >
      <ScrollContent>
        {COLLECTIONS.map((collection) => (
          <CollectionCard
            key={collection}
            collection={collection}
            onPress={() => navigation.navigate('DhikrSession', { collection })}
          />
        ))}
        <StreakCard />
        <MonthCalendar />
      </ScrollContent>
    </SheetScreen>
  );
}
