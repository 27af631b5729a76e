// The storage summary over a list of surahs: all of them, or those that have audio or are queued.
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SURAHS } from '../../Content/Quran/surahs';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppSelector } from '../../Redux/hooks';
import { selectDownloadStatus } from '../../Redux/slices/downloads';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { EmptyState } from '../Components/EmptyState';
import { DeleteAudioModal, type DeletionTarget } from './DeleteAudioModal';
import { StorageSummary } from './StorageSummary';
import { SurahAudioRow } from './SurahAudioRow';

interface Props {
  showsAllSurahs: boolean;
  onShowAllSurahs: () => void;
}

export function SurahAudioList({ showsAllSurahs, onShowAllSurahs }: Props) {
  const { t } = useLocale();
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget | null>(null);
  const surahs = useAppSelector(
    (state) => SURAHS.filter(({ number }) => showsAllSurahs || selectDownloadStatus(state, number) !== 'absent'),
    shallowEqual,
  );

  if (surahs.length === 0) {
    return (
      <EmptyState
        icon="download-outline"
        title={t('recitation.storage.emptyTitle')}
        message={t('recitation.storage.emptyMessage')}
        action={{ label: t('recitation.storage.chooseSurahs'), onPress: onShowAllSurahs }}
      />
    );
  }
  return (
    <>
      <StorageSummary showsAllSurahs={showsAllSurahs} onDeleteAll={() => setDeletionTarget('all')} />
      <FlashList
        data={surahs}
        keyExtractor={(surah) => String(surah.number)}
        renderItem={({ item }) => <SurahAudioRow surah={item.number} onDelete={setDeletionTarget} />}
        contentContainerStyle={styles.list}
      />
      {deletionTarget !== null && <DeleteAudioModal target={deletionTarget} onClose={() => setDeletionTarget(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
