// Guide topics on the actions and words of prayer.
import type { GuideTopic } from './topic';

export const PRAYER_STEPS_TOPICS: GuideTopic[] = [
  {
    id: 'how-to-pray',
    title: { en: 'How to pray', ar: 'صفة الصلاة' },
    phrasings: {
      en: [
        'How do I pray step by step',
        'Basic movements of salah',
        'Correct way to perform namaz',
        'Is my prayer valid if I rush it',
      ],
      ar: ['كيف أصلي صلاة صحيحة', 'ما أركان الصلاة', 'علمني ازاي اصلي', 'حكم السرعة وترك الطمأنينة في الصلاة'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 757,
        keyPhrase:
          'إذا قمت إلى الصلاة فكبر، ثم اقرأ ما تيسر معك من القرآن، ثم اركع حتى تطمئن راكعا، ثم ارفع حتى تعتدل قائما',
      },
      { collection: 'Muslim', number: 397, keyPhrase: 'إذا قمت إلى الصلاة فأسبغ الوضوء ثم استقبل القبلة فكبر' },
      {
        collection: 'Bukhari',
        number: 6251,
        keyPhrase: 'ثم اسجد حتى تطمئن ساجدا، ثم ارفع حتى تطمئن جالسا، ثم اسجد حتى تطمئن ساجدا',
      },
      { collection: 'Bukhari', number: 756, keyPhrase: 'لا صلاة لمن لم يقرأ بفاتحة الكتاب' },
      { collection: 'Muslim', number: 498, keyPhrase: 'وكان يختم الصلاة بالتسليم' },
    ],
    summary: {
      en: 'The Prophet had a man repeat his prayer and then taught him: make wudu, face the qibla, say the takbir, recite what Quran you can, bow, stand upright, prostrate, sit and prostrate again, settling in each position, and do so throughout the prayer. Another hadith denies the prayer of someone who omits al-Fatihah. Aishah adds that he said the tashahhud after every two rakahs and ended the prayer with the salam.',
      ar: 'أمر النبي ﷺ رجلًا بإعادة صلاته ثم علّمه: الوضوء، واستقبال القبلة، والتكبير، وقراءة المتيسر من القرآن، والركوع، والاعتدال، والسجود، والجلوس، والسجود ثانية، مع الطمأنينة، وأن يلتزم ذلك في الصلاة جميعها. وينفي حديث آخر صلاة من ترك الفاتحة. وذكرت عائشة أنه كان يتشهد بعد كل ركعتين وينهي صلاته بالسلام.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'opening-supplication',
    title: { en: 'The opening supplication', ar: 'دعاء الاستفتاح' },
    phrasings: {
      en: [
        'What do I say after the first takbir',
        'Opening dua of salah',
        'What is dua al-istiftah',
        'Supplication before Fatiha in namaz',
      ],
      ar: ['ما دعاء الاستفتاح', 'ماذا أقول بعد تكبيرة الإحرام', 'وش اقول اول الصلاة قبل الفاتحة', 'دعاء افتتاح الصلاة'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 744,
        keyPhrase:
          'اللهم باعد بيني وبين خطاياى كما باعدت بين المشرق والمغرب، اللهم نقني من الخطايا كما ينقى الثوب الأبيض من الدنس، اللهم اغسل خطاياى بالماء والثلج والبرد',
      },
      {
        collection: 'Muslim',
        number: 598,
        keyPhrase:
          'اللهم باعد بيني وبين خطاياى كما باعدت بين المشرق والمغرب اللهم نقني من خطاياى كما ينقى الثوب الأبيض من الدنس اللهم اغسلني من خطاياى بالثلج والماء والبرد',
      },
    ],
    summary: {
      en: 'Between the takbir and the recitation the Prophet paused briefly, asking Allah to put his sins far from him and to cleanse and wash him of them.',
      ar: 'كان النبي ﷺ يسكت قليلًا بعد التكبير وقبل القراءة، يسأل الله أن يبعد عنه الخطايا وأن ينقيه ويغسله منها.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'hands-in-prayer',
    title: { en: 'Raising and placing the hands', ar: 'رفع اليدين ووضعهما في الصلاة' },
    phrasings: {
      en: [
        'When do I raise my hands in salah',
        'Where do I put my hands while praying',
        'Is rafa yadain sunnah',
        'Folding the arms or leaving them at the sides in namaz',
      ],
      ar: ['متى أرفع يدي في الصلاة', 'أين أضع يدي أثناء القيام', 'وين احط ايدي في الصلاة', 'حكم القبض والسدل'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 735,
        keyPhrase:
          'كان يرفع يديه حذو منكبيه إذا افتتح الصلاة، وإذا كبر للركوع، وإذا رفع رأسه من الركوع رفعهما كذلك أيضا',
      },
      {
        collection: 'Muslim',
        number: 390,
        keyPhrase:
          'إذا افتتح الصلاة رفع يديه حتى يحاذي منكبيه وقبل أن يركع وإذا رفع من الركوع ولا يرفعهما بين السجدتين',
      },
      {
        collection: 'Bukhari',
        number: 740,
        keyPhrase: 'كان الناس يؤمرون أن يضع الرجل اليد اليمنى على ذراعه اليسرى في الصلاة',
      },
      { collection: 'Muslim', number: 401, keyPhrase: 'ثم وضع يده اليمنى على اليسرى' },
    ],
    summary: {
      en: 'These reports describe the Prophet raising his hands to shoulder or ear level at the start of prayer, and raising them before and after bowing. They describe the right hand placed on the left, without saying where on the body.',
      ar: 'تصف هذه الروايات رفع النبي ﷺ يديه إلى مستوى الكتفين أو الأذنين في بداية الصلاة، ورفعهما قبل الركوع وبعده. وفيها جعل اليمنى فوق اليسرى دون تحديد موضعهما من البدن.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'fatihah-in-prayer',
    title: { en: 'Al-Fatihah and amin in prayer', ar: 'الفاتحة والتأمين في الصلاة' },
    phrasings: {
      en: [
        'Must I recite Fatiha in every prayer',
        'Do I read al-Fatihah behind the imam',
        'Is namaz valid without Surah Fatiha',
        'Saying ameen after the imam',
      ],
      ar: [
        'هل تجب قراءة الفاتحة في الصلاة',
        'حكم قراءة الفاتحة خلف الإمام',
        'اقرا الفاتحة ورا الامام ولا اسكت',
        'قول آمين بعد الإمام',
      ],
    },
    verses: ['7:204'],
    hadith: [
      { collection: 'Bukhari', number: 756, keyPhrase: 'لا صلاة لمن لم يقرأ بفاتحة الكتاب' },
      { collection: 'Muslim', number: 394, keyPhrase: 'لا صلاة لمن لم يقرأ بفاتحة الكتاب' },
      { collection: 'Muslim', number: 404, keyPhrase: 'وإذا قرأ فأنصتوا' },
      { collection: 'Bukhari', number: 780, keyPhrase: 'إذا أمن الإمام فأمنوا' },
      { collection: 'Muslim', number: 410, keyPhrase: 'إذا أمن الإمام فأمنوا' },
    ],
    summary: {
      en: 'The hadith denies the prayer of someone who omits al-Fatihah, while the verse commands listening silently to recitation, as does a narration in Muslim. Worshippers are told to say amin when the imam does, with forgiveness promised when it coincides with that of the angels.',
      ar: 'ينفي الحديث صلاة من ترك الفاتحة، وتأمر الآية بالاستماع والإنصات عند تلاوة القرآن، وجاء الأمر بالإنصات أيضًا في رواية لمسلم. وأُمر المصلون بالتأمين مع الإمام، ووُعد بالمغفرة من صادف تأمينه تأمين الملائكة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'bowing-prostration-words',
    title: { en: 'What to say when bowing and prostrating', ar: 'أذكار الركوع والسجود' },
    phrasings: {
      en: [
        'What do I say in ruku and sujood',
        'Can I make dua in sajdah',
        'Tasbih of bowing and prostration',
        'What to say when rising from ruku',
      ],
      ar: [
        'ماذا أقول في الركوع والسجود',
        'ما فضل الدعاء في السجود',
        'ينفع ادعي وانا ساجد',
        'ماذا يقال عند الرفع من الركوع',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 772,
        keyPhrase:
          'ثم ركع فجعل يقول سبحان ربي العظيم . فكان ركوعه نحوا من قيامه ثم قال سمع الله لمن حمده . ثم قام طويلا قريبا مما ركع ثم سجد فقال سبحان ربي الأعلى',
      },
      { collection: 'Bukhari', number: 794, keyPhrase: 'سبحانك اللهم ربنا وبحمدك، اللهم اغفر لي' },
      { collection: 'Muslim', number: 484, keyPhrase: 'سبحانك اللهم ربنا وبحمدك اللهم اغفر لي' },
      { collection: 'Muslim', number: 482, keyPhrase: 'أقرب ما يكون العبد من ربه وهو ساجد فأكثروا الدعاء' },
    ],
    summary: {
      en: 'The Prophet glorified his Lord as the Magnificent when bowing and as the Most High when prostrating, and in both he also praised Allah and asked forgiveness. On rising he declared that Allah hears those who praise Him. He urged much supplication in prostration, when a servant is nearest to his Lord.',
      ar: 'كان النبي ﷺ يسبّح ربه باسم العظيم راكعًا وباسم الأعلى ساجدًا، ويحمده ويستغفره فيهما، ويأتي بالتسميع عند الرفع. وحثّ على الإكثار من الدعاء في السجود لأنه أقرب أحوال العبد إلى الله.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'how-to-prostrate',
    title: { en: 'How to prostrate', ar: 'أعضاء السجود' },
    phrasings: {
      en: [
        'Which body parts touch the ground in sujood',
        'How do I do sajdah correctly',
        'Does my nose touch the floor in prostration',
        'The seven limbs of sujud',
      ],
      ar: ['ما أعضاء السجود السبعة', 'كيف أسجد سجودا صحيحا', 'الانف يلمس الارض في السجود ولا لا', 'صفة السجود'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 812,
        keyPhrase:
          'أمرت أن أسجد على سبعة أعظم على الجبهة وأشار بيده على أنفه واليدين، والركبتين وأطراف القدمين، ولا نكفت الثياب والشعر',
      },
      {
        collection: 'Muslim',
        number: 490,
        keyPhrase: 'أمرت أن أسجد على سبع ولا أكفت الشعر ولا الثياب الجبهة والأنف واليدين والركبتين والقدمين',
      },
    ],
    summary: {
      en: 'The Prophet was commanded to prostrate on seven parts: the forehead (he pointed to his nose as he said it), both hands, both knees and the toes of both feet, and not to tuck up clothes or hair.',
      ar: 'أُمر النبي ﷺ بالسجود على سبعة أعضاء: الجبهة، وأشار معها إلى الأنف، والكفين، والركبتين، وأصابع القدمين، ونُهي عن ضم الثوب والشعر.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'tashahhud',
    title: { en: 'The tashahhud and what follows it', ar: 'التشهد والدعاء بعده' },
    phrasings: {
      en: [
        'What is the tashahhud',
        'What do I recite while sitting in salah',
        'Attahiyat in namaz',
        'Dua before the final salam',
      ],
      ar: ['ما صيغة التشهد', 'ماذا أقول في التشهد الأخير', 'وش اقول في التحيات', 'الدعاء قبل السلام من الصلاة'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 6265,
        keyPhrase:
          'التحيات لله والصلوات والطيبات، السلام عليك أيها النبي ورحمة الله وبركاته، السلام علينا وعلى عباد الله الصالحين، أشهد أن لا إله إلا الله وأشهد أن محمدا عبده ورسوله',
      },
      { collection: 'Muslim', number: 402, keyPhrase: 'ثم يتخير من المسألة ما شاء' },
      {
        collection: 'Muslim',
        number: 588,
        keyPhrase:
          'إذا تشهد أحدكم فليستعذ بالله من أربع يقول اللهم إني أعوذ بك من عذاب جهنم ومن عذاب القبر ومن فتنة المحيا والممات ومن شر فتنة المسيح الدجال',
      },
    ],
    summary: {
      en: 'The Prophet taught words for the sitting that honour Allah, send peace on the Prophet, the worshippers and all righteous servants, and end with the two testimonies. One then asks for what one wishes, and seeks refuge from Hell, the punishment of the grave, the trials of life and death, and the Dajjal.',
      ar: 'علّم النبي ﷺ للجلوس تشهدًا فيه تعظيم الله، والسلام على النبي والمصلين والصالحين، ثم الشهادتان. وبعده يدعو المصلي بما أحب، ويستعيذ من النار وعذاب القبر وفتن الحياة والموت والدجال.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'dhikr-after-prayer',
    title: { en: 'Remembrance after prayer', ar: 'الأذكار بعد الصلاة' },
    phrasings: {
      en: [
        'What do I say after salah',
        'Dhikr after the obligatory prayer',
        'Tasbih 33 times after namaz',
        'Adhkar after the salam',
      ],
      ar: ['ما الأذكار بعد الصلاة المفروضة', 'التسبيح دبر الصلاة', 'اقول ايه بعد ما اسلم من الصلاة', 'كيف أختم الصلاة'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 591,
        keyPhrase:
          'كان رسول الله صلى الله عليه وسلم إذا انصرف من صلاته استغفر ثلاثا وقال اللهم أنت السلام ومنك السلام تباركت ذا الجلال والإكرام',
      },
      {
        collection: 'Muslim',
        number: 597,
        keyPhrase:
          'من سبح الله في دبر كل صلاة ثلاثا وثلاثين وحمد الله ثلاثا وثلاثين وكبر الله ثلاثا وثلاثين فتلك تسعة وتسعون وقال تمام المائة لا إله إلا الله وحده لا شريك له له الملك وله الحمد وهو على كل شىء قدير غفرت خطاياه',
      },
      {
        collection: 'Bukhari',
        number: 844,
        keyPhrase:
          'لا إله إلا الله وحده لا شريك له، له الملك، وله الحمد، وهو على كل شىء قدير، اللهم لا مانع لما أعطيت، ولا معطي لما منعت، ولا ينفع ذا الجد منك الجد',
      },
      {
        collection: 'Muslim',
        number: 593,
        keyPhrase:
          'لا إله إلا الله وحده لا شريك له له الملك وله الحمد وهو على كل شىء قدير اللهم لا مانع لما أعطيت ولا معطي لما منعت ولا ينفع ذا الجد منك الجد',
      },
    ],
    summary: {
      en: 'After prayer the Prophet asked forgiveness three times, praised Allah as the source of peace, and declared His oneness. Whoever says tasbih, tahmid and takbir thirty-three times each after every prayer and completes the hundred with the declaration of oneness is promised forgiveness, however many his sins.',
      ar: 'كان النبي ﷺ بعد الصلاة يستغفر ثلاث مرات ويثني على الله باسمه السلام ويهلل. ومن أتى عقب كل صلاة بالتسبيح والتحميد والتكبير، كلٌّ ثلاث وثلاثون مرة، وأكمل المائة بالتهليل، وُعد بمغفرة ذنوبه وإن كثرت.',
    },
    schoolsDiffer: false,
  },
];
