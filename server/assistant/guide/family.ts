// Guide topics on parents, children and relatives.
import type { GuideTopic } from './topic';

export const FAMILY_TOPICS: GuideTopic[] = [
  {
    id: 'parents',
    title: { en: 'Kindness to parents', ar: 'بر الوالدين' },
    phrasings: {
      en: [
        'What are the rights of parents',
        'How should I treat my mother and father',
        'Being rude to elderly parents',
        'Status of the mother in Islam',
      ],
      ar: ['ما فضل بر الوالدين', 'ما حكم عقوق الوالدين', 'رفعت صوتي على امي', 'من أحق الناس بحسن الصحبة الأم أم الأب'],
    },
    verses: ['17:23-24'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5971,
        keyPhrase: 'من أحق بحسن صحابتي قال أمك . قال ثم من قال أمك . قال ثم من قال أمك . قال ثم من قال ثم أبوك',
      },
      {
        collection: 'Muslim',
        number: 2548,
        keyPhrase: 'من أحق بحسن الصحبة قال أمك ثم أمك ثم أمك ثم أبوك ثم أدناك أدناك',
      },
    ],
    summary: {
      en: 'The verses command goodness to parents, especially in old age: no word of irritation, gracious speech, humility and prayer for them. Asked who most deserves good company, the Prophet named the mother three times and then the father.',
      ar: 'تأمر الآيتان بالإحسان إلى الوالدين ولا سيما في الكبر: بترك التأفف والزجر، وبلين الكلام والتواضع والدعاء لهما. وسُئل النبي ﷺ عن أولى الناس بالصحبة الحسنة فذكر الأم ثلاثًا ثم الأب.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'non-muslim-parents',
    title: { en: 'Non-Muslim parents', ar: 'الوالدان غير المسلمين' },
    phrasings: {
      en: [
        'How do I treat my non-Muslim parents',
        'I am a revert and my family is not Muslim',
        'My parents pressure me to leave Islam',
        'Can I keep ties with a disbelieving mother',
      ],
      ar: [
        'كيف أعامل والدي غير المسلمين',
        'صلة الأم الكافرة',
        'اسلمت واهلي مش مسلمين',
        'هل أطيع والدي إذا أمراني بالشرك',
      ],
    },
    verses: ['31:15'],
    hadith: [
      { collection: 'Bukhari', number: 2620, keyPhrase: 'أفأصل أمي قال نعم صلي أمك' },
      { collection: 'Muslim', number: 1003, keyPhrase: 'أفأصل أمي قال نعم صلي أمك' },
    ],
    summary: {
      en: 'The verse says not to obey parents who press one to associate partners with Allah, yet to keep them good company in this life. The Prophet told Asma to maintain ties with her polytheist mother.',
      ar: 'تنهى الآية عن طاعة الوالدين في الشرك، وتأمر مع ذلك بحسن صحبتهما. وأمر النبي ﷺ أسماء بصلة أمها المشركة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'kinship',
    title: { en: 'Ties of kinship', ar: 'صلة الرحم' },
    phrasings: {
      en: [
        'Is cutting off relatives a sin',
        'What is silat ar-rahim',
        'My relatives shun me, must I keep in touch',
        'Reward of keeping family ties',
      ],
      ar: ['ما فضل صلة الرحم', 'ما حكم قطيعة الرحم', 'قرايبي مقاطعيني اوصلهم', 'زيارة الأقارب والسؤال عنهم'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5984, keyPhrase: 'لا يدخل الجنة قاطع' },
      { collection: 'Muslim', number: 2556, keyPhrase: 'لا يدخل الجنة قاطع رحم' },
      { collection: 'Bukhari', number: 5991, keyPhrase: 'ليس الواصل بالمكافئ، ولكن الواصل الذي إذا قطعت رحمه وصلها' },
      { collection: 'Muslim', number: 2557, keyPhrase: 'من سره أن يبسط عليه رزقه أو ينسأ في أثره فليصل رحمه' },
      { collection: 'Bukhari', number: 5986, keyPhrase: 'من أحب أن يبسط له في رزقه، وينسأ له في أثره، فليصل رحمه' },
    ],
    summary: {
      en: 'The Prophet warned that one who severs kinship will not enter Paradise, and linked keeping it to wider provision and longer life. The true keeper of ties is one who maintains them when relatives cut him off.',
      ar: 'توعّد النبي ﷺ قاطع الرحم بعدم دخول الجنة، وربط صلتها بسعة الرزق وطول العمر. والواصل حقًا من يصل أقاربه وإن قطعوه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'raising-children',
    title: { en: 'Raising children', ar: 'تربية الأولاد' },
    phrasings: {
      en: [
        'How should I raise my children in Islam',
        'Reward of raising daughters',
        'Showing affection to kids',
        'Parenting advice from the sunnah',
      ],
      ar: ['كيف أربي أولادي', 'ما فضل تربية البنات', 'ازاي اتعامل مع عيالي', 'الرحمة بالأطفال وتقبيلهم'],
    },
    verses: ['66:6'],
    hadith: [
      { collection: 'Bukhari', number: 5997, keyPhrase: 'من لا يرحم لا يرحم' },
      { collection: 'Muslim', number: 2318, keyPhrase: 'من لا يرحم لا يرحم' },
      { collection: 'Bukhari', number: 5995, keyPhrase: 'من يلي من هذه البنات شيئا فأحسن إليهن كن له سترا من النار' },
      { collection: 'Muslim', number: 2629, keyPhrase: 'من ابتلي من البنات بشىء فأحسن إليهن كن له سترا من النار' },
      {
        collection: 'Muslim',
        number: 2631,
        keyPhrase: 'من عال جاريتين حتى تبلغا جاء يوم القيامة أنا وهو . وضم أصابعه',
      },
    ],
    summary: {
      en: 'The verse commands believers to protect themselves and their families from the Fire. The Prophet kissed his grandson and told a man who never kissed his children that the merciless receive no mercy. Caring well for daughters is a shield from the Fire and brings closeness to him on the Day of Resurrection.',
      ar: 'تأمر الآية المؤمنين بوقاية أنفسهم وأسرهم من النار. وقبّل النبي ﷺ حفيده، وأخبر رجلًا لا يقبّل أولاده أن فاقد الرحمة محروم منها. والإحسان إلى البنات حجاب من النار وسبب للقرب منه ﷺ في القيامة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'breastfeeding',
    title: { en: 'Breastfeeding and weaning', ar: 'مدة الرضاعة' },
    phrasings: {
      en: [
        'How long should I breastfeed',
        'Can I wean before two years',
        'Nursing period in the Quran',
        'Is a wet nurse allowed',
      ],
      ar: ['كم مدة الرضاعة', 'هل يجوز الفطام قبل السنتين', 'ابغى افطم ولدي بدري', 'حكم استئجار مرضعة'],
    },
    verses: ['2:233'],
    hadith: [],
    summary: {
      en: 'Two full years is the term for those who wish to complete nursing. Parents may wean by mutual consent and consultation, and may engage a wet nurse for fair pay.',
      ar: 'تمام الرضاعة سنتان لمن أراد إكمالها. وللوالدين الفطام بالتراضي والتشاور، ولهما اتخاذ مرضعة مع أداء أجرها.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'milk-kinship',
    title: { en: 'Kinship through nursing', ar: 'التحريم بالرضاع' },
    phrasings: {
      en: [
        'Can I marry my milk sister',
        'How many feedings make a mahram',
        'What is radaah kinship',
        'We were breastfed by the same woman',
      ],
      ar: ['ما الذي يحرم بالرضاع', 'كم عدد الرضعات المحرمة', 'رضعت مع بنت خالتي ينفع اتزوجها', 'الأخوة من الرضاعة'],
    },
    verses: ['4:23'],
    hadith: [
      { collection: 'Bukhari', number: 2645, keyPhrase: 'يحرم من الرضاع ما يحرم من النسب' },
      { collection: 'Muslim', number: 1447, keyPhrase: 'يحرم من الرضاعة ما يحرم من النسب' },
      {
        collection: 'Muslim',
        number: 1452,
        keyPhrase: 'كان فيما أنزل من القرآن عشر رضعات معلومات يحرمن . ثم نسخن بخمس معلومات',
      },
    ],
    summary: {
      en: 'The verse forbids marrying milk mothers and milk sisters, and the Prophet said nursing prohibits what blood kinship does. Aishah reports that ten known feedings were first specified and then replaced by five.',
      ar: 'تحرّم الآية الأم والأخت بالرضاع، وبيّن النبي ﷺ أن الرضاع كالنسب في التحريم. وروت عائشة أن العدد كان عشر رضعات ثم نُسخ إلى خمس.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'adoption',
    title: { en: 'Adoption and lineage', ar: 'التبني' },
    phrasings: {
      en: [
        'Is adoption allowed in Islam',
        'Can an adopted child take my surname',
        'Fostering or kafalah instead of adopting',
        'Is an adopted son like a real son',
      ],
      ar: ['ما حكم التبني', 'نسبة الطفل المكفول إلى كافله', 'ينفع اتبنى طفل واكتبه باسمي', 'الفرق بين التبني والكفالة'],
    },
    verses: ['33:4-5'],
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
      en: "The verses say adopted children do not become one's own sons and are to be named after their fathers, or treated as brothers in faith when the father is unknown. Caring for an orphan is promised closeness to the Prophet in Paradise.",
      ar: 'تقرر الآيتان أن المتبنى لا يصير ابنًا، وأنه يُنسب إلى أبيه، فإن جُهل فهو أخ في الدين. وكفالة اليتيم موعود عليها بالقرب من النبي ﷺ في الجنة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'supplication-for-children',
    title: { en: 'Asking Allah for children', ar: 'الدعاء بالذرية' },
    phrasings: {
      en: [
        'Dua for having a baby',
        'Supplication for righteous children',
        'We are struggling with infertility',
        'Dua for a good spouse and family',
      ],
      ar: ['دعاء طلب الذرية', 'الدعاء بصلاح الزوج والأولاد', 'تأخر الحمل وش ادعي', 'دعاء زكريا للإنجاب'],
    },
    verses: ['3:38', '21:89-90', '25:74'],
    hadith: [],
    summary: {
      en: 'Zakariyya asked his Lord for good offspring and not to be left alone, and was granted Yahya. Another verse gives a prayer for spouses and children who are a joy to the eyes.',
      ar: 'سأل زكريا ربه ذرية طيبة وألا يتركه وحيدًا، فرزقه يحيى. وفي آية أخرى دعاء بأن تقر العين بالأزواج والأولاد.',
    },
    schoolsDiffer: false,
  },
];
