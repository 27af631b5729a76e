// Guide topics on mosques and the Friday prayer.
import type { GuideTopic } from './topic';

export const MOSQUES_AND_FRIDAY_TOPICS: GuideTopic[] = [
  {
    id: 'friday-prayer',
    title: { en: 'The duty of Friday prayer', ar: 'وجوب صلاة الجمعة' },
    phrasings: {
      en: [
        'Is Friday prayer obligatory',
        'What if I keep missing Jumuah',
        'Can I work or trade during Jummah',
        'Skipping juma namaz',
      ],
      ar: ['ما حكم صلاة الجمعة', 'عقوبة ترك الجمعة', 'ما رحت صلاة الجمعة كم مرة', 'حكم البيع والعمل وقت الجمعة'],
    },
    verses: ['62:9-10'],
    hadith: [
      {
        collection: 'Muslim',
        number: 865,
        keyPhrase: 'لينتهين أقوام عن ودعهم الجمعات أو ليختمن الله على قلوبهم ثم ليكونن من الغافلين',
      },
    ],
    summary: {
      en: 'The verses command believers to leave trade and go when the Friday call is made, and to seek their livelihood once the prayer ends. The Prophet warned that those who keep abandoning it will have their hearts sealed.',
      ar: 'تأمر الآيتان المؤمنين بترك البيع والتوجه إلى الصلاة عند نداء الجمعة، ثم بطلب الرزق بعد انقضائها. وحذّر النبي ﷺ المستمرين على تركها من الختم على القلوب.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'friday-manners',
    title: { en: 'Preparing for Friday prayer', ar: 'غسل الجمعة وآدابها' },
    phrasings: {
      en: [
        'What are the sunnahs of Friday',
        'Is ghusl required for Jumuah',
        'Can I talk during the khutbah',
        'How to prepare for Jummah',
      ],
      ar: ['ما سنن يوم الجمعة', 'هل غسل الجمعة واجب', 'ينفع اتكلم وقت الخطبة', 'آداب صلاة الجمعة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 877, keyPhrase: 'إذا جاء أحدكم الجمعة فليغتسل' },
      { collection: 'Muslim', number: 844, keyPhrase: 'إذا أراد أحدكم أن يأتي الجمعة فليغتسل' },
      { collection: 'Bukhari', number: 883, keyPhrase: 'ثم ينصت إذا تكلم الإمام' },
      { collection: 'Bukhari', number: 934, keyPhrase: 'إذا قلت لصاحبك يوم الجمعة أنصت. والإمام يخطب فقد لغوت' },
      { collection: 'Muslim', number: 851, keyPhrase: 'إذا قلت لصاحبك أنصت . يوم الجمعة والإمام يخطب فقد لغوت' },
    ],
    summary: {
      en: 'The Prophet told those coming to Friday prayer to bathe. Whoever bathes, uses oil or perfume, does not push between people, prays and listens to the imam is forgiven from one Friday to the other. Even hushing a neighbour during the sermon counts as idle talk.',
      ar: 'أمر النبي ﷺ قاصد الجمعة بالاغتسال، ووعد بمغفرة ما بين الجمعتين من اغتسل وتطيب ولم يزاحم بين الجالسين وصلى واستمع للإمام. وعدّ إسكات الجليس أثناء الخطبة لغوًا.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'friday-hour',
    title: { en: 'The hour of acceptance on Friday', ar: 'ساعة الإجابة يوم الجمعة' },
    phrasings: {
      en: [
        'When is dua accepted on Friday',
        'The special hour on Jumuah',
        'Best time to supplicate on Jummah',
        'Friday hour of acceptance',
      ],
      ar: [
        'متى ساعة الإجابة يوم الجمعة',
        'فضل الدعاء يوم الجمعة',
        'امتى ادعي يوم الجمعة',
        'وقت استجابة الدعاء في الجمعة',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 935,
        keyPhrase: 'فيه ساعة لا يوافقها عبد مسلم، وهو قائم يصلي، يسأل الله تعالى شيئا إلا أعطاه إياه',
      },
      {
        collection: 'Muslim',
        number: 852,
        keyPhrase: 'إن في الجمعة لساعة لا يوافقها مسلم قائم يصلي يسأل الله خيرا إلا أعطاه إياه',
      },
      { collection: 'Muslim', number: 853, keyPhrase: 'هي ما بين أن يجلس الإمام إلى أن تقضى الصلاة' },
    ],
    summary: {
      en: "Friday has a short period in which a Muslim who is praying is given what he asks of Allah. A narration in Muslim puts it between the imam's sitting down and the end of the prayer.",
      ar: 'في الجمعة وقت قصير يُعطى فيه المسلم المصلي ما يسأل ربه. وفي رواية لمسلم أنه من جلوس الإمام إلى انتهاء الصلاة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'entering-mosque',
    title: { en: 'Entering and leaving the mosque', ar: 'دخول المسجد وتحيته' },
    phrasings: {
      en: [
        'What is tahiyyat al-masjid',
        'Dua for entering and leaving the mosque',
        'Two rakat before sitting in the masjid',
        'What do I do when I enter a mosque',
      ],
      ar: [
        'ما هي تحية المسجد',
        'دعاء دخول المسجد والخروج منه',
        'وش اسوي اذا دخلت المسجد',
        'ركعتان قبل الجلوس في الجامع',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 444, keyPhrase: 'إذا دخل أحدكم المسجد فليركع ركعتين قبل أن يجلس' },
      { collection: 'Muslim', number: 714, keyPhrase: 'إذا دخل أحدكم المسجد فليركع ركعتين قبل أن يجلس' },
      {
        collection: 'Muslim',
        number: 713,
        keyPhrase: 'إذا دخل أحدكم المسجد فليقل اللهم افتح لي أبواب رحمتك . وإذا خرج فليقل اللهم إني أسألك من فضلك',
      },
    ],
    summary: {
      en: "Someone entering the mosque is told to ask Allah for His mercy and to pray two rakahs before sitting. On leaving he asks for Allah's bounty.",
      ar: 'أُرشد داخل المسجد إلى سؤال الله رحمته وإلى صلاة ركعتين قبل الجلوس، وعند الخروج يسأل الله من فضله.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'women-in-mosque',
    title: { en: 'Women attending the mosque', ar: 'صلاة المرأة في المسجد' },
    phrasings: {
      en: [
        'Can women go to the mosque',
        'Can a husband stop his wife from going to the masjid',
        'Are ladies allowed to pray in jamaat',
        'Women attending salah at the mosque',
      ],
      ar: [
        'هل يجوز للمرأة الصلاة في المسجد',
        'حكم منع النساء من المساجد',
        'زوجي ما يخليني اروح المسجد',
        'حضور النساء صلاة الجماعة',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 900, keyPhrase: 'لا تمنعوا إماء الله مساجد الله' },
      { collection: 'Muslim', number: 442, keyPhrase: 'لا تمنعوا إماء الله مساجد الله' },
    ],
    summary: {
      en: 'The Prophet forbade keeping women from the mosques. A wife of Umar attended Fajr and Isha there, and this saying kept him from stopping her.',
      ar: 'نهى النبي ﷺ عن منع النساء من المساجد. وكانت زوجة لعمر تحضر الفجر والعشاء فيها، فلم يمنعها لأجل هذا الحديث.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'odour-in-mosque',
    title: { en: 'Garlic and onion before the mosque', ar: 'الثوم والبصل قبل المسجد' },
    phrasings: {
      en: [
        'Can I go to the mosque after eating garlic',
        'Onion breath at the masjid',
        'Bad smell in congregational prayer',
        'Eating onions before namaz',
      ],
      ar: [
        'حكم دخول المسجد بعد أكل الثوم',
        'أكل البصل قبل الصلاة',
        'اكلت بصل اروح المسجد ولا لا',
        'الرائحة الكريهة في المسجد',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 855,
        keyPhrase: 'من أكل ثوما أو بصلا فليعتزلنا أو قال فليعتزل مسجدنا، وليقعد في بيته',
      },
      {
        collection: 'Muslim',
        number: 564,
        keyPhrase: 'من أكل البصل والثوم والكراث - فلا يقربن مسجدنا فإن الملائكة تتأذى مما يتأذى منه بنو آدم',
      },
    ],
    summary: {
      en: 'The Prophet told anyone who had eaten garlic or onion to stay away from the mosque, since what offends people also offends the angels.',
      ar: 'أمر النبي ﷺ آكل الثوم أو البصل بالابتعاد عن المسجد، لأن ما يؤذي الناس يؤذي الملائكة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'three-mosques',
    title: { en: 'The three mosques', ar: 'المساجد الثلاثة' },
    phrasings: {
      en: [
        'Reward of praying in Masjid an-Nabawi',
        'Which mosques are worth travelling to',
        'Status of al-Aqsa mosque',
        "Visiting the Prophet's mosque in Madinah",
      ],
      ar: [
        'ما فضل الصلاة في المسجد النبوي',
        'ما المساجد التي تشد إليها الرحال',
        'مكانة المسجد الأقصى',
        'الصلاة في الحرم المدني بكم صلاة',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1189,
        keyPhrase: 'لا تشد الرحال إلا إلى ثلاثة مساجد المسجد الحرام، ومسجد الرسول صلى الله عليه وسلم ومسجد الأقصى',
      },
      {
        collection: 'Muslim',
        number: 1397,
        keyPhrase: 'لا تشد الرحال إلا إلى ثلاثة مساجد مسجدي هذا ومسجد الحرام ومسجد الأقصى',
      },
      {
        collection: 'Bukhari',
        number: 1190,
        keyPhrase: 'صلاة في مسجدي هذا خير من ألف صلاة فيما سواه إلا المسجد الحرام',
      },
      {
        collection: 'Muslim',
        number: 1394,
        keyPhrase: 'صلاة في مسجدي هذا أفضل من ألف صلاة فيما سواه إلا المسجد الحرام',
      },
    ],
    summary: {
      en: 'The Prophet singled out three mosques for journeys: the Sacred Mosque, his own mosque and al-Aqsa. A prayer in his mosque is better than a thousand elsewhere, apart from the Sacred Mosque.',
      ar: 'خصّ النبي ﷺ بالسفر ثلاثة مساجد: الحرام والنبوي والأقصى. والصلاة في مسجده تفوق ألف صلاة في غيره، باستثناء المسجد الحرام.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'building-mosque',
    title: { en: 'Building a mosque', ar: 'بناء المساجد' },
    phrasings: {
      en: [
        'What is the reward for building a mosque',
        'Donating to build a masjid',
        'Virtue of funding a mosque',
        'A house in Jannah for building a masjid',
      ],
      ar: ['ما فضل بناء المساجد', 'أجر التبرع لبناء مسجد', 'ابغى ابني مسجد وش الاجر', 'ثواب من بنى جامعا'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 450,
        keyPhrase: 'من بنى مسجدا قال بكير حسبت أنه قال يبتغي به وجه الله، بنى الله له مثله في الجنة',
      },
      { collection: 'Muslim', number: 533, keyPhrase: 'من بنى مسجدا لله بنى الله له في الجنة مثله' },
    ],
    summary: {
      en: "Whoever builds a mosque for Allah's sake is promised that Allah will build him a house in Paradise.",
      ar: 'وُعد من شيّد مسجدًا مخلصًا لله ببيت يبنيه الله له في الجنة.',
    },
    schoolsDiffer: false,
  },
];
