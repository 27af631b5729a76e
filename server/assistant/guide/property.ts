// Guide topics on inheritance, gifts, provision, oaths and vows.
import type { GuideTopic } from './topic';

export const PROPERTY_TOPICS: GuideTopic[] = [
  {
    id: 'inheritance',
    title: { en: 'Shares of inheritance', ar: 'الميراث' },
    phrasings: {
      en: [
        'How is inheritance divided in Islam',
        "What is a daughter's share",
        'How much does a wife inherit',
        'Mirath shares of parents and children',
      ],
      ar: ['كيف يقسم الميراث', 'ما نصيب البنت من التركة', 'كم ورث الزوجة من زوجها', 'نصيب الأم والأب في الإرث'],
    },
    verses: ['4:11-12'],
    hadith: [
      { collection: 'Bukhari', number: 6732, keyPhrase: 'ألحقوا الفرائض بأهلها، فما بقي فهو لأولى رجل ذكر' },
      { collection: 'Muslim', number: 1615, keyPhrase: 'ألحقوا الفرائض بأهلها فما بقي فهو لأولى رجل ذكر' },
    ],
    summary: {
      en: "After bequests and debts, the verses assign shares: a son takes twice a daughter's, a daughter who is the only child a half, and each parent a sixth when there are children. A husband takes a half and wives a quarter, each halved when the deceased has children. What remains after the fixed shares goes to the nearest male relative; this summary does not cover every heir or case.",
      ar: 'تحدد الآيتان الأنصبة بعد الوصية والدين: للابن ضعف البنت، وللبنت المنفردة النصف، ولكل من الأبوين سدس مع وجود الولد. وللزوج النصف وللزوجات الربع، ويُنصَّف ذلك إن كان للميت ولد. والباقي بعد الفروض لأقرب الذكور، ولا يستوعب هذا الملخص جميع الورثة والحالات.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'will',
    title: { en: 'Writing a will', ar: 'الوصية' },
    phrasings: {
      en: [
        'Should a Muslim write a will',
        'How much can I bequeath',
        'Can I leave all my money to charity',
        'The one-third limit in a wasiyyah',
      ],
      ar: ['ما حكم كتابة الوصية', 'ما مقدار الوصية الجائز', 'اقدر اوصي بكل فلوسي', 'الوصية بالثلث'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 2742,
        keyPhrase: 'فالثلث، والثلث كثير، إنك أن تدع ورثتك أغنياء خير من أن تدعهم عالة يتكففون الناس',
      },
      {
        collection: 'Muslim',
        number: 1628,
        keyPhrase: 'أوصي بمالي كله . قال لا . قلت فالنصف . قال لا . فقلت أبالثلث فقال نعم والثلث كثير',
      },
      {
        collection: 'Bukhari',
        number: 2738,
        keyPhrase: 'ما حق امرئ مسلم له شىء، يوصي فيه يبيت ليلتين، إلا ووصيته مكتوبة عنده',
      },
      {
        collection: 'Muslim',
        number: 1627,
        keyPhrase: 'ما حق امرئ مسلم له شىء يريد أن يوصي فيه يبيت ليلتين إلا ووصيته مكتوبة عنده',
      },
    ],
    summary: {
      en: 'A Muslim with something to bequeath should not let two nights pass without a written will. The Prophet refused a Companion a bequest of all or half his wealth and allowed a third, calling even that much, since it is better to leave heirs provided for.',
      ar: 'لا ينبغي لمن عنده ما يوصي به أن تمر عليه ليلتان دون وصية مكتوبة. ولم يأذن النبي ﷺ لصحابي بالوصية بجميع ماله ولا بنصفه، وأجاز الثلث مع استكثاره، لأن ترك الورثة في غنى أفضل.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'gifts',
    title: { en: 'Gifts and fairness among children', ar: 'الهبة والعدل بين الأولاد' },
    phrasings: {
      en: [
        'Can I give one child more than the others',
        'Can I take back a gift',
        'Favouring one son with money',
        'Did the Prophet accept presents',
      ],
      ar: [
        'حكم تفضيل أحد الأولاد في العطية',
        'هل يجوز الرجوع في الهدية',
        'ابوي عطى اخوي وما عطاني',
        'قبول الهدية والمكافأة عليها',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 2587, keyPhrase: 'فاتقوا الله، واعدلوا بين أولادكم' },
      { collection: 'Muslim', number: 1623, keyPhrase: 'اتقوا الله واعدلوا في أولادكم' },
      { collection: 'Bukhari', number: 2621, keyPhrase: 'العائد في هبته كالعائد في قيئه' },
      { collection: 'Muslim', number: 1622, keyPhrase: 'العائد في هبته كالعائد في قيئه' },
      { collection: 'Bukhari', number: 2585, keyPhrase: 'كان رسول الله صلى الله عليه وسلم يقبل الهدية ويثيب عليها' },
    ],
    summary: {
      en: "The Prophet told a father who had given to only one child to be just among his children, and the father withdrew the gift. He himself accepted gifts and gave in return, and he likened taking a gift back to returning to one's vomit.",
      ar: 'أمر النبي ﷺ أبًا خصّ أحد أبنائه بعطية بالعدل بينهم، فاستردها الأب. وكان ﷺ يقبل الهدايا ويكافئ عليها، وشبّه الراجع في هبته بمن يرجع في قيئه.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'lost-property',
    title: { en: 'Lost property', ar: 'اللقطة' },
    phrasings: {
      en: [
        'I found money in the street, can I keep it',
        'What do I do with a lost wallet',
        'Rules of luqatah',
        'How long must I announce something I found',
      ],
      ar: ['ما حكم اللقطة', 'وجدت مالا في الطريق', 'لقيت فلوس في الشارع اعمل ايه', 'كم مدة تعريف اللقطة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 2427, keyPhrase: 'عرفها سنة، ثم احفظ عفاصها ووكاءها' },
      {
        collection: 'Muslim',
        number: 1722,
        keyPhrase: 'عرفها سنة ثم اعرف وكاءها وعفاصها ثم استنفق بها فإن جاء ربها فأدها إليه',
      },
    ],
    summary: {
      en: 'The Prophet told the finder to announce the item for a year and note its container and tie. If nobody comes and identifies it, he may use it, but must return it if its owner ever comes.',
      ar: 'أمر النبي ﷺ الملتقط بالإعلان عن اللقطة عامًا وبحفظ صفة وعائها ورباطها، فإن لم يأتِ من يصفها جاز له الانتفاع بها، وعليه ردها متى جاء صاحبها.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'provision',
    title: { en: 'Provision and reliance on Allah', ar: 'الرزق والتوكل' },
    phrasings: {
      en: [
        'How can I increase my rizq',
        'I am worried about money and sustenance',
        'What is tawakkul',
        'What brings more provision',
      ],
      ar: ['ما أسباب زيادة الرزق', 'ما فضل التوكل على الله', 'رزقي ضيق وش اسوي', 'هل الاستغفار يجلب الرزق'],
    },
    verses: ['65:2-3', '71:10-12', '11:6'],
    hadith: [
      { collection: 'Bukhari', number: 5986, keyPhrase: 'من أحب أن يبسط له في رزقه، وينسأ له في أثره، فليصل رحمه' },
      { collection: 'Muslim', number: 2557, keyPhrase: 'من سره أن يبسط عليه رزقه أو ينسأ في أثره فليصل رحمه' },
    ],
    summary: {
      en: "Every creature's provision rests with Allah, who provides for the God-fearing from unexpected sources and suffices those who rely on Him. Nuh promised his people rain, wealth and children if they sought forgiveness. The Prophet linked wider provision to keeping family ties.",
      ar: 'رزق كل مخلوق على الله، وهو يرزق المتقي مما لا يتوقع ويكفي من اعتمد عليه. ووعد نوح قومه بالمطر والمال والولد إن استغفروا. وربط النبي ﷺ سعة الرزق بصلة الرحم.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'broken-oath',
    title: { en: 'Breaking an oath', ar: 'كفارة اليمين' },
    phrasings: {
      en: [
        'I broke an oath, what do I do',
        'What is the kaffarah for a qasam',
        'I swore by Allah and did not keep it',
        'Expiation for saying wallahi and breaking it',
      ],
      ar: ['ما كفارة اليمين', 'حكم الحنث في الحلف', 'حلفت بالله وما نفذت وش علي', 'ما هو لغو اليمين'],
    },
    verses: ['5:89'],
    hadith: [
      { collection: 'Muslim', number: 1650, keyPhrase: 'من حلف على يمين فرأى غيرها خيرا منها فليأتها وليكفر عن يمينه' },
    ],
    summary: {
      en: 'Unintended oaths are not held against a person. A deliberate one is expiated by feeding or clothing ten poor people or freeing a slave; whoever cannot fasts three days. Someone who finds a better course than what he swore should take it and expiate.',
      ar: 'لا مؤاخذة في لغو اليمين. وكفارة المنعقدة إطعام عشرة من المساكين أو كسوتهم أو العتق، والعاجز يصوم ثلاثة أيام. ومن وجد الخير في خلاف ما حلف عليه فعله وكفّر.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'swearing-by-others',
    title: { en: 'Swearing by other than Allah', ar: 'الحلف بغير الله' },
    phrasings: {
      en: [
        'Can I swear by my father or mother',
        "Swearing on someone's life",
        'Is an oath by other than Allah allowed',
        'Taking qasam by the Prophet or the Kaaba',
      ],
      ar: ['ما حكم الحلف بغير الله', 'الحلف بالنبي أو بالكعبة', 'ينفع احلف بحياة ابويا', 'حكم القسم بالآباء'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 6646, keyPhrase: 'من كان حالفا فليحلف بالله، أو ليصمت' },
      { collection: 'Muslim', number: 1646, keyPhrase: 'فمن كان حالفا فليحلف بالله أو ليصمت' },
    ],
    summary: {
      en: 'Hearing Umar swear by his father, the Prophet said that Allah forbids this, and that one should swear by Allah or stay silent.',
      ar: 'سمع النبي ﷺ عمر يقسم بأبيه، فأخبر أن الله ينهى عن ذلك، وأن على المرء أن يقسم بالله أو يسكت.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'vows',
    title: { en: 'Vows', ar: 'النذر' },
    phrasings: {
      en: [
        'Must I fulfil a vow',
        'What is nadhr',
        'I vowed to do something sinful',
        'Should I make a mannat to get what I want',
      ],
      ar: ['ما حكم النذر', 'هل يجب الوفاء بالنذر', 'نذرت نذر ولازم اوفيه ولا لا', 'حكم نذر المعصية'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 6696, keyPhrase: 'من نذر أن يطيع الله فليطعه، ومن نذر أن يعصيه فلا يعصه' },
      {
        collection: 'Bukhari',
        number: 6608,
        keyPhrase: 'نهى النبي صلى الله عليه وسلم عن النذر قال إنه لا يرد شيئا، وإنما يستخرج به من البخيل',
      },
      { collection: 'Muslim', number: 1639, keyPhrase: 'النذر لا يقدم شيئا ولا يؤخره وإنما يستخرج به من البخيل' },
    ],
    summary: {
      en: 'The Prophet said that a vow to obey Allah is to be fulfilled, and a vow to disobey Him is not. He told people not to make vows, saying that they avert nothing.',
      ar: 'بيّن النبي ﷺ أن نذر الطاعة يُوفى به، ونذر المعصية لا يُنفذ. وقد نهى عن إنشاء النذور مبينًا أنها لا تدفع شيئًا.',
    },
    schoolsDiffer: true,
  },
];
