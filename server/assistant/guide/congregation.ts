// Guide topics on praying in congregation.
import type { GuideTopic } from './topic';

export const CONGREGATION_TOPICS: GuideTopic[] = [
  {
    id: 'congregation-reward',
    title: { en: 'Praying in congregation', ar: 'صلاة الجماعة' },
    phrasings: {
      en: [
        'What is the reward of praying in congregation',
        'Is jamaah better than praying alone',
        'Namaz with jamaat or at home',
      ],
      ar: ['ما فضل صلاة الجماعة', 'اصلي في البيت ولا في المسجد', 'أجر الجماعة مقارنة بصلاة المنفرد'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 645, keyPhrase: 'صلاة الجماعة تفضل صلاة الفذ بسبع وعشرين درجة' },
      { collection: 'Muslim', number: 650, keyPhrase: 'صلاة الجماعة أفضل من صلاة الفذ بسبع وعشرين درجة' },
    ],
    summary: {
      en: 'Prayer in congregation is twenty-seven degrees better than prayer alone.',
      ar: 'تزيد الصلاة مع الجماعة على صلاة المنفرد سبعًا وعشرين درجة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'joining-late',
    title: { en: 'Arriving late to the congregation', ar: 'صلاة المسبوق' },
    phrasings: {
      en: [
        'I joined the prayer late, what do I do',
        'How do I complete rakat missed with the imam',
        'Should I run to catch the jamaat',
        'Can I pray sunnah after the iqamah',
      ],
      ar: [
        'ماذا يفعل المسبوق في الصلاة',
        'بم تدرك صلاة الجماعة',
        'دخلت متأخر وفاتتني ركعة مع الامام',
        'حكم النافلة بعد إقامة الصلاة',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 636,
        keyPhrase:
          'إذا سمعتم الإقامة فامشوا إلى الصلاة، وعليكم بالسكينة والوقار ولا تسرعوا، فما أدركتم فصلوا وما فاتكم فأتموا',
      },
      {
        collection: 'Muslim',
        number: 602,
        keyPhrase: 'إذا أقيمت الصلاة فلا تأتوها تسعون وأتوها تمشون وعليكم السكينة فما أدركتم فصلوا وما فاتكم فأتموا',
      },
      { collection: 'Bukhari', number: 580, keyPhrase: 'من أدرك ركعة من الصلاة فقد أدرك الصلاة' },
      { collection: 'Muslim', number: 607, keyPhrase: 'من أدرك ركعة من الصلاة فقد أدرك الصلاة' },
      { collection: 'Muslim', number: 710, keyPhrase: 'إذا أقيمت الصلاة فلا صلاة إلا المكتوبة' },
    ],
    summary: {
      en: 'The Prophet said to walk to prayer calmly, pray what one catches and complete what was missed. He said that catching one rakah is catching the prayer, and after the iqamah he allowed only the obligatory prayer.',
      ar: 'أمر النبي ﷺ بالمشي إلى الصلاة بهدوء، فيصلي المرء ما لحقه ويكمل ما فاته. وأخبر أن من لحق ركعة فقد لحق الصلاة، وأنه لا يُصلّى بعد الإقامة غير الفريضة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'following-imam',
    title: { en: 'Following the imam and straightening rows', ar: 'متابعة الإمام وتسوية الصفوف' },
    phrasings: {
      en: [
        'How do I follow the imam',
        'Can I bow before the imam does',
        'Why straighten the rows in salah',
        'What do I do behind the imam in jamaat',
      ],
      ar: ['كيف أتابع الإمام في الصلاة', 'حكم مسابقة الإمام', 'ركعت قبل الامام', 'ما حكم تسوية الصفوف'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 722, keyPhrase: 'إنما جعل الإمام ليؤتم به' },
      { collection: 'Muslim', number: 414, keyPhrase: 'فإذا كبر فكبروا وإذا ركع فاركعوا' },
      { collection: 'Bukhari', number: 723, keyPhrase: 'سووا صفوفكم فإن تسوية الصفوف من إقامة الصلاة' },
      { collection: 'Muslim', number: 433, keyPhrase: 'تسوية الصف من تمام الصلاة' },
    ],
    summary: {
      en: 'The imam is there to be followed: worshippers say the takbir, bow and prostrate when he does, and do not diverge from him. Straight rows are part of a complete prayer.',
      ar: 'الإمام موضع اقتداء، فيتبعه المصلون في التكبير والركوع والسجود ولا يخالفونه. واستقامة الصفوف من كمال الصلاة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'leading-prayer',
    title: { en: 'Who leads the prayer', ar: 'الأحق بالإمامة' },
    phrasings: {
      en: [
        'Who should lead the prayer',
        'Who has most right to be imam',
        'The imam makes salah too long',
        'Should the imam keep namaz short',
      ],
      ar: ['من الأحق بالإمامة', 'من يؤم الناس في الصلاة', 'الامام يطول علينا في الصلاة', 'تخفيف الإمام للصلاة'],
    },
    verses: [],
    hadith: [
      { collection: 'Muslim', number: 673, keyPhrase: 'يؤم القوم أقرؤهم لكتاب الله' },
      { collection: 'Bukhari', number: 703, keyPhrase: 'إذا صلى أحدكم للناس فليخفف' },
      { collection: 'Muslim', number: 467, keyPhrase: 'إذا أم أحدكم الناس فليخفف' },
    ],
    summary: {
      en: 'The hadith puts first the one best versed in the Quran, then the most learned in the Sunnah, then the earliest to emigrate and to accept Islam; a man is not led where he has authority without his leave. An imam is told to keep it light for the weak, sick and old.',
      ar: 'يقدّم الحديث الأقرأ للقرآن، ثم الأعلم بالسنة، ثم الأسبق هجرة فإسلامًا، ولا يُتقدم على صاحب السلطان في مكانه دون إذنه. والإمام مأمور بالتخفيف مراعاة للضعفاء والمرضى وكبار السن.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'adhan-response',
    title: { en: 'What to say on hearing the adhan', ar: 'ما يقال عند الأذان' },
    phrasings: {
      en: [
        'What do I say when I hear the adhan',
        'Dua after azan',
        'Should I repeat after the muezzin',
        'Responding to the call to prayer',
      ],
      ar: ['ماذا أقول عند سماع الأذان', 'ما الدعاء بعد الأذان', 'وش اقول اذا اذن المؤذن', 'فضل الترديد مع المؤذن'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 611, keyPhrase: 'إذا سمعتم النداء فقولوا مثل ما يقول المؤذن' },
      { collection: 'Muslim', number: 383, keyPhrase: 'إذا سمعتم النداء فقولوا مثل ما يقول المؤذن' },
      {
        collection: 'Muslim',
        number: 384,
        keyPhrase:
          'إذا سمعتم المؤذن فقولوا مثل ما يقول ثم صلوا على فإنه من صلى على صلاة صلى الله عليه بها عشرا ثم سلوا الله لي الوسيلة',
      },
      {
        collection: 'Bukhari',
        number: 614,
        keyPhrase:
          'من قال حين يسمع النداء اللهم رب هذه الدعوة التامة والصلاة القائمة آت محمدا الوسيلة والفضيلة وابعثه مقاما محمودا الذي وعدته، حلت له شفاعتي يوم القيامة',
      },
      { collection: 'Muslim', number: 385, keyPhrase: 'ثم قال حى على الصلاة . قال لا حول ولا قوة إلا بالله' },
    ],
    summary: {
      en: "The listener repeats the muezzin's words (answering the two calls to come by affirming that all strength is from Allah), sends blessings on the Prophet, and asks Allah to grant him al-Wasilah, a rank in Paradise. Whoever asks this is promised his intercession.",
      ar: 'يردد السامع كلمات المؤذن ويحوقل عند الحيعلتين، ثم يصلي على النبي ﷺ، ثم يسأل الله له الوسيلة وهي درجة في الجنة، ومن فعل ذلك وُعد بشفاعته.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'prayer-in-bad-weather',
    title: { en: 'Praying at home in rain or cold', ar: 'الصلاة في البيت عند المطر' },
    phrasings: {
      en: [
        'Can I pray at home when it rains',
        'Missing the mosque in bad weather',
        'Is cold an excuse from jamaat',
        'Namaz at home during a storm',
      ],
      ar: ['هل أصلي في البيت وقت المطر', 'ترك الجماعة بسبب البرد', 'الدنيا مطر لازم اروح المسجد', 'الصلاة في الرحال'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 666,
        keyPhrase: 'كان يأمر المؤذن إذا كانت ليلة ذات برد ومطر يقول ألا صلوا في الرحال',
      },
      {
        collection: 'Muslim',
        number: 697,
        keyPhrase: 'كان رسول الله صلى الله عليه وسلم يأمر المؤذن إذا كانت ليلة باردة ذات مطر يقول ألا صلوا في الرحال',
      },
    ],
    summary: {
      en: 'On cold, rainy nights the Prophet had the muezzin announce that people should pray where they were staying.',
      ar: 'كان النبي ﷺ في الليالي الباردة الممطرة يكلف المؤذن أن ينادي في الناس بالصلاة في أماكن إقامتهم.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'shortening-prayer',
    title: { en: 'Shortening prayer on a journey', ar: 'قصر الصلاة في السفر' },
    phrasings: {
      en: [
        'Can I shorten my prayers when travelling',
        'How does a traveller pray qasr',
        'How many days can I shorten salah',
        'Musafir namaz rules',
      ],
      ar: ['ما حكم قصر الصلاة في السفر', 'كيف يصلي المسافر', 'انا مسافر كم يوم اقدر اقصر', 'ما مسافة القصر ومدته'],
    },
    verses: ['4:101'],
    hadith: [
      { collection: 'Muslim', number: 686, keyPhrase: 'صدقة تصدق الله بها عليكم فاقبلوا صدقته' },
      {
        collection: 'Bukhari',
        number: 1081,
        keyPhrase:
          'خرجنا مع النبي صلى الله عليه وسلم من المدينة إلى مكة، فكان يصلي ركعتين ركعتين حتى رجعنا إلى المدينة',
      },
      {
        collection: 'Muslim',
        number: 693,
        keyPhrase:
          'خرجنا مع رسول الله صلى الله عليه وسلم من المدينة إلى مكة فصلى ركعتين ركعتين حتى رجع . قلت كم أقام بمكة قال عشرا',
      },
      {
        collection: 'Bukhari',
        number: 1092,
        keyPhrase: 'يؤخر المغرب، فيصليها ثلاثا ثم يسلم، ثم قلما يلبث حتى يقيم العشاء فيصليها ركعتين ثم يسلم',
      },
    ],
    summary: {
      en: "The verse permits shortening prayer on a journey when in fear, and the Prophet called it a gift from Allah to be accepted even in safety. He prayed in twos throughout a trip to Makkah that included a ten-day stay; in Ibn Umar's report of prayer on a journey, Maghrib remains three rakahs. These texts set no distance or maximum stay.",
      ar: 'تبيح الآية القصر في السفر عند الخوف، وبيّن النبي ﷺ أنه عطية من الله تُقبل ولو مع الأمن. وقد صلى ركعتين ركعتين طوال سفره إلى مكة الذي أقام فيه عشرة أيام، وفي حديث ابن عمر أن المغرب تبقى في السفر ثلاث ركعات. ولا تحدد هذه النصوص مسافة ولا أقصى مدة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'combining-prayers',
    title: { en: 'Combining two prayers', ar: 'الجمع بين الصلاتين' },
    phrasings: {
      en: [
        'Can I combine Dhuhr and Asr',
        'Joining Maghrib and Isha while travelling',
        'Can I combine prayers because of work',
        'Praying two namaz together',
      ],
      ar: [
        'ما حكم الجمع بين الصلاتين',
        'جمع الظهر والعصر في السفر',
        'ينفع اجمع الصلاة عشان الشغل',
        'جمع التقديم والتأخير للمغرب والعشاء',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1107,
        keyPhrase:
          'كان رسول الله صلى الله عليه وسلم يجمع بين صلاة الظهر والعصر إذا كان على ظهر سير، ويجمع بين المغرب والعشاء',
      },
      {
        collection: 'Bukhari',
        number: 1111,
        keyPhrase: 'إذا ارتحل قبل أن تزيغ الشمس أخر الظهر إلى وقت العصر، ثم يجمع بينهما، وإذا زاغت صلى الظهر ثم ركب',
      },
      {
        collection: 'Muslim',
        number: 704,
        keyPhrase: 'إذا أراد أن يجمع بين الصلاتين في السفر أخر الظهر حتى يدخل أول وقت العصر ثم يجمع بينهما',
      },
      {
        collection: 'Muslim',
        number: 705,
        keyPhrase: 'صلى رسول الله صلى الله عليه وسلم الظهر والعصر جميعا بالمدينة في غير خوف ولا سفر',
      },
    ],
    summary: {
      en: 'While travelling the Prophet combined Dhuhr with Asr and Maghrib with Isha. Ibn Abbas also reports him combining Dhuhr and Asr in Madinah without fear or travel, and explains that he meant to spare his community hardship. Two of the narrators thought that he did this by praying the first prayer late and the second early, and the texts do not say which needs allow it.',
      ar: 'جمع النبي ﷺ أثناء سفره الظهر مع العصر والمغرب مع العشاء. وروى ابن عباس أنه جمع الظهر مع العصر في المدينة دون خوف أو سفر، وعلل ذلك برفع الحرج عن الأمة. وظن اثنان من الرواة أن ذلك كان بتأخير الأولى وتعجيل الثانية، ولا تبيّن النصوص الحاجات التي تبيحه.',
    },
    schoolsDiffer: true,
  },
];
