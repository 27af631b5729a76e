// Guide topics on ihram.
import type { GuideTopic } from './topic';

export const IHRAM_TOPICS: GuideTopic[] = [
  {
    id: 'miqat',
    title: { en: 'Where ihram begins', ar: 'مواقيت الإحرام' },
    phrasings: {
      en: [
        'Where do I enter ihram',
        'What are the miqats',
        'Meeqat for people coming from Madinah',
        'Where do people living near Makkah start ihram',
      ],
      ar: ['من أين أحرم', 'ما المواقيت المكانية', 'وين ميقات اهل المدينة', 'إحرام من يسكن دون الميقات'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1524,
        keyPhrase: 'وقت لأهل المدينة ذا الحليفة، ولأهل الشأم الجحفة، ولأهل نجد قرن المنازل، ولأهل اليمن يلملم',
      },
      {
        collection: 'Muslim',
        number: 1181,
        keyPhrase: 'فهن لهن ولمن أتى عليهن من غير أهلهن ممن أراد الحج والعمرة فمن كان دونهن فمن أهله',
      },
      {
        collection: 'Bukhari',
        number: 1651,
        keyPhrase: 'فأمر عبد الرحمن بن أبي بكر أن يخرج معها إلى التنعيم، فاعتمرت بعد الحج',
      },
    ],
    summary: {
      en: 'The Prophet set Dhul-Hulayfah for Madinah, al-Juhfah for the Levant, Qarn al-Manazil for Najd and Yalamlam for Yemen. They also apply to anyone passing through them for hajj or umrah, and someone living nearer starts from where he is. For an umrah after her hajj, the Prophet had Aishah taken out to al-Tanim.',
      ar: 'حدد النبي ﷺ ذا الحليفة للمدينة، والجحفة للشام، وقرن المنازل لنجد، ويلملم لليمن. وهي أيضًا لكل من يمر بها قاصدًا الحج أو العمرة، ومن سكن أقرب منها أحرم من مكانه. ولما أرادت عائشة العمرة بعد حجها أمر النبي ﷺ بالخروج بها إلى التنعيم.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'ihram-restrictions',
    title: { en: 'What is forbidden in ihram', ar: 'محظورات الإحرام' },
    phrasings: {
      en: [
        'What is forbidden in ihram',
        'What can I wear during ihram',
        'Can a woman wear niqab or gloves in ehram',
        'Can I put on perfume before ihram',
      ],
      ar: ['ما محظورات الإحرام', 'ماذا يلبس المحرم', 'ينفع البس النقاب وانا محرمة', 'حكم التطيب قبل الإحرام'],
    },
    verses: ['2:197', '5:96', '2:196'],
    hadith: [
      { collection: 'Bukhari', number: 1838, keyPhrase: 'ولا تنتقب المرأة المحرمة ولا تلبس القفازين' },
      {
        collection: 'Muslim',
        number: 1177,
        keyPhrase: 'لا يلبس المحرم القميص ولا العمامة ولا البرنس ولا السراويل ولا ثوبا مسه ورس ولا زعفران',
      },
      {
        collection: 'Muslim',
        number: 1189,
        keyPhrase: 'كنت أطيب رسول الله صلى الله عليه وسلم لإحرامه قبل أن يحرم ولحله قبل أن يطوف بالبيت',
      },
      {
        collection: 'Bukhari',
        number: 1539,
        keyPhrase: 'كنت أطيب رسول الله صلى الله عليه وسلم لإحرامه حين يحرم، ولحله قبل أن يطوف بالبيت',
      },
    ],
    summary: {
      en: 'The verses forbid sexual conduct, sin and quarrelling in hajj, and shaving the head and hunting on land in ihram. Asked by a man what to wear, the Prophet ruled out shirts, turbans, trousers, hooded cloaks, leather socks (unless sandals are lacking) and cloth touched by saffron or the dye plant called wars; for a woman he named the face veil and gloves. Aishah perfumed him as he was about to enter ihram; these texts do not list every restriction.',
      ar: 'تنهى الآيات عن الرفث والمعصية والجدال في الحج، وعن حلق الرأس والصيد البري للمحرم. وسأل رجل عما يلبسه فمنع النبي ﷺ من القميص والعمامة والسراويل والبرنس والخف إلا لفاقد النعل، ومما أصابه زعفران أو ورس، وذكر للمرأة النقاب والقفازين. وطيّبته عائشة قبيل دخوله في الإحرام، ولا تحصر هذه النصوص المحظورات كلها.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'ihram-fidyah',
    title: { en: 'The ransom for shaving in ihram', ar: 'فدية الأذى' },
    phrasings: {
      en: [
        'I had to shave my head in ihram',
        'What is the fidya for removing hair in ehram',
        'Penalty for cutting hair during hajj because of illness',
        'Fidyah of harm for a pilgrim',
      ],
      ar: [
        'ما فدية حلق الشعر للمحرم',
        'ما هي فدية الأذى',
        'حلقت وانا محرم بسبب مرض وش علي',
        'كفارة إزالة الشعر في الإحرام',
      ],
    },
    verses: ['2:196'],
    hadith: [
      { collection: 'Bukhari', number: 1814, keyPhrase: 'احلق رأسك وصم ثلاثة أيام، أو أطعم ستة مساكين، أو انسك بشاة' },
      { collection: 'Muslim', number: 1201, keyPhrase: 'فاحلق وصم ثلاثة أيام أو أطعم ستة مساكين أو انسك نسيكة' },
    ],
    summary: {
      en: 'A pilgrim who must shave because of illness or a scalp ailment gives a ransom. The Prophet set it as fasting three days, feeding six poor people, or sacrificing a sheep.',
      ar: 'المحرم الذي يحتاج إلى الحلق لمرض أو أذى في رأسه عليه فدية، بيّنها النبي ﷺ بالتخيير بين ثلاثة أيام يصومها، وستة مساكين يطعمهم، وشاة يذبحها.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'talbiyah',
    title: { en: 'The talbiyah', ar: 'التلبية' },
    phrasings: {
      en: [
        'What is the talbiyah',
        'What does labbayk mean',
        'What do pilgrims chant in ihram',
        'Talbiya for hajj and umrah',
      ],
      ar: ['ما صيغة التلبية', 'ماذا يقول المحرم', 'وش اقول لما البي', 'تلبية النبي في الحج والعمرة'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1549,
        keyPhrase: 'لبيك اللهم لبيك، لبيك لا شريك لك لبيك، إن الحمد والنعمة لك والملك، لا شريك لك',
      },
      {
        collection: 'Muslim',
        number: 1184,
        keyPhrase: 'لبيك اللهم لبيك لبيك لا شريك لك لبيك إن الحمد والنعمة لك والملك لا شريك لك',
      },
    ],
    summary: {
      en: "In the Prophet's talbiyah the pilgrim answers Allah's call, denies that He has any partner, and affirms that praise, favour and dominion are His.",
      ar: 'تتضمن تلبية النبي ﷺ إجابة نداء الله، ونفي الشريك عنه، والإقرار بأن له وحده الحمد والفضل والملك.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'shaving-or-trimming',
    title: { en: 'Shaving or trimming the hair', ar: 'الحلق والتقصير' },
    phrasings: {
      en: [
        'Should I shave or trim after umrah',
        'Is halq better than taqsir',
        'Must I shave my head at hajj',
        'Cutting hair to leave ihram',
      ],
      ar: [
        'أيهما أفضل الحلق أم التقصير',
        'حلق الرأس بعد العمرة',
        'لازم احلق ولا يكفي اقصر',
        'قص الشعر للتحلل من الإحرام',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1727,
        keyPhrase:
          'اللهم ارحم المحلقين . قالوا والمقصرين يا رسول الله قال اللهم ارحم المحلقين . قالوا والمقصرين يا رسول الله قال والمقصرين',
      },
      {
        collection: 'Muslim',
        number: 1301,
        keyPhrase: 'حلق رسول الله صلى الله عليه وسلم وحلق طائفة من أصحابه وقصر بعضهم',
      },
    ],
    summary: {
      en: 'The Prophet shaved, as did some Companions, while others trimmed. He prayed repeatedly for mercy on those who shave and then included those who trim. These texts do not say what a woman does.',
      ar: 'حلق النبي ﷺ وبعض أصحابه واكتفى آخرون بالتقصير. وكرر الدعاء بالرحمة لمن حلق ثم ضم إليهم من قصّر. ولا تبيّن هذه النصوص ما تفعله المرأة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'menstruating-pilgrim',
    title: { en: 'Menstruation during hajj or umrah', ar: 'الحائض في الحج والعمرة' },
    phrasings: {
      en: [
        'I got my period during umrah',
        'Can I do tawaf while menstruating',
        'What does a woman on menses do at hajj',
        'Haid in ihram',
      ],
      ar: ['ماذا تفعل الحائض في الحج', 'حكم طواف الحائض', 'جتني الدورة وانا في العمرة', 'الحيض بعد الإحرام'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 305, keyPhrase: 'فافعلي ما يفعل الحاج، غير أن لا تطوفي بالبيت حتى تطهري' },
      { collection: 'Muslim', number: 1211, keyPhrase: 'افعلي ما يفعل الحاج غير أن لا تطوفي بالبيت حتى تطهري' },
      { collection: 'Bukhari', number: 1755, keyPhrase: 'أمر الناس أن يكون آخر عهدهم بالبيت، إلا أنه خفف عن الحائض' },
      {
        collection: 'Muslim',
        number: 1328,
        keyPhrase: 'أمر الناس أن يكون، آخر عهدهم بالبيت إلا أنه خفف عن المرأة الحائض',
      },
    ],
    summary: {
      en: "When Aishah's period began on the way to hajj, the Prophet told her to do all that pilgrims do except tawaf, until she was pure. A menstruating woman is excused from the farewell tawaf.",
      ar: 'لما حاضت عائشة في طريق الحج أمرها النبي ﷺ بأداء المناسك كلها وتأخير الطواف إلى الطهر. والحائض معفاة من طواف الوداع.',
    },
    schoolsDiffer: true,
  },
];
