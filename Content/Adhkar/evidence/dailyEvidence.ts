// The virtue and sources of each dhikr that has one wording for both morning and evening.
import type { Evidence } from '../types';
import { ALBANI, DARUSSALAM } from './gradings';

export const DAILY_EVIDENCE = {
  ayatAlKursi: {
    virtue: {
      en: 'It is reported that reciting it in the morning gives protection from the jinn until evening, and reciting it in the evening until morning.',
      ar: 'ورد أن قارئها في الصباح يُجار من الجن إلى المساء، وقارئها في المساء يُجار منهم إلى الصباح.',
    },
    citations: [],
    hisnCitation: { book: 'hakim', number: '1/562' },
  },
  threeSurahs: {
    virtue: {
      en: 'The Prophet ﷺ told Abdullah ibn Khubayb that al-Ikhlas, al-Falaq and an-Nas, three times each evening and morning, would suffice him against everything.',
      ar: 'أخبر النبي ﷺ عبدَ الله بن خُبيب أن قراءة الإخلاص والمعوِّذتين ثلاث مرات مساءً وصباحًا تكفيه من كل شيء.',
    },
    citations: [
      { book: 'abuDawud', number: '5082', grading: ALBANI.hasan },
      { book: 'tirmidhi', number: '3575', grading: DARUSSALAM.hasan },
    ],
  },
  sayyidAlIstighfar: {
    virtue: {
      en: 'The foremost prayer for forgiveness. Whoever says it with certainty by day and dies before evening, or by night and dies before morning, is among the people of Paradise.',
      ar: 'هو سيد الاستغفار: من قاله موقنًا به نهارًا فمات قبل أن يمسي، أو ليلًا فمات قبل أن يصبح، فهو من أهل الجنة.',
    },
    citations: [
      { book: 'bukhari', number: '6306' },
      { book: 'bukhari', number: '6323' },
    ],
    note: {
      en: 'It is also narrated with “wa abū’u laka bidhanbī”.',
      ar: 'وجاء أيضًا بلفظ «وأبوء لك بذنبي».',
    },
  },
  wellbeing: {
    virtue: {
      en: 'Abu Bakrah said it three times each morning and evening, because he had heard the Prophet ﷺ pray with these words and loved to follow his way.',
      ar: 'كان أبو بَكْرة يكرره ثلاثًا صباحًا وثلاثًا مساءً؛ لأنه سمع النبي ﷺ يدعو به فأحبَّ أن يستنَّ بسنته.',
    },
    citations: [
      { book: 'abuDawud', number: '5090', grading: ALBANI.hasanChain },
      { book: 'adabMufrad', number: '701' },
    ],
  },
  sufficiency: {
    virtue: {
      en: 'Abu al-Darda is reported to have said that Allah takes care of the worries of whoever says it seven times, morning and evening.',
      ar: 'رُوي عن أبي الدرداء أن من قاله سبع مرات صباحًا ومساءً كفاه الله ما أهمَّه.',
    },
    citations: [{ book: 'abuDawud', number: '5081', grading: ALBANI.mawdu }],
    hisnCitation: { book: 'ibnSunni', number: '71' },
    hisnGrading: { grade: 'sahihChain', grader: 'arnaut' },
    note: {
      en: 'Abu Dawud gives this as the saying of Abu al-Darda, not of the Prophet ﷺ. The words themselves are from the last verse of Surat at-Tawbah (9:129).',
      ar: 'رواه أبو داود موقوفًا على أبي الدرداء، لا من قول النبي ﷺ. أما الذكر نفسه فمن آخر آية في سورة التوبة.',
    },
  },
  pardon: {
    virtue: {
      en: 'Ibn Umar said that the Prophet ﷺ never left these supplications, evening or morning.',
      ar: 'أخبر ابن عمر أن النبي ﷺ لم يكن يترك هذه الدعوات مساءً ولا صباحًا.',
    },
    citations: [
      { book: 'abuDawud', number: '5074', grading: ALBANI.sahih },
      { book: 'ibnMajah', number: '3871', grading: DARUSSALAM.sahih },
    ],
  },
  knowerOfTheUnseen: {
    virtue: {
      en: 'The Prophet ﷺ taught it to Abu Bakr, and told him to say it in the morning, in the evening and on going to bed.',
      ar: 'علَّمه النبي ﷺ أبا بكر الصديق، وأمره أن يقوله إذا أصبح وإذا أمسى وإذا أخذ مضجعه.',
    },
    citations: [
      { book: 'tirmidhi', number: '3392' },
      { book: 'tirmidhi', number: '3529', grading: DARUSSALAM.hasan },
      { book: 'abuDawud', number: '5067', grading: ALBANI.sahih },
    ],
    note: {
      en: 'The wording joins two narrations: its last clause is from Tirmidhi 3529. “Shirkih” is also read “sharakih”, his snares.',
      ar: 'لفظه مجموع من روايتين، وجملته الأخيرة من رواية الترمذي ٣٥٢٩. ويُروى «وشَرَكِه» بفتحتين، أي حبائله.',
    },
  },
  nothingHarms: {
    virtue: {
      en: 'Whoever says it three times in the morning is kept from sudden affliction until evening, and whoever says it three times in the evening, until morning.',
      ar: 'من قاله ثلاثًا في الصباح لم يفاجئه بلاء حتى يمسي، ومن قاله ثلاثًا في المساء لم يفاجئه بلاء حتى يصبح.',
    },
    citations: [
      { book: 'abuDawud', number: '5088', grading: ALBANI.sahih },
      { book: 'tirmidhi', number: '3388', grading: DARUSSALAM.hasan },
      { book: 'ibnMajah', number: '3869' },
    ],
  },
  contentment: {
    virtue: {
      en: 'It is reported that whoever says it evening and morning has Allah’s promise to be made content on the Day of Resurrection.',
      ar: 'ورد أن من قاله مساءً وصباحًا كان حقًّا على الله أن يُرضيه يوم القيامة.',
    },
    citations: [
      { book: 'ibnMajah', number: '3870', grading: DARUSSALAM.hasan },
      { book: 'tirmidhi', number: '3389' },
      { book: 'abuDawud', number: '5072', grading: ALBANI.daif },
    ],
    hisnCitation: { book: 'ahmad', number: '18967' },
    note: {
      en: 'The count of three follows Hisn al-Muslim. Ibn Majah, Tirmidhi and Abu Dawud give no count.',
      ar: 'تكراره ثلاثًا كما في حصن المسلم، ولم يُذكر عدد في روايات ابن ماجه والترمذي وأبي داود.',
    },
  },
  everLiving: {
    virtue: {
      en: 'Hisn al-Muslim lists it among the prayers for morning and evening, and mentions no particular reward.',
      ar: 'أورده صاحب حصن المسلم في أذكار الصباح والمساء، ولم يذكر له ثوابًا مخصوصًا.',
    },
    citations: [],
    hisnCitation: { book: 'hakim', number: '1/545' },
  },
  tasbihWithPraise: {
    virtue: {
      en: 'On the Day of Resurrection no one brings anything better than one who said it a hundred times, morning and evening, except one who said as much or more.',
      ar: 'لا يأتي أحد يوم القيامة بأفضل مما جاء به من قاله مائة مرة صباحًا ومساءً، إلا من قال مثله أو زاد.',
    },
    citations: [{ book: 'muslim', number: '2692' }],
  },
  tahlilTen: {
    virtue: {
      en: 'Saying it ten times is like freeing four of the descendants of Isma‘il. Said once, morning or evening, it equals freeing one, earns ten good deeds, removes ten sins, raises ten degrees, and guards against Satan that day or night.',
      ar: 'من قاله عشرًا كان كمن أعتق أربعة من ولد إسماعيل. ومن قاله مرة صباحًا أو مساءً كان له عَدل رقبة، وكُتبت له عشر حسنات، وحُطَّت عنه عشر سيئات، ورُفع عشر درجات، وحُفظ من الشيطان يومه أو ليلته.',
    },
    citations: [
      { book: 'muslim', number: '2693' },
      { book: 'abuDawud', number: '5077', grading: ALBANI.sahih },
      { book: 'bukhari', number: '6404' },
    ],
    hisnCitation: { book: 'nasaiAmal', number: '24' },
    note: {
      en: 'Hisn al-Muslim gives ten times, or once when tired. For ten times, Muslim has four freed and Bukhari one, and neither names a time of day.',
      ar: 'في حصن المسلم: عشر مرات، أو مرة عند الكسل. وثواب العشر عند مسلم عتق أربعة، وعند البخاري عتق رقبة، دون تقييد بوقت.',
    },
  },
  salawat: {
    virtue: {
      en: 'It is reported that whoever sends blessings on the Prophet ﷺ ten times in the morning and ten in the evening receives his intercession on the Day of Resurrection.',
      ar: 'رُوي أن من صلى على النبي ﷺ عشرًا صباحًا وعشرًا مساءً نال شفاعته يوم القيامة.',
    },
    citations: [],
    hisnCitation: { book: 'tabarani', number: '10/120' },
    note: {
      en: 'Scholars differ over this report: Hisn al-Muslim accepts it, while al-Albani is said to have also listed it in al-Silsilah al-Da‘ifah.',
      ar: 'مختلَف في ثبوته: اعتمده صاحب حصن المسلم، ونُقل أن الألباني أورده أيضًا في السلسلة الضعيفة.',
    },
  },
} satisfies Record<string, Evidence>;
