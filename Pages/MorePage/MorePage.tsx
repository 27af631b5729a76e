// The More tab: a row for each screen that has no tab of its own.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import type { TabPageProps } from '../../routes';
import { ListRow } from '../Components/ListRow';
import { ScrollContent } from '../Components/ScrollContent';
import { SheetScreen } from '../Components/SheetScreen';
import { StarBadge } from '../Components/StarBadge';

const ROWS = [
  { route: 'Tasbih', icon: 'dots-circle' },
  { route: 'Names', icon: 'star-four-points-outline' },
  { route: 'Assistant', icon: 'message-text-outline' },
  { route: 'Memorize', icon: 'microphone-outline' },
  { route: 'Reminders', icon: 'bell-outline' },
  { route: 'Settings', icon: 'cog-outline' },
  { route: 'Storage', icon: 'download-outline' },
  { route: 'Privacy', icon: 'shield-lock-outline' },
  { route: 'About', icon: 'information-outline' },
] as const;

export function MorePage({ navigation }: TabPageProps<'More'>) {
  const { t } = useLocale();
  return (
    <SheetScreen title={t('common.tabs.More')}>
      <ScrollContent contentContainerStyle={styles.list}>
        {ROWS.map(({ route, icon }) => (
          <ListRow
            key={route}
            testID={`more-${route.toLowerCase()}`}
            start={<StarBadge icon={icon} />}
            title={t(`more.rows.${route}.title`)}
            subtitle={t(`more.rows.${route}.subtitle`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ScrollContent>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
});
