// Guide topics on illness, distress and protection.
import type { GuideTopic } from './topic';

export const HARDSHIP_TOPICS: GuideTopic[] = [
  {
    id: 'patience',
    title: { en: 'Patience in hardship', ar: 'الصبر على البلاء' },
    phrasings: {
      en: ['Why does Allah test us', 'What is the reward of sabr', 'Does illness erase sins', 'Why am I suffering'],
      ar: ['لماذا يبتلينا الله', 'ما أجر الصبر على البلاء', 'تعبت من كثر المصايب', 'هل المرض يكفر الذنوب'],
    },
    verses: ['2:155-157'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5641,
        keyPhrase:
          'ما يصيب المسلم من نصب ولا وصب ولا هم ولا حزن ولا أذى ولا غم حتى الشوكة يشاكها، إلا كفر الله بها من خطاياه',
      },
      {
        collection: 'Muslim',
        number: 2573,
        keyPhrase: 'ما يصيب المؤمن من وصب ولا نصب ولا سقم ولا حزن حتى الهم يهمه إلا كفر به من سيئاته',
      },
    ],
    summary: {
      en: "Allah tests people with fear, hunger and loss, and promises the patient His blessings and mercy. Every fatigue, illness, worry or sorrow a Muslim meets, even a thorn's prick, atones for some of his sins.",
      ar: 'يختبر الله الناس بالخوف والجوع والفقد، ويبشر الصابرين بصلواته ورحمته. وكل ما يلقاه المسلم من تعب أو مرض أو هم، ولو وخزة شوكة، يكفّر من ذنوبه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'anxiety',
    title: { en: 'Supplication in worry and distress', ar: 'دعاء الهم والكرب' },
    phrasings: {
      en: [
        'Dua for anxiety and stress',
        'I feel sad and depressed',
        'What do I say in distress',
        'Supplication for worry and debt',
      ],
      ar: ['ما دعاء الهم والحزن', 'دعاء الكرب والفرج', 'حاسس بضيق وقلق', 'دعاء لثقل الدين'],
    },
    verses: ['13:28', '21:87-88'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 6369,
        keyPhrase: 'اللهم إني أعوذ بك من الهم والحزن، والعجز والكسل، والجبن والبخل، وضلع الدين، وغلبة الرجال',
      },
      {
        collection: 'Bukhari',
        number: 6346,
        keyPhrase:
          'لا إله إلا الله العظيم الحليم، لا إله إلا الله رب العرش العظيم، لا إله إلا الله رب السموات، ورب الأرض، ورب العرش الكريم',
      },
      {
        collection: 'Muslim',
        number: 2730,
        keyPhrase:
          'لا إله إلا الله العظيم الحليم لا إله إلا الله رب العرش العظيم لا إله إلا الله رب السموات ورب الأرض ورب العرش الكريم',
      },
    ],
    summary: {
      en: "Hearts find rest in remembering Allah, and Yunus was delivered when he declared His oneness, glorified Him and admitted his fault. The Prophet sought refuge from worry, grief and the weight of debt, and in distress he declared Allah's oneness and greatness.",
      ar: 'طمأنينة القلب في ذكر الله، وقد نجا يونس حين وحّد ربه وسبحه واعترف بخطئه. وكان النبي ﷺ يستعيذ من الهم والحزن وثقل الدين، ويهلل الله ويعظمه عند الكرب.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'despair-of-life',
    title: { en: 'Wishing for death', ar: 'تمني الموت' },
    phrasings: {
      en: [
        'Can I wish for death',
        'I do not want to live any more',
        'What does Islam say about suicide',
        'I feel hopeless and want to die',
      ],
      ar: ['ما حكم تمني الموت', 'ماذا يقول الإسلام عن الانتحار', 'تعبت من الحياة وابغى اموت', 'أفكر في إنهاء حياتي'],
    },
    verses: ['4:29', '39:53'],
    hadith: [
      { collection: 'Bukhari', number: 5671, keyPhrase: 'لا يتمنين أحدكم الموت من ضر أصابه' },
      { collection: 'Muslim', number: 2680, keyPhrase: 'لا يتمنين أحدكم الموت لضر نزل به' },
    ],
    summary: {
      en: 'The verses forbid killing oneself, recall that Allah is merciful to you, and say never to despair of His mercy. The Prophet told those in pain not to wish for death, and to leave to Allah in prayer what is best for them. Apart from these texts: if you are thinking of harming yourself, please call your local emergency number or tell someone you trust now.',
      ar: 'تنهى الآيتان عن قتل النفس، وتذكّران برحمة الله بعباده، وتنهيان عن اليأس منها. ونهى النبي ﷺ المتألم عن تمني الموت، وعلّمه أن يفوض إلى الله في دعائه ما هو خير له. ونصيحة من خارج هذه النصوص: إن كنت تفكر في إيذاء نفسك فاتصل الآن برقم الطوارئ في بلدك أو أخبر شخصًا تثق به.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'healing',
    title: { en: 'Supplication for the sick', ar: 'الدعاء للمريض والرقية' },
    phrasings: {
      en: [
        'Dua for a sick person',
        'What do I say when I am in pain',
        'Ruqyah for shifa',
        'Is there a cure for every disease',
      ],
      ar: ['ما الدعاء للمريض', 'ماذا أقول عند الألم', 'امي مريضة ادعيلها بايه', 'الرقية الشرعية للشفاء'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5743,
        keyPhrase: 'اللهم رب الناس أذهب الباس، اشفه وأنت الشافي، لا شفاء إلا شفاؤك، شفاء لا يغادر سقما',
      },
      {
        collection: 'Muslim',
        number: 2191,
        keyPhrase: 'أذهب الباس رب الناس واشف أنت الشافي لا شفاء إلا شفاؤك شفاء لا يغادر سقما',
      },
      {
        collection: 'Muslim',
        number: 2202,
        keyPhrase:
          'ضع يدك على الذي تألم من جسدك وقل باسم الله . ثلاثا . وقل سبع مرات أعوذ بالله وقدرته من شر ما أجد وأحاذر',
      },
      { collection: 'Bukhari', number: 5678, keyPhrase: 'ما أنزل الله داء إلا أنزل له شفاء' },
    ],
    summary: {
      en: "The Prophet would pass his right hand over a sick relative and ask Allah, the only Healer, for a complete cure. For pain he taught placing a hand on the spot, saying Allah's name three times and seeking His refuge seven times. He said that Allah has sent a cure for every disease.",
      ar: 'كان النبي ﷺ يمسح على المريض من أهله بيمينه ويسأل الله الشافي شفاء تامًا. وعلّم المتألم وضع يده على موضع الألم والتسمية ثلاثًا والاستعاذة سبعًا. وأخبر أن لكل مرض دواء أنزله الله.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'evil-eye',
    title: { en: 'The evil eye and envy', ar: 'العين والحسد' },
    phrasings: {
      en: [
        'Is the evil eye real',
        'How do I protect my children from nazar',
        'Dua against hasad',
        'Protection from envious people',
      ],
      ar: ['هل العين حق', 'كيف أحصن أولادي من العين', 'حاسس اني محسود', 'ما يقي من الحسد'],
    },
    verses: ['113:1-5'],
    hadith: [
      { collection: 'Muslim', number: 2188, keyPhrase: 'العين حق ولو كان شىء سابق القدر سبقته العين' },
      { collection: 'Bukhari', number: 5740, keyPhrase: 'عن النبي صلى الله عليه وسلم قال العين حق' },
      { collection: 'Bukhari', number: 3371, keyPhrase: 'أعوذ بكلمات الله التامة من كل شيطان وهامة، ومن كل عين لامة' },
    ],
    summary: {
      en: "The Prophet affirmed that the evil eye is real. He sought protection for al-Hasan and al-Husayn in Allah's perfect words from devils, harmful creatures and the evil eye. Surat al-Falaq seeks refuge from the envier.",
      ar: 'أثبت النبي ﷺ الإصابة بالعين. وكان يحصّن الحسن والحسين بكلمات الله من الشياطين والهوام والعين. وفي سورة الفلق استعاذة من الحاسد.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'magic',
    title: { en: 'Magic', ar: 'السحر' },
    phrasings: {
      en: [
        'Is black magic real',
        'How do I protect myself from sihr',
        'Is practising witchcraft a sin',
        'I fear someone did jadu on me',
      ],
      ar: ['ما حكم السحر', 'كيف أتحصن من السحر', 'خايف يكون معمول لي عمل', 'هل يضر الساحر أحدا'],
    },
    verses: ['2:102', '113:1-5'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 2766,
        keyPhrase: 'اجتنبوا السبع الموبقات . قالوا يا رسول الله، وما هن قال الشرك بالله، والسحر',
      },
      {
        collection: 'Muslim',
        number: 89,
        keyPhrase: 'اجتنبوا السبع الموبقات . قيل يا رسول الله وما هن قال الشرك بالله والسحر',
      },
    ],
    summary: {
      en: "The verse says that devils taught magic, that it harms nobody without Allah's leave, and that whoever takes it up has no share in the Hereafter. The Prophet counted it among the seven ruinous sins. Surat al-Falaq seeks refuge from those who blow on knots.",
      ar: 'تذكر الآية أن الشياطين علّمت السحر، وأنه لا يضر دون إذن الله، وأن من اختاره لا نصيب له في الآخرة. وعدّه النبي ﷺ من المهلكات السبع. وفي سورة الفلق استعاذة ممن ينفثن في العقد.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'dreams',
    title: { en: 'Dreams and nightmares', ar: 'الرؤيا والحلم' },
    phrasings: {
      en: [
        'What do I do after a bad dream',
        'I keep having nightmares',
        'Are good dreams from Allah',
        'Should I tell people my dream',
      ],
      ar: ['ماذا أفعل إذا رأيت حلما مزعجا', 'ما آداب الرؤيا', 'تجيني كوابيس', 'هل أحكي منامي للناس'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 6985,
        keyPhrase: 'وإذا رأى غير ذلك مما يكره، فإنما هي من الشيطان، فليستعذ من شرها، ولا يذكرها لأحد، فإنها لا تضره',
      },
      {
        collection: 'Muslim',
        number: 2261,
        keyPhrase:
          'الرؤيا من الله والحلم من الشيطان فإذا حلم أحدكم حلما يكرهه فلينفث عن يساره ثلاثا وليتعوذ بالله من شرها فإنها لن تضره',
      },
      { collection: 'Bukhari', number: 5747, keyPhrase: 'الرؤيا من الله، والحلم من الشيطان' },
    ],
    summary: {
      en: "A pleasing dream is from Allah: one thanks Him and may tell it. A bad one is from Satan: one blows lightly to the left three times, seeks Allah's refuge and tells nobody, and it will do no harm.",
      ar: 'الرؤيا السارة من الله، فيحمده صاحبها ويخبر بها. والمكروهة من الشيطان، فينفث جهة اليسار ثلاث مرات ويستعيذ ويكتمها، فلا تضره.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'intrusive-thoughts',
    title: { en: 'Intrusive thoughts', ar: 'وساوس النفس والعقيدة' },
    phrasings: {
      en: [
        'I get bad thoughts about Allah',
        'Am I sinful for intrusive thoughts',
        'How to deal with waswas in faith',
        'Doubts from shaytan about belief',
      ],
      ar: [
        'تأتيني وساوس في العقيدة',
        'هل أحاسب على حديث النفس',
        'تجيني افكار وحشة عن الدين',
        'علاج وسوسة الشيطان في الإيمان',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5269,
        keyPhrase: 'إن الله تجاوز عن أمتي ما حدثت به أنفسها، ما لم تعمل أو تتكلم',
      },
      {
        collection: 'Muslim',
        number: 127,
        keyPhrase: 'إن الله تجاوز لأمتي ما حدثت به أنفسها ما لم يتكلموا أو يعملوا به',
      },
      {
        collection: 'Bukhari',
        number: 3276,
        keyPhrase: 'يأتي الشيطان أحدكم فيقول من خلق كذا من خلق كذا حتى يقول من خلق ربك فإذا بلغه فليستعذ بالله، ولينته',
      },
      {
        collection: 'Muslim',
        number: 134,
        keyPhrase: 'يأتي الشيطان أحدكم فيقول من خلق كذا وكذا حتى يقول له من خلق ربك فإذا بلغ ذلك فليستعذ بالله ولينته',
      },
      {
        collection: 'Muslim',
        number: 132,
        keyPhrase: 'إنا نجد في أنفسنا ما يتعاظم أحدنا أن يتكلم به . قال وقد وجدتموه . قالوا نعم . قال ذاك صريح الإيمان',
      },
    ],
    summary: {
      en: 'Allah overlooks thoughts that are neither acted on nor spoken. When Satan whispers about who created the Creator, one seeks refuge in Allah and stops. To Companions appalled by thoughts they could not utter, the Prophet said that this was pure faith.',
      ar: 'يعفو الله عن الخواطر التي لا يتبعها فعل أو قول. ومن وسوس له الشيطان بالسؤال عمن خلق الخالق استعاذ بالله وتوقف. ولما شكا الصحابة خواطر يستعظمون النطق بها عدّ النبي ﷺ ذلك إيمانًا خالصًا.',
    },
    schoolsDiffer: false,
  },
];
