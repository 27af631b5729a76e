// The virtue and sources of each dhikr whose wording depends on the time of day, or that is said at only one of the two.
import type { Evidence } from '../types';
import { ALBANI, DARUSSALAM } from './gradings';

export const TIME_OF_DAY_EVIDENCE = {
  kingdom: {
    virtue: {
      en: 'Ibn Mas‘ud said that the Prophet ﷺ used to say it when evening came, and likewise in the morning.',
      ar: 'أخبر ابن مسعود أن النبي ﷺ كان يقوله إذا أمسى، ويقول مثله إذا أصبح.',
    },
    citations: [
      { book: 'muslim', number: '2723b' },
      { book: 'abuDawud', number: '5071', grading: ALBANI.sahih },
    ],
  },
  byYouWeLive: {
    virtue: {
      en: 'Abu Hurayrah said that the Prophet ﷺ used to say it morning and evening, and taught it to his Companions.',
      ar: 'أخبر أبو هريرة أن النبي ﷺ كان يقوله صباحًا ومساءً، ويعلِّمه أصحابه.',
    },
    citations: [
      { book: 'adabMufrad', number: '1199' },
      { book: 'abuDawud', number: '5068', grading: ALBANI.sahih },
      { book: 'tirmidhi', number: '3391', grading: DARUSSALAM.sahih },
    ],
    note: {
      en: 'The wording is that of al-Adab al-Mufrad. Tirmidhi has the morning and evening endings the other way round.',
      ar: 'اللفظ من الأدب المفرد، وعند الترمذي «المصير» في الصباح و«النشور» في المساء.',
    },
  },
  witness: {
    virtue: {
      en: 'It is reported that Allah frees from the Fire whoever says it four times in the morning or the evening.',
      ar: 'رُوي أن الله يُعتق من النار من قاله أربع مرات في الصباح أو المساء.',
    },
    citations: [
      { book: 'abuDawud', number: '5069', grading: ALBANI.daif },
      { book: 'abuDawud', number: '5078', grading: ALBANI.daif },
      { book: 'adabMufrad', number: '1201' },
    ],
    hisnGrading: { grade: 'hasanChain', grader: 'ibnBaz' },
  },
  blessings: {
    virtue: {
      en: 'It is reported that saying it in the morning fulfils the thanks due for that day, and saying it in the evening the thanks due for that night.',
      ar: 'رُوي أن قائله صباحًا قد أدى شكر يومه، وقائله مساءً قد أدى شكر ليلته.',
    },
    citations: [{ book: 'abuDawud', number: '5073', grading: ALBANI.daif }],
    hisnCitation: { book: 'nasaiAmal', number: '7' },
    hisnGrading: { grade: 'hasanChain', grader: 'ibnBaz' },
    note: {
      en: 'The wording follows Hisn al-Muslim. Abu Dawud does not have “or any of Your creatures”.',
      ar: 'اللفظ كما في حصن المسلم، وليس عند أبي داود «أو بأحد من خلقك».',
    },
  },
  lordOfTheWorlds: {
    virtue: {
      en: 'It is reported that the Prophet ﷺ taught people to say it in the morning, and the like of it in the evening.',
      ar: 'رُوي أن النبي ﷺ أرشد إلى قوله في الصباح، وقول مثله في المساء.',
    },
    citations: [{ book: 'abuDawud', number: '5084', grading: ALBANI.daif }],
    hisnGrading: { grade: 'hasanChain', grader: 'arnaut' },
  },
  fitrah: {
    virtue: {
      en: 'Abd al-Rahman ibn Abza said that the Prophet ﷺ used to say it when morning came.',
      ar: 'أخبر عبد الرحمن بن أَبْزى أن النبي ﷺ كان يقوله إذا أصبح.',
    },
    citations: [{ book: 'mishkat', number: '2415' }],
    hisnCitation: { book: 'ahmad', number: '15360' },
    note: {
      en: 'The wording and the evening form follow Hisn al-Muslim.',
      ar: 'اللفظ وصيغة المساء كما في حصن المسلم.',
    },
  },
  tahlilHundred: {
    virtue: {
      en: 'A hundred times in a day equals freeing ten slaves, earns a hundred good deeds, erases a hundred sins, and guards against Satan until evening. No one brings better except one who does more.',
      ar: 'قوله مائة مرة في اليوم يعدل عتق عشر رقاب، وتُكتب به مائة حسنة، وتُمحى مائة سيئة، وهو حِرز من الشيطان إلى المساء، ولا يفضُل قائلَه إلا من عمل أكثر منه.',
    },
    citations: [
      { book: 'bukhari', number: '3293' },
      { book: 'muslim', number: '2691' },
    ],
  },
  numberOfHisCreation: {
    virtue: {
      en: 'Juwayriyah had sat in her place of prayer from dawn until mid-morning. The Prophet ﷺ told her that these four phrases, said three times, would outweigh all she had said that day.',
      ar: 'جلست جُويرية في مصلاها من الصبح إلى الضحى، فأخبرها النبي ﷺ أن هذه الكلمات الأربع، ثلاث مرات، لو وُزنت بما قالته يومها لوزنته.',
    },
    citations: [{ book: 'muslim', number: '2726a' }],
  },
  usefulKnowledge: {
    virtue: {
      en: 'Umm Salamah said that the Prophet ﷺ used to say it after the salam of the Fajr prayer.',
      ar: 'أخبرت أم سلمة أن النبي ﷺ كان يقوله حين يسلِّم من صلاة الصبح.',
    },
    citations: [{ book: 'ibnMajah', number: '925', grading: DARUSSALAM.sahih }],
  },
  istighfar: {
    virtue: {
      en: 'The Prophet ﷺ said that he sought Allah’s forgiveness and turned to Him more than seventy times a day. In Muslim’s narration he urged people to repent, and said that he did so a hundred times a day.',
      ar: 'أخبر النبي ﷺ أنه يستغفر الله ويتوب إليه في اليوم أكثر من سبعين مرة، وعند مسلم أنه حثَّ الناس على التوبة وأخبر أنه يتوب في اليوم مائة مرة.',
    },
    citations: [
      { book: 'bukhari', number: '6307' },
      { book: 'muslim', number: '2702b' },
    ],
    note: {
      en: 'Both hadith describe his practice over the whole day, and fix no wording.',
      ar: 'الحديثان في هديه ﷺ في اليوم كله، دون تعيين صيغة.',
    },
  },
  perfectWords: {
    virtue: {
      en: 'No venomous sting harms, that night, one who says it three times in the evening.',
      ar: 'قائله ثلاثًا في المساء لا تضره لدغة ذوات السموم في ليلته.',
    },
    citations: [
      { book: 'tirmidhi', number: '3604b', grading: DARUSSALAM.sahih },
      { book: 'muslim', number: '2709a' },
      { book: 'ibnMajah', number: '3518', grading: DARUSSALAM.sahih },
    ],
    hisnCitation: { book: 'ahmad', number: '2/290' },
  },
} satisfies Record<string, Evidence>;
