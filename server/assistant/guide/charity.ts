// Guide topics on voluntary charity.
import type { GuideTopic } from './topic';

export const CHARITY_TOPICS: GuideTopic[] = [
  {
    id: 'charity-reward',
    title: { en: 'The reward of charity', ar: 'فضل الصدقة' },
    phrasings: {
      en: [
        'What is the reward of sadaqah',
        'Does giving charity reduce wealth',
        'Virtues of donating',
        'Is a small sadaqa worth giving',
      ],
      ar: ['ما فضل الصدقة', 'هل الصدقة تنقص المال', 'وش اجر التبرع', 'ثواب الإنفاق في سبيل الله'],
    },
    verses: ['2:261'],
    hadith: [
      { collection: 'Muslim', number: 2588, keyPhrase: 'ما نقصت صدقة من مال' },
      {
        collection: 'Bukhari',
        number: 1410,
        keyPhrase:
          'من تصدق بعدل تمرة من كسب طيب ولا يقبل الله إلا الطيب وإن الله يتقبلها بيمينه، ثم يربيها لصاحبه كما يربي أحدكم فلوه',
      },
      {
        collection: 'Muslim',
        number: 1014,
        keyPhrase:
          'لا يتصدق أحد بتمرة من كسب طيب إلا أخذها الله بيمينه فيربيها كما يربي أحدكم فلوه أو قلوصه حتى تكون مثل الجبل أو أعظم',
      },
    ],
    summary: {
      en: "Spending in Allah's cause is likened to a grain that yields seven hundred. Charity does not diminish wealth, and Allah grows even a date's worth from lawful earnings until it is like a mountain.",
      ar: 'يُشبَّه الإنفاق في سبيل الله بحبة تثمر سبعمائة. والصدقة لا تُنقص المال، والله ينمّي ما يساوي تمرة من كسب حلال إلى أن يصير كالجبل.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'charity-relatives',
    title: { en: 'Giving to relatives', ar: 'الصدقة على الأقارب' },
    phrasings: {
      en: [
        'Can I give charity to my relatives',
        'Can a wife give zakat to her husband',
        'Is sadaqah to family better',
        'Giving zakah to a poor brother or sister',
      ],
      ar: ['ما فضل الصدقة على الأقارب', 'هل تعطي الزوجة زكاتها لزوجها', 'ينفع ادي الزكاة لاخويا', 'من الأولى بصدقتي'],
    },
    verses: ['2:215'],
    hadith: [
      { collection: 'Bukhari', number: 1466, keyPhrase: 'لها أجران أجر القرابة وأجر الصدقة' },
      { collection: 'Muslim', number: 1000, keyPhrase: 'لهما أجران أجر القرابة وأجر الصدقة' },
    ],
    summary: {
      en: 'The verse directs spending to parents, relatives, orphans, the needy and travellers. A woman who asked about giving her charity to her husband and orphans in her care was promised two rewards, for kinship and for charity. The hadith does not say whether this was obligatory zakat.',
      ar: 'توجّه الآية النفقة إلى الوالدين والقرابة والأيتام والمحتاجين والمسافرين. وسألت امرأة عن جعل صدقتها لزوجها وأيتام ترعاهم فوُعدت بأجرين، للصلة وللصدقة. ولا يصرح الحديث بأنها الزكاة المفروضة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'secret-charity',
    title: { en: 'Giving in secret', ar: 'صدقة السر' },
    phrasings: {
      en: [
        'Is it better to give charity secretly',
        'Can I announce my donation',
        'Reminding someone of my sadaqah',
        'Anonymous or public giving',
      ],
      ar: ['هل صدقة السر أفضل', 'حكم إظهار الصدقة', 'اعلن تبرعي ولا اخفيه', 'ما حكم المن بالصدقة'],
    },
    verses: ['2:271', '2:264'],
    hadith: [
      { collection: 'Muslim', number: 1031, keyPhrase: 'سبعة يظلهم الله في ظله يوم لا ظل إلا ظله' },
      { collection: 'Bukhari', number: 1423, keyPhrase: 'ورجل تصدق بصدقة فأخفاها حتى لا تعلم شماله ما تنفق يمينه' },
    ],
    summary: {
      en: 'Open charity is good, and giving it to the poor in secret is better; reminders of the favour and hurtful treatment cancel it. One who conceals his charity is among the seven whom Allah will shade.',
      ar: 'إظهار الصدقة حسن، وإعطاؤها للفقير سرًا أفضل، والمن والإيذاء يبطلانها. ومن يخفي صدقته أحد السبعة الموعودين بظل الله.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'charity-for-deceased',
    title: { en: 'What benefits the dead', ar: 'الصدقة عن الميت وما ينفعه' },
    phrasings: {
      en: [
        'Can I give charity on behalf of a dead person',
        'What is sadaqah jariyah',
        'What can I do for my late mother or father',
        'Which deeds continue after death',
      ],
      ar: ['هل تصل الصدقة إلى الميت', 'ما هي الصدقة الجارية', 'ابوي توفى وش اسوي له', 'ما الذي ينفع الميت بعد موته'],
    },
    verses: ['59:10'],
    hadith: [
      {
        collection: 'Muslim',
        number: 1631,
        keyPhrase: 'إذا مات الإنسان انقطع عنه عمله إلا من ثلاثة إلا من صدقة جارية أو علم ينتفع به أو ولد صالح يدعو له',
      },
      {
        collection: 'Bukhari',
        number: 1388,
        keyPhrase: 'إن أمي افتلتت نفسها، وأظنها لو تكلمت تصدقت، فهل لها أجر إن تصدقت عنها قال نعم',
      },
      {
        collection: 'Muslim',
        number: 1004,
        keyPhrase: 'إن أمي افتلتت نفسها ولم توص وأظنها لو تكلمت تصدقت أفلها أجر إن تصدقت عنها قال نعم',
      },
    ],
    summary: {
      en: "Three things continue after death: ongoing charity, useful knowledge, and a righteous child's supplication. The Prophet told a man that his late mother would be rewarded for charity given on her behalf. The verse shows believers asking forgiveness for those who went before them.",
      ar: 'يبقى للمرء بعد موته ثلاثة: الصدقة الجارية، والعلم النافع، ودعاء الولد الصالح. وأخبر النبي ﷺ رجلًا أن أمه المتوفاة تؤجر بصدقته عنها. وفي الآية استغفار المؤمنين لمن سبقهم.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'charity-without-money',
    title: { en: 'Charity without money', ar: 'الصدقة بغير المال' },
    phrasings: {
      en: [
        'How can I give sadaqah with no money',
        'Is a kind word charity',
        'What everyday acts count as sadaqa',
        'Is helping someone a charity',
      ],
      ar: ['كيف أتصدق وليس عندي مال', 'هل الكلمة الطيبة صدقة', 'ما عندي فلوس وابغى اتصدق', 'ما أنواع الصدقة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 2989, keyPhrase: 'والكلمة الطيبة صدقة' },
      { collection: 'Muslim', number: 1009, keyPhrase: 'وتميط الأذى عن الطريق صدقة' },
      { collection: 'Muslim', number: 720, keyPhrase: 'فكل تسبيحة صدقة وكل تحميدة صدقة' },
    ],
    summary: {
      en: 'Settling fairly between two people, helping someone with a load, a kind word, each step towards prayer and clearing harm from the road all count as charity. So does each act of glorifying or praising Allah.',
      ar: 'يُعد من الصدقة: العدل بين اثنين، ومساعدة الغير في حمل متاعه، وطيب الكلام، والخطى إلى الصلاة، وإزالة ما يؤذي المارة، وكذلك التسبيح والتحميد.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'begging',
    title: { en: 'Asking people for money', ar: 'سؤال الناس' },
    phrasings: {
      en: [
        'Is begging allowed in Islam',
        'Asking people for money without need',
        'Is it better to work than to beg',
        'Living on handouts',
      ],
      ar: ['ما حكم التسول', 'سؤال الناس المال من غير حاجة', 'الشحاتة حرام ولا لا', 'العمل أم مد اليد للناس'],
    },
    verses: [],
    hadith: [
      { collection: 'Muslim', number: 1041, keyPhrase: 'من سأل الناس أموالهم تكثرا فإنما يسأل جمرا' },
      {
        collection: 'Bukhari',
        number: 1471,
        keyPhrase:
          'لأن يأخذ أحدكم حبله فيأتي بحزمة الحطب على ظهره فيبيعها فيكف الله بها وجهه، خير له من أن يسأل الناس أعطوه أو منعوه',
      },
      {
        collection: 'Muslim',
        number: 1042,
        keyPhrase: 'لأن يحتزم أحدكم حزمة من حطب فيحملها على ظهره فيبيعها خير له من أن يسأل رجلا يعطيه أو يمنعه',
      },
      {
        collection: 'Muslim',
        number: 1044,
        keyPhrase: 'ورجل أصابته جائحة اجتاحت ماله فحلت له المسألة حتى يصيب قواما من عيش',
      },
    ],
    summary: {
      en: 'Asking people for money in order to accumulate more is likened to asking for burning coals. Gathering and selling firewood is better than begging. The Prophet allowed asking, until the need is met, for someone who has taken on a liability, lost his property to a disaster or fallen into poverty.',
      ar: 'طلب المال من الناس بقصد الاستكثار بمنزلة طلب الجمر. وجمع الحطب وبيعه أفضل للمرء من المسألة. وأباح النبي ﷺ السؤال بقدر الحاجة لمن تحمّل غُرمًا، أو ذهبت بماله كارثة، أو نزل به فقر.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'orphans',
    title: { en: 'Caring for orphans', ar: 'كفالة اليتيم' },
    phrasings: {
      en: [
        'What is the reward for sponsoring an orphan',
        'Caring for a yateem',
        "Taking an orphan's money",
        'Orphan sponsorship in Islam',
      ],
      ar: ['ما فضل كفالة اليتيم', 'عقوبة أكل مال اليتيم', 'ابغى اكفل يتيم وش الاجر', 'رعاية الأيتام في الإسلام'],
    },
    verses: ['4:10'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 6005,
        keyPhrase: 'أنا وكافل اليتيم، في الجنة هكذا . وقال بإصبعيه السبابة والوسطى',
      },
      {
        collection: 'Muslim',
        number: 2983,
        keyPhrase: 'كافل اليتيم له أو لغيره أنا وهو كهاتين في الجنة . وأشار مالك بالسبابة والوسطى',
      },
    ],
    summary: {
      en: "The Prophet showed with two adjacent fingers how he and an orphan's carer will be in Paradise. The verse warns of the Fire for those who consume orphans' property unjustly.",
      ar: 'مثّل النبي ﷺ بإصبعين متجاورتين لحاله مع من يكفل يتيمًا في الجنة. وتتوعد الآية بالنار من يستولي على مال الأيتام بغير حق.',
    },
    schoolsDiffer: false,
  },
];
