// Guide topics on remembrance of Allah and reciting the Quran.
import type { GuideTopic } from './topic';

export const REMEMBRANCE_TOPICS: GuideTopic[] = [
  {
    id: 'dhikr-virtue',
    title: { en: 'The reward of dhikr', ar: 'فضل الذكر والتسبيح' },
    phrasings: {
      en: [
        'What is the reward of dhikr',
        'Saying subhanallah wa bihamdihi 100 times',
        'Which tasbeeh is heavy on the scale',
        'Benefits of zikr',
      ],
      ar: ['ما فضل ذكر الله', 'فضل سبحان الله وبحمده مائة مرة', 'وش احسن تسبيح اقوله', 'الكلمتان الثقيلتان في الميزان'],
    },
    verses: ['33:41-42', '13:28'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 6406,
        keyPhrase:
          'كلمتان خفيفتان على اللسان، ثقيلتان في الميزان، حبيبتان إلى الرحمن، سبحان الله العظيم، سبحان الله وبحمده',
      },
      {
        collection: 'Muslim',
        number: 2694,
        keyPhrase:
          'كلمتان خفيفتان على اللسان ثقيلتان في الميزان حبيبتان إلى الرحمن سبحان الله وبحمده سبحان الله العظيم',
      },
      {
        collection: 'Bukhari',
        number: 6405,
        keyPhrase: 'من قال سبحان الله وبحمده. في يوم مائة مرة حطت خطاياه، وإن كانت مثل زبد البحر',
      },
      {
        collection: 'Muslim',
        number: 2691,
        keyPhrase: 'ومن قال سبحان الله وبحمده في يوم مائة مرة حطت خطاياه ولو كانت مثل زبد البحر',
      },
    ],
    summary: {
      en: 'The verses command abundant remembrance and say hearts find rest in it. Two short phrases glorifying and praising Allah are easy to say, heavy on the scale and dear to Him. Glorifying Him with praise a hundred times in a day removes sins, however many.',
      ar: 'تأمر الآيات بالإكثار من الذكر وتجعله طمأنينة للقلب. وفي التسبيح جملتان يسيرتان في النطق عظيمتان في الوزن يحبهما الله. ومن سبّح بحمده في يومه مائة مرة مُحيت ذنوبه وإن كثرت.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'morning-evening',
    title: { en: 'Morning and evening remembrance', ar: 'أذكار الصباح والمساء' },
    phrasings: {
      en: [
        'What do I say in the morning and evening',
        'Evidence for morning adhkar',
        'Evening azkar for protection',
        'Daily dhikr at dawn and dusk',
      ],
      ar: ['ما أذكار الصباح والمساء', 'ما فضل أذكار الصباح', 'اقول ايه الصبح وبالليل', 'ذكر المساء للحفظ والتحصين'],
    },
    verses: ['33:41-42'],
    hadith: [
      {
        collection: 'Muslim',
        number: 2692,
        keyPhrase:
          'من قال حين يصبح وحين يمسي سبحان الله وبحمده مائة مرة . لم يأت أحد يوم القيامة بأفضل مما جاء به إلا أحد قال مثل ما قال أو زاد عليه',
      },
      {
        collection: 'Muslim',
        number: 2709,
        keyPhrase: 'أما لو قلت حين أمسيت أعوذ بكلمات الله التامات من شر ما خلق لم تضرك',
      },
    ],
    summary: {
      en: "The verses command glorifying Allah morning and evening, and whoever does so with praise a hundred times at each is surpassed only by one who does as much or more. The Prophet told a man stung by a scorpion that seeking refuge in Allah's perfect words that evening would have kept him from harm.",
      ar: 'تأمر الآيتان بالتسبيح أول النهار وآخره، ومن سبّح بحمد الله مائة مرة صباحًا ومثلها مساءً لم يفضله إلا من فعل مثله أو أكثر. وأخبر النبي ﷺ لديغ عقرب أن الاستعاذة مساءً بكلمات الله كانت ستحفظه من ضررها.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'sleep-remembrance',
    title: { en: 'Remembrance at sleeping and waking', ar: 'أذكار النوم والاستيقاظ' },
    phrasings: {
      en: ['What do I recite before sleeping', 'Dua when waking up', 'Bedtime adhkar', 'The three Quls at night'],
      ar: ['ما أذكار النوم', 'دعاء الاستيقاظ من النوم', 'وش اقرا قبل ما انام', 'قراءة المعوذات عند النوم'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 6324,
        keyPhrase:
          'كان النبي صلى الله عليه وسلم إذا أراد أن ينام قال باسمك اللهم أموت وأحيا . وإذا استيقظ من منامه قال الحمد لله الذي أحيانا بعد ما أماتنا، وإليه النشور',
      },
      {
        collection: 'Muslim',
        number: 2711,
        keyPhrase:
          'كان إذا أخذ مضجعه قال اللهم باسمك أحيا وباسمك أموت . وإذا استيقظ قال الحمد لله الذي أحيانا بعد ما أماتنا وإليه النشور',
      },
      {
        collection: 'Bukhari',
        number: 5017,
        keyPhrase:
          'جمع كفيه ثم نفث فيهما فقرأ فيهما {قل هو الله أحد} و {قل أعوذ برب الفلق} و {قل أعوذ برب الناس} ثم يمسح بهما ما استطاع من جسده',
      },
      { collection: 'Bukhari', number: 2311, keyPhrase: 'إذا أويت إلى فراشك فاقرأ آية الكرسي' },
    ],
    summary: {
      en: "The Prophet went to sleep in Allah's name and praised Him on waking. Each night he blew into his palms, recited the last three surahs and wiped his body, three times. He confirmed that reciting Ayat al-Kursi in bed brings protection until morning.",
      ar: 'كان النبي ﷺ ينام على اسم الله ويحمده عند الاستيقاظ. وكان كل ليلة ينفث في يديه ويقرأ الإخلاص والمعوذتين ويمسح بدنه ثلاثًا. وأقر أن قراءة آية الكرسي عند النوم حفظ إلى الصباح.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'blessings-on-prophet',
    title: { en: 'Sending blessings on the Prophet', ar: 'الصلاة على النبي' },
    phrasings: {
      en: [
        'How do I send salawat on the Prophet',
        'What is durood Ibrahim',
        'Reward of darood sharif',
        'Why say peace be upon him',
      ],
      ar: ['ما فضل الصلاة على النبي', 'ما صيغة الصلاة الإبراهيمية', 'ازاي اصلي على الرسول', 'أجر من صلى على النبي مرة'],
    },
    verses: ['33:56'],
    hadith: [
      { collection: 'Muslim', number: 408, keyPhrase: 'من صلى على واحدة صلى الله عليه عشرا' },
      {
        collection: 'Bukhari',
        number: 3370,
        keyPhrase:
          'اللهم صل على محمد، وعلى آل محمد، كما صليت على إبراهيم وعلى آل إبراهيم، إنك حميد مجيد، اللهم بارك على محمد، وعلى آل محمد، كما باركت على إبراهيم، وعلى آل إبراهيم، إنك حميد مجيد',
      },
      {
        collection: 'Muslim',
        number: 406,
        keyPhrase:
          'اللهم صل على محمد وعلى آل محمد كما صليت على آل إبراهيم إنك حميد مجيد اللهم بارك على محمد وعلى آل محمد كما باركت على آل إبراهيم إنك حميد مجيد',
      },
    ],
    summary: {
      en: 'The verse commands believers to send blessings and peace on the Prophet, and Allah repays each blessing tenfold. The form he taught asks Allah to honour and bless Muhammad and his family as He did Ibrahim and his family.',
      ar: 'تأمر الآية المؤمنين بالصلاة والسلام على النبي ﷺ، والله يجزي الواحدة بعشر. والصيغة التي علّمها سؤال الصلاة والبركة له ولآله كما كانتا لإبراهيم وآله.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'quran-recitation',
    title: { en: 'Reciting and learning the Quran', ar: 'فضل تلاوة القرآن وحفظه' },
    phrasings: {
      en: [
        'What is the reward of reading Quran',
        'I struggle to recite properly',
        'Virtue of hifz and teaching Quran',
        'I keep forgetting what I memorized',
      ],
      ar: ['ما فضل قراءة القرآن', 'أجر من يقرأ القرآن بصعوبة', 'احفظ قران وانساه بسرعة', 'فضل تعلم القرآن وتعليمه'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5027, keyPhrase: 'خيركم من تعلم القرآن وعلمه' },
      { collection: 'Muslim', number: 804, keyPhrase: 'اقرءوا القرآن فإنه يأتي يوم القيامة شفيعا لأصحابه' },
      {
        collection: 'Bukhari',
        number: 4937,
        keyPhrase:
          'مثل الذي يقرأ القرآن وهو حافظ له مع السفرة الكرام البررة، ومثل الذي يقرأ القرآن وهو يتعاهده وهو عليه شديد، فله أجران',
      },
      {
        collection: 'Muslim',
        number: 798,
        keyPhrase: 'الماهر بالقرآن مع السفرة الكرام البررة والذي يقرأ القرآن ويتتعتع فيه وهو عليه شاق له أجران',
      },
      {
        collection: 'Bukhari',
        number: 5033,
        keyPhrase: 'تعاهدوا القرآن فوالذي نفسي بيده لهو أشد تفصيا من الإبل في عقلها',
      },
      { collection: 'Muslim', number: 791, keyPhrase: 'تعاهدوا هذا القرآن' },
    ],
    summary: {
      en: 'The best people learn and teach the Quran, and it will intercede for its companions. One who has mastered it is with the noble angels, and one who finds it hard has two rewards. It needs regular review, as it slips away faster than tethered camels.',
      ar: 'أفضل الناس متعلم القرآن ومعلمه، وهو يشفع لأهله في الآخرة. والمتقن له مع الملائكة الكرام، ومن يشق عليه يؤجر مرتين. ويحتاج إلى مراجعة دائمة لأنه أسرع تفلتًا من الإبل المربوطة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'ayat-al-kursi-virtue',
    title: { en: 'The merit of Ayat al-Kursi', ar: 'فضل آية الكرسي' },
    phrasings: {
      en: [
        'What is the greatest verse in the Quran',
        'Benefits of Ayatul Kursi',
        'Does the Throne Verse protect me',
        'Why recite ayat al-kursi',
      ],
      ar: ['ما أعظم آية في القرآن', 'ما فضل آية الكرسي', 'وش فايدة اية الكرسي', 'هل آية الكرسي تحفظ من الشيطان'],
    },
    verses: ['2:255'],
    hadith: [
      {
        collection: 'Muslim',
        number: 810,
        keyPhrase: 'أى آية من كتاب الله معك أعظم . قال قلت الله لا إله إلا هو الحى القيوم',
      },
      { collection: 'Bukhari', number: 2311, keyPhrase: 'إذا أويت إلى فراشك فاقرأ آية الكرسي' },
    ],
    summary: {
      en: 'The Prophet congratulated Ubayy for naming it the greatest verse. He confirmed that whoever recites it in bed has a guardian from Allah, and no devil approaches him until morning.',
      ar: 'هنّأ النبي ﷺ أبيًّا حين عدّها أعظم الآيات. وأقر أن قارئها عند النوم يحرسه حافظ من الله ولا يدنو منه شيطان إلى الصباح.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'baqarah-virtue',
    title: { en: 'The merit of Surat al-Baqarah', ar: 'فضل سورة البقرة' },
    phrasings: {
      en: [
        'Benefits of Surah Baqarah',
        'Reciting al-Baqarah at home',
        'The last two verses of Baqara at night',
        'Which surah drives shaytan from the house',
      ],
      ar: ['ما فضل سورة البقرة', 'قراءة البقرة في البيت', 'وش فضل اخر ايتين من البقرة', 'سورة تطرد الشيطان من المنزل'],
    },
    verses: ['2:285-286'],
    hadith: [
      {
        collection: 'Muslim',
        number: 780,
        keyPhrase: 'لا تجعلوا بيوتكم مقابر إن الشيطان ينفر من البيت الذي تقرأ فيه سورة البقرة',
      },
      { collection: 'Bukhari', number: 5009, keyPhrase: 'من قرأ بالآيتين من آخر سورة البقرة في ليلة كفتاه' },
      { collection: 'Muslim', number: 808, keyPhrase: 'من قرأ هاتين الآيتين من آخر سورة البقرة في ليلة كفتاه' },
      { collection: 'Muslim', number: 804, keyPhrase: 'اقرءوا سورة البقرة فإن أخذها بركة' },
    ],
    summary: {
      en: 'Satan flees a home in which al-Baqarah is recited, and holding to it is a blessing. Its last two verses suffice whoever recites them at night.',
      ar: 'يفر الشيطان من منزل تُتلى فيه البقرة، والمواظبة عليها بركة. وخاتمتها، وهي آيتان، تكفي من قرأها ليلًا.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'kahf-virtue',
    title: { en: 'The merit of Surat al-Kahf', ar: 'فضل سورة الكهف' },
    phrasings: {
      en: [
        'Benefits of Surah Kahf',
        'What protects from the Dajjal',
        'Memorizing the first ten verses of al-Kahf',
        'Why recite the chapter of the Cave',
      ],
      ar: ['ما فضل سورة الكهف', 'ما يعصم من فتنة الدجال', 'ليش نقرا سورة الكهف', 'حفظ أول عشر آيات من الكهف'],
    },
    verses: [],
    hadith: [{ collection: 'Muslim', number: 809, keyPhrase: 'من حفظ عشر آيات من أول سورة الكهف عصم من الدجال' }],
    summary: {
      en: 'Whoever memorizes the first ten verses of al-Kahf is protected from the Dajjal. This hadith does not mention Friday.',
      ar: 'حفظ الآيات العشر الأولى من الكهف عصمة من الدجال. ولا يذكر هذا الحديث يوم الجمعة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'fatihah-ikhlas-virtue',
    title: { en: 'The merit of al-Fatihah and al-Ikhlas', ar: 'فضل الفاتحة والإخلاص' },
    phrasings: {
      en: [
        'What is the greatest surah',
        'Which surah equals a third of the Quran',
        'Benefits of Surah Ikhlas',
        'Virtue of Surah Fatiha',
      ],
      ar: ['ما أعظم سورة في القرآن', 'ما السورة التي تعدل ثلث القرآن', 'وش فضل سورة الاخلاص', 'ما فضل سورة الفاتحة'],
    },
    verses: ['112:1-4'],
    hadith: [
      { collection: 'Bukhari', number: 5013, keyPhrase: 'والذي نفسي بيده إنها لتعدل ثلث القرآن' },
      { collection: 'Muslim', number: 811, keyPhrase: 'قل هو الله أحد تعدل ثلث القرآن' },
      {
        collection: 'Bukhari',
        number: 4474,
        keyPhrase:
          'لأعلمنك سورة هي أعظم سورة في القرآن . قال {الحمد لله رب العالمين} هي السبع المثاني والقرآن العظيم الذي أوتيته',
      },
    ],
    summary: {
      en: 'The Prophet called al-Fatihah the greatest surah of the Quran, and said that al-Ikhlas equals a third of it.',
      ar: 'وصف النبي ﷺ الفاتحة بأنها أعظم السور، وأخبر أن سورة الإخلاص تساوي ثلث القرآن.',
    },
    schoolsDiffer: false,
  },
];
