// Stores each change of the reading position, bookmarks and reader settings.
import {
  deleteBookmark,
  saveBookmark,
  saveReaderSettings,
  saveReadingPosition,
  saveRecentPositions,
} from '../../Database/queries/quran';
import type { Clock } from '../../Services/Clock';
import type { Sql } from '../../Services/Sql';
import { createCoalescingWriter } from '../coalescingWriter';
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
  // Both kinds of position write use one writer, so that a scroll never replaces a write queued before a jump.
  const persistWrite = createCoalescingWriter();

  startListening({
    actionCreator: readingPositionChanged,
    effect: async ({ payload: position }, { dispatch, getState, extra }) => {
      const recentPositions = selectRecentPositions(getState());

      async function savePositions(sql: Sql): Promise<void> {
        await saveReadingPosition(sql, position, getIsoTimestamp(extra.services.clock));
        await saveRecentPositions(sql, recentPositions);
      }

      await dispatch(persistWrite({ key: null, mutation: savePositions }));
    },
  });

  startListening({
    actionCreator: readingPositionScrolled,
    effect: async ({ payload: position }, { dispatch, extra }) => {
      const savePosition = (sql: Sql) => saveReadingPosition(sql, position, getIsoTimestamp(extra.services.clock));
      await dispatch(persistWrite({ key: 'scrolledPosition', mutation: savePosition }));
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
