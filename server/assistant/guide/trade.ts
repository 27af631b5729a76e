// Guide topics on trade, work and debt.
import type { GuideTopic } from './topic';

export const TRADE_TOPICS: GuideTopic[] = [
  {
    id: 'riba',
    title: { en: 'Riba', ar: 'الربا' },
    phrasings: {
      en: [
        'Is interest haram',
        'What is riba',
        'Can I take a bank loan or mortgage with interest',
        'What does Islam say about usury',
      ],
      ar: ['ما حكم الربا', 'ما حكم فوائد البنوك', 'ينفع اخد قرض بفايدة', 'ما عقوبة آكل الربا'],
    },
    verses: ['2:275', '2:278-279'],
    hadith: [
      {
        collection: 'Muslim',
        number: 1598,
        keyPhrase: 'لعن رسول الله صلى الله عليه وسلم آكل الربا وموكله وكاتبه وشاهديه وقال هم سواء',
      },
      { collection: 'Bukhari', number: 5962, keyPhrase: 'ولعن آكل الربا وموكله' },
    ],
    summary: {
      en: 'Allah permits trade and forbids riba; those who repent keep only their principal. The Prophet cursed the one who takes it, pays it, records it or witnesses it. These texts do not assess particular modern contracts.',
      ar: 'البيع مباح والربا محرم، وللتائب منه أصل ماله فقط. ولعن النبي ﷺ من يأخذه ومن يدفعه ومن يكتبه ومن يشهد عليه. ولا تحكم هذه النصوص على عقد معاصر بعينه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'currency-exchange',
    title: { en: 'Exchanging gold and silver', ar: 'الصرف وبيع الذهب' },
    phrasings: {
      en: [
        'Can I swap old gold for new',
        'Buying gold on instalments',
        'Rules for currency exchange in Islam',
        'What is riba al-fadl',
      ],
      ar: [
        'ما حكم بيع الذهب بالذهب',
        'شراء الذهب بالتقسيط',
        'ابدل ذهبي القديم بجديد وادفع الفرق',
        'ما شروط الصرف وما ربا الفضل',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 2177, keyPhrase: 'لا تبيعوا الذهب بالذهب إلا مثلا بمثل' },
      { collection: 'Muslim', number: 1584, keyPhrase: 'لا تبيعوا الذهب بالذهب إلا مثلا بمثل' },
      { collection: 'Muslim', number: 1587, keyPhrase: 'فإذا اختلفت هذه الأصناف فبيعوا كيف شئتم إذا كان يدا بيد' },
    ],
    summary: {
      en: 'The Prophet said that gold for gold, or silver for silver, is exchanged only in equal amounts and on the spot. When the kinds differ the amounts may differ, provided the exchange is immediate. These texts do not mention paper money.',
      ar: 'بيّن النبي ﷺ أنه لا يُبادل الذهب بجنسه ولا الفضة بجنسها إلا مع التساوي والتقابض. فإن اختلف الصنفان جاز التفاضل بشرط التقابض. ولا تذكر هذه النصوص النقود الورقية.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'repaying-debt',
    title: { en: 'Repaying debt', ar: 'سداد الدين' },
    phrasings: {
      en: [
        'How serious is unpaid debt',
        'Delaying repayment when I have the money',
        'What if someone dies in debt',
        'Borrowing without meaning to pay back',
      ],
      ar: ['ما حكم المماطلة في سداد الدين', 'من مات وعليه دين', 'استلفت فلوس وما رجعتها', 'الاقتراض بنية عدم السداد'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 2400, keyPhrase: 'مطل الغني ظلم' },
      { collection: 'Muslim', number: 1564, keyPhrase: 'مطل الغني ظلم' },
      {
        collection: 'Bukhari',
        number: 2387,
        keyPhrase: 'من أخذ أموال الناس يريد أداءها أدى الله عنه، ومن أخذ يريد إتلافها أتلفه الله',
      },
      { collection: 'Muslim', number: 1886, keyPhrase: 'يغفر للشهيد كل ذنب إلا الدين' },
    ],
    summary: {
      en: 'Delay by someone able to pay is injustice. Allah repays for one who borrows meaning to repay, and ruins one who means to waste it. Even a martyr is forgiven everything but debt.',
      ar: 'تأخير القادر للسداد ظلم. ومن اقترض ناويًا الوفاء قضى الله عنه، ومن نوى الإضاعة أهلكه. والدين مستثنى مما يُغفر للشهيد.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'lending',
    title: { en: 'Lending and recording debts', ar: 'كتابة الدين وإنظار المعسر' },
    phrasings: {
      en: [
        'Should a loan be written down',
        'Someone owes me money and cannot pay',
        'Reward for forgiving a debt',
        'Do I need witnesses when lending',
      ],
      ar: ['هل يكتب الدين ويشهد عليه', 'ما فضل إنظار المعسر', 'سلفت واحد وما يقدر يسدد', 'إسقاط الدين عن المدين'],
    },
    verses: ['2:282', '2:280'],
    hadith: [{ collection: 'Muslim', number: 2699, keyPhrase: 'ومن يسر على معسر يسر الله عليه في الدنيا والآخرة' }],
    summary: {
      en: 'The verses say to record and witness a debt with a fixed term, to give a debtor in hardship time, and that remitting it is better. Allah eases this life and the next for one who is lenient with a struggling debtor.',
      ar: 'تأمر الآيتان بتوثيق الدين المؤجل كتابة وإشهادًا، وبإمهال المعسر، وتجعلان التصدق عليه به أفضل. ومن خفف عن معسر خفف الله عنه في الدارين.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'honest-trade',
    title: { en: 'Honesty in trade', ar: 'الغش والصدق في البيع' },
    phrasings: {
      en: [
        'Is cheating haram',
        'Must I disclose defects when selling',
        'Fraud and short measure in business',
        'Lying to customers',
      ],
      ar: ['ما حكم الغش', 'هل يجب بيان عيب السلعة', 'بعت سيارة وما قلت عن عيبها', 'التطفيف في الكيل والميزان'],
    },
    verses: ['83:1-3'],
    hadith: [
      { collection: 'Muslim', number: 102, keyPhrase: 'من غش فليس مني' },
      { collection: 'Bukhari', number: 2079, keyPhrase: 'فإن صدقا وبينا بورك لهما في بيعهما' },
      { collection: 'Muslim', number: 1532, keyPhrase: 'فإن صدقا وبينا بورك لهما في بيعهما' },
    ],
    summary: {
      en: "The verses threaten those who take full measure and give short. The Prophet disowned the cheat on finding wet food hidden in a seller's pile. A sale is blessed by honesty and disclosure, and loses its blessing through lies and concealment.",
      ar: 'تتوعد الآيات من يستوفي حقه وينقص حق غيره. وتبرأ النبي ﷺ من الغاش حين وجد بللًا مخفيًا في طعام بائع. والصدق والبيان سبب بركة البيع، والكذب والكتمان يذهبان بها.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'forbidden-sales',
    title: { en: 'Forbidden sales', ar: 'البيوع المحرمة' },
    phrasings: {
      en: [
        'Can I sell alcohol or pork',
        'What is gharar',
        'Which kinds of trade are haram',
        'Selling haram goods in my shop',
      ],
      ar: ['ما حكم بيع الخمر والخنزير', 'ما هو بيع الغرر', 'ينفع ابيع خمور في المحل', 'ما البيوع المنهي عنها'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 2236, keyPhrase: 'إن الله ورسوله حرم بيع الخمر والميتة والخنزير والأصنام' },
      { collection: 'Muslim', number: 1581, keyPhrase: 'إن الله ورسوله حرم بيع الخمر والميتة والخنزير والأصنام' },
      { collection: 'Muslim', number: 1513, keyPhrase: 'نهى رسول الله صلى الله عليه وسلم عن بيع الحصاة وعن بيع الغرر' },
    ],
    summary: {
      en: 'Selling wine, carrion, pigs and idols is forbidden. The Prophet also forbade sales involving gharar (uncertainty) and those settled by throwing a pebble.',
      ar: 'يحرم الاتجار في الخمر والميتة والخنازير والأصنام. ونهى النبي ﷺ كذلك عن البيوع القائمة على الغرر أو على رمي الحصاة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'gambling',
    title: { en: 'Gambling', ar: 'الميسر والقمار' },
    phrasings: {
      en: ['Is gambling haram', 'Can I play the lottery', 'Is sports betting allowed', 'What is maysir'],
      ar: ['ما حكم القمار', 'ما هو الميسر', 'المراهنات على المباريات حرام', 'حكم اليانصيب'],
    },
    verses: ['5:90-91'],
    hadith: [],
    summary: {
      en: "The verses call gambling a defilement of Satan's making and command avoiding it. Through it he stirs enmity and keeps people from remembering Allah and from prayer.",
      ar: 'تصف الآيتان الميسر بأنه رجس شيطاني وتأمران بتركه، فبه يثير الشيطان العداوة ويصرف عن الذكر والصلاة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'bribery',
    title: { en: 'Bribes and gifts to officials', ar: 'الرشوة وهدايا العمال' },
    phrasings: {
      en: [
        'Is bribery haram',
        'Can an official accept gifts at work',
        'What is rishwah',
        "Paying a judge to get someone's property",
      ],
      ar: ['ما حكم الرشوة', 'حكم هدايا الموظفين', 'مراجع عطاني هدية في الدوام اخذها', 'أكل أموال الناس بالباطل'],
    },
    verses: ['2:188'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 7174,
        keyPhrase: 'ما بال العامل نبعثه، فيأتي يقول هذا لك وهذا لي. فهلا جلس في بيت أبيه وأمه فينظر أيهدى له أم لا',
      },
      { collection: 'Muslim', number: 1832, keyPhrase: 'ما بال عامل أبعثه فيقول هذا لكم وهذا أهدي لي' },
    ],
    summary: {
      en: "The verse forbids consuming one another's wealth wrongfully and offering it to judges to seize what is others'. The Prophet rebuked a collector who claimed gifts received in office, warning that he would carry them on the Day of Resurrection.",
      ar: 'تنهى الآية عن أخذ المال بغير حق وعن دفعه للحكام للاستيلاء على مال الغير. وأنكر النبي ﷺ على عامل أخذ هدايا بسبب وظيفته، وحذّر من حملها يوم القيامة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'work-and-wages',
    title: { en: 'Work and wages', ar: 'العمل وأجر الأجير' },
    phrasings: {
      en: [
        'What does Islam say about earning a living',
        'My employer has not paid my wages',
        "Withholding a worker's salary",
        'Virtue of working with your hands',
      ],
      ar: ['ما فضل العمل والكسب', 'حكم منع الأجير أجره', 'صاحب الشغل ما عطاني راتبي', 'حق العامل في الإسلام'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 2227,
        keyPhrase:
          'قال الله ثلاثة أنا خصمهم يوم القيامة، رجل أعطى بي ثم غدر، ورجل باع حرا فأكل ثمنه، ورجل استأجر أجيرا فاستوفى منه، ولم يعط أجره',
      },
      { collection: 'Bukhari', number: 2072, keyPhrase: 'ما أكل أحد طعاما قط خيرا من أن يأكل من عمل يده' },
    ],
    summary: {
      en: "No food is better than what one earns by one's own work, as Dawud did. Allah will be the opponent, on the Day of Resurrection, of someone who takes a worker's full labour and does not pay him.",
      ar: 'أفضل الطعام ما كسبه المرء بعمله كما كان داود يفعل. والله خصم في الآخرة لمن أخذ جهد العامل كاملًا وحرمه أجرته.',
    },
    schoolsDiffer: false,
  },
];
