// Guide topics on getting married.
import type { GuideTopic } from './topic';

export const MARRIAGE_TOPICS: GuideTopic[] = [
  {
    id: 'marriage-purpose',
    title: { en: 'Encouragement to marry', ar: 'الترغيب في الزواج' },
    phrasings: {
      en: [
        'What does Islam say about getting married',
        'What is the purpose of nikah',
        'I cannot afford to marry',
        'Should young people marry',
      ],
      ar: ['ما فضل الزواج', 'ما الحكمة من النكاح', 'نفسي اتجوز ومش قادر', 'نصيحة النبي للشباب في الزواج'],
    },
    verses: ['30:21'],
    hadith: [
      { collection: 'Bukhari', number: 5066, keyPhrase: 'يا معشر الشباب من استطاع الباءة فليتزوج' },
      { collection: 'Muslim', number: 1400, keyPhrase: 'يا معشر الشباب من استطاع منكم الباءة فليتزوج' },
    ],
    summary: {
      en: "The verse counts tranquillity, love and mercy between spouses among Allah's signs. The Prophet urged young people who are able to marry, as it guards the gaze and chastity, and advised fasting for those who cannot.",
      ar: 'تعد الآية السكن والمودة والرحمة بين الزوجين من آيات الله. وحث النبي ﷺ القادر من الشباب على الزواج لما فيه من حفظ النظر والعفة، وأرشد العاجز إلى الصيام.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'choosing-spouse',
    title: { en: 'Choosing a spouse and proposing', ar: 'اختيار الزوجة والخطبة' },
    phrasings: {
      en: [
        'What should I look for in a spouse',
        'Can I see her before marriage',
        'Proposing to someone already engaged',
        'Rules of khitbah or rishta',
      ],
      ar: [
        'كيف أختار شريكة حياتي',
        'ما حكم النظرة الشرعية',
        'ينفع اشوف البنت قبل الخطوبة',
        'حكم الخطبة على خطبة الغير',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5090,
        keyPhrase: 'تنكح المرأة لأربع لمالها ولحسبها وجمالها ولدينها، فاظفر بذات الدين تربت يداك',
      },
      {
        collection: 'Muslim',
        number: 1466,
        keyPhrase: 'تنكح المرأة لأربع لمالها ولحسبها ولجمالها ولدينها فاظفر بذات الدين تربت يداك',
      },
      { collection: 'Muslim', number: 1424, keyPhrase: 'أنظرت إليها . قال لا . قال فاذهب فانظر إليها' },
      {
        collection: 'Bukhari',
        number: 5142,
        keyPhrase: 'ولا يخطب الرجل على خطبة أخيه، حتى يترك الخاطب قبله، أو يأذن له الخاطب',
      },
      { collection: 'Muslim', number: 1412, keyPhrase: 'ولا يخطب على خطبة أخيه إلا أن يأذن له' },
    ],
    summary: {
      en: "Women are sought for wealth, lineage, beauty and religion, and the Prophet urged choosing for religion. He told a man to look at the woman he was marrying. He forbade proposing over another's proposal until that suitor withdraws or permits it.",
      ar: 'يُرغب في المرأة للمال والحسب والجمال والدين، وحث النبي ﷺ على اختيار صاحبة الدين. وأمر رجلًا برؤية من يتزوجها. ونهى عن التقدم لمخطوبة الغير إلا إذا انصرف الأول أو أذن.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'marriage-consent',
    title: { en: "The bride's consent", ar: 'رضا المرأة في الزواج' },
    phrasings: {
      en: [
        'Is forced marriage allowed',
        'Can my parents make me marry someone',
        "Is the bride's consent needed for nikah",
        "The wali and a woman's right to refuse",
      ],
      ar: [
        'ما حكم إجبار البنت على الزواج',
        'هل يشترط رضا المرأة في النكاح',
        'اهلي يبون يزوجوني غصب',
        'استئذان الولي للبكر والثيب',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5136, keyPhrase: 'ولا تنكح البكر حتى تستأذن' },
      { collection: 'Muslim', number: 1419, keyPhrase: 'لا تنكح الأيم حتى تستأمر' },
      {
        collection: 'Bukhari',
        number: 5138,
        keyPhrase: 'أن أباها، زوجها وهى ثيب، فكرهت ذلك فأتت رسول الله صلى الله عليه وسلم فرد نكاحه',
      },
    ],
    summary: {
      en: 'The Prophet said a previously married woman is not married off without her instruction, nor a virgin without her permission, which her silence can express. He annulled the marriage of a previously married woman whose father had arranged it against her wish.',
      ar: 'نهى النبي ﷺ عن تزويج الثيب دون أمرها والبكر دون إذنها، وجعل سكوت البكر إذنًا. وأبطل زواج ثيب عقده أبوها وهي كارهة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'mahr',
    title: { en: 'The mahr', ar: 'المهر' },
    phrasings: {
      en: [
        'What is mahr',
        'Is there a minimum dowry',
        'Who owns the haq mehr',
        'Can a husband take back the bridal gift',
      ],
      ar: ['ما حكم المهر', 'ما أقل الصداق', 'المهر من حق مين', 'هل يأخذ الزوج من مهر زوجته'],
    },
    verses: ['4:4'],
    hadith: [{ collection: 'Bukhari', number: 5150, keyPhrase: 'تزوج ولو بخاتم من حديد' }],
    summary: {
      en: 'The verse commands giving women their bridal gift, and allows taking from it only what they willingly give up. The Prophet told a man to marry even if all he gave was an iron ring.',
      ar: 'تأمر الآية بإعطاء النساء مهورهن، وتبيح منه ما تنازلن عنه برضاهن. وأمر النبي ﷺ رجلًا بالزواج وإن لم يقدّم إلا خاتمًا حديديًا.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'wedding-feast',
    title: { en: 'The wedding feast', ar: 'وليمة العرس' },
    phrasings: {
      en: [
        'What is a walima',
        'Should I accept a wedding invitation',
        'Is the walimah sunnah',
        'How big should the wedding meal be',
      ],
      ar: ['ما حكم وليمة العرس', 'إجابة دعوة الزفاف', 'معزوم على فرح لازم اروح', 'مقدار وليمة الزواج'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5167, keyPhrase: 'أولم ولو بشاة' },
      { collection: 'Muslim', number: 1427, keyPhrase: 'أولم ولو بشاة' },
      { collection: 'Bukhari', number: 5173, keyPhrase: 'إذا دعي أحدكم إلى الوليمة فليأتها' },
      { collection: 'Muslim', number: 1429, keyPhrase: 'إذا دعي أحدكم إلى الوليمة فليأتها' },
    ],
    summary: {
      en: 'The Prophet told a newly married Companion to hold a feast, even with one sheep, and told those invited to a wedding feast to attend.',
      ar: 'أمر النبي ﷺ صحابيًا تزوج بإقامة وليمة وإن كانت شاة واحدة، وأمر المدعو إليها بالحضور.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'unmarriageable-relatives',
    title: { en: 'Whom one may not marry', ar: 'المحرمات من النساء' },
    phrasings: {
      en: ['Which relatives can I not marry', 'Can I marry my cousin', 'Can a man marry two sisters'],
      ar: ['من هن المحرمات من النساء', 'ينفع اتجوز بنت عمي', 'حكم الجمع بين الأختين'],
    },
    verses: ['4:22-24'],
    hadith: [
      { collection: 'Bukhari', number: 2645, keyPhrase: 'يحرم من الرضاع ما يحرم من النسب' },
      { collection: 'Bukhari', number: 5109, keyPhrase: 'لا يجمع بين المرأة وعمتها، ولا بين المرأة وخالتها' },
    ],
    summary: {
      en: "The verses forbid marrying a father's wife, mothers, daughters, sisters, aunts, nieces, milk mothers and milk sisters, mothers-in-law, stepdaughters from a consummated marriage, sons' wives, married women, and two sisters at once. Cousins are not in this list. One hadith adds that nursing prohibits what blood kinship does, and another forbids being married to a woman and her aunt at once.",
      ar: 'تحرّم الآيات زوجة الأب، والأم والبنت والأخت والعمة والخالة وابنة الأخ أو الأخت، والأم والأخت بالرضاع، وأم الزوجة، وبنت الزوجة المدخول بها، وزوجة الابن، والمتزوجة، والجمع بين أختين. وليست بنات العم والخال ضمن هذه القائمة. ويضيف حديث أن الرضاع كالنسب في التحريم، وينهى آخر عن الجمع بين الزوجة وعمتها أو خالتها.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'interfaith-marriage',
    title: { en: 'Marrying a non-Muslim', ar: 'الزواج من غير المسلمين' },
    phrasings: {
      en: [
        'Can a Muslim man marry a Christian or Jew',
        'Can a Muslim woman marry a non-Muslim',
        'Interfaith nikah',
        'Marrying a polytheist',
      ],
      ar: ['ما حكم الزواج من كتابية', 'هل تتزوج المسلمة غير المسلم', 'ينفع اتجوز مسيحية', 'حكم نكاح المشركة'],
    },
    verses: ['2:221', '5:5', '60:10'],
    hadith: [],
    summary: {
      en: 'The verses forbid Muslim men and women to marry polytheists until they believe, and say believing women are not lawful to disbelievers. They permit Muslim men to marry chaste women of the People of the Book, with their bridal gift.',
      ar: 'تنهى الآيات المسلمين والمسلمات عن الزواج من أهل الشرك ما لم يؤمنوا، وتقرر أن المؤمنة لا تحل للكافر. وتبيح للمسلم الزواج من الكتابية العفيفة مع إعطائها مهرها.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'polygyny',
    title: { en: 'More than one wife', ar: 'تعدد الزوجات' },
    phrasings: {
      en: [
        'Can a man have four wives',
        'Conditions of polygamy in Islam',
        'My husband wants a second wife',
        'Fairness between co-wives',
      ],
      ar: ['ما حكم تعدد الزوجات', 'ما شرط التعدد', 'زوجي يبي يتزوج علي', 'العدل بين الزوجات'],
    },
    verses: ['4:3', '4:129'],
    hadith: [],
    summary: {
      en: 'The verses permit up to four wives, and direct a man who fears being unjust to one. They say complete evenness is beyond reach, and forbid leaning so far to one that another is left in suspense.',
      ar: 'تبيح الآيتان الزواج إلى أربع، وتوجهان من خشي الجور إلى واحدة. وتقرران أن التسوية التامة غير مستطاعة، وتنهيان عن الميل الذي يترك الزوجة معلقة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'temporary-marriage',
    title: { en: 'Temporary marriage', ar: 'نكاح المتعة' },
    phrasings: {
      en: [
        'Is mutah allowed',
        'Temporary marriage in Islam',
        'Nikah for a fixed period',
        'Did the Prophet forbid muta marriage',
      ],
      ar: ['ما حكم زواج المتعة', 'الزواج المؤقت بمدة', 'جواز المتعة حلال ولا حرام', 'هل نهى النبي عن نكاح المتعة'],
    },
    verses: [],
    hadith: [
      { collection: 'Muslim', number: 1407, keyPhrase: 'نهى عن متعة النساء يوم خيبر' },
      {
        collection: 'Bukhari',
        number: 5115,
        keyPhrase: 'إن النبي صلى الله عليه وسلم نهى عن المتعة وعن لحوم الحمر الأهلية زمن خيبر',
      },
    ],
    summary: {
      en: 'Ali reports that the Prophet forbade temporary marriage at the time of Khaybar.',
      ar: 'روى عليّ أن النبي ﷺ منع زواج المتعة أيام خيبر.',
    },
    schoolsDiffer: false,
  },
];
