// Shown for a link that matches no route.
import { useLocale } from '../../Language/LocaleProvider';
import type { StackPageProps } from '../../routes';
import { EmptyState } from '../Components/EmptyState';
import { SheetScreen } from '../Components/SheetScreen';

export function NotFoundPage({ navigation }: StackPageProps<'NotFound'>) {
  const { t } = useLocale();
  return (
    <SheetScreen title={t('common.appName')}>
      <EmptyState
        icon="link-variant-off"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.goHome'), onPress: () => navigation.popTo('Tabs', { screen: 'Today' }) }}
      />
    </SheetScreen>
  );
}
