// Prayers whose morning and evening wordings differ. The words that both wordings share are written once.
import type { PrayerText } from '../types';

/** Calls `buildText` for each time of day. `choose` returns its first argument for morning, its second for evening. */
function createWordings(buildText: (choose: (morning: string, evening: string) => string) => PrayerText) {
  return { morning: buildText((morning) => morning), evening: buildText((_morning, evening) => evening) };
}

export const TIME_OF_DAY_PRAYERS = {
  kingdom: createWordings((choose) => ({
    arabic: [
      choose('أَصْبَحْنَا وَأَصْبَحَ', 'أَمْسَيْنَا وَأَمْسَى'),
      'الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي',
      choose('هَذَا الْيَوْمِ وَخَيْرَ مَا بَعْدَهُ،', 'هَذِهِ اللَّيْلَةِ وَخَيْرَ مَا بَعْدَهَا،'),
      'وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي',
      choose('هَذَا الْيَوْمِ وَشَرِّ مَا بَعْدَهُ،', 'هَذِهِ اللَّيْلَةِ وَشَرِّ مَا بَعْدَهَا،'),
      'رَبِّ أَعُوذُ بِكَ مِنَ الْكَسَلِ وَسُوءِ الْكِبَرِ، رَبِّ أَعُوذُ بِكَ مِنْ عَذَابٍ فِي النَّارِ وَعَذَابٍ فِي الْقَبْرِ',
    ].join(' '),
    transliteration: [
      choose('Aṣbaḥnā wa aṣbaḥa-l-mulku', 'Amsaynā wa amsa-l-mulku'),
      'lillāh, wa-l-ḥamdu lillāh, lā ilāha illa-llāhu waḥdahu lā sharīka lah, lahu-l-mulku wa lahu-l-ḥamd,',
      'wa huwa ‘alā kulli shay’in qadīr. Rabbi as’aluka khayra mā fī',
      choose('hādha-l-yawmi wa khayra mā ba‘dah,', 'hādhihi-l-laylati wa khayra mā ba‘dahā,'),
      'wa a‘ūdhu bika min sharri mā fī',
      choose('hādha-l-yawmi wa sharri mā ba‘dah.', 'hādhihi-l-laylati wa sharri mā ba‘dahā.'),
      'Rabbi a‘ūdhu bika mina-l-kasali wa sū’i-l-kibar. Rabbi a‘ūdhu bika min ‘adhābin fi-n-nāri wa ‘adhābin fi-l-qabr',
    ].join(' '),
    translation: [
      `We have reached the ${choose('morning', 'evening')}, and the kingdom is Allah’s. All praise is for Allah.`,
      'There is no god but Allah, alone, with no partner. The kingdom is His and the praise is His, and He has power',
      `over all things. My Lord, I ask You for the good in this ${choose('day', 'night')} and the good that follows it,`,
      `and I seek refuge in You from the evil in this ${choose('day', 'night')} and the evil that follows it.`,
      'My Lord, I seek refuge in You from laziness and the misery of old age.',
      'My Lord, I seek refuge in You from punishment in the Fire and punishment in the grave.',
    ].join(' '),
  })),
  byYouWeLive: createWordings((choose) => ({
    arabic: [
      'اللَّهُمَّ بِكَ',
      choose('أَصْبَحْنَا، وَبِكَ أَمْسَيْنَا،', 'أَمْسَيْنَا، وَبِكَ أَصْبَحْنَا،'),
      'وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ',
      choose('النُّشُورُ', 'الْمَصِيرُ'),
    ].join(' '),
    transliteration: [
      `Allāhumma bika ${choose('aṣbaḥnā, wa bika amsaynā', 'amsaynā, wa bika aṣbaḥnā')},`,
      `wa bika naḥyā, wa bika namūt, wa ilayka-${choose('n-nushūr', 'l-maṣīr')}`,
    ].join(' '),
    translation: [
      `O Allah, by You we reach the ${choose('morning', 'evening')} and by You the ${choose('evening', 'morning')}.`,
      `By You we live and by You we die, and to You is the ${choose('resurrection', 'final return')}.`,
    ].join(' '),
  })),
  witness: createWordings((choose) => ({
    arabic: [
      'اللَّهُمَّ إِنِّي',
      choose('أَصْبَحْتُ', 'أَمْسَيْتُ'),
      'أُشْهِدُكَ، وَأُشْهِدُ حَمَلَةَ عَرْشِكَ، وَمَلَائِكَتَكَ، وَجَمِيعَ خَلْقِكَ، أَنَّكَ أَنْتَ اللَّهُ لَا إِلَهَ إِلَّا أَنْتَ وَحْدَكَ لَا شَرِيكَ لَكَ، وَأَنَّ مُحَمَّدًا عَبْدُكَ وَرَسُولُكَ',
    ].join(' '),
    transliteration: [
      `Allāhumma innī ${choose('aṣbaḥtu', 'amsaytu')} ush-hiduk, wa ush-hidu ḥamalata ‘arshik, wa malā’ikatak,`,
      'wa jamī‘a khalqik, annaka anta-llāhu lā ilāha illā anta waḥdaka lā sharīka lak,',
      'wa anna Muḥammadan ‘abduka wa rasūluk',
    ].join(' '),
    translation: [
      `O Allah, this ${choose('morning', 'evening')} I call You to witness, and I call to witness the bearers of Your`,
      'Throne, Your angels and all Your creation, that You are Allah: there is no god but You, alone, with no partner;',
      'and that Muhammad is Your servant and Your Messenger.',
    ].join(' '),
  })),
  blessings: createWordings((choose) => ({
    arabic: [
      'اللَّهُمَّ مَا',
      choose('أَصْبَحَ', 'أَمْسَى'),
      'بِي مِنْ نِعْمَةٍ أَوْ بِأَحَدٍ مِنْ خَلْقِكَ فَمِنْكَ وَحْدَكَ لَا شَرِيكَ لَكَ، فَلَكَ الْحَمْدُ وَلَكَ الشُّكْرُ',
    ].join(' '),
    transliteration: [
      `Allāhumma mā ${choose('aṣbaḥa', 'amsā')} bī min ni‘matin aw bi’aḥadin min khalqika`,
      'faminka waḥdaka lā sharīka lak, falaka-l-ḥamdu wa laka-sh-shukr',
    ].join(' '),
    translation: [
      `O Allah, every blessing that I or any of Your creatures have this ${choose('morning', 'evening')} is from You`,
      'alone, with no partner. So the praise is Yours and the thanks are Yours.',
    ].join(' '),
  })),
  lordOfTheWorlds: createWordings((choose) => ({
    arabic: [
      choose('أَصْبَحْنَا وَأَصْبَحَ', 'أَمْسَيْنَا وَأَمْسَى'),
      'الْمُلْكُ لِلَّهِ رَبِّ الْعَالَمِينَ، اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ',
      choose('هَذَا الْيَوْمِ: فَتْحَهُ، وَنَصْرَهُ، وَنُورَهُ، وَبَرَكَتَهُ، وَهُدَاهُ،', 'هَذِهِ اللَّيْلَةِ: فَتْحَهَا، وَنَصْرَهَا، وَنُورَهَا، وَبَرَكَتَهَا، وَهُدَاهَا،'),
      'وَأَعُوذُ بِكَ مِنْ شَرِّ مَا',
      choose('فِيهِ وَشَرِّ مَا بَعْدَهُ', 'فِيهَا وَشَرِّ مَا بَعْدَهَا'),
    ].join(' '),
    transliteration: [
      choose('Aṣbaḥnā wa aṣbaḥa-l-mulku', 'Amsaynā wa amsa-l-mulku'),
      'lillāhi rabbi-l-‘ālamīn. Allāhumma innī as’aluka khayra',
      choose(
        'hādha-l-yawm: fatḥahu, wa naṣrahu, wa nūrahu, wa barakatahu, wa hudāh,',
        'hādhihi-l-laylah: fatḥahā, wa naṣrahā, wa nūrahā, wa barakatahā, wa hudāhā,',
      ),
      'wa a‘ūdhu bika min sharri mā',
      choose('fīhi wa sharri mā ba‘dah', 'fīhā wa sharri mā ba‘dahā'),
    ].join(' '),
    translation: [
      `We have reached the ${choose('morning', 'evening')}, and the kingdom belongs to Allah, Lord of the worlds.`,
      `O Allah, I ask You for the good of this ${choose('day', 'night')}: its success, its help, its light, its blessing`,
      'and its guidance. And I seek refuge in You from the evil in it and the evil that follows it.',
    ].join(' '),
  })),
  fitrah: createWordings((choose) => ({
    arabic: [
      choose('أَصْبَحْنَا', 'أَمْسَيْنَا'),
      'عَلَى فِطْرَةِ الْإِسْلَامِ، وَعَلَى كَلِمَةِ الْإِخْلَاصِ، وَعَلَى دِينِ نَبِيِّنَا مُحَمَّدٍ ﷺ، وَعَلَى مِلَّةِ أَبِينَا إِبْرَاهِيمَ حَنِيفًا مُسْلِمًا وَمَا كَانَ مِنَ الْمُشْرِكِينَ',
    ].join(' '),
    transliteration: [
      `${choose('Aṣbaḥnā', 'Amsaynā')} ‘alā fiṭrati-l-islām, wa ‘alā kalimati-l-ikhlāṣ, wa ‘alā dīni nabiyyinā`,
      'Muḥammad ﷺ, wa ‘alā millati abīnā Ibrāhīma ḥanīfan musliman wa mā kāna mina-l-mushrikīn',
    ].join(' '),
    translation: [
      `We have reached the ${choose('morning', 'evening')} upon the natural way of Islam, the word of sincere faith,`,
      'the religion of our Prophet Muhammad ﷺ, and the creed of our father Ibrahim, who was upright, submitted to Allah,',
      'and was not of those who give Him partners.',
    ].join(' '),
  })),
};
