// The preset tasbih phrases and the after-prayer round. Stored rows refer to these ids, so they never change.
import { DEFAULT_PHRASE_ID, type TasbihPhrase } from '../../Rules/tasbih/phrases';
import { PHRASES, type PhraseKey } from '../Adhkar/texts/phrases';

export interface PresetPhrase extends TasbihPhrase {
  meaning: string;
}

function createPreset(id: string, key: PhraseKey, goal: number): PresetPhrase {
  return { id, text: PHRASES[key].arabic, meaning: PHRASES[key].translation, isPreset: true, goal };
}

const TASBIH = createPreset(DEFAULT_PHRASE_ID, 'tasbih', 33);
const TAHMID = createPreset('c55fbe3a-b161-4e55-8b13-d963dd72f635', 'tahmid', 33);
const TAKBIR = createPreset('32f94393-865a-4ea6-8d1f-0e76c17114dc', 'takbir', 33);
const TAHLIL = createPreset('b2bdf37f-64b1-4b21-b5b7-cc2dd61f428f', 'tahlil', 100);

export const PRESETS = [
  TASBIH,
  TAHMID,
  TAKBIR,
  createPreset('1d468e7b-2828-435c-a3dc-5cc5e97fd732', 'shortTahlil', 100),
  createPreset('41f793ac-8113-4c0b-8f1f-7571d7f5eb4a', 'istighfar', 100),
  createPreset('3d96bef6-0843-406a-8c50-22d31687c167', 'tasbihWithPraise', 100),
  createPreset('41689ce8-9d7c-4290-b85f-733fab2df4a8', 'twoWords', 100),
  createPreset('84227bfd-bf6f-4dbe-908c-11d3d4c5c7c2', 'hawqalah', 100),
  createPreset('3d515398-9bff-4c6d-a162-286503d64b24', 'salawat', 10),
  TAHLIL,
];

/** Muslim 597: 33 of each of three phrases, and the tahlil once to complete the hundred. */
export const AFTER_PRAYER_ROUND = {
  id: '0bb1bd07-3f52-4ca8-99c2-9ae26fb894fb',
  steps: [TASBIH, TAHMID, TAKBIR, { ...TAHLIL, goal: 1 }],
};

export function findPreset(id: string): PresetPhrase | undefined {
  return PRESETS.find((preset) => preset.id === id);
}

/** Returns the user's own phrases, followed by the presets with any goal that the user has stored for them. */
export function listPhrases(storedPhrases: TasbihPhrase[]): TasbihPhrase[] {
  const presets = PRESETS.map(({ id, text, goal }) => ({
    id,
    text,
    isPreset: true,
    goal: storedPhrases.find((phrase) => phrase.id === id)?.goal ?? goal,
  }));
  return [...storedPhrases.filter((phrase) => !phrase.isPreset), ...presets];
}

/** Returns the steps of one round. `selectedId` is the id of a phrase or of the after-prayer round. */
export function getRoundSteps(selectedId: string, phrases: TasbihPhrase[]): TasbihPhrase[] {
  if (selectedId === AFTER_PRAYER_ROUND.id) return AFTER_PRAYER_ROUND.steps;
  return [phrases.find(({ id }) => id === selectedId) ?? TASBIH];
}
