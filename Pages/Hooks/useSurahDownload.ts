// The download status and progress of one surah.
import { useAppSelector } from '../../Redux/hooks';
import { selectDownloadStatus } from '../../Redux/slices/downloads';
import { countSurahFiles } from '../../Rules/recitation/playlist';

export function useSurahDownload(surah: number) {
  const status = useAppSelector((state) => selectDownloadStatus(state, surah));
  const usage = useAppSelector((state) => state.downloads.usageBySurah[surah]);
  const percent = Math.floor((100 * (usage?.fileCount ?? 0)) / countSurahFiles(surah));
  return { status, percent: Math.min(100, percent), byteCount: usage?.byteCount ?? 0 };
}
