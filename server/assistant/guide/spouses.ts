// Guide topics on married life and its end.
import type { GuideTopic } from './topic';

export const SPOUSES_TOPICS: GuideTopic[] = [
  {
    id: 'spouses-rights',
    title: { en: 'How spouses treat each other', ar: 'حسن العشرة بين الزوجين' },
    phrasings: {
      en: [
        'What are the rights of husband and wife',
        'How should a husband treat his wife',
        'Did the Prophet help with housework',
        'Did the Prophet ever hit a woman',
      ],
      ar: ['ما حقوق الزوجين', 'كيف يعامل الزوج زوجته', 'زوجي يعاملني وحش ويضربني', 'هل كان النبي يساعد أهله في البيت'],
    },
    verses: ['4:19', '2:228'],
    hadith: [
      { collection: 'Bukhari', number: 5186, keyPhrase: 'فاستوصوا بالنساء خيرا' },
      { collection: 'Muslim', number: 1468, keyPhrase: 'استوصوا بالنساء خيرا' },
      {
        collection: 'Bukhari',
        number: 676,
        keyPhrase: 'كان يكون في مهنة أهله تعني خدمة أهله فإذا حضرت الصلاة خرج إلى الصلاة',
      },
      {
        collection: 'Muslim',
        number: 2328,
        keyPhrase: 'ما ضرب رسول الله صلى الله عليه وسلم شيئا قط بيده ولا امرأة ولا خادما إلا أن يجاهد في سبيل الله',
      },
    ],
    summary: {
      en: 'The verses command living with wives honourably, and give wives rights like their duties while giving men a degree over them. The Prophet enjoined good treatment of women. He served his family at home and never struck a woman.',
      ar: 'تأمر الآيتان بحسن معاشرة الزوجة، وتجعلان لها حقوقًا تقابل واجباتها مع درجة للرجل. وأوصى النبي ﷺ بالإحسان إلى النساء. وكان يخدم أهله في بيته ولم يضرب امرأة قط.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'maintenance',
    title: { en: 'Providing for the family', ar: 'النفقة على الزوجة والأولاد' },
    phrasings: {
      en: [
        'Must a husband provide for his wife',
        'What is nafaqah',
        'My husband does not give me enough money',
        "Who pays for the children's needs",
      ],
      ar: [
        'ما حكم النفقة على الزوجة',
        'هل تأخذ الزوجة من مال زوجها دون علمه',
        'جوزي بخيل وما بيصرفش علينا',
        'على من تجب نفقة الأولاد',
      ],
    },
    verses: ['65:7', '2:233'],
    hadith: [
      { collection: 'Bukhari', number: 5364, keyPhrase: 'خذي ما يكفيك وولدك بالمعروف' },
      { collection: 'Muslim', number: 1714, keyPhrase: 'خذي من ماله بالمعروف ما يكفيك ويكفي بنيك' },
    ],
    summary: {
      en: 'A man spends according to his means, and a father owes the nursing mother food and clothing. The Prophet allowed Hind, whose husband gave too little, to take what reasonably sufficed for her and her children.',
      ar: 'ينفق الرجل بقدر حاله، وعلى الأب طعام الأم المرضع وكسوتها. وأذن النبي ﷺ لهند، وكان زوجها يقتر عليها، أن تأخذ كفايتها وكفاية أولادها بالقدر المتعارف.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'marital-discord',
    title: { en: 'Discord between spouses', ar: 'الشقاق بين الزوجين' },
    phrasings: {
      en: [
        'My spouse and I keep fighting',
        'How to reconcile a husband and wife',
        'Family mediation before divorce',
        'Marriage problems in Islam',
      ],
      ar: ['كيف نحل الخلافات الزوجية', 'الإصلاح بين الزوجين', 'انا وزوجتي دايما نتخانق', 'التحكيم عند الشقاق'],
    },
    verses: ['4:35'],
    hadith: [],
    summary: {
      en: "When a breach between spouses is feared, the verse says to appoint an arbiter from each one's family. If they seek reconciliation, Allah will bring about agreement.",
      ar: 'عند خوف القطيعة بين الزوجين تأمر الآية باختيار حَكم من أسرة كل منهما، وتعد بالتوفيق إن قُصد الإصلاح.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'intimacy-supplication',
    title: { en: 'Supplication before intimacy', ar: 'دعاء الجماع' },
    phrasings: {
      en: [
        'Dua before intercourse',
        'What to say before intimacy with my spouse',
        'Sunnah before marital relations',
        'Supplication when trying to conceive',
      ],
      ar: ['ما دعاء الجماع', 'ماذا يقول الرجل إذا أتى أهله', 'وش اقول قبل العلاقة الزوجية', 'التسمية عند المعاشرة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 141, keyPhrase: 'بسم الله اللهم جنبنا الشيطان وجنب الشيطان ما رزقتنا' },
      { collection: 'Muslim', number: 1434, keyPhrase: 'باسم الله اللهم جنبنا الشيطان وجنب الشيطان ما رزقتنا' },
    ],
    summary: {
      en: "The Prophet taught saying Allah's name before intimacy and asking Him to keep Satan from the couple and their offspring. A child then conceived will not be harmed by Satan.",
      ar: 'علّم النبي ﷺ التسمية قبل الجماع وسؤال الله إبعاد الشيطان عن الزوجين وذريتهما، وأخبر أن الولد المقدَّر حينئذ لا يضره الشيطان.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'contraception',
    title: { en: 'Contraception', ar: 'العزل ومنع الحمل' },
    phrasings: {
      en: [
        'Is birth control allowed',
        'Contraception in Islam',
        'What is azl or withdrawal',
        'Can we use family planning',
      ],
      ar: ['ما حكم منع الحمل', 'ما حكم العزل', 'حبوب منع الحمل حرام ولا لا', 'هل يجوز تنظيم النسل'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5208, keyPhrase: 'كنا نعزل والقرآن ينزل' },
      { collection: 'Muslim', number: 1440, keyPhrase: 'كنا نعزل والقرآن ينزل' },
    ],
    summary: {
      en: "Jabir reports that the Companions practised withdrawal in the Prophet's time, while the Quran was being revealed. These texts do not mention other methods.",
      ar: 'أخبر جابر أن الصحابة مارسوا العزل في حياة النبي ﷺ وزمن نزول الوحي. ولا تذكر هذه النصوص وسائل أخرى.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'divorce',
    title: { en: 'Divorce', ar: 'الطلاق' },
    phrasings: {
      en: [
        'How does talaq work',
        'Can I take my wife back after divorce',
        'What happens after a third divorce',
        'Divorcing a wife during her period',
      ],
      ar: ['ما أحكام الطلاق', 'كم عدد الطلقات وما حكم الرجعة', 'طلقت مراتي تلات مرات', 'حكم الطلاق في الحيض'],
    },
    verses: ['2:229-230', '65:1', '2:228'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5251,
        keyPhrase: 'مره فليراجعها، ثم ليمسكها حتى تطهر ثم تحيض، ثم تطهر، ثم إن شاء أمسك بعد وإن شاء طلق قبل أن يمس',
      },
      {
        collection: 'Muslim',
        number: 1471,
        keyPhrase: 'مره فليراجعها ثم ليتركها حتى تطهر ثم تحيض ثم تطهر ثم إن شاء أمسك بعد وإن شاء طلق قبل أن يمس',
      },
    ],
    summary: {
      en: 'Divorce may be given twice, followed by honourable retention, within the waiting period, or kind release; after a third she is not lawful to him until she has married another. She is not to be turned out of her home in the waiting period, except for flagrant indecency. The Prophet had Ibn Umar take back a wife divorced during her period, and decide once she was pure after a further period.',
      ar: 'الطلاق طلقتان يعقبهما إبقاء بالحسنى في أثناء العدة أو فراق بالحسنى، وبعد الثالثة تحرم عليه إلى أن تتزوج آخر. ولا تُخرج المعتدة من بيتها إلا لفاحشة ظاهرة. وأمر النبي ﷺ ابن عمر بمراجعة زوجة طلقها حائضًا، وأن يقرر بعد طهرها من حيضة أخرى.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'khul',
    title: { en: "Divorce at the wife's request", ar: 'الخلع' },
    phrasings: {
      en: [
        'Can a wife ask for divorce',
        'What is khula',
        'Must I return the mahr to leave my husband',
        'I want to end my marriage as a woman',
      ],
      ar: ['ما هو الخلع', 'هل للمرأة أن تطلب الطلاق', 'ابغى اخلع زوجي', 'رد المهر في الخلع'],
    },
    verses: ['2:229'],
    hadith: [{ collection: 'Bukhari', number: 5273, keyPhrase: 'اقبل الحديقة وطلقها تطليقة' }],
    summary: {
      en: "When a couple fear they cannot keep Allah's limits, the verse allows the wife to give something for her release. The wife of Thabit ibn Qays agreed to return his garden, and the Prophet told him to accept it and divorce her.",
      ar: 'تبيح الآية للزوجة أن تفتدي نفسها إذا خيف ألا يلتزم الزوجان بحدود الله. وقبلت زوجة ثابت بن قيس رد بستانه، فأمره النبي ﷺ بأخذه وتطليقها.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'waiting-period',
    title: { en: 'The waiting period after divorce', ar: 'عدة المطلقة' },
    phrasings: {
      en: [
        'How long is iddah after divorce',
        'Iddat of a pregnant woman',
        'When can a divorced woman remarry',
        'Waiting period after menopause',
      ],
      ar: ['كم عدة المطلقة', 'ما عدة الحامل', 'اتطلقت متى اقدر اتزوج', 'عدة من لا تحيض'],
    },
    verses: ['2:228', '65:4'],
    hadith: [],
    summary: {
      en: 'A divorced woman waits three quru, a term that the verse does not define. The period is three months for one who does not menstruate, and until delivery for one who is pregnant.',
      ar: 'عدة المطلقة ثلاثة قروء، ولا تفسر الآية معنى القرء. وهي لمن لا تحيض ثلاثة أشهر، وللحامل إلى الولادة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'widow-mourning',
    title: { en: "A widow's waiting period and mourning", ar: 'عدة الوفاة والحداد' },
    phrasings: {
      en: [
        "How long is a widow's iddah",
        'How many days may we mourn',
        "Iddat after a husband's death",
        'Mourning period for a relative',
      ],
      ar: ['كم عدة المتوفى عنها زوجها', 'ما مدة الحداد على الميت', 'زوجي توفى كم اقعد في العدة', 'إحداد الأرملة'],
    },
    verses: ['2:234', '65:4'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5334,
        keyPhrase: 'لا يحل لامرأة تؤمن بالله واليوم الآخر أن تحد على ميت فوق ثلاث ليال، إلا على زوج أربعة أشهر وعشرا',
      },
      {
        collection: 'Muslim',
        number: 1486,
        keyPhrase: 'لا يحل لامرأة تؤمن بالله واليوم الآخر تحد على ميت فوق ثلاث إلا على زوج أربعة أشهر وعشرا',
      },
    ],
    summary: {
      en: "A widow waits four months and ten days; another verse sets a pregnant woman's term at delivery. A woman may not observe mourning beyond three nights for anyone except her husband.",
      ar: 'تعتد الأرملة أربعة أشهر وعشرة أيام، وتجعل آية أخرى أجل الحامل الولادة. ولا يجوز للمرأة الإحداد أكثر من ثلاث ليالٍ لغير زوجها.',
    },
    schoolsDiffer: false,
  },
];
