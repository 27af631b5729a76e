// The queue of surah downloads, and a view of the cached files. None of it is stored in SQLite.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VerseReference } from '../../Rules/quran/verseReference';
import { isSurahComplete, type SurahUsage } from '../../Rules/recitation/audioCache';
import type { RecitationFailure } from '../../Rules/recitation/failure';
import type { RootState } from '../types';
import { connectionChanged } from './device';

export interface Download {
  surah: number;
  startVerse: number;
  /** True if playback started the download. The next automatic download replaces it, and its failure is not shown. */
  isAutomatic: boolean;
}

export interface DownloadsState {
  /** Only the first entry runs. */
  queue: Download[];
  /** The failure of the first entry. The queue is suspended while this is set. */
  failure: RecitationFailure | null;
  /** Has an entry only for the surahs whose directory has been read. */
  usageBySurah: Record<number, SurahUsage>;
}

export type DownloadStatus = 'absent' | 'partial' | 'queued' | 'downloading' | 'failed' | 'complete';

const initialState: DownloadsState = { queue: [], failure: null, usageBySurah: {} };

function removeDownload(state: DownloadsState, { payload: surah }: PayloadAction<number>) {
  if (state.queue[0]?.surah === surah) state.failure = null;
  state.queue = state.queue.filter((download) => download.surah !== surah);
}

function isCached(state: DownloadsState, surah: number): boolean {
  const usage = state.usageBySurah[surah];
  return usage !== undefined && isSurahComplete(usage);
}

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadsRequested(state, { payload: surahs }: PayloadAction<number[]>) {
      const otherDownloads = state.queue.filter((download) => !surahs.includes(download.surah));
      const newDownloads = surahs
        .filter((surah) => !isCached(state, surah))
        .map((surah) => ({ surah, startVerse: 1, isAutomatic: false }));
      // A download that keeps failing must not block new ones.
      state.queue = state.failure ? [...newDownloads, ...otherDownloads] : [...otherDownloads, ...newDownloads];
      state.failure = null;
    },
    automaticDownloadRequested(state, { payload: { surah, verse } }: PayloadAction<VerseReference>) {
      if (isCached(state, surah)) return;
      const manualDownloads = state.queue.filter((download) => !download.isAutomatic);
      const isAutomatic = manualDownloads.every((download) => download.surah !== surah);
      const otherDownloads = manualDownloads.filter((download) => download.surah !== surah);
      state.queue = [{ surah, startVerse: verse, isAutomatic }, ...otherDownloads];
      state.failure = null;
    },
    downloadCompleted: removeDownload,
    downloadCancelled: removeDownload,
    downloadFailed(state, action: PayloadAction<RecitationFailure>) {
      if (state.queue[0]?.isAutomatic) state.queue.shift();
      else state.failure = action.payload;
    },
    downloadRetried(state) {
      state.failure = null;
    },
    allDownloadsCancelled(state) {
      state.queue = [];
      state.failure = null;
    },
    usageRead(state, action: PayloadAction<SurahUsage[]>) {
      for (const usage of action.payload) state.usageBySurah[usage.surah] = usage;
    },
    audioFileStored(state, { payload }: PayloadAction<{ surah: number; byteCount: number }>) {
      const usage = state.usageBySurah[payload.surah];
      if (!usage) return;
      usage.fileCount += 1;
      usage.byteCount += payload.byteCount;
    },
  },
  extraReducers(builder) {
    builder.addCase(connectionChanged, (state, { payload: isOnline }) => {
      if (isOnline && (state.failure === 'offline' || state.failure === 'unreachable')) state.failure = null;
    });
  },
});

export const {
  downloadsRequested,
  automaticDownloadRequested,
  downloadCompleted,
  downloadCancelled,
  downloadFailed,
  downloadRetried,
  allDownloadsCancelled,
  usageRead,
  audioFileStored,
} = downloadsSlice.actions;

export function selectActiveDownload({ downloads }: RootState): Download | undefined {
  return downloads.failure ? undefined : downloads.queue[0];
}

export function selectDownloadStatus({ downloads }: RootState, surah: number): DownloadStatus {
  const queueIndex = downloads.queue.findIndex((download) => download.surah === surah);
  if (queueIndex === 0) return downloads.failure ? 'failed' : 'downloading';
  if (queueIndex > 0) return 'queued';
  if (isCached(downloads, surah)) return 'complete';
  return downloads.usageBySurah[surah]?.fileCount ? 'partial' : 'absent';
}

export function selectTotalByteCount({ downloads }: RootState): number {
  return Object.values(downloads.usageBySurah).reduce((total, usage) => total + usage.byteCount, 0);
}
