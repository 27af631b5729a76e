// The space that recitation takes, the action for all surahs, and any download failure.
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SURAHS } from '../../Content/Quran/surahs';
import { useLocale } from '../../Language/LocaleProvider';
import { useAppDispatch, useAppSelector, useServices } from '../../Redux/hooks';
import {
  allDownloadsCancelled,
  downloadRetried,
  downloadsRequested,
  selectTotalByteCount,
} from '../../Redux/slices/downloads';
import { isSurahComplete } from '../../Rules/recitation/audioCache';
import { SCREEN_PADDING } from '../../Theme/metrics';
import { AppText } from '../Components/AppText';
import { Button } from '../Components/Button';
import { CapsuleModal } from '../Components/CapsuleModal';
import { Card } from '../Components/Card';
import { ProgressBar } from '../Components/ProgressBar';
import { RecitationFailureNotice } from '../Components/RecitationFailureNotice';
import { useAsync } from '../Hooks/useAsync';
import { formatByteCount } from './formatByteCount';

interface Props {
  showsAllSurahs: boolean;
  onDeleteAll: () => void;
}

export function StorageSummary({ showsAllSurahs, onDeleteAll }: Props) {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const locale = useLocale();
  const { t } = locale;
  const { queue, failure, usageBySurah } = useAppSelector((state) => state.downloads);
  const totalByteCount = useAppSelector(selectTotalByteCount);
  const [isConfirmingDownload, setIsConfirmingDownload] = useState(false);
  const { data: freeByteCount, reload: reloadFreeByteCount } = useAsync(
    useCallback(() => files.getFreeByteCount(), [files]),
  );
  useEffect(reloadFreeByteCount, [reloadFreeByteCount, totalByteCount]);

  const completeCount = Object.values(usageBySurah).filter(isSurahComplete).length;
  const completeText = t('recitation.storage.completeCount', { completeCount, total: SURAHS.length });

  function downloadAllSurahs() {
    setIsConfirmingDownload(false);
    dispatch(downloadsRequested(SURAHS.map((surah) => surah.number)));
  }

  function renderAction() {
    if (queue.length > 1) {
      return (
        <Button
          kind="secondary"
          label={t('recitation.storage.cancelAll')}
          onPress={() => dispatch(allDownloadsCancelled())}
        />
      );
    }
    if (showsAllSurahs && completeCount < SURAHS.length) {
      return (
        <Button
          kind="secondary"
          label={t('recitation.storage.downloadAll')}
          onPress={() => setIsConfirmingDownload(true)}
        />
      );
    }
    return <Button kind="danger" label={t('recitation.storage.deleteAll')} onPress={onDeleteAll} />;
  }

  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <View style={styles.sizes}>
          <AppText testID="storage-total" variant="title">
            {formatByteCount(totalByteCount, locale)}
          </AppText>
          {freeByteCount !== undefined && (
            <AppText variant="caption" tone="mutedText">
              {t('recitation.storage.freeSpace', { size: formatByteCount(freeByteCount, locale) })}
            </AppText>
          )}
        </View>
        <ProgressBar progress={completeCount / SURAHS.length} label={completeText} />
        <AppText variant="caption" tone="mutedText">
          {completeText}
        </AppText>
        {renderAction()}
      </Card>
      {failure && <RecitationFailureNotice failure={failure} onRetry={() => dispatch(downloadRetried())} />}
      {isConfirmingDownload && (
        <CapsuleModal
          title={t('recitation.storage.downloadAll')}
          onClose={() => setIsConfirmingDownload(false)}
          action={{ label: t('recitation.storage.confirmDownload'), onPress: downloadAllSurahs }}
        >
          <AppText align="center">{t('recitation.storage.downloadAllMessage')}</AppText>
        </CapsuleModal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: SCREEN_PADDING, paddingBottom: 4 },
  card: { gap: 8 },
  sizes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
