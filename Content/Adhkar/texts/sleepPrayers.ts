// Prayers said only before sleep.
import type { PrayerText } from '../types';

export const SLEEP_PRAYERS = {
  lyingDown: {
    arabic: 'بِاسْمِكَ رَبِّي وَضَعْتُ جَنْبِي، وَبِكَ أَرْفَعُهُ، فَإِنْ أَمْسَكْتَ نَفْسِي فَارْحَمْهَا، وَإِنْ أَرْسَلْتَهَا فَاحْفَظْهَا بِمَا تَحْفَظُ بِهِ عِبَادَكَ الصَّالِحِينَ',
    transliteration:
      'Bismika rabbī waḍa‘tu janbī, wa bika arfa‘uh, fa’in amsakta nafsī fa-rḥamhā, wa in arsaltahā fa-ḥfaẓhā bimā taḥfaẓu bihi ‘ibādaka-ṣ-ṣāliḥīn',
    translation:
      'In Your name, my Lord, I lay down my side, and by You I raise it. If You keep my soul, have mercy on it; and if You send it back, guard it as You guard Your righteous servants.',
  },
  creatorOfMySoul: {
    arabic:
      'اللَّهُمَّ إِنَّكَ خَلَقْتَ نَفْسِي وَأَنْتَ تَوَفَّاهَا، لَكَ مَمَاتُهَا وَمَحْيَاهَا، إِنْ أَحْيَيْتَهَا فَاحْفَظْهَا، وَإِنْ أَمَتَّهَا فَاغْفِرْ لَهَا. اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَافِيَةَ',
    transliteration:
      'Allāhumma innaka khalaqta nafsī wa anta tawaffāhā, laka mamātuhā wa maḥyāhā, in aḥyaytahā fa-ḥfaẓhā, wa in amattahā fa-ghfir lahā. Allāhumma innī as’aluka-l-‘āfiyah',
    translation:
      'O Allah, You created my soul and You take it back; its death and its life are Yours. If You let it live, guard it; and if You let it die, forgive it. O Allah, I ask You for well-being.',
  },
  shieldMe: {
    arabic: 'اللَّهُمَّ قِنِي عَذَابَكَ يَوْمَ تَبْعَثُ عِبَادَكَ',
    transliteration: 'Allāhumma qinī ‘adhābaka yawma tab‘athu ‘ibādak',
    translation: 'O Allah, shield me from Your punishment on the day You raise Your servants.',
  },
  inYourName: {
    arabic: 'بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا',
    transliteration: 'Bismika-llāhumma amūtu wa aḥyā',
    translation: 'In Your name, O Allah, I die and I live.',
  },
  lordOfTheHeavens: {
    arabic:
      'اللَّهُمَّ رَبَّ السَّمَاوَاتِ السَّبْعِ وَرَبَّ الْأَرْضِ، وَرَبَّ الْعَرْشِ الْعَظِيمِ، رَبَّنَا وَرَبَّ كُلِّ شَيْءٍ، فَالِقَ الْحَبِّ وَالنَّوَى، وَمُنْزِلَ التَّوْرَاةِ وَالْإِنْجِيلِ وَالْفُرْقَانِ، أَعُوذُ بِكَ مِنْ شَرِّ كُلِّ شَيْءٍ أَنْتَ آخِذٌ بِنَاصِيَتِهِ. اللَّهُمَّ أَنْتَ الْأَوَّلُ فَلَيْسَ قَبْلَكَ شَيْءٌ، وَأَنْتَ الْآخِرُ فَلَيْسَ بَعْدَكَ شَيْءٌ، وَأَنْتَ الظَّاهِرُ فَلَيْسَ فَوْقَكَ شَيْءٌ، وَأَنْتَ الْبَاطِنُ فَلَيْسَ دُونَكَ شَيْءٌ، اقْضِ عَنَّا الدَّيْنَ وَأَغْنِنَا مِنَ الْفَقْرِ',
    transliteration:
      'Allāhumma rabba-s-samāwāti-s-sab‘i wa rabba-l-arḍ, wa rabba-l-‘arshi-l-‘aẓīm, rabbanā wa rabba kulli shay’, fāliqa-l-ḥabbi wa-n-nawā, wa munzila-t-Tawrāti wa-l-Injīli wa-l-Furqān, a‘ūdhu bika min sharri kulli shay’in anta ākhidhun bināṣiyatih. Allāhumma anta-l-Awwalu falaysa qablaka shay’, wa anta-l-Ākhiru falaysa ba‘daka shay’, wa anta-ẓ-Ẓāhiru falaysa fawqaka shay’, wa anta-l-Bāṭinu falaysa dūnaka shay’, iqḍi ‘anna-d-dayna wa aghninā mina-l-faqr',
    translation:
      'O Allah, Lord of the seven heavens, Lord of the earth and Lord of the mighty Throne, our Lord and the Lord of all things, who splits the grain and the date stone, who sent down the Torah, the Gospel and the Criterion: I seek refuge in You from the evil of everything that You hold by its forelock. O Allah, You are the First, and nothing is before You. You are the Last, and nothing is after You. You are the Manifest, and nothing is above You. You are the Hidden, and nothing is nearer than You. Settle our debts for us and free us from poverty.',
  },
  foodAndShelter: {
    arabic: 'الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا، وَكَفَانَا وَآوَانَا، فَكَمْ مِمَّنْ لَا كَافِيَ لَهُ وَلَا مُؤْوِيَ',
    transliteration:
      'Al-ḥamdu lillāhi-lladhī aṭ‘amanā wa saqānā, wa kafānā wa āwānā, fakam mimman lā kāfiya lahu wa lā mu’wī',
    translation:
      'All praise is for Allah, who has given us food and drink, met our needs and sheltered us. How many have no one to meet their needs or shelter them.',
  },
  submission: {
    arabic:
      'اللَّهُمَّ أَسْلَمْتُ نَفْسِي إِلَيْكَ، وَفَوَّضْتُ أَمْرِي إِلَيْكَ، وَوَجَّهْتُ وَجْهِي إِلَيْكَ، وَأَلْجَأْتُ ظَهْرِي إِلَيْكَ، رَغْبَةً وَرَهْبَةً إِلَيْكَ، لَا مَلْجَأَ وَلَا مَنْجَا مِنْكَ إِلَّا إِلَيْكَ، آمَنْتُ بِكِتَابِكَ الَّذِي أَنْزَلْتَ، وَبِنَبِيِّكَ الَّذِي أَرْسَلْتَ',
    transliteration:
      'Allāhumma aslamtu nafsī ilayk, wa fawwaḍtu amrī ilayk, wa wajjahtu wajhī ilayk, wa alja’tu ẓahrī ilayk, raghbatan wa rahbatan ilayk, lā malja’a wa lā manjā minka illā ilayk, āmantu bikitābika-lladhī anzalt, wa binabiyyika-lladhī arsalt',
    translation:
      'O Allah, I surrender myself to You, entrust my affairs to You, turn my face to You and rest my back on Your support, in hope and in awe of You. There is no refuge and no escape from You except to You. I believe in Your Book, which You sent down, and in Your Prophet, whom You sent.',
  },
} satisfies Record<string, PrayerText>;
