// Every difference between Zulfa's prayers and a reference transcription, with the reason for Zulfa's reading.
import type { DhikrKey } from '../../../Content/Adhkar/cards';
import type { Transcriber } from './transcriptions';

interface ExpectedDifference {
  key: DhikrKey;
  transcriber: Transcriber;
  /** Each is "Zulfa's word > the transcription's word". */
  differences: string[];
  reason: string;
}

const MORNING_FORM_ONLY =
  'The transcription has only the morning form. Its footnote and muslimpack give the evening form.';
const LONG_VOWEL_SPELLING = 'Two spellings of one word. Zulfa writes the long vowel, as majmoo does.';

export const EXPECTED_DIFFERENCES: ExpectedDifference[] = [
  {
    key: 'kingdom',
    transcriber: 'majmoo',
    differences: ['أَمْسَيْنَا > أَصْبَحْنَا', 'وَأَمْسَى > وَأَصْبَحَ', 'هَذِهِ > هَذَا', 'اللَّيْلَةِ > الْيَوْمِ', 'بَعْدَهَا > بَعْدَهُ'],
    reason: MORNING_FORM_ONLY,
  },
  { key: 'witness', transcriber: 'majmoo', differences: ['أَمْسَيْتُ > أَصْبَحْتُ'], reason: MORNING_FORM_ONLY },
  { key: 'blessings', transcriber: 'majmoo', differences: ['أَمْسَى > أَصْبَحَ'], reason: MORNING_FORM_ONLY },
  {
    key: 'knowerOfTheUnseen',
    transcriber: 'muslimpack',
    differences: ['السَّمَاوَاتِ > السَّمَوَاتِ'],
    reason: LONG_VOWEL_SPELLING,
  },
  {
    key: 'knowerOfTheUnseen',
    transcriber: 'muslimpack',
    differences: ['وَشِرْكِهِ > وَشَرَكِهِ'],
    reason: 'Both are narrated. Tirmidhi 3392, Abu Dawud 5067 and majmoo read shirkihi; Tirmidhi 3529, sharakihi.',
  },
  {
    key: 'contentment',
    transcriber: 'muslimpack',
    differences: ['رَبًّا > رَب\u064B\u064E\u0651ا'],
    reason: 'Typing error in the transcription: a fatha as well as the tanwin.',
  },
  {
    key: 'everLiving',
    transcriber: 'muslimpack',
    differences: ['شَأْنِي > شَأْنِيَ'],
    reason: 'The pronoun may take a fatha or none. Zulfa follows majmoo.',
  },
  {
    key: 'fitrah',
    transcriber: 'majmoo',
    differences: ['أَصْبَحْنَا > أَمْسَيْنَا'],
    reason: 'The transcription has both words, the evening one in brackets.',
  },
  {
    key: 'salawat',
    transcriber: 'muslimpack',
    differences: ['نَبِيِّنَا > نَبَيِّنَا'],
    reason: 'Typing error in the transcription: the ba takes a kasra, as in majmoo.',
  },
  {
    key: 'takbir',
    transcriber: 'majmoo',
    differences: ['اللَّهُ > وَاللَّهُ'],
    reason: 'The transcription joins the three phrases with wa. Zulfa counts each alone, as muslimpack does.',
  },
  {
    key: 'lordOfTheHeavens',
    transcriber: 'majmoo',
    differences: ['وَرَبَّ > -', 'الْأَرْضِ > -', 'وَمُنْزِلَ > وَمُنَزِّلَ'],
    reason: 'Muslim 2713a and muslimpack have "wa rabba-l-ard" and read munzila.',
  },
  {
    key: 'lordOfTheHeavens',
    transcriber: 'muslimpack',
    differences: ['السَّمَاوَاتِ > السَّمَوَاتِ'],
    reason: LONG_VOWEL_SPELLING,
  },
];
