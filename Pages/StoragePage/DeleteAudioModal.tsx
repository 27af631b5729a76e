// Asks before deleting the audio of one surah or of all surahs.
import { useLocale } from '../../Language/LocaleProvider';
import { formatSurahName } from '../../Language/quranLabels';
import { deleteAllAudio, deleteSurahAudio } from '../../Redux/thunks/audioCache';
import { useAppDispatch, useAppSelector } from '../../Redux/hooks';
import { selectTotalByteCount } from '../../Redux/slices/downloads';
import { ConfirmModal } from '../Components/ConfirmModal';
import { showToast } from '../Components/Toast';
import { formatByteCount } from './formatByteCount';

/** A surah number, or all surahs. */
export type DeletionTarget = number | 'all';

interface Props {
  target: DeletionTarget;
  onClose: () => void;
}

export function DeleteAudioModal({ target, onClose }: Props) {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { t } = locale;
  const byteCount = useAppSelector((state) =>
    target === 'all' ? selectTotalByteCount(state) : (state.downloads.usageBySurah[target]?.byteCount ?? 0),
  );
  const size = formatByteCount(byteCount, locale);
  const message =
    target === 'all'
      ? t('recitation.storage.deleteAllMessage', { size })
      : t('recitation.storage.deleteMessage', { size, surah: formatSurahName(target, locale) });

  async function deleteAudio() {
    try {
      await dispatch(target === 'all' ? deleteAllAudio() : deleteSurahAudio(target));
    } catch {
      showToast(t('recitation.storage.deleteFailed'));
    }
  }

  return (
    <ConfirmModal
      title={t('recitation.storage.deleteTitle')}
      message={message}
      confirmLabel={t('common.delete')}
      onConfirm={deleteAudio}
      onClose={onClose}
    />
  );
}
