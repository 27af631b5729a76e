// Guide topics on speech and character.
import type { GuideTopic } from './topic';

export const CHARACTER_TOPICS: GuideTopic[] = [
  {
    id: 'backbiting',
    title: { en: 'Backbiting and gossip', ar: 'الغيبة والنميمة' },
    phrasings: {
      en: ['What is backbiting', 'Is it gheebah if it is true', 'Is gossip a sin', 'Spying on and suspecting people'],
      ar: ['ما هي الغيبة', 'ما حكم النميمة', 'تكلمت في واحد من وراه', 'التجسس وسوء الظن'],
    },
    verses: ['49:12'],
    hadith: [
      {
        collection: 'Muslim',
        number: 2589,
        keyPhrase: 'أتدرون ما الغيبة . قالوا الله ورسوله أعلم . قال ذكرك أخاك بما يكره',
      },
      { collection: 'Muslim', number: 105, keyPhrase: 'لا يدخل الجنة نمام' },
      { collection: 'Bukhari', number: 6056, keyPhrase: 'لا يدخل الجنة قتات' },
    ],
    summary: {
      en: 'The verse forbids much suspicion, spying and backbiting. The Prophet defined backbiting as saying of another what he dislikes even when true; if false, it is slander. He warned that a tale-bearer will not enter Paradise.',
      ar: 'تنهى الآية عن كثير من الظنون وعن التجسس والغيبة. وعرّف النبي ﷺ الغيبة بأنها الكلام عن الغير بما يسوؤه وإن كان صدقًا، فإن كان كذبًا فبهتان. وتوعّد النمام بعدم دخول الجنة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'lying',
    title: { en: 'Truthfulness and lying', ar: 'الصدق والكذب' },
    phrasings: {
      en: ['Is lying haram', 'Is a white lie ever allowed', 'Lying to make peace between people', 'Virtue of honesty'],
      ar: ['ما حكم الكذب', 'ما فضل الصدق', 'الكذبة البيضا حرام', 'الكذب للإصلاح بين الناس'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 6094, keyPhrase: 'إن الصدق يهدي إلى البر' },
      { collection: 'Muslim', number: 2607, keyPhrase: 'وإن الكذب يهدي إلى الفجور' },
      { collection: 'Bukhari', number: 2692, keyPhrase: 'ليس الكذاب الذي يصلح بين الناس، فينمي خيرا، أو يقول خيرا' },
      { collection: 'Muslim', number: 2605, keyPhrase: 'ليس الكذاب الذي يصلح بين الناس ويقول خيرا وينمي خيرا' },
    ],
    summary: {
      en: 'Truthfulness leads to righteousness and so to Paradise, and lying leads to wickedness and so to the Fire. Someone who says good things to reconcile people is not counted a liar.',
      ar: 'الصدق طريق البر ثم الجنة، والكذب طريق الفجور ثم النار. ولا يُعد كاذبًا من يقول خيرًا بقصد الإصلاح.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'trusts-and-promises',
    title: { en: 'Trusts, promises and hypocrisy', ar: 'الأمانة والوعد وعلامات النفاق' },
    phrasings: {
      en: [
        'What are the signs of a hypocrite',
        'Is breaking a promise a sin',
        'Betraying an amanah',
        'Who is a munafiq',
      ],
      ar: ['ما علامات المنافق', 'ما حكم إخلاف الوعد', 'وعدت واحد وما وفيت', 'خيانة الأمانة'],
    },
    verses: ['4:58'],
    hadith: [
      { collection: 'Bukhari', number: 33, keyPhrase: 'آية المنافق ثلاث إذا حدث كذب، وإذا وعد أخلف، وإذا اؤتمن خان' },
      { collection: 'Muslim', number: 59, keyPhrase: 'آية المنافق ثلاث إذا حدث كذب وإذا وعد أخلف وإذا ائتمن خان' },
    ],
    summary: {
      en: 'The verse commands returning trusts to their owners and judging justly. The Prophet gave three signs of a hypocrite: lying, breaking promises and betraying trust.',
      ar: 'تأمر الآية برد الأمانات لأصحابها وبالعدل في الحكم. وذكر النبي ﷺ للمنافق ثلاث علامات: الكذب، وإخلاف الوعد، وخيانة الأمانة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'anger',
    title: { en: 'Controlling anger', ar: 'الغضب' },
    phrasings: {
      en: [
        'How do I control my anger',
        'What to say when angry',
        'I lose my temper easily',
        'Hadith about rage and self-control',
      ],
      ar: ['كيف أتحكم في غضبي', 'ماذا أقول عند الغضب', 'انا عصبي وبتنرفز بسرعة', 'فضل كظم الغيظ'],
    },
    verses: ['3:134'],
    hadith: [
      { collection: 'Bukhari', number: 6116, keyPhrase: 'أن رجلا، قال للنبي صلى الله عليه وسلم أوصني. قال لا تغضب' },
      { collection: 'Bukhari', number: 6114, keyPhrase: 'إنما الشديد الذي يملك نفسه عند الغضب' },
      { collection: 'Muslim', number: 2609, keyPhrase: 'إنما الشديد الذي يملك نفسه عند الغضب' },
      {
        collection: 'Bukhari',
        number: 6115,
        keyPhrase: 'إني لأعلم كلمة لو قالها لذهب عنه ما يجد لو قال أعوذ بالله من الشيطان الرجيم',
      },
      { collection: 'Muslim', number: 2610, keyPhrase: 'أعوذ بالله من الشيطان الرجيم' },
    ],
    summary: {
      en: 'The verse praises those who restrain rage and pardon others. The Prophet repeatedly advised a man not to become angry, and defined strength as self-control in anger. He said that seeking refuge in Allah from Satan would dispel it.',
      ar: 'تثني الآية على من يكتم غيظه ويعفو. وكرر النبي ﷺ وصيته لرجل بترك الغضب، وجعل القوة في ضبط النفس عنده، وأخبر أن الاستعاذة من الشيطان تذهبه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'arrogance',
    title: { en: 'Arrogance and humility', ar: 'الكبر والتواضع' },
    phrasings: {
      en: ['What is kibr', 'Is pride a sin', 'Is liking nice clothes arrogance', 'Reward of being humble'],
      ar: ['ما هو الكبر', 'ما فضل التواضع', 'احب البس حلو هل هذا تكبر', 'عقوبة المتكبر والمغرور'],
    },
    verses: [],
    hadith: [
      { collection: 'Muslim', number: 91, keyPhrase: 'الكبر بطر الحق وغمط الناس' },
      { collection: 'Muslim', number: 2588, keyPhrase: 'وما تواضع أحد لله إلا رفعه الله' },
    ],
    summary: {
      en: 'The Prophet warned that the least arrogance in the heart bars a person from Paradise. He defined it as rejecting truth and despising people, not as liking fine clothes. Allah raises whoever is humble for His sake.',
      ar: 'حذّر النبي ﷺ من أن أدنى الكبر في القلب يمنع من الجنة، وفسّره برد الحق واحتقار الناس لا بحب حسن اللباس. والله يرفع المتواضع له.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'mockery-and-racism',
    title: { en: 'Mockery and racism', ar: 'السخرية والعنصرية' },
    phrasings: {
      en: [
        'What does Islam say about racism',
        'Is mocking or bullying people a sin',
        'Calling people insulting nicknames',
        'Is any race or tribe superior',
      ],
      ar: [
        'ما موقف الإسلام من العنصرية',
        'ما حكم السخرية والتنمر',
        'يتريقوا علي وينادوني بلقب',
        'التفاخر بالقبائل والأنساب',
      ],
    },
    verses: ['49:13', '49:11'],
    hadith: [],
    summary: {
      en: 'People come from one male and one female and were made nations and tribes to know each other; the noblest is the most God-fearing. The verses forbid ridicule, fault-finding and offensive nicknames.',
      ar: 'أصل الناس رجل وامرأة، وتنوعهم أممًا وقبائل للتعارف، وأفضلهم أشدهم تقوى. وتنهى الآيتان عن الاستهزاء واللمز والألقاب المسيئة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'good-character',
    title: { en: 'Good character', ar: 'حسن الخلق' },
    phrasings: {
      en: [
        'Why is good character important',
        'What is akhlaq',
        'Did the Prophet use foul language',
        'Who are the best people',
      ],
      ar: ['ما فضل حسن الخلق', 'ما البر وما الإثم', 'كيف كانت اخلاق الرسول', 'من خيار الناس'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 3559, keyPhrase: 'إن من خياركم أحسنكم أخلاقا' },
      { collection: 'Muslim', number: 2321, keyPhrase: 'إن من خياركم أحاسنكم أخلاقا' },
      { collection: 'Muslim', number: 2553, keyPhrase: 'البر حسن الخلق' },
    ],
    summary: {
      en: 'The Prophet was never foul in speech, and counted those of best character among the best people. He defined righteousness as good character, and sin as what troubles the heart and one would hate others to see.',
      ar: 'كان النبي ﷺ بعيدًا عن الفحش، وعدّ أصحاب الخلق الأحسن من خيار الناس. وفسّر البر بحسن الخلق، والإثم بما يتردد في النفس ويكره المرء ظهوره.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'wronging-others',
    title: { en: 'Wronging others and making amends', ar: 'الظلم ورد المظالم' },
    phrasings: {
      en: [
        'I wronged someone, how do I make amends',
        'What is the punishment for zulm',
        'Is the dua of the oppressed answered',
        "Returning people's rights",
      ],
      ar: ['ما عاقبة الظلم', 'كيف أتحلل من المظالم', 'ظلمت شخص وابغى اتوب', 'هل دعوة المظلوم مستجابة'],
    },
    verses: [],
    hadith: [
      { collection: 'Muslim', number: 2578, keyPhrase: 'اتقوا الظلم فإن الظلم ظلمات يوم القيامة' },
      { collection: 'Bukhari', number: 2447, keyPhrase: 'الظلم ظلمات يوم القيامة' },
      {
        collection: 'Bukhari',
        number: 2449,
        keyPhrase: 'من كانت له مظلمة لأحد من عرضه أو شىء فليتحلله منه اليوم، قبل أن لا يكون دينار ولا درهم',
      },
      { collection: 'Muslim', number: 19, keyPhrase: 'واتق دعوة المظلوم فإنه ليس بينها وبين الله حجاب' },
      { collection: 'Bukhari', number: 1496, keyPhrase: 'واتق دعوة المظلوم، فإنه ليس بينه وبين الله حجاب' },
    ],
    summary: {
      en: "Injustice will be darkness on the Day of Resurrection, and nothing screens the victim's prayer from Allah. Whoever has wronged another should seek release now, before it is settled from his good deeds or by bearing the other's sins.",
      ar: 'الظلم ظلام على صاحبه في الآخرة، ولا يحجب دعاء المظلوم عن الله شيء. وعلى من ظلم غيره أن يطلب المسامحة الآن، قبل أن يُقتص من حسناته أو يحمل من سيئات خصمه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'forgiving-others',
    title: { en: 'Forgiving others', ar: 'العفو والصفح' },
    phrasings: {
      en: [
        'Should I forgive someone who hurt me',
        'Reward of pardoning people',
        'Is revenge allowed',
        'Letting go of a grudge',
      ],
      ar: ['ما فضل العفو عن الناس', 'هل أسامح من أساء إلي', 'مش قادر اسامح اللي اذاني', 'رد الإساءة بمثلها'],
    },
    verses: ['42:40', '24:22'],
    hadith: [{ collection: 'Muslim', number: 2588, keyPhrase: 'وما زاد الله عبدا بعفو إلا عزا' }],
    summary: {
      en: "The recompense of a wrong is its like, but whoever pardons and reconciles is rewarded by Allah, who does not love the unjust. Believers are urged to overlook as they would love to be forgiven, and pardoning only increases a person's honour.",
      ar: 'الإساءة تُجازى بمثلها، ومن سامح وأصلح فثوابه عند الله، والله لا يحب أهل الظلم. ويُحث المؤمنون على الصفح كما يحبون المغفرة لأنفسهم، والعفو يزيد صاحبه عزة.',
    },
    schoolsDiffer: false,
  },
];
