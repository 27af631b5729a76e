// Guide topics on lawful and unlawful food and drink.
import type { GuideTopic } from './topic';

export const FOOD_TOPICS: GuideTopic[] = [
  {
    id: 'forbidden-foods',
    title: { en: 'Pork and other forbidden foods', ar: 'الأطعمة المحرمة' },
    phrasings: {
      en: [
        'Is pork haram',
        'What foods are forbidden in Islam',
        'Can I eat haram food if I am starving',
        'Can Muslims eat bacon, ham or blood',
      ],
      ar: ['ما حكم أكل لحم الخنزير', 'ما الأطعمة المحرمة', 'ايش الاكل الحرام', 'أكل الميتة عند الضرورة'],
    },
    verses: ['2:173', '5:3'],
    hadith: [],
    summary: {
      en: 'The verses forbid carrion, blood, pork, and what is dedicated to other than Allah, along with animals killed by strangling, a blow, a fall, goring or a predator unless slaughtered in time. Someone forced by necessity, without desire or excess, bears no sin.',
      ar: 'تحرّم الآيتان أكل الميتة والدم والخنزير والمذبوح لغير الله، وما مات خنقًا أو ضربًا أو سقوطًا أو نطحًا أو افتراسًا ما لم يُدرك بالذبح. ولا يأثم المضطر إذا لم يبغِ ولم يتجاوز.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'intoxicants',
    title: { en: 'Alcohol and intoxicants', ar: 'الخمر والمسكرات' },
    phrasings: {
      en: [
        'Is alcohol haram',
        'Why can Muslims not drink wine or beer',
        'Are intoxicating drugs like weed forbidden',
        'What is khamr',
      ],
      ar: ['ما حكم شرب الخمر', 'لماذا حرمت الخمر', 'الحشيش والمخدرات حرام ولا لا', 'حكم الكحول والمسكرات'],
    },
    verses: ['5:90-91'],
    hadith: [
      { collection: 'Muslim', number: 2003, keyPhrase: 'كل مسكر خمر وكل مسكر حرام' },
      { collection: 'Bukhari', number: 5585, keyPhrase: 'كل شراب أسكر فهو حرام' },
    ],
    summary: {
      en: 'The verses command avoiding wine, through which Satan stirs enmity and keeps people from remembrance and prayer. The Prophet said that everything which intoxicates counts as wine and is forbidden.',
      ar: 'تأمر الآيتان باجتناب الخمر، فبها يثير الشيطان العداوة ويصرف عن الذكر والصلاة. وبيّن النبي ﷺ أن جميع ما يُسكر داخل في الخمر ومحرم.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'meat-of-others',
    title: { en: 'Meat from non-Muslims or of unknown slaughter', ar: 'ذبائح أهل الكتاب' },
    phrasings: {
      en: [
        'Can I eat meat from Christians and Jews',
        'Is kosher meat halal',
        'I do not know if bismillah was said over this chicken',
        'Supermarket or restaurant meat in the West',
      ],
      ar: [
        'ما حكم ذبائح أهل الكتاب',
        'أكل اللحم في بلاد الغرب',
        'ما ادري سموا على اللحم ولا لا',
        'حكم اللحوم والدجاج المستورد',
      ],
    },
    verses: ['5:5', '6:121'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5507,
        keyPhrase: 'إن قوما يأتونا باللحم لا ندري أذكر اسم الله عليه أم لا فقال سموا عليه أنتم وكلوه',
      },
    ],
    summary: {
      en: "One verse makes the food of the People of the Book lawful, and another forbids what Allah's name was not pronounced over. Asked about meat from recent converts, when it was unknown whether they had said the name, the Prophet said to say it and eat.",
      ar: 'تبيح آية طعام أهل الكتاب، وتنهى أخرى عما تُركت عليه التسمية. وسُئل النبي ﷺ عن لحم يأتي به قوم أسلموا حديثًا ولا يُعلم هل سمّوا عليه، فأمر بالتسمية والأكل.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'seafood',
    title: { en: 'Seafood', ar: 'طعام البحر' },
    phrasings: {
      en: [
        'Is all seafood halal',
        'Can I eat shrimp, crab or lobster',
        'Does fish need to be slaughtered',
        'Eating a sea creature found dead',
      ],
      ar: [
        'هل كل المأكولات البحرية حلال',
        'حكم أكل ميتة البحر',
        'الجمبري والكابوريا حلال ولا لا',
        'هل يحتاج السمك إلى ذبح',
      ],
    },
    verses: ['5:96'],
    hadith: [
      { collection: 'Bukhari', number: 4362, keyPhrase: 'كلوا رزقا أخرجه الله' },
      { collection: 'Muslim', number: 1935, keyPhrase: 'هو رزق أخرجه الله لكم فهل معكم من لحمه شىء فتطعمونا' },
    ],
    summary: {
      en: 'The verse makes the catch and food of the sea lawful. Companions ate from a huge sea creature washed up dead, and the Prophet approved and ate some. These texts do not list species.',
      ar: 'تبيح الآية ما يُصاد من البحر وطعامه. وأكل الصحابة من حوت قذفه البحر ميتًا، فأقرهم النبي ﷺ وأكل منه. ولا تفصّل هذه النصوص الأنواع.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'forbidden-animals',
    title: { en: 'Predators, donkeys and horses', ar: 'السباع والحمر والخيل' },
    phrasings: {
      en: [
        'Which animals are haram to eat',
        'Is horse meat halal',
        'Can I eat donkey meat',
        'Eating predators or birds of prey',
      ],
      ar: ['ما الحيوانات التي يحرم أكلها', 'ما حكم لحم الخيل', 'لحم الحمير حرام ولا لا', 'أكل السباع والطيور الجارحة'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 1934,
        keyPhrase: 'نهى رسول الله صلى الله عليه وسلم عن كل ذي ناب من السباع وعن كل ذي مخلب من الطير',
      },
      { collection: 'Bukhari', number: 5530, keyPhrase: 'نهى عن أكل كل ذي ناب من السباع' },
      {
        collection: 'Bukhari',
        number: 5520,
        keyPhrase: 'نهى النبي صلى الله عليه وسلم يوم خيبر عن لحوم الحمر، ورخص في لحوم الخيل',
      },
      { collection: 'Muslim', number: 1941, keyPhrase: 'نهى يوم خيبر عن لحوم الحمر الأهلية وأذن في لحوم الخيل' },
    ],
    summary: {
      en: 'The Prophet forbade eating fanged predators and birds with talons. At Khaybar he forbade the meat of domestic donkeys and allowed horse meat.',
      ar: 'نهى النبي ﷺ عن أكل السباع ذوات الأنياب والطيور ذوات المخالب. وفي خيبر منع لحم الحمير الأهلية وأذن في لحم الخيل.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'eating-manners',
    title: { en: 'Manners of eating', ar: 'آداب الطعام' },
    phrasings: {
      en: [
        'What do I say before and after eating',
        'Sunnah table manners',
        'Can I eat with my left hand',
        'Dua for meals',
      ],
      ar: ['ما آداب الأكل', 'ماذا أقول قبل الطعام وبعده', 'ينفع اكل بايدي الشمال', 'التسمية والحمد على الطعام'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5376, keyPhrase: 'سم الله، وكل بيمينك وكل مما يليك' },
      { collection: 'Muslim', number: 2022, keyPhrase: 'سم الله وكل بيمينك وكل مما يليك' },
      {
        collection: 'Muslim',
        number: 2734,
        keyPhrase: 'إن الله ليرضى عن العبد أن يأكل الأكلة فيحمده عليها أو يشرب الشربة فيحمده عليها',
      },
      {
        collection: 'Bukhari',
        number: 5409,
        keyPhrase: 'ما عاب النبي صلى الله عليه وسلم طعاما قط، إن اشتهاه أكله، وإن كرهه تركه',
      },
      {
        collection: 'Muslim',
        number: 2064,
        keyPhrase: 'ما عاب رسول الله صلى الله عليه وسلم طعاما قط كان إذا اشتهى شيئا أكله وإن كرهه تركه',
      },
    ],
    summary: {
      en: "The Prophet taught saying Allah's name, eating with the right hand and taking what is nearest. Allah is pleased when a person praises Him after food or drink. The Prophet never criticised food: he ate it or left it.",
      ar: 'علّم النبي ﷺ التسمية والأكل باليمين ومن الجهة القريبة. والله يرضى عمن يحمده بعد طعامه وشرابه. ولم يكن ﷺ يذم طعامًا، فإما أن يأكله أو يدعه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'drinking-manners',
    title: { en: 'Manners of drinking', ar: 'آداب الشرب' },
    phrasings: {
      en: [
        'Can I drink while standing',
        'Sunnah way to drink water',
        'Drinking in three breaths',
        'Must I sit down to drink',
      ],
      ar: ['ما حكم الشرب قائما', 'ما آداب شرب الماء', 'ينفع اشرب وانا واقف', 'الشرب على ثلاث دفعات'],
    },
    verses: [],
    hadith: [
      { collection: 'Muslim', number: 2024, keyPhrase: 'أن النبي صلى الله عليه وسلم زجر عن الشرب قائما' },
      { collection: 'Bukhari', number: 5617, keyPhrase: 'شرب النبي صلى الله عليه وسلم قائما من زمزم' },
      { collection: 'Muslim', number: 2027, keyPhrase: 'سقيت رسول الله صلى الله عليه وسلم من زمزم فشرب وهو قائم' },
      { collection: 'Bukhari', number: 5631, keyPhrase: 'كان يتنفس ثلاثا' },
      { collection: 'Bukhari', number: 153, keyPhrase: 'إذا شرب أحدكم فلا يتنفس في الإناء' },
      { collection: 'Muslim', number: 267, keyPhrase: 'أن النبي صلى الله عليه وسلم نهى أن يتنفس في الإناء' },
    ],
    summary: {
      en: 'One report has the Prophet forbidding drinking while standing, and another has him drinking Zamzam standing. He paused for breath three times when drinking, and forbade breathing into the vessel.',
      ar: 'ورد نهي النبي ﷺ عن الشرب واقفًا، وورد أنه شرب ماء زمزم واقفًا. وكان يشرب على ثلاثة أنفاس، ونهى عن التنفس داخل الإناء.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'gold-vessels',
    title: { en: 'Gold and silver tableware', ar: 'آنية الذهب والفضة' },
    phrasings: {
      en: [
        'Can I eat from silver plates',
        'Drinking from a gold cup',
        'Are gold and silver dishes haram',
        'Using silver tableware',
      ],
      ar: [
        'ما حكم الأكل في آنية الذهب والفضة',
        'الشرب في كأس من فضة',
        'عندي صحون فضة اكل فيها',
        'استعمال أواني الذهب للطعام',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5426, keyPhrase: 'ولا تشربوا في آنية الذهب والفضة، ولا تأكلوا في صحافها' },
      { collection: 'Muslim', number: 2067, keyPhrase: 'لا تشربوا في إناء الذهب والفضة' },
    ],
    summary: {
      en: 'The Prophet forbade drinking from gold and silver vessels and eating from such dishes.',
      ar: 'نهى النبي ﷺ عن استعمال الأواني الذهبية والفضية في الشرب والأكل.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'doubtful-matters',
    title: { en: 'Doubtful matters', ar: 'الشبهات' },
    phrasings: {
      en: [
        'I am not sure if something is halal or haram',
        'What does mashbooh mean',
        'Should I avoid doubtful things',
        'Grey areas in Islam',
      ],
      ar: [
        'ماذا أفعل إذا اشتبه علي الحلال والحرام',
        'ما معنى اتقاء الشبهات',
        'مش عارف ده حلال ولا حرام',
        'ترك الأمور المشتبهة',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 52, keyPhrase: 'الحلال بين والحرام بين، وبينهما مشبهات' },
      { collection: 'Muslim', number: 1599, keyPhrase: 'فمن اتقى الشبهات استبرأ لدينه وعرضه' },
    ],
    summary: {
      en: "The lawful and the unlawful are clear, and between them lie doubtful matters that many people do not know. Avoiding these protects one's religion and honour, while entering them risks the unlawful.",
      ar: 'الحلال والحرام واضحان، وبينهما أمور ملتبسة تخفى على كثيرين. وتجنبها صيانة للدين والعرض، والدخول فيها يوشك أن يوقع في الحرام.',
    },
    schoolsDiffer: false,
  },
];
