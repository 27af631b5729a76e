// Starts, resumes or cancels the download of a surah, and shows its progress.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatSurahName } from '../../Language/quranLabels';
import { useAppDispatch, useServices } from '../../Redux/hooks';
import { downloadCancelled, downloadsRequested } from '../../Redux/slices/downloads';
import { useSurahDownload } from '../Hooks/useSurahDownload';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ProgressRing } from './ProgressRing';
import { showToast } from './Toast';
import { Touchable } from './Touchable';

interface Props {
  surah: number;
}

export function SurahDownloadButton({ surah }: Props) {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const locale = useLocale();
  const { t } = locale;
  const { status, percent } = useSurahDownload(surah);
  const labelValues = { surah: formatSurahName(surah, locale), percent };
  const testID = `download-${surah}`;

  function startDownload() {
    if (files.isSupported) dispatch(downloadsRequested([surah]));
    else showToast(t('recitation.download.unsupported'));
  }

  if (status === 'complete') {
    const label = t('recitation.download.complete', labelValues);
    return (
      <IconButton
        testID={testID}
        icon="check-circle-outline"
        tone="accent"
        label={label}
        onPress={() => showToast(label)}
      />
    );
  }
  if (status === 'absent' || status === 'partial') {
    const label = t(status === 'absent' ? 'recitation.download.start' : 'recitation.download.resume', labelValues);
    return <IconButton testID={testID} icon="download-outline" tone="accent" label={label} onPress={startDownload} />;
  }
  return (
    <Touchable
      testID={testID}
      aria-label={t('recitation.download.cancel', labelValues)}
      onPress={() => dispatch(downloadCancelled(surah))}
      style={styles.cancelButton}
    >
      <ProgressRing progress={percent / 100} size={30} strokeWidth={3}>
        <Icon name="close" size={16} tone="accent" />
      </ProgressRing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cancelButton: { alignItems: 'center', justifyContent: 'center' },
});
