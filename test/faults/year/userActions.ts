// The actions of the simulated user, and what the screens dispatch for each.
import { prayerAlertChanged, reminderChanged } from '../../../Redux/slices/alerts';
import { locationChosen, prayerSettingsChanged } from '../../../Redux/slices/prayer';
import { preferencesChanged } from '../../../Redux/slices/preferences';
import {
  bookmarkDeleted,
  bookmarkSaved,
  readingPositionChanged,
  readingPositionScrolled,
} from '../../../Redux/slices/quran';
import { counterReset, tapUndone } from '../../../Redux/slices/tasbih';
import { countCard, openSession, showCard, undoChange } from '../../../Redux/thunks/adhkar';
import { countTap } from '../../../Redux/thunks/tasbih';
import type { AppDispatch } from '../../../Redux/types';
import type { Collection } from '../../../Rules/adhkar/collections';
import type { PrayerAlert, Reminder } from '../../../Rules/alerts/settings';
import type { Location, Prayer, PrayerSettings } from '../../../Rules/prayer/types';
import type { Preferences } from '../../../Rules/preferences';
import type { Bookmark } from '../../../Rules/quran/bookmarks';
import type { VerseReference } from '../../../Rules/quran/verseReference';
import { DEFAULT_PHRASE_ID } from '../../../Rules/tasbih/phrases';

export type UserAction =
  | { kind: 'openCollection'; collection: Collection }
  | { kind: 'showCard'; cardIndex: number }
  | { kind: 'tapCard' | 'undoCardTap'; collection: Collection; cardId: string }
  | { kind: 'tapTasbih' | 'undoTasbihTap' | 'resetTasbih' }
  | { kind: 'jumpToVerse' | 'scrollToVerse'; position: VerseReference }
  | { kind: 'saveBookmark' | 'deleteBookmark'; bookmark: Bookmark }
  | { kind: 'chooseLocation'; location: Location }
  | { kind: 'changePreferences'; changes: Partial<Preferences> }
  | { kind: 'changePrayerSettings'; changes: Partial<PrayerSettings> }
  | { kind: 'changePrayerAlert'; prayer: Prayer; changes: PrayerAlert }
  | { kind: 'changeReminder'; collection: Collection; changes: Reminder };

const TASBIH_STEPS = [{ id: DEFAULT_PHRASE_ID, text: 'سبحان الله', isPreset: true, goal: 33 }];

export function dispatchUserAction(dispatch: AppDispatch, action: UserAction): unknown {
  switch (action.kind) {
    case 'openCollection':
      return dispatch(openSession(action.collection));
    case 'showCard':
      return dispatch(showCard(action.cardIndex));
    case 'tapCard':
      return dispatch(countCard());
    case 'undoCardTap':
      return dispatch(undoChange());
    case 'tapTasbih':
      return dispatch(countTap(TASBIH_STEPS));
    case 'undoTasbihTap':
      return dispatch(tapUndone());
    case 'resetTasbih':
      return dispatch(counterReset());
    case 'jumpToVerse':
      return dispatch(readingPositionChanged(action.position));
    case 'scrollToVerse':
      return dispatch(readingPositionScrolled(action.position));
    case 'saveBookmark':
      return dispatch(bookmarkSaved(action.bookmark));
    case 'deleteBookmark':
      return dispatch(bookmarkDeleted(action.bookmark));
    case 'chooseLocation':
      return dispatch(locationChosen(action.location));
    case 'changePreferences':
      return dispatch(preferencesChanged(action.changes));
    case 'changePrayerSettings':
      return dispatch(prayerSettingsChanged(action.changes));
    case 'changePrayerAlert':
      return dispatch(prayerAlertChanged(action));
    case 'changeReminder':
      return dispatch(reminderChanged(action));
  }
}
