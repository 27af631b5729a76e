// One surah's download status and size, with its download and delete buttons.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../Language/LocaleProvider';
import { formatSurahName } from '../../Language/quranLabels';
import { IconButton } from '../Components/IconButton';
import { ListRow } from '../Components/ListRow';
import { StarBadge } from '../Components/StarBadge';
import { SurahDownloadButton } from '../Components/SurahDownloadButton';
import { useSurahDownload } from '../Hooks/useSurahDownload';
import { formatByteCount } from './formatByteCount';

interface Props {
  surah: number;
  onDelete: (surah: number) => void;
}

export function SurahAudioRow({ surah, onDelete }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const { status, percent, byteCount } = useSurahDownload(surah);
  const surahName = formatSurahName(surah, locale);
  return (
    <ListRow
      testID={`storage-${surah}`}
      title={surahName}
      subtitle={t(`recitation.download.statuses.${status}`, { percent, size: formatByteCount(byteCount, locale) })}
      start={<StarBadge number={surah} />}
      end={
        <View style={styles.buttons}>
          {(status === 'partial' || status === 'complete') && (
            <IconButton
              icon="trash-can-outline"
              label={t('recitation.storage.deleteSurah', { surah: surahName })}
              onPress={() => onDelete(surah)}
            />
          )}
          {status !== 'complete' && <SurahDownloadButton surah={surah} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
