// Guide topics on the rites of hajj and umrah.
import type { GuideTopic } from './topic';

export const HAJJ_RITES_TOPICS: GuideTopic[] = [
  {
    id: 'umrah-steps',
    title: { en: 'The rites of umrah', ar: 'صفة العمرة' },
    phrasings: {
      en: [
        'How do I perform umrah',
        'Steps of umra',
        'How many rounds is tawaf',
        'What is sai between Safa and Marwah',
      ],
      ar: [
        'كيف أؤدي العمرة',
        'ما مناسك العمرة بالترتيب',
        'كم شوط الطواف حول الكعبة',
        'السعي بين الصفا والمروة',
        'ازاي اعمل عمرة',
      ],
    },
    verses: ['2:158'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1623,
        keyPhrase:
          'قدم رسول الله صلى الله عليه وسلم فطاف بالبيت سبعا، ثم صلى خلف المقام ركعتين، وطاف بين الصفا والمروة',
      },
      {
        collection: 'Muslim',
        number: 1234,
        keyPhrase: 'قدم رسول الله صلى الله عليه وسلم فطاف بالبيت سبعا وصلى خلف المقام ركعتين وبين الصفا والمروة سبعا',
      },
      { collection: 'Bukhari', number: 1568, keyPhrase: 'أحلوا من إحرامكم بطواف البيت وبين الصفا والمروة، وقصروا' },
      {
        collection: 'Bukhari',
        number: 1524,
        keyPhrase: 'وقت لأهل المدينة ذا الحليفة، ولأهل الشأم الجحفة، ولأهل نجد قرن المنازل، ولأهل اليمن يلملم',
      },
    ],
    summary: {
      en: "The Prophet appointed boundary points (miqats) from which those intending umrah enter ihram. He circled the Kaaba seven times, prayed two rakahs behind the Maqam, and went seven times between Safa and Marwah, which the verse counts among Allah's symbols. He told Companions making umrah to leave ihram by circling the Kaaba, going between Safa and Marwah and trimming their hair.",
      ar: 'حدد النبي ﷺ مواقيت يحرم منها قاصد العمرة. وطاف حول الكعبة سبعة أشواط، وصلى ركعتين وراء المقام، وسعى سبعًا بين الصفا والمروة، وهما في الآية من الشعائر. وأمر المعتمرين من أصحابه بأن يتحللوا بالطواف والسعي والتقصير.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'black-stone',
    title: { en: 'The Black Stone', ar: 'الحجر الأسود' },
    phrasings: {
      en: [
        'Why do Muslims kiss the Black Stone',
        'Does Hajar al-Aswad have any power',
        'Do we worship the stone in the Kaaba',
        'Kissing hajre aswad',
      ],
      ar: [
        'لماذا نقبل الحجر الأسود',
        'هل الحجر الأسود ينفع أو يضر',
        'ليش نبوس الحجر الاسود',
        'حكم تقبيل الحجر في الطواف',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1597,
        keyPhrase: 'إني أعلم أنك حجر لا تضر ولا تنفع، ولولا أني رأيت النبي صلى الله عليه وسلم يقبلك ما قبلتك',
      },
      {
        collection: 'Muslim',
        number: 1270,
        keyPhrase: 'إني لأقبلك وإني لأعلم أنك حجر ولكني رأيت رسول الله صلى الله عليه وسلم يقبلك',
      },
    ],
    summary: {
      en: 'Umar kissed the Black Stone, declaring that it can neither harm nor benefit and that he did so only because he had seen the Prophet kiss it.',
      ar: 'قبّل عمر الحجر الأسود، وأعلن أنه لا يملك ضرًا ولا نفعًا، وأنه إنما يفعل ذلك لرؤيته النبي ﷺ يفعله.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'arafah-muzdalifah',
    title: { en: 'Arafah and Muzdalifah', ar: 'الوقوف بعرفة ومزدلفة' },
    phrasings: {
      en: [
        'What is special about the day of Arafah',
        'Where do pilgrims stand at Arafat',
        'What do I do at Muzdalifah',
        'Wuquf in hajj',
      ],
      ar: ['ما فضل يوم عرفة', 'أين يقف الحاج في عرفات', 'وش نسوي في مزدلفة', 'الإفاضة من عرفات إلى المشعر الحرام'],
    },
    verses: ['2:198-199'],
    hadith: [
      { collection: 'Muslim', number: 1218, keyPhrase: 'ووقفت ها هنا وعرفة كلها موقف' },
      { collection: 'Muslim', number: 1348, keyPhrase: 'ما من يوم أكثر من أن يعتق الله فيه عبدا من النار من يوم عرفة' },
      {
        collection: 'Bukhari',
        number: 1674,
        keyPhrase: 'أن رسول الله صلى الله عليه وسلم جمع في حجة الوداع المغرب والعشاء بالمزدلفة',
      },
      {
        collection: 'Muslim',
        number: 1287,
        keyPhrase: 'صلى مع رسول الله صلى الله عليه وسلم في حجة الوداع المغرب والعشاء بالمزدلفة',
      },
    ],
    summary: {
      en: 'On no day does Allah free more people from the Fire than the day of Arafah, and pilgrims may stand anywhere in Arafah and Muzdalifah. On leaving Arafat they are told to remember Allah at al-Mashar al-Haram and seek forgiveness. The Prophet stood at Arafah until sunset, then combined Maghrib and Isha at Muzdalifah and stayed there until after dawn.',
      ar: 'يوم عرفة أكثر الأيام عتقًا من النار، ويصح الوقوف في أي موضع من عرفة ومزدلفة. وأُمر الحجاج بعد الإفاضة بالذكر عند المشعر الحرام وبالاستغفار. ووقف النبي ﷺ بعرفة إلى الغروب، ثم جمع المغرب مع العشاء في مزدلفة وبقي فيها إلى ما بعد الفجر.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'stoning',
    title: { en: 'Stoning the jamarat', ar: 'رمي الجمرات' },
    phrasings: {
      en: [
        'How do I stone the jamarat',
        'How many pebbles for rami',
        'When is the stoning in Mina',
        'Time for throwing stones at hajj',
      ],
      ar: ['كيف أرمي الجمرات', 'كم عدد حصى الجمرة', 'متى ارمي الجمرات في منى', 'وقت رمي جمرة العقبة'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1748,
        keyPhrase:
          'انتهى إلى الجمرة الكبرى جعل البيت عن يساره، ومنى عن يمينه، ورمى بسبع، وقال هكذا رمى الذي أنزلت عليه سورة البقرة',
      },
      {
        collection: 'Muslim',
        number: 1296,
        keyPhrase: 'رمى عبد الله بن مسعود جمرة العقبة من بطن الوادي بسبع حصيات يكبر مع كل حصاة',
      },
      {
        collection: 'Muslim',
        number: 1299,
        keyPhrase: 'رمى رسول الله صلى الله عليه وسلم الجمرة يوم النحر ضحى وأما بعد فإذا زالت الشمس',
      },
      { collection: 'Bukhari', number: 1751, keyPhrase: 'كان يرمي الجمرة الدنيا بسبع حصيات، يكبر على إثر كل حصاة' },
      {
        collection: 'Muslim',
        number: 1218,
        keyPhrase: 'ثم سلك الطريق الوسطى التي تخرج على الجمرة الكبرى حتى أتى الجمرة التي عند الشجرة فرماها بسبع حصيات',
      },
    ],
    summary: {
      en: 'A Companion threw seven pebbles at the large jamrah and said the Prophet had done so. The Prophet stoned that jamrah in the forenoon on the Day of Sacrifice, and threw after midday on the following days. Ibn Umar would stone the nearest jamrah, then the middle one, then that of al-Aqabah, and said he had seen the Prophet do so.',
      ar: 'رمى أحد الصحابة الجمرة الكبرى بسبع حصيات ونسب ذلك إلى فعل النبي ﷺ. وقد رماها ﷺ في ضحى يوم النحر، ورمى بعد الزوال في الأيام التالية. وكان ابن عمر يبدأ بالجمرة الدنيا، ثم الوسطى، ثم جمرة العقبة، ويذكر أنه رأى النبي ﷺ يفعل ذلك.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'order-of-rites',
    title: { en: 'The order of rites on the Day of Sacrifice', ar: 'ترتيب أعمال يوم النحر' },
    phrasings: {
      en: [
        'I shaved before the sacrifice at hajj',
        'Does the order of hajj rites on the tenth matter',
        'I slaughtered before stoning',
        'Sequence of rami, qurbani and halq',
      ],
      ar: [
        'حكم الحلق قبل الذبح',
        'هل يجب ترتيب أعمال يوم النحر',
        'ذبحت قبل ما ارمي وش علي',
        'التقديم والتأخير في مناسك الحج',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1736, keyPhrase: 'لم أشعر فحلقت قبل أن أذبح. قال اذبح ولا حرج' },
      { collection: 'Muslim', number: 1306, keyPhrase: 'لم أشعر فحلقت قبل أن أنحر . فقال اذبح ولا حرج' },
    ],
    summary: {
      en: 'Pilgrims told the Prophet they had unknowingly shaved before sacrificing, or sacrificed before stoning. To every such question of order that day he replied that there was no harm.',
      ar: 'ذكر حجاج للنبي ﷺ أنهم قدّموا الحلق على الذبح أو الذبح على الرمي دون انتباه، فرفع الحرج في كل ما سُئل عنه ذلك اليوم من تقديم وتأخير.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'farewell-tawaf',
    title: { en: 'The farewell tawaf', ar: 'طواف الوداع' },
    phrasings: {
      en: [
        'What is tawaf al-wada',
        'Must I do a farewell tawaf',
        'Last thing to do before leaving Makkah',
        'Can I leave Mecca without tawaf wida',
      ],
      ar: ['ما حكم طواف الوداع', 'ما آخر أعمال الحج', 'اقدر اطلع من مكة بدون وداع', 'متى يكون طواف الوداع'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1755, keyPhrase: 'أمر الناس أن يكون آخر عهدهم بالبيت، إلا أنه خفف عن الحائض' },
      {
        collection: 'Muslim',
        number: 1328,
        keyPhrase: 'أمر الناس أن يكون، آخر عهدهم بالبيت إلا أنه خفف عن المرأة الحائض',
      },
    ],
    summary: {
      en: 'People were ordered to make the Kaaba their last stop before leaving, and menstruating women were excused.',
      ar: 'أُمر الناس بجعل البيت آخر ما يقصدونه قبل الرحيل، ورُخّص للحائض في تركه.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'zamzam',
    title: { en: 'Zamzam water', ar: 'ماء زمزم' },
    phrasings: {
      en: [
        'What is special about Zamzam',
        'Is zam zam water blessed',
        'Benefits of drinking Zamzam',
        'What did the Prophet say about Zamzam',
      ],
      ar: ['ما فضل ماء زمزم', 'هل ماء زمزم مبارك', 'وش فوايد زمزم', 'الشرب من بئر زمزم'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 2473,
        keyPhrase:
          'ما كان لي طعام إلا ماء زمزم . فسمنت حتى تكسرت عكن بطني وما أجد على كبدي سخفة جوع قال إنها مباركة إنها طعام طعم',
      },
    ],
    summary: {
      en: 'When a Companion said he had lived on nothing but Zamzam water, the Prophet described it as blessed and as nourishing like food.',
      ar: 'ذكر صحابي أنه عاش على ماء زمزم وحده، فوصفه النبي ﷺ بالبركة وبأنه يغذي كالطعام.',
    },
    schoolsDiffer: false,
  },
];
