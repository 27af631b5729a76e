// The tasbih counter, its selected phrase and the user's stored phrases.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addTap, applyPhraseEdit, EMPTY_COUNTER, removeTap, type Counter, type Tap } from '../../Rules/tasbih/counter';
import { DEFAULT_PHRASE_ID, type TasbihPhrase } from '../../Rules/tasbih/phrases';

export interface TasbihState {
  storedPhrases: TasbihPhrase[];
  /** The id of a phrase or of the after-prayer round. */
  selectedId: string;
  counter: Counter;
}

const initialState: TasbihState = { storedPhrases: [], selectedId: DEFAULT_PHRASE_ID, counter: EMPTY_COUNTER };

export const tasbihSlice = createSlice({
  name: 'tasbih',
  initialState,
  reducers: {
    tapCounted(state, { payload }: PayloadAction<{ steps: TasbihPhrase[]; tap: Tap }>) {
      state.counter = addTap(state.counter, payload.steps, payload.tap);
    },
    tapUndone(state) {
      state.counter = removeTap(state.counter);
    },
    counterReset(state) {
      state.counter = EMPTY_COUNTER;
    },
    phraseSelected(state, { payload: id }: PayloadAction<string>) {
      if (id === state.selectedId) return;
      state.selectedId = id;
      state.counter = EMPTY_COUNTER;
    },
    phraseSaved(state, { payload: phrase }: PayloadAction<TasbihPhrase>) {
      const index = state.storedPhrases.findIndex(({ id }) => id === phrase.id);
      if (index === -1) state.storedPhrases.push(phrase);
      else state.storedPhrases[index] = phrase;
      if (phrase.id === state.selectedId) state.counter = applyPhraseEdit(state.counter, phrase);
    },
    phraseDeleted(state, { payload: deletedId }: PayloadAction<string>) {
      state.storedPhrases = state.storedPhrases.filter(({ id }) => id !== deletedId);
      if (deletedId !== state.selectedId) return;
      state.selectedId = DEFAULT_PHRASE_ID;
      state.counter = EMPTY_COUNTER;
    },
  },
});

export const { tapCounted, tapUndone, counterReset, phraseSelected, phraseSaved, phraseDeleted } = tasbihSlice.actions;
