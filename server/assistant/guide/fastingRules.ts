// Guide topics on what affects a fast and how missed fasts are made up.
import type { GuideTopic } from './topic';

export const FASTING_RULES_TOPICS: GuideTopic[] = [
  {
    id: 'eating-forgetfully',
    title: { en: 'Eating by mistake while fasting', ar: 'الأكل ناسيًا في الصيام' },
    phrasings: {
      en: [
        'I ate by mistake while fasting',
        'I forgot I was fasting and drank water',
        'Does accidentally eating break my roza',
        'Is my sawm valid if I ate forgetfully',
      ],
      ar: ['أكلت ناسيا وأنا صائم', 'حكم من شرب ناسيا في رمضان', 'شربت مية وانا ناسي اني صايم', 'هل الأكل نسيانا يفطر'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1933, keyPhrase: 'إذا نسي فأكل وشرب فليتم صومه، فإنما أطعمه الله وسقاه' },
      {
        collection: 'Muslim',
        number: 1155,
        keyPhrase: 'من نسي وهو صائم فأكل أو شرب فليتم صومه فإنما أطعمه الله وسقاه',
      },
    ],
    summary: {
      en: 'The Prophet told someone who eats or drinks forgetfully to complete the fast, describing it as food and drink given by Allah.',
      ar: 'أمر النبي ﷺ من تناول طعامًا أو شرابًا ناسيًا بإكمال صيامه، وعدّ ذلك رزقًا ساقه الله إليه.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'fast-nullifiers',
    title: { en: 'What the fast abstains from', ar: 'مفطرات الصيام' },
    phrasings: {
      en: [
        'What breaks the fast',
        'What invalidates roza',
        'What must I avoid during sawm',
        'Is intercourse allowed on Ramadan nights',
      ],
      ar: ['ما مبطلات الصيام', 'ما هي المفطرات', 'ايش الاشياء اللي تفطر', 'هل يجوز الجماع في ليل رمضان'],
    },
    verses: ['2:187'],
    hadith: [{ collection: 'Bukhari', number: 304, keyPhrase: 'أليس إذا حاضت لم تصل ولم تصم' }],
    summary: {
      en: 'The verse permits food, drink and marital relations during the nights of fasting until dawn, then commands fasting until night. The hadith adds that a woman does not fast during her period. These texts do not list everything that breaks the fast, and do not address medicines or injections.',
      ar: 'تبيح الآية الطعام والشراب والجماع في ليالي الصيام إلى الفجر، ثم تأمر بالإمساك حتى الليل. وفي الحديث أن المرأة لا تصوم أيام حيضها. ولا تحصر هذه النصوص المفطرات كلها، ولا تتناول الأدوية والحقن.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'fasting-travel-illness',
    title: { en: 'Fasting when ill or travelling', ar: 'صيام المريض والمسافر' },
    phrasings: {
      en: [
        'Do I have to fast while travelling',
        'Can I skip fasting when I am sick',
        'Roza on a journey or flight',
        'Who is excused from fasting Ramadan',
      ],
      ar: ['هل يجوز الفطر في السفر', 'حكم صيام المريض', 'انا تعبان ينفع افطر في رمضان', 'مسافر في رمضان اصوم ولا افطر'],
    },
    verses: ['2:184-185'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1943,
        keyPhrase: 'أأصوم في السفر وكان كثير الصيام. فقال إن شئت فصم، وإن شئت فأفطر',
      },
      {
        collection: 'Muslim',
        number: 1121,
        keyPhrase:
          'سأل حمزة بن عمرو الأسلمي رسول الله صلى الله عليه وسلم عن الصيام في السفر فقال إن شئت فصم وإن شئت فأفطر',
      },
    ],
    summary: {
      en: 'Someone ill or on a journey makes up the days missed at another time, since Allah intends ease. Asked about fasting while travelling, the Prophet left the man free to fast or not.',
      ar: 'يقضي المريض والمسافر ما أفطراه في وقت آخر تيسيرًا من الله. وسُئل النبي ﷺ عن الصوم في السفر فخيّر السائل بين الصوم والفطر.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'fidyah',
    title: { en: 'Those unable to fast', ar: 'فدية العاجز عن الصيام' },
    phrasings: {
      en: [
        'What is fidya for fasting',
        'My elderly parent cannot fast',
        'Feeding the poor instead of roza',
        'I am permanently unable to fast',
      ],
      ar: ['ما فدية الصيام', 'حكم كبير السن الذي لا يستطيع الصوم', 'ابوي كبير وما يقدر يصوم', 'الإطعام بدل الصيام'],
    },
    verses: ['2:184'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 4505,
        keyPhrase:
          'قال ابن عباس ليست بمنسوخة، هو الشيخ الكبير والمرأة الكبيرة لا يستطيعان أن يصوما، فليطعمان مكان كل يوم مسكينا',
      },
    ],
    summary: {
      en: 'The verse mentions a ransom of feeding a poor person. Ibn Abbas held that it is not abrogated and applies to old men and women who cannot fast: they feed one poor person for each day.',
      ar: 'تذكر الآية فدية هي إطعام مسكين. ورأى ابن عباس أن حكمها باقٍ في المسنّ والمسنّة العاجزين عن الصوم، فيطعمان مسكينًا عن كل يوم.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'making-up-fasts',
    title: { en: 'Making up missed fasts', ar: 'قضاء رمضان' },
    phrasings: {
      en: [
        'When must I make up missed Ramadan fasts',
        'Can I delay qada fasts until Shaban',
        'I still owe roza from last year',
        'Deadline for making up fasting days',
      ],
      ar: ['متى أقضي ما أفطرته من رمضان', 'حكم تأخير قضاء الصيام', 'علي ايام من رمضان اللي فات', 'قضاء الصوم في شعبان'],
    },
    verses: ['2:185'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1950,
        keyPhrase: 'كان يكون على الصوم من رمضان، فما أستطيع أن أقضي إلا في شعبان',
      },
      { collection: 'Muslim', number: 1146, keyPhrase: 'كان يكون على الصوم من رمضان فما أستطيع أن أقضيه إلا في شعبان' },
    ],
    summary: {
      en: 'The verse has days missed through illness or travel made up by the same number of other days. Aishah says she could not make up hers until Shaban.',
      ar: 'تجعل الآية قضاء ما فات بمرض أو سفر بعدده من أيام أخرى. وذكرت عائشة أن قضاءها كان يتأخر إلى شهر شعبان.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'fasts-of-deceased',
    title: { en: 'Fasts owed by someone who died', ar: 'الصيام عن الميت' },
    phrasings: {
      en: [
        'Can I fast on behalf of someone who died',
        'My mother died owing fasts',
        'Missed roza of a deceased parent',
        "Who makes up a dead person's sawm",
      ],
      ar: ['هل يجوز الصيام عن الميت', 'من مات وعليه قضاء رمضان', 'امي توفت وعليها صيام', 'قضاء الصوم عن المتوفى'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1952, keyPhrase: 'من مات وعليه صيام صام عنه وليه' },
      { collection: 'Muslim', number: 1147, keyPhrase: 'من مات وعليه صيام صام عنه وليه' },
    ],
    summary: {
      en: 'The Prophet said that when someone dies owing fasts, his next of kin fasts for him.',
      ar: 'أخبر النبي ﷺ أن المتوفى الذي بقي في ذمته صوم يصومه عنه قريبه.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'intercourse-while-fasting',
    title: { en: 'Intercourse during a Ramadan fast', ar: 'الجماع في نهار رمضان' },
    phrasings: {
      en: [
        'What is the kaffarah for sex while fasting',
        'We had intercourse in the daytime in Ramadan',
        'Expiation for breaking roza by intimacy',
        'Fasting sixty days as kaffara',
      ],
      ar: [
        'ما كفارة الجماع في نهار رمضان',
        'حكم من جامع وهو صائم',
        'جامعت زوجتي في رمضان بالنهار وش علي',
        'كفارة صيام شهرين متتابعين',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1936,
        keyPhrase:
          'هل تجد رقبة تعتقها . قال لا. قال فهل تستطيع أن تصوم شهرين متتابعين . قال لا. فقال فهل تجد إطعام ستين مسكينا',
      },
      {
        collection: 'Muslim',
        number: 1111,
        keyPhrase:
          'هل تجد ما تعتق رقبة . قال لا . قال فهل تستطيع أن تصوم شهرين متتابعين . قال لا . قال فهل تجد ما تطعم ستين مسكينا',
      },
    ],
    summary: {
      en: 'A man confessed to intercourse while fasting Ramadan. The Prophet asked in turn whether he could free a slave, fast two consecutive months, or feed sixty poor people. As he could not, he gave him dates to donate, then let him feed them to his own needy family.',
      ar: 'أقرّ رجل بالجماع وهو صائم في رمضان، فسأله النبي ﷺ تباعًا عن قدرته على العتق، ثم صيام شهرين متواليين، ثم إطعام ستين من المساكين. فلما عجز أعطاه تمرًا ليتصدق به، ثم أذن له أن يطعمه أسرته لفقرهم.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'kissing-while-fasting',
    title: { en: 'Kissing while fasting', ar: 'القبلة للصائم' },
    phrasings: {
      en: [
        'Can I kiss my wife while fasting',
        'Does hugging my spouse break the fast',
        'Kissing during roza',
        'Affection between spouses in Ramadan daytime',
      ],
      ar: [
        'هل تقبيل الزوجة يفطر',
        'حكم التقبيل والمباشرة للصائم',
        'بست مراتي وانا صايم',
        'مداعبة الزوجة في نهار رمضان',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1927,
        keyPhrase: 'كان النبي صلى الله عليه وسلم يقبل ويباشر، وهو صائم، وكان أملككم لإربه',
      },
      { collection: 'Muslim', number: 1106, keyPhrase: 'كان يقبل وهو صائم وكان أملككم لإربه' },
    ],
    summary: {
      en: 'Aishah says the Prophet kissed and embraced while fasting, and adds that he had more self-control than anyone. These texts do not address contact that leads to ejaculation.',
      ar: 'ذكرت عائشة وقوع التقبيل والملامسة من النبي ﷺ أثناء صيامه، ونبّهت إلى أنه أقدر الناس على ضبط نفسه. ولا تتناول هذه النصوص ما أدى من ذلك إلى الإنزال.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'fasting-before-ghusl',
    title: { en: 'Starting the fast before ghusl', ar: 'من أصبح جنبًا وهو صائم' },
    phrasings: {
      en: [
        'Is my fast valid if I wake up junub',
        'Can I do ghusl after Fajr in Ramadan',
        'Starting roza in janabah',
        'I did not bathe before dawn, can I fast',
      ],
      ar: [
        'هل يصح صوم من أصبح جنبا',
        'تأخير غسل الجنابة بعد الفجر في رمضان',
        'اذن الفجر وانا جنب اصوم ولا لا',
        'الصيام على جنابة',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1926, keyPhrase: 'كان يدركه الفجر وهو جنب من أهله، ثم يغتسل ويصوم' },
      { collection: 'Muslim', number: 1109, keyPhrase: 'كان النبي صلى الله عليه وسلم يصبح جنبا من غير حلم ثم يصوم' },
    ],
    summary: {
      en: 'Aishah and Umm Salamah report that dawn would find the Prophet in major impurity from marital relations, and he would then bathe and fast.',
      ar: 'أخبرت عائشة وأم سلمة أن الفجر كان يطلع على النبي ﷺ وعليه جنابة من جماع، فيغتسل ويمضي في صومه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'cupping-while-fasting',
    title: { en: 'Cupping while fasting', ar: 'الحجامة للصائم' },
    phrasings: {
      en: [
        'Does hijama break the fast',
        'Can I have cupping in Ramadan',
        'Cupping during roza',
        'Did the Prophet have hijamah while fasting',
      ],
      ar: [
        'هل الحجامة تفطر',
        'حكم الحجامة في نهار رمضان',
        'ينفع اعمل حجامة وانا صايم',
        'إخراج الدم بالحجامة أثناء الصوم',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1938, keyPhrase: 'أن النبي صلى الله عليه وسلم احتجم، وهو محرم واحتجم وهو صائم' },
      { collection: 'Bukhari', number: 1940, keyPhrase: 'أكنتم تكرهون الحجامة للصائم قال لا. إلا من أجل الضعف' },
    ],
    summary: {
      en: 'Ibn Abbas reports that the Prophet was cupped while fasting. Anas says they disliked it for a fasting person only because it weakens him.',
      ar: 'روى ابن عباس أن النبي ﷺ احتجم أثناء صيامه. وذكر أنس أنهم لم يكرهوها للصائم إلا لما تسببه من ضعف.',
    },
    schoolsDiffer: true,
  },
];
