// Guide topics on chastity and leisure.
import type { GuideTopic } from './topic';

export const MODESTY_TOPICS: GuideTopic[] = [
  {
    id: 'zina',
    title: { en: 'Sex outside marriage', ar: 'الزنا' },
    phrasings: {
      en: [
        'Is sex before marriage haram',
        'What does the Quran say about zina',
        'Is adultery a sin',
        'Having a boyfriend or girlfriend',
      ],
      ar: ['ما حكم الزنا', 'العلاقات خارج الزواج', 'مصاحب بنت حرام ولا لا', 'النهي عن الاقتراب من الفاحشة'],
    },
    verses: ['17:32', '23:5-7', '5:5'],
    hadith: [],
    summary: {
      en: 'The verses forbid even approaching fornication, calling it an indecency and an evil way, and call those who go beyond lawful relations transgressors. Marriage is contrasted with fornication and with taking secret lovers.',
      ar: 'تنهى الآيات عن مجرد الاقتراب من الزنا وتصفه بالفحش وسوء الطريق، وتصف من تجاوز الحلال بالعدوان. وتجعل الزواج في مقابل السفاح واتخاذ العشيقات.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'lowering-gaze',
    title: { en: 'Lowering the gaze', ar: 'غض البصر' },
    phrasings: {
      en: [
        'What does lowering the gaze mean',
        'Is watching porn haram',
        'Looking at the opposite sex',
        "Can I look at someone's awrah",
      ],
      ar: ['ما معنى غض البصر', 'حكم مشاهدة الأفلام الإباحية', 'مش قادر اغض بصري', 'حكم النظر إلى العورات'],
    },
    verses: ['24:30-31'],
    hadith: [{ collection: 'Muslim', number: 338, keyPhrase: 'لا ينظر الرجل إلى عورة الرجل' }],
    summary: {
      en: "The verses command believing men and women to restrain their gaze and guard their chastity. The Prophet forbade looking at another's nakedness even between two men or two women.",
      ar: 'تأمر الآيتان المؤمنين والمؤمنات بكف النظر وصون الفروج. ونهى النبي ﷺ عن النظر إلى العورة ولو بين رجلين أو امرأتين.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'seclusion',
    title: { en: 'Being alone with a non-mahram', ar: 'الخلوة' },
    phrasings: {
      en: [
        'Can a man and woman be alone together',
        'What is khalwa',
        'Being in a closed room with a non-mahram',
        'Meeting my fiancee alone',
      ],
      ar: ['ما حكم الخلوة بالأجنبية', 'انفراد الرجل بالمرأة', 'ينفع اقعد مع خطيبتي لوحدنا', 'الخلوة مع زميلة العمل'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5233, keyPhrase: 'لا يخلون رجل بامرأة إلا مع ذي محرم' },
      { collection: 'Muslim', number: 1341, keyPhrase: 'لا يخلون رجل بامرأة إلا ومعها ذو محرم' },
    ],
    summary: {
      en: 'The Prophet forbade a man to be alone with a woman unless a mahram of hers is present.',
      ar: 'نهى النبي ﷺ عن انفراد الرجل بالمرأة دون حضور محرم لها.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'handshake',
    title: { en: 'Shaking hands with the opposite sex', ar: 'مصافحة الأجنبية' },
    phrasings: {
      en: [
        'Can I shake hands with a woman',
        'Handshake with a non-mahram man',
        "Did the Prophet shake women's hands",
        'Shaking hands with the opposite gender at work',
      ],
      ar: [
        'ما حكم مصافحة المرأة الأجنبية',
        'هل صافح النبي النساء',
        'ينفع اسلم بايدي على زميلتي',
        'المصافحة بين الجنسين',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5288,
        keyPhrase: 'والله ما مست يد رسول الله صلى الله عليه وسلم يد امرأة قط، غير أنه بايعهن بالكلام',
      },
      {
        collection: 'Muslim',
        number: 1866,
        keyPhrase: 'والله ما مست يد رسول الله صلى الله عليه وسلم يد امرأة قط . غير أنه يبايعهن بالكلام',
      },
    ],
    summary: {
      en: "Describing the women's pledge of allegiance, Aishah says the Prophet took it by words alone and that his hand never touched a woman's hand.",
      ar: 'ذكرت عائشة في وصف بيعة النساء أن النبي ﷺ اكتفى فيها بالقول، وأن يده لم تلمس يد امرأة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'music',
    title: { en: 'Music and singing', ar: 'الغناء والمعازف' },
    phrasings: {
      en: [
        'Is music haram',
        'Can I listen to songs',
        'Playing musical instruments in Islam',
        'Is singing allowed on Eid',
      ],
      ar: ['ما حكم الموسيقى', 'حكم سماع الأغاني', 'الاغاني حرام ولا حلال', 'المعازف والغناء في العيد'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5590, keyPhrase: 'ليكونن من أمتي أقوام يستحلون الحر والحرير والخمر والمعازف' },
      { collection: 'Bukhari', number: 952, keyPhrase: 'يا أبا بكر إن لكل قوم عيدا، وهذا عيدنا' },
      { collection: 'Muslim', number: 892, keyPhrase: 'دعهما يا أبا بكر فإنها أيام عيد' },
    ],
    summary: {
      en: "One hadith warns of people who will treat fornication, silk, wine and musical instruments as lawful. In another, Abu Bakr objected to two girls singing in the Prophet's home on Eid, and the Prophet answered that it was their festival.",
      ar: 'يحذر حديث من قوم يستبيحون الزنا والحرير والخمر وآلات اللهو. وفي آخر أنكر أبو بكر غناء جاريتين في بيت النبي ﷺ يوم عيد، فأجابه بأنه يوم عيدهم.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'images',
    title: { en: 'Making images', ar: 'التصوير' },
    phrasings: {
      en: [
        'Is drawing people or animals haram',
        'Are statues and pictures allowed',
        'Is photography permitted',
        'Can I paint landscapes',
      ],
      ar: ['ما حكم رسم ذوات الأرواح', 'حكم التماثيل والصور', 'التصوير بالجوال حرام', 'هل يجوز رسم الأشجار والطبيعة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 2225, keyPhrase: 'إن أبيت إلا أن تصنع، فعليك بهذا الشجر، كل شىء ليس فيه روح' },
      { collection: 'Muslim', number: 2110, keyPhrase: 'إن كنت لا بد فاعلا فاصنع الشجر وما لا نفس له' },
      { collection: 'Bukhari', number: 5950, keyPhrase: 'أشد الناس عذابا عند الله يوم القيامة المصورون' },
      { collection: 'Muslim', number: 2109, keyPhrase: 'إن أشد الناس عذابا يوم القيامة المصورون' },
    ],
    summary: {
      en: 'The Prophet warned image-makers of severe punishment. Ibn Abbas advised a man who lived by the craft to depict trees and whatever has no soul. These texts do not mention photography.',
      ar: 'توعّد النبي ﷺ صانعي الصور بعذاب شديد. ونصح ابن عباس رجلًا يتكسب بها أن يصور الشجر وما لا روح له. ولا تذكر هذه النصوص التصوير الضوئي.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'keeping-dogs',
    title: { en: 'Keeping a dog', ar: 'اقتناء الكلاب' },
    phrasings: {
      en: [
        'Can I keep a dog as a pet',
        'Is a guard dog allowed',
        'Having a puppy in the house',
        'Dogs for hunting or herding',
      ],
      ar: ['ما حكم تربية الكلاب', 'اقتناء كلب للحراسة', 'ينفع اربي كلب في البيت', 'كلب الصيد والماشية'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 2322,
        keyPhrase: 'من أمسك كلبا فإنه ينقص كل يوم من عمله قيراط، إلا كلب حرث أو ماشية',
      },
      {
        collection: 'Muslim',
        number: 1575,
        keyPhrase: 'من اتخذ كلبا إلا كلب ماشية أو صيد أو زرع انتقص من أجره كل يوم قيراط',
      },
    ],
    summary: {
      en: "The Prophet said that keeping a dog reduces a person's reward each day, unless it is for hunting, livestock or farmland.",
      ar: 'أخبر النبي ﷺ أن اقتناء الكلب يُنقص من ثواب صاحبه يوميًا، إلا ما كان للصيد أو الماشية أو الزرع.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'animal-welfare',
    title: { en: 'Kindness to animals', ar: 'الرفق بالحيوان' },
    phrasings: {
      en: [
        'What does Islam say about treating animals',
        'Reward for feeding stray cats and dogs',
        'Is animal cruelty a sin',
        'Neglecting a pet cat',
      ],
      ar: ['ما فضل الرفق بالحيوان', 'أجر إطعام القطط وسقي الكلاب', 'حبست قطة بدون اكل', 'حكم تعذيب الحيوانات'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 2363, keyPhrase: 'في كل كبد رطبة أجر' },
      { collection: 'Muslim', number: 2244, keyPhrase: 'في كل كبد رطبة أجر' },
      { collection: 'Bukhari', number: 3318, keyPhrase: 'دخلت امرأة النار في هرة ربطتها، فلم تطعمها' },
      {
        collection: 'Muslim',
        number: 2619,
        keyPhrase: 'دخلت امرأة النار في هرة ربطتها فلا هي أطعمتها ولا هي أرسلتها تأكل من خشاش الأرض حتى ماتت هزلا',
      },
    ],
    summary: {
      en: 'A man was forgiven for giving water to a thirsty dog, and there is reward in serving any living creature. A woman entered the Fire over a cat she tied up and starved.',
      ar: 'غُفر لرجل سقى كلبًا عطشان، وفي الإحسان إلى كل حي ثواب. واستحقت امرأة النار بسبب قطة حبستها وجوّعتها.',
    },
    schoolsDiffer: false,
  },
];
