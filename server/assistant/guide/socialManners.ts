// Guide topics on manners between people.
import type { GuideTopic } from './topic';

export const SOCIAL_MANNERS_TOPICS: GuideTopic[] = [
  {
    id: 'greeting',
    title: { en: 'The greeting of salam', ar: 'السلام' },
    phrasings: {
      en: [
        'Who says salam first',
        'Must I reply to assalamu alaikum',
        'Virtue of spreading salaam',
        'How do Muslims greet each other',
      ],
      ar: ['من يبدأ بالسلام', 'ما حكم رد السلام', 'واحد سلم علي لازم ارد', 'فضل إفشاء السلام والتحية'],
    },
    verses: ['4:86'],
    hadith: [
      { collection: 'Muslim', number: 54, keyPhrase: 'أفشوا السلام بينكم' },
      { collection: 'Bukhari', number: 6231, keyPhrase: 'يسلم الصغير على الكبير، والمار على القاعد' },
      { collection: 'Muslim', number: 2160, keyPhrase: 'يسلم الراكب على الماشي والماشي على القاعد والقليل على الكثير' },
    ],
    summary: {
      en: 'A greeting is to be returned in kind or better, and spreading salam brings mutual love. The young greet the old, the passer-by the seated, and the few the many.',
      ar: 'تُرد التحية بمثلها أو بأفضل منها، ونشر السلام سبب للمحبة. ويبدأ به الصغيرُ الكبيرَ، والمارُّ الجالسَ، والقلةُ الكثرةَ.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'sneezing',
    title: { en: 'Sneezing and yawning', ar: 'العطاس والتثاؤب' },
    phrasings: {
      en: [
        'What do I say when I sneeze',
        'How do I reply to yarhamukallah',
        'What to say when someone sneezes',
        'Etiquette of yawning',
      ],
      ar: ['ماذا أقول عند العطاس', 'كيف أشمت العاطس', 'واحد قالي يرحمك الله ارد بايه', 'ما أدب التثاؤب'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 6224,
        keyPhrase:
          'إذا عطس أحدكم فليقل الحمد لله. وليقل له أخوه أو صاحبه يرحمك الله. فإذا قال له يرحمك الله. فليقل يهديكم الله ويصلح بالكم',
      },
      { collection: 'Bukhari', number: 6226, keyPhrase: 'فإذا تثاوب أحدكم فليرده ما استطاع' },
      { collection: 'Muslim', number: 2994, keyPhrase: 'فإذا تثاءب أحدكم فليكظم ما استطاع' },
    ],
    summary: {
      en: 'The one who sneezes praises Allah, the listener asks mercy for him, and he replies by praying for their guidance and well-being. A yawn is to be held back as far as possible.',
      ar: 'يحمد العاطس ربه، فيدعو له السامع بالرحمة، فيرد بالدعاء له بالهداية وصلاح البال. والتثاؤب يُكظم قدر الإمكان.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'asking-permission',
    title: { en: 'Asking permission to enter', ar: 'الاستئذان' },
    phrasings: {
      en: [
        "Etiquette of entering someone's house",
        'How many times should I knock',
        'Nobody answers the door, what do I do',
        'Visiting a home without permission',
      ],
      ar: ['ما آداب الاستئذان', 'كم مرة أستأذن', 'دقيت الباب وما حد رد', 'دخول بيوت الناس بغير إذن'],
    },
    verses: ['24:27'],
    hadith: [
      { collection: 'Bukhari', number: 6245, keyPhrase: 'إذا استأذن أحدكم ثلاثا فلم يؤذن له، فليرجع' },
      { collection: 'Muslim', number: 2153, keyPhrase: 'إذا استأذن أحدكم ثلاثا فلم يؤذن له فليرجع' },
    ],
    summary: {
      en: "The verse forbids entering others' homes before asking leave and greeting them. The Prophet said to go back after asking three times without being admitted.",
      ar: 'تنهى الآية عن دخول منازل الآخرين قبل الاستئذان والسلام. وأمر النبي ﷺ بالانصراف بعد ثلاث محاولات دون إذن.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'neighbours-and-guests',
    title: { en: 'Neighbours and guests', ar: 'حق الجار والضيف' },
    phrasings: {
      en: [
        'What are the rights of neighbours',
        'Is annoying my neighbor a sin',
        'Honouring guests in Islam',
        'Hadith on hospitality',
      ],
      ar: ['ما حقوق الجار', 'حكم إيذاء الجيران', 'جاري يأذيني', 'فضل إكرام الضيف'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 6014, keyPhrase: 'ما زال يوصيني جبريل بالجار حتى ظننت أنه سيورثه' },
      { collection: 'Muslim', number: 2625, keyPhrase: 'ما زال جبريل يوصيني بالجار حتى ظننت أنه سيورثه' },
      { collection: 'Bukhari', number: 6018, keyPhrase: 'ومن كان يؤمن بالله واليوم الآخر فليكرم ضيفه' },
      { collection: 'Muslim', number: 47, keyPhrase: 'ومن كان يؤمن بالله واليوم الآخر فليكرم ضيفه' },
    ],
    summary: {
      en: 'Jibril urged care for the neighbour so often that the Prophet thought he would be made an heir. Faith calls for not harming a neighbour, honouring a guest, and speaking well or keeping silent.',
      ar: 'أكثر جبريل من الوصية بالجار إلى أن ظن النبي ﷺ أنه سيُجعل وارثًا. ومن مقتضى الإيمان كف الأذى عن الجار، وإكرام الضيف، وقول الخير أو السكوت.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'estrangement',
    title: { en: 'Shunning another Muslim', ar: 'الهجر والخصام' },
    phrasings: {
      en: [
        'Can I stop talking to someone for more than three days',
        'I fell out with a friend',
        'Is hating or envying another Muslim a sin',
        'Who should end a quarrel first',
      ],
      ar: [
        'ما حكم هجر المسلم فوق ثلاث',
        'الخصام والمقاطعة بين الأصدقاء',
        'زعلان من صاحبي وما اكلمه',
        'النهي عن التباغض والتحاسد',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 6077,
        keyPhrase: 'لا يحل لرجل أن يهجر أخاه فوق ثلاث ليال، يلتقيان فيعرض هذا ويعرض هذا، وخيرهما الذي يبدأ بالسلام',
      },
      { collection: 'Muslim', number: 2560, keyPhrase: 'لا يحل لمسلم أن يهجر أخاه فوق ثلاث ليال' },
      { collection: 'Bukhari', number: 6065, keyPhrase: 'لا تباغضوا، ولا تحاسدوا، ولا تدابروا' },
      { collection: 'Muslim', number: 2558, keyPhrase: 'لا تباغضوا ولا تحاسدوا ولا تدابروا' },
    ],
    summary: {
      en: 'The Prophet forbade mutual hatred, envy and turning away. A Muslim may not shun another beyond three nights, and the better of the two is the first to greet.',
      ar: 'نهى النبي ﷺ عن التباغض والتحاسد والتدابر. ولا تجوز مقاطعة المسلم أكثر من ثلاث ليالٍ، وأفضل المتخاصمين أسبقهما إلى السلام.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'rights-of-muslims',
    title: { en: 'What Muslims owe one another', ar: 'حق المسلم على المسلم' },
    phrasings: {
      en: [
        'What are the rights of a Muslim over another',
        'Should I visit the sick',
        'Reward for helping someone in difficulty',
        "Concealing other people's faults",
      ],
      ar: ['ما حقوق المسلم على أخيه', 'حكم عيادة المريض', 'وش اجر اللي يفرج كربة', 'فضل الستر وقضاء حوائج الناس'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1240,
        keyPhrase: 'حق المسلم على المسلم خمس رد السلام، وعيادة المريض، واتباع الجنائز، وإجابة الدعوة، وتشميت العاطس',
      },
      {
        collection: 'Muslim',
        number: 2162,
        keyPhrase: 'خمس تجب للمسلم على أخيه رد السلام وتشميت العاطس وإجابة الدعوة وعيادة المريض واتباع الجنائز',
      },
      { collection: 'Muslim', number: 2699, keyPhrase: 'ومن ستر مسلما ستره الله في الدنيا والآخرة' },
      { collection: 'Bukhari', number: 2442, keyPhrase: 'ومن ستر مسلما ستره الله يوم القيامة' },
    ],
    summary: {
      en: 'Five things are owed: returning the greeting, visiting the sick, following the funeral, accepting an invitation and praying for one who sneezes. Allah relieves, conceals and helps those who do the same for others.',
      ar: 'الحقوق خمسة: أن يرد سلامه، ويعوده مريضًا، ويتبع جنازته، ويجيب دعوته، ويشمته. والله يفرّج عمن فرّج عن غيره، ويستر من ستره، ويعين من أعانه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'friends',
    title: { en: 'Choosing friends', ar: 'الصحبة' },
    phrasings: {
      en: [
        'How do I choose good friends',
        'My friends are a bad influence',
        'Hadith of the perfume seller and the blacksmith',
        'Importance of good company',
      ],
      ar: ['كيف أختار الصديق', 'أثر رفقاء السوء', 'اصحابي بيأثروا علي', 'مثل الجليس الصالح'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5534, keyPhrase: 'مثل الجليس الصالح والسوء كحامل المسك ونافخ الكير' },
      { collection: 'Muslim', number: 2628, keyPhrase: 'إنما مثل الجليس الصالح والجليس السوء كحامل المسك ونافخ الكير' },
    ],
    summary: {
      en: "A good companion is like a musk seller, from whom one gains at least a pleasant scent. A bad one is like a man at the bellows, who burns one's clothes or leaves a foul smell.",
      ar: 'الصاحب الصالح كبائع المسك، أقل ما يُنال منه طيب الرائحة. وصاحب السوء كالحداد عند كيره، يحرق الثوب أو يؤذي برائحته.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'non-muslims',
    title: { en: 'Dealing with non-Muslims', ar: 'معاملة غير المسلمين' },
    phrasings: {
      en: [
        'How should I treat non-Muslims',
        'Can I be kind to Christian friends and colleagues',
        'Can anyone be forced to convert',
        'Is there compulsion in religion',
      ],
      ar: [
        'كيف أتعامل مع غير المسلمين',
        'حكم البر بالنصارى والإحسان إليهم',
        'عندي زميل مسيحي اعامله ازاي',
        'هل يجبر أحد على الإسلام',
      ],
    },
    verses: ['60:8', '2:256'],
    hadith: [],
    summary: {
      en: 'Allah does not forbid kindness and fairness towards those who have not fought Muslims over religion or expelled them, and He loves the fair. Nobody is to be compelled in religion.',
      ar: 'لا يمنع الله من الإحسان والعدل مع من لم يحارب المسلمين لدينهم ولم يطردهم من أوطانهم، وهو يحب أهل العدل. ولا يُجبر أحد على الدين.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'limits-of-obedience',
    title: { en: 'The limits of obedience', ar: 'حدود الطاعة' },
    phrasings: {
      en: [
        'Must I obey someone who tells me to sin',
        'My boss orders me to do something haram',
        'Obeying parents or a husband in wrongdoing',
        'Is obedience to a leader unconditional',
      ],
      ar: [
        'هل أطيع من يأمرني بمعصية',
        'طاعة الوالدين أو الزوج في الحرام',
        'مديري يطلب مني شي حرام',
        'هل طاعة الأمير مطلقة',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 7257, keyPhrase: 'لا طاعة في معصية، إنما الطاعة في المعروف' },
      { collection: 'Muslim', number: 1840, keyPhrase: 'لا طاعة في معصية الله' },
    ],
    summary: {
      en: 'When a commander ordered his men to walk into a fire, the Prophet sided with those who refused. He said obedience is owed only in what is right, never in sin.',
      ar: 'أمر قائد جنوده بدخول نار أوقدها، فأقر النبي ﷺ من امتنعوا، وبيّن أن الطاعة مقصورة على المعروف ولا تكون في المعصية.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'correcting-wrong',
    title: { en: 'Correcting a wrong', ar: 'تغيير المنكر' },
    phrasings: {
      en: [
        'What do I do when I see a wrong',
        'Forbidding evil in Islam',
        'What is nahi anil munkar',
        'I cannot stop someone from sinning',
      ],
      ar: ['ما مراتب تغيير المنكر', 'النهي عن المنكر', 'شفت غلط وما اقدر اغيره', 'الإنكار بالقلب'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 49,
        keyPhrase: 'من رأى منكم منكرا فليغيره بيده فإن لم يستطع فبلسانه فإن لم يستطع فبقلبه وذلك أضعف الإيمان',
      },
    ],
    summary: {
      en: 'Whoever sees a wrong is told to change it by action, or by speech if unable, or in his heart if unable to speak, which is the weakest degree of faith. The hadith does not say which actions are open to whom.',
      ar: 'من شاهد منكرًا أُمر بتغييره بالفعل، وعند العجز بالقول، وعند العجز بالقلب، وهذا أدنى مراتب الإيمان. ولا يفصّل الحديث ما يجوز من الفعل ولا من يجوز له.',
    },
    schoolsDiffer: false,
  },
];
