// Stores each change of the reading position, bookmarks and reader settings.
import {
  deleteBookmark,
  saveBookmark,
  saveReaderSettings,
  saveReadingPosition,
  saveRecentPositions,
} from '../../Database/queries/quran';
import type { Clock } from '../../Services/Clock';
import { persistChange } from '../persistence';
import {
  bookmarkDeleted,
  bookmarkSaved,
  readerSettingsChanged,
  readingPositionChanged,
  readingPositionScrolled,
  selectReaderSettings,
  selectRecentPositions,
} from '../slices/quran';
import type { StartListening } from '../types';

function getIsoTimestamp(clock: Clock): string {
  return new Date(clock.getTime()).toISOString();
}

export function addQuranListeners(startListening: StartListening): void {
  startListening({
    actionCreator: readingPositionChanged,
    effect: async ({ payload: position }, { dispatch, getState, extra }) => {
      const recentPositions = selectRecentPositions(getState());
      await dispatch(
        persistChange(async (sql) => {
          await saveReadingPosition(sql, position, getIsoTimestamp(extra.services.clock));
          await saveRecentPositions(sql, recentPositions);
        }),
      );
    },
  });

  startListening({
    actionCreator: readingPositionScrolled,
    effect: async ({ payload: position }, { dispatch, extra, cancelActiveListeners, signal }) => {
      // A fling passes verses faster than SQLite commits them, so a queued write is skipped once it is superseded.
      cancelActiveListeners();
      await dispatch(
        persistChange(async (sql) => {
          if (!signal.aborted) await saveReadingPosition(sql, position, getIsoTimestamp(extra.services.clock));
        }),
      );
    },
  });

  startListening({
    actionCreator: bookmarkSaved,
    effect: async ({ payload: bookmark }, { dispatch }) => {
      await dispatch(persistChange((sql) => saveBookmark(sql, bookmark)));
    },
  });

  startListening({
    actionCreator: bookmarkDeleted,
    effect: async ({ payload: { id } }, { dispatch }) => {
      await dispatch(persistChange((sql) => deleteBookmark(sql, id)));
    },
  });

  startListening({
    actionCreator: readerSettingsChanged,
    effect: async (_action, { dispatch, getState }) => {
      const settings = selectReaderSettings(getState());
      await dispatch(persistChange((sql) => saveReaderSettings(sql, settings)));
    },
  });
}
