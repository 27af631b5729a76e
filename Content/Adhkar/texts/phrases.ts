// Short phrases that the adhkar and the tasbih presets share.
import type { PrayerText } from '../types';

export const PHRASES = {
  tasbih: {
    arabic: 'سُبْحَانَ اللَّهِ',
    transliteration: 'Subḥāna-llāh',
    translation: 'Glory be to Allah',
  },
  tahmid: {
    arabic: 'الْحَمْدُ لِلَّهِ',
    transliteration: 'Al-ḥamdu lillāh',
    translation: 'All praise is for Allah',
  },
  takbir: {
    arabic: 'اللَّهُ أَكْبَرُ',
    transliteration: 'Allāhu akbar',
    translation: 'Allah is the Greatest',
  },
  shortTahlil: {
    arabic: 'لَا إِلَهَ إِلَّا اللَّهُ',
    transliteration: 'Lā ilāha illa-llāh',
    translation: 'There is no god but Allah',
  },
  tahlil: {
    arabic: 'لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ',
    transliteration:
      'Lā ilāha illa-llāhu waḥdahu lā sharīka lah, lahu-l-mulku wa lahu-l-ḥamd, wa huwa ‘alā kulli shay’in qadīr',
    translation:
      'There is no god but Allah, alone, with no partner. The kingdom is His and the praise is His, and He has power over all things.',
  },
  tasbihWithPraise: {
    arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ',
    transliteration: 'Subḥāna-llāhi wa biḥamdih',
    translation: 'Glory be to Allah, and praise be to Him',
  },
  twoWords: {
    arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، سُبْحَانَ اللَّهِ الْعَظِيمِ',
    transliteration: 'Subḥāna-llāhi wa biḥamdih, subḥāna-llāhi-l-‘aẓīm',
    translation: 'Glory and praise be to Allah; glory be to Allah, the Magnificent',
  },
  istighfar: {
    arabic: 'أَسْتَغْفِرُ اللَّهَ وَأَتُوبُ إِلَيْهِ',
    transliteration: 'Astaghfiru-llāha wa atūbu ilayh',
    translation: 'I ask Allah’s forgiveness and turn to Him in repentance',
  },
  hawqalah: {
    arabic: 'لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ',
    transliteration: 'Lā ḥawla wa lā quwwata illā billāh',
    translation: 'There is no power and no strength except through Allah',
  },
  salawat: {
    arabic: 'اللَّهُمَّ صَلِّ وَسَلِّمْ عَلَى نَبِيِّنَا مُحَمَّدٍ',
    transliteration: 'Allāhumma ṣalli wa sallim ‘alā nabiyyinā Muḥammad',
    translation: 'O Allah, send blessings and peace upon our Prophet Muhammad',
  },
} satisfies Record<string, PrayerText>;

export type PhraseKey = keyof typeof PHRASES;
