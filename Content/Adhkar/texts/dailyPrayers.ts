// Morning and evening prayers that have one wording.
import type { PrayerText } from '../types';

export const DAILY_PRAYERS = {
  sayyidAlIstighfar: {
    arabic:
      'اللَّهُمَّ أَنْتَ رَبِّي لَا إِلَهَ إِلَّا أَنْتَ، خَلَقْتَنِي وَأَنَا عَبْدُكَ، وَأَنَا عَلَى عَهْدِكَ وَوَعْدِكَ مَا اسْتَطَعْتُ، أَعُوذُ بِكَ مِنْ شَرِّ مَا صَنَعْتُ، أَبُوءُ لَكَ بِنِعْمَتِكَ عَلَيَّ، وَأَبُوءُ بِذَنْبِي، فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ',
    transliteration:
      'Allāhumma anta rabbī lā ilāha illā ant, khalaqtanī wa ana ‘abduk, wa ana ‘alā ‘ahdika wa wa‘dika ma-staṭa‘t, a‘ūdhu bika min sharri mā ṣana‘t, abū’u laka bini‘matika ‘alayy, wa abū’u bidhanbī, fa-ghfir lī, fa’innahu lā yaghfiru-dh-dhunūba illā ant',
    translation:
      'O Allah, You are my Lord; there is no god but You. You created me and I am Your servant, and I keep to Your covenant and Your promise as well as I can. I seek refuge in You from the evil I have done. I acknowledge before You Your favour to me, and I acknowledge my sin. So forgive me, for none forgives sins but You.',
  },
  wellbeing: {
    arabic:
      'اللَّهُمَّ عَافِنِي فِي بَدَنِي، اللَّهُمَّ عَافِنِي فِي سَمْعِي، اللَّهُمَّ عَافِنِي فِي بَصَرِي، لَا إِلَهَ إِلَّا أَنْتَ. اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْكُفْرِ وَالْفَقْرِ، وَأَعُوذُ بِكَ مِنْ عَذَابِ الْقَبْرِ، لَا إِلَهَ إِلَّا أَنْتَ',
    transliteration:
      'Allāhumma ‘āfinī fī badanī, Allāhumma ‘āfinī fī sam‘ī, Allāhumma ‘āfinī fī baṣarī, lā ilāha illā ant. Allāhumma innī a‘ūdhu bika mina-l-kufri wa-l-faqr, wa a‘ūdhu bika min ‘adhābi-l-qabr, lā ilāha illā ant',
    translation:
      'O Allah, keep me well in my body. O Allah, keep me well in my hearing. O Allah, keep me well in my sight. There is no god but You. O Allah, I seek refuge in You from disbelief and poverty, and I seek refuge in You from the punishment of the grave. There is no god but You.',
  },
  sufficiency: {
    arabic: 'حَسْبِيَ اللَّهُ لَا إِلَهَ إِلَّا هُوَ، عَلَيْهِ تَوَكَّلْتُ، وَهُوَ رَبُّ الْعَرْشِ الْعَظِيمِ',
    transliteration: 'Ḥasbiya-llāhu lā ilāha illā huwa, ‘alayhi tawakkalt, wa huwa rabbu-l-‘arshi-l-‘aẓīm',
    translation:
      'Allah is enough for me; there is no god but He. In Him I put my trust, and He is the Lord of the mighty Throne.',
  },
  pardon: {
    arabic:
      'اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي الدُّنْيَا وَالْآخِرَةِ، اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي دِينِي وَدُنْيَايَ وَأَهْلِي وَمَالِي، اللَّهُمَّ اسْتُرْ عَوْرَاتِي وَآمِنْ رَوْعَاتِي، اللَّهُمَّ احْفَظْنِي مِنْ بَيْنِ يَدَيَّ وَمِنْ خَلْفِي، وَعَنْ يَمِينِي وَعَنْ شِمَالِي، وَمِنْ فَوْقِي، وَأَعُوذُ بِعَظَمَتِكَ أَنْ أُغْتَالَ مِنْ تَحْتِي',
    transliteration:
      'Allāhumma innī as’aluka-l-‘afwa wa-l-‘āfiyata fi-d-dunyā wa-l-ākhirah. Allāhumma innī as’aluka-l-‘afwa wa-l-‘āfiyata fī dīnī wa dunyāya wa ahlī wa mālī. Allāhumma-stur ‘awrātī wa āmin raw‘ātī. Allāhumma-ḥfaẓnī min bayni yadayya wa min khalfī, wa ‘an yamīnī wa ‘an shimālī, wa min fawqī, wa a‘ūdhu bi‘aẓamatika an ughtāla min taḥtī',
    translation:
      'O Allah, I ask You for pardon and well-being in this world and the next. O Allah, I ask You for pardon and well-being in my religion, my worldly life, my family and my wealth. O Allah, cover my faults and calm my fears. O Allah, guard me from in front and from behind, from my right and from my left, and from above; and I seek refuge in Your greatness from being struck unawares from beneath.',
  },
  knowerOfTheUnseen: {
    arabic:
      'اللَّهُمَّ عَالِمَ الْغَيْبِ وَالشَّهَادَةِ، فَاطِرَ السَّمَاوَاتِ وَالْأَرْضِ، رَبَّ كُلِّ شَيْءٍ وَمَلِيكَهُ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا أَنْتَ، أَعُوذُ بِكَ مِنْ شَرِّ نَفْسِي، وَمِنْ شَرِّ الشَّيْطَانِ وَشِرْكِهِ، وَأَنْ أَقْتَرِفَ عَلَى نَفْسِي سُوءًا أَوْ أَجُرَّهُ إِلَى مُسْلِمٍ',
    transliteration:
      'Allāhumma ‘ālima-l-ghaybi wa-sh-shahādah, fāṭira-s-samāwāti wa-l-arḍ, rabba kulli shay’in wa malīkah, ash-hadu an lā ilāha illā ant, a‘ūdhu bika min sharri nafsī, wa min sharri-sh-shayṭāni wa shirkih, wa an aqtarifa ‘alā nafsī sū’an aw ajurrahu ilā muslim',
    translation:
      'O Allah, Knower of the unseen and the seen, Maker of the heavens and the earth, Lord and Sovereign of all things: I bear witness that there is no god but You. I seek refuge in You from the evil of my own self, from the evil of Satan and his call to give You partners, and from doing wrong to myself or bringing it upon a Muslim.',
  },
  nothingHarms: {
    arabic: 'بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ، وَهُوَ السَّمِيعُ الْعَلِيمُ',
    transliteration:
      'Bismi-llāhi-lladhī lā yaḍurru ma‘a-smihi shay’un fi-l-arḍi wa lā fi-s-samā’, wa huwa-s-samī‘u-l-‘alīm',
    translation:
      'In the name of Allah: with His name, nothing on earth or in heaven can do harm. He is the All-Hearing, the All-Knowing.',
  },
  contentment: {
    arabic: 'رَضِيتُ بِاللَّهِ رَبًّا، وَبِالْإِسْلَامِ دِينًا، وَبِمُحَمَّدٍ ﷺ نَبِيًّا',
    transliteration: 'Raḍītu billāhi rabbā, wa bi-l-islāmi dīnā, wa bi-Muḥammadin ﷺ nabiyyā',
    translation: 'I am content with Allah as my Lord, with Islam as my religion, and with Muhammad ﷺ as my Prophet.',
  },
  everLiving: {
    arabic: 'يَا حَيُّ يَا قَيُّومُ بِرَحْمَتِكَ أَسْتَغِيثُ، أَصْلِحْ لِي شَأْنِي كُلَّهُ، وَلَا تَكِلْنِي إِلَى نَفْسِي طَرْفَةَ عَيْنٍ',
    transliteration:
      'Yā Ḥayyu yā Qayyūmu biraḥmatika astaghīth, aṣliḥ lī sha’nī kullah, wa lā takilnī ilā nafsī ṭarfata ‘ayn',
    translation:
      'O Ever-Living, O Sustainer of all, by Your mercy I call for help. Set all my affairs right, and do not leave me to myself for the blink of an eye.',
  },
  numberOfHisCreation: {
    arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، عَدَدَ خَلْقِهِ، وَرِضَا نَفْسِهِ، وَزِنَةَ عَرْشِهِ، وَمِدَادَ كَلِمَاتِهِ',
    transliteration:
      'Subḥāna-llāhi wa biḥamdih, ‘adada khalqih, wa riḍā nafsih, wa zinata ‘arshih, wa midāda kalimātih',
    translation:
      'Glory and praise be to Allah, to the number of His creatures, the measure of His pleasure, the weight of His Throne and the extent of His words.',
  },
  usefulKnowledge: {
    arabic: 'اللَّهُمَّ إِنِّي أَسْأَلُكَ عِلْمًا نَافِعًا، وَرِزْقًا طَيِّبًا، وَعَمَلًا مُتَقَبَّلًا',
    transliteration: 'Allāhumma innī as’aluka ‘ilman nāfi‘ā, wa rizqan ṭayyibā, wa ‘amalan mutaqabbalā',
    translation: 'O Allah, I ask You for knowledge that benefits, provision that is good, and deeds that are accepted.',
  },
  perfectWords: {
    arabic: 'أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ',
    transliteration: 'A‘ūdhu bikalimāti-llāhi-t-tāmmāti min sharri mā khalaq',
    translation: 'I seek refuge in the perfect words of Allah from the evil of what He has created.',
  },
} satisfies Record<string, PrayerText>;
