// Downloaded recitation: sizes, downloads and deletion.
import { useCallback, useState } from 'react';
import { useLocale } from '../../Language/LocaleProvider';
import { readAudioUsage } from '../../Redux/thunks/audioCache';
import { useAppDispatch, useServices } from '../../Redux/hooks';
import { DomedTabs } from '../Components/DomedTabs';
import { EmptyState } from '../Components/EmptyState';
import { LoadingState } from '../Components/LoadingState';
import { SheetScreen } from '../Components/SheetScreen';
import { useAsync } from '../Hooks/useAsync';
import { SurahAudioList } from './SurahAudioList';

const TABS = ['stored', 'all'] as const;

export function StoragePage() {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { t } = useLocale();
  const [tab, setTab] = useState<(typeof TABS)[number]>('stored');
  const usageResult = useAsync(useCallback(() => dispatch(readAudioUsage()), [dispatch]));

  if (!files.isSupported) {
    return (
      <SheetScreen title={t('recitation.storage.title')}>
        <EmptyState icon="cellphone-arrow-down" message={t('recitation.download.unsupported')} />
      </SheetScreen>
    );
  }

  const tabOptions = TABS.map((value) => ({ value, label: t(`recitation.storage.tabs.${value}`) }));
  return (
    <SheetScreen
      title={t('recitation.storage.title')}
      header={<DomedTabs options={tabOptions} value={tab} onChange={setTab} />}
    >
      {usageResult.status === 'ready' ? (
        <SurahAudioList key={tab} showsAllSurahs={tab === 'all'} onShowAllSurahs={() => setTab('all')} />
      ) : (
        <LoadingState result={usageResult} />
      )}
    </SheetScreen>
  );
}
