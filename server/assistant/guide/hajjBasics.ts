// Guide topics on the duty of hajj and who performs it.
import type { GuideTopic } from './topic';

export const HAJJ_BASICS_TOPICS: GuideTopic[] = [
  {
    id: 'hajj-duty',
    title: { en: 'The duty of hajj', ar: 'وجوب الحج' },
    phrasings: {
      en: [
        'Who must perform hajj',
        'Is hajj required every year',
        'I cannot afford the pilgrimage',
        'Is haj obligatory',
      ],
      ar: ['على من يجب الحج', 'هل يجب الحج كل سنة', 'ما عندي قدرة احج', 'ما الدليل على فرض الحج'],
    },
    verses: ['3:97'],
    hadith: [{ collection: 'Muslim', number: 1337, keyPhrase: 'قد فرض الله عليكم الحج فحجوا' }],
    summary: {
      en: 'Hajj is a duty owed to Allah by those able to make the journey. Asked whether it was due every year, the Prophet declined to make it so, saying people would not have managed it.',
      ar: 'الحج حق لله على القادر على الوصول إلى البيت. ولما سُئل النبي ﷺ عن تكراره كل سنة لم يوجب ذلك، وبيّن أن الناس ما كانوا ليطيقوه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'hajj-umrah-reward',
    title: { en: 'The reward of hajj and umrah', ar: 'فضل الحج والعمرة' },
    phrasings: {
      en: [
        'What is the reward of hajj',
        'Does umrah erase sins',
        'What is the reward for hajj mabrur',
        'Virtues of the pilgrimage',
      ],
      ar: ['ما فضل الحج', 'هل العمرة تكفر الذنوب', 'وش جزاء الحج المبرور', 'ثواب تكرار العمرة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1773, keyPhrase: 'والحج المبرور ليس له جزاء إلا الجنة' },
      { collection: 'Muslim', number: 1349, keyPhrase: 'العمرة إلى العمرة كفارة لما بينهما' },
      { collection: 'Bukhari', number: 1521, keyPhrase: 'من حج لله فلم يرفث ولم يفسق رجع كيوم ولدته أمه' },
      { collection: 'Muslim', number: 1350, keyPhrase: 'من أتى هذا البيت فلم يرفث ولم يفسق رجع كما ولدته أمه' },
    ],
    summary: {
      en: 'One umrah after another atones for what lies between them, and an accepted hajj is rewarded with Paradise. Whoever performs hajj without obscenity or sin returns as on the day he was born.',
      ar: 'تكفّر العمرة ما بينها وبين الأخرى، وثواب الحج المبرور الجنة. ومن حج متجنبًا الرفث والمعصية عاد كحاله يوم ولادته.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'umrah-in-ramadan',
    title: { en: 'Umrah in Ramadan', ar: 'العمرة في رمضان' },
    phrasings: {
      en: [
        'What is the reward of umrah in Ramadan',
        'Is a Ramadan umrah equal to hajj',
        'Best month for umrah',
        'Going for umra in Ramzan',
      ],
      ar: ['ما فضل العمرة في رمضان', 'هل عمرة رمضان تعدل حجة', 'ابغى اعتمر برمضان وش الاجر', 'أفضل وقت للعمرة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1863, keyPhrase: 'فإن عمرة في رمضان تقضي حجة معي' },
      { collection: 'Muslim', number: 1256, keyPhrase: 'فعمرة في رمضان تقضي حجة' },
    ],
    summary: {
      en: 'The Prophet told a woman who had been unable to join his hajj that an umrah in Ramadan is equivalent to a hajj with him. The texts do not say that it replaces the obligatory hajj.',
      ar: 'أخبر النبي ﷺ امرأة تعذّر عليها الحج معه أن عمرة رمضان تعدل حجة معه. ولا تذكر النصوص أنها تغني عن حجة الفريضة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'hajj-by-proxy',
    title: { en: 'Hajj on behalf of another', ar: 'الحج عن الغير' },
    phrasings: {
      en: [
        'Can I do hajj for my deceased mother',
        'What is hajj badal',
        'Hajj on behalf of an elderly parent',
        'Performing pilgrimage for someone else',
      ],
      ar: ['هل يجوز الحج عن الميت', 'حكم الحج عن العاجز', 'ينفع احج عن ابويا', 'النيابة وحج البدل'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1513,
        keyPhrase: 'إن فريضة الله على عباده في الحج أدركت أبي شيخا كبيرا، لا يثبت على الراحلة، أفأحج عنه قال نعم',
      },
      {
        collection: 'Muslim',
        number: 1334,
        keyPhrase:
          'إن فريضة الله على عباده في الحج أدركت أبي شيخا كبيرا لا يستطيع أن يثبت على الراحلة أفأحج عنه قال نعم',
      },
      {
        collection: 'Bukhari',
        number: 1852,
        keyPhrase: 'إن أمي نذرت أن تحج، فلم تحج حتى ماتت أفأحج عنها قال نعم. حجي عنها',
      },
    ],
    summary: {
      en: 'The Prophet let a woman perform hajj for her father, who was too old to ride. He told another to perform the hajj her late mother had vowed, comparing it to paying a debt.',
      ar: 'أذن النبي ﷺ لامرأة أن تحج عن أبيها المسن العاجز عن الركوب. وأمر أخرى بأداء حجة نذرتها أمها قبل وفاتها، وشبّه ذلك بسداد الدين.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'woman-travelling',
    title: { en: 'A woman travelling without a mahram', ar: 'سفر المرأة بلا محرم' },
    phrasings: {
      en: [
        'Can a woman travel without a mahram',
        'Hajj or umrah for a woman alone',
        'Does a lady need a male guardian to fly',
        'Solo female travel in Islam',
      ],
      ar: [
        'ما حكم سفر المرأة بدون محرم',
        'حج المرأة وعمرتها بلا محرم',
        'ينفع اسافر لوحدي وانا بنت',
        'هل يشترط المحرم للسفر',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1862, keyPhrase: 'لا تسافر المرأة إلا مع ذي محرم' },
      { collection: 'Muslim', number: 1341, keyPhrase: 'ولا تسافر المرأة إلا مع ذي محرم' },
    ],
    summary: {
      en: 'The Prophet said a woman should not travel without a mahram. He told a man enlisted for an expedition to accompany his wife on hajj instead.',
      ar: 'نهى النبي ﷺ عن سفر المرأة دون محرم، وأمر رجلًا مسجلًا في غزوة أن يرافق زوجته إلى الحج.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'child-hajj',
    title: { en: "A child's hajj", ar: 'حج الصبي' },
    phrasings: {
      en: [
        'Can a child perform hajj',
        "Is a baby's hajj valid",
        'Taking kids on pilgrimage',
        "Do parents get reward for a child's haj",
      ],
      ar: ['هل يصح حج الطفل', 'حكم حج الصبي الصغير', 'باخذ ولدي الصغير للحج', 'هل يؤجر الوالدان على حج الطفل'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 1336,
        keyPhrase: 'رفعت امرأة صبيا لها فقالت يا رسول الله ألهذا حج قال نعم ولك أجر',
      },
    ],
    summary: {
      en: 'A woman held up a child and asked whether he could have a hajj. The Prophet said yes, and that she would be rewarded. The text does not say whether it replaces the adult obligation.',
      ar: 'رفعت امرأة طفلًا وسألت عن صحة حجه، فأثبت النبي ﷺ له الحج ولها الثواب. ولا يذكر النص هل يغني عن حجة الفريضة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'hajj-types',
    title: { en: 'Tamattu, qiran and ifrad', ar: 'أنواع النسك' },
    phrasings: {
      en: [
        'What are the types of hajj',
        'What is hajj tamattu',
        'Difference between qiran and ifrad',
        'I cannot afford the hady sacrifice',
      ],
      ar: ['ما أنواع النسك في الحج', 'ما هو حج التمتع', 'وش الفرق بين القران والافراد والتمتع', 'من لم يجد الهدي'],
    },
    verses: ['2:196'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1562,
        keyPhrase: 'فمنا من أهل بعمرة، ومنا من أهل بحجة وعمرة، ومنا من أهل بالحج',
      },
      { collection: 'Muslim', number: 1211, keyPhrase: 'منا من أهل بالحج مفردا ومنا من قرن ومنا من تمتع' },
    ],
    summary: {
      en: 'At the Farewell Hajj some entered ihram for umrah, some for hajj, and some for both. The verse requires an offering from someone who joins umrah to hajj in tamattu and whose family does not live by the Sacred Mosque; one who cannot offer it fasts three days during hajj and seven on returning.',
      ar: 'أحرم بعض الصحابة في حجة الوداع بالعمرة، وبعضهم بالحج، وبعضهم بهما معًا. وتوجب الآية الهدي على المتمتع من غير أهل الحرم، فإن عجز صام ثلاثة أثناء الحج وسبعة بعد عودته.',
    },
    schoolsDiffer: true,
  },
];
