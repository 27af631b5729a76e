// Counts through one collection of adhkar, a card at a time.
import { useCallback, useState } from 'react';
import { loadCollection } from '../../Content/Adhkar/loadCollection';
import { useLocale } from '../../Language/LocaleProvider';
import type { StackPageProps } from '../../routes';
import { isCollection, type Collection } from '../../Rules/adhkar/collections';
import { EmptyState } from '../Components/EmptyState';
import { IconButton } from '../Components/IconButton';
import { LoadingState } from '../Components/LoadingState';
import { PageScreen } from '../Components/PageScreen';
import { useAsync } from '../Hooks/useAsync';
import { CardView } from './CardView';
import { CompletionView } from './CompletionView';
import { OverviewModal } from './OverviewModal';
import { useDhikrSession } from './useDhikrSession';

function SessionScreen({ collection }: { collection: Collection }) {
  const { t } = useLocale();
  const items = useAsync(useCallback(() => loadCollection(collection), [collection]));
  const { isOpen, cardIndex } = useDhikrSession(collection);
  const [isOverviewVisible, setIsOverviewVisible] = useState(false);
  const title = t(`adhkar.names.${collection}`);

  if (!items.data || !isOpen) {
    return (
      <PageScreen title={title}>
        <LoadingState result={items} />
      </PageScreen>
    );
  }

  const item = cardIndex === null ? undefined : items.data[cardIndex];
  return (
    <PageScreen
      title={title}
      headerEnd={
        <IconButton
          testID="dhikr-overview"
          icon="format-list-checks"
          label={t('adhkar.session.overview')}
          onPress={() => setIsOverviewVisible(true)}
        />
      }
    >
      {item ? <CardView item={item} /> : <CompletionView />}
      {isOverviewVisible && (
        <OverviewModal items={items.data} cardIndex={cardIndex} onClose={() => setIsOverviewVisible(false)} />
      )}
    </PageScreen>
  );
}

export function DhikrSessionPage({ route, navigation }: StackPageProps<'DhikrSession'>) {
  const { t } = useLocale();
  const { collection } = route.params;
  if (isCollection(collection)) return <SessionScreen key={collection} collection={collection} />;
  return (
    <PageScreen title={t('adhkar.title')}>
      <EmptyState
        icon="link-variant-off"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('adhkar.todayHeading'), onPress: () => navigation.popTo('Tabs', { screen: 'Adhkar' }) }}
      />
    </PageScreen>
  );
}
