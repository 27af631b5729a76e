// Guide topics on impurities and personal hygiene.
import type { GuideTopic } from './topic';

export const CLEANLINESS_TOPICS: GuideTopic[] = [
  {
    id: 'toilet-manners',
    title: { en: 'Toilet manners', ar: 'آداب قضاء الحاجة' },
    phrasings: {
      en: [
        'What do I say before entering the bathroom',
        'How to do istinja',
        'Can the toilet face the qibla',
        'Islamic etiquette of using the toilet',
      ],
      ar: [
        'ما دعاء دخول الخلاء',
        'كيف يكون الاستنجاء',
        'وش اقول قبل ادخل الحمام',
        'حكم استقبال القبلة عند قضاء الحاجة',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 142, keyPhrase: 'اللهم إني أعوذ بك من الخبث والخبائث' },
      { collection: 'Muslim', number: 375, keyPhrase: 'اللهم إني أعوذ بك من الخبث والخبائث' },
      { collection: 'Muslim', number: 262, keyPhrase: 'نهانا أن نستقبل القبلة لغائط أو بول' },
    ],
    summary: {
      en: 'On entering the toilet the Prophet sought refuge in Allah. Salman reports that he forbade facing the qibla while relieving oneself, and cleaning oneself with the right hand, with fewer than three stones, or with dung or bone.',
      ar: 'كان النبي ﷺ يستعيذ بالله عند دخول الخلاء. وروى سلمان نهيه عن استقبال القبلة حال قضاء الحاجة، وعن الاستنجاء باليد اليمنى أو بما دون ثلاثة أحجار أو بالروث والعظم.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'urine-impurity',
    title: { en: 'Guarding against urine', ar: 'التنزه من البول' },
    phrasings: {
      en: [
        'Is urine najis',
        'How do I purify a floor from urine',
        'Being careless about urine splashes',
        'How to clean najasah off the ground',
      ],
      ar: [
        'ما حكم عدم التنزه من البول',
        'كيف أطهر الأرض من البول',
        'شلون انظف النجاسة من الارض',
        'التهاون برذاذ البول',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 218,
        keyPhrase: 'إنهما ليعذبان، وما يعذبان في كبير أما أحدهما فكان لا يستتر من البول، وأما الآخر فكان يمشي بالنميمة',
      },
      {
        collection: 'Muslim',
        number: 292,
        keyPhrase:
          'أما إنهما ليعذبان وما يعذبان في كبير أما أحدهما فكان يمشي بالنميمة وأما الآخر فكان لا يستتر من بوله',
      },
      {
        collection: 'Bukhari',
        number: 220,
        keyPhrase: 'دعوه وهريقوا على بوله سجلا من ماء، أو ذنوبا من ماء، فإنما بعثتم ميسرين، ولم تبعثوا معسرين',
      },
      { collection: 'Muslim', number: 284, keyPhrase: 'فلما فرغ أمر رسول الله صلى الله عليه وسلم بذنوب فصب على بوله' },
    ],
    summary: {
      en: 'The Prophet said a man was being punished in his grave for not guarding himself from urine. When a Bedouin urinated in the mosque, he had a bucket of water poured over the spot.',
      ar: 'أخبر النبي ﷺ عن رجل يُعذب في قبره لعدم توقّيه البول. ولما بال أعرابي في المسجد أمر بصب دلو ماء على الموضع.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'infant-urine',
    title: { en: "An infant's urine on clothes", ar: 'بول الرضيع' },
    phrasings: {
      en: [
        'My baby peed on my clothes, can I pray',
        'Is baby urine impure',
        "How to clean an infant's urine for salah",
        "Is a nursing boy's urine najis",
      ],
      ar: [
        'ما حكم بول الرضيع على الثوب',
        'هل بول الطفل نجس',
        'البيبي بال على هدومي اعمل ايه',
        'كيف أطهر ملابسي من بول الصبي',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 223, keyPhrase: 'فبال على ثوبه، فدعا بماء فنضحه ولم يغسله' },
      {
        collection: 'Muslim',
        number: 287,
        keyPhrase: 'دخلت بابن لي على رسول الله صلى الله عليه وسلم لم يأكل الطعام فبال عليه فدعا بماء فرشه',
      },
    ],
    summary: {
      en: "A baby boy who was not yet eating food urinated on the Prophet's garment. He sprinkled water on it and did not wash it.",
      ar: 'بال صبي لم يبدأ الأكل بعدُ على ثوب النبي ﷺ، فاكتفى برش الماء عليه دون غسل.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'stained-clothes',
    title: { en: 'Menstrual blood or semen on clothes', ar: 'دم الحيض والمني في الثوب' },
    phrasings: {
      en: [
        'Can I pray in clothes stained with period blood',
        'Is semen on clothes impure',
        'How to clean blood from clothing for namaz',
        'Do I wash my clothes after a wet dream',
      ],
      ar: ['كيف أطهر الثوب من دم الحيض', 'هل المني نجس', 'على ملابسي دم اقدر اصلي فيها', 'الصلاة في ثوب أصابه مني'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 227,
        keyPhrase: 'أرأيت إحدانا تحيض في الثوب كيف تصنع قال تحته، ثم تقرصه بالماء، وتنضحه وتصلي فيه',
      },
      {
        collection: 'Muslim',
        number: 291,
        keyPhrase: 'إحدانا يصيب ثوبها من دم الحيضة كيف تصنع به قال تحته ثم تقرصه بالماء ثم تنضحه ثم تصلي فيه',
      },
      {
        collection: 'Bukhari',
        number: 229,
        keyPhrase: 'كنت أغسل الجنابة من ثوب النبي صلى الله عليه وسلم، فيخرج إلى الصلاة، وإن بقع الماء في ثوبه',
      },
      { collection: 'Muslim', number: 288, keyPhrase: 'إنما كان يجزئك إن رأيته أن تغسل مكانه' },
    ],
    summary: {
      en: 'The Prophet told a woman to scrape menstrual blood off a garment, rub it with water, rinse it and then pray in it. Aishah reports both washing and rubbing semen off his garment, in which he then prayed.',
      ar: 'أرشد النبي ﷺ إلى حك دم الحيض من الثوب ودلكه بالماء ونضحه ثم الصلاة فيه. وروت عائشة غسل المني من ثوبه وروت فركه، ثم كان يصلي فيه.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'dog-saliva',
    title: { en: "A dog's saliva", ar: 'لعاب الكلب' },
    phrasings: {
      en: [
        'Is dog saliva impure',
        'A dog licked my dish, how do I clean it',
        'Are dogs najis',
        'Washing seven times after a dog licks',
      ],
      ar: ['هل لعاب الكلب نجس', 'كيف أطهر ما ولغ فيه الكلب', 'الكلب لحس الصحن اعمل ايه', 'نجاسة الكلب والغسل بالتراب'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 172, keyPhrase: 'إذا شرب الكلب في إناء أحدكم فليغسله سبعا' },
      { collection: 'Muslim', number: 279, keyPhrase: 'أن يغسله سبع مرات أولاهن بالتراب' },
    ],
    summary: {
      en: 'The Prophet said to wash a vessel seven times when a dog has drunk from it; a narration in Muslim has the first washing with earth. These texts speak of vessels.',
      ar: 'أمر النبي ﷺ بغسل الإناء سبعًا إذا شرب منه كلب، وفي رواية لمسلم أن الغسلة الأولى تكون بالتراب. وهذه النصوص واردة في الآنية.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'siwak',
    title: { en: 'The siwak', ar: 'السواك' },
    phrasings: {
      en: [
        'Is using miswak sunnah',
        'Cleaning teeth before prayer',
        'When should I use the siwak',
        'Virtue of the tooth stick',
      ],
      ar: ['ما فضل السواك', 'هل السواك سنة', 'متى استخدم المسواك', 'تنظيف الأسنان قبل الصلاة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 887, keyPhrase: 'لولا أن أشق على أمتي أو على الناس لأمرتهم بالسواك مع كل صلاة' },
      {
        collection: 'Muslim',
        number: 252,
        keyPhrase: 'لولا أن أشق على المؤمنين - وفي حديث زهير على أمتي - لأمرتهم بالسواك عند كل صلاة',
      },
    ],
    summary: {
      en: 'The Prophet said that only the fear of burdening his community kept him from ordering the tooth stick for every prayer.',
      ar: 'بيّن النبي ﷺ أنه لم يمنعه من إلزام أمته بالتسوك لكل صلاة إلا خوف المشقة عليهم.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'fitrah-grooming',
    title: { en: 'Nails, body hair and circumcision', ar: 'سنن الفطرة' },
    phrasings: {
      en: [
        'How often must I cut my nails',
        'Removing pubic and armpit hair within forty days',
        'What are the acts of fitrah',
        'Is circumcision part of Islam',
      ],
      ar: ['ما هي سنن الفطرة', 'حكم إطالة الأظافر', 'كل كم لازم احلق العانة والابط', 'هل الختان من الفطرة'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5889,
        keyPhrase: 'خمس من الفطرة الختان، والاستحداد، ونتف الإبط، وتقليم الأظفار، وقص الشارب',
      },
      {
        collection: 'Muslim',
        number: 257,
        keyPhrase: 'الفطرة خمس الاختتان والاستحداد وقص الشارب وتقليم الأظفار ونتف الإبط',
      },
      {
        collection: 'Muslim',
        number: 258,
        keyPhrase: 'وقت لنا في قص الشارب وتقليم الأظفار ونتف الإبط وحلق العانة أن لا نترك أكثر من أربعين ليلة',
      },
    ],
    summary: {
      en: 'Five practices belong to the natural way: circumcision, shaving pubic hair, plucking armpit hair, clipping nails and trimming the moustache. Anas says the last four were not to be left beyond forty nights.',
      ar: 'من خصال الفطرة: الختان، وإزالة شعر العانة والإبط، وقص الأظفار والشارب. وذكر أنس أن أقصى مدة لترك الأربعة الأخيرة أربعون ليلة.',
    },
    schoolsDiffer: true,
  },
];
