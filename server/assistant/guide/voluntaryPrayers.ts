// Guide topics on voluntary and occasional prayers.
import type { GuideTopic } from './topic';

export const VOLUNTARY_PRAYERS_TOPICS: GuideTopic[] = [
  {
    id: 'sunnah-prayers',
    title: { en: 'The regular sunnah prayers', ar: 'السنن الرواتب' },
    phrasings: {
      en: [
        'How many sunnah rakat are there each day',
        'What are the rawatib prayers',
        'Sunnah before and after fard namaz',
        'Two rakahs before Fajr',
      ],
      ar: [
        'ما هي السنن الرواتب',
        'كم عدد ركعات السنة قبل الفرض وبعده',
        'وش فضل سنة الفجر',
        'النوافل اليومية مع الصلوات',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Muslim', number: 728, keyPhrase: 'من صلى اثنتى عشرة ركعة في يوم وليلة بني له بهن بيت في الجنة' },
      {
        collection: 'Bukhari',
        number: 1180,
        keyPhrase:
          'عشر ركعات ركعتين قبل الظهر، وركعتين بعدها، وركعتين بعد المغرب في بيته، وركعتين بعد العشاء في بيته، وركعتين قبل صلاة الصبح',
      },
      { collection: 'Muslim', number: 725, keyPhrase: 'ركعتا الفجر خير من الدنيا وما فيها' },
    ],
    summary: {
      en: 'A house in Paradise is promised for twelve rakahs in a day and night. Ibn Umar recalls ten from the Prophet: two before and two after Dhuhr, two after Maghrib, two after Isha and two before Fajr. The two of Fajr are worth more than the whole world.',
      ar: 'وُعد ببيت في الجنة من يصلي في يومه وليلته اثنتي عشرة ركعة. وحفظ ابن عمر عن النبي ﷺ عشرًا: اثنتان قبل الظهر واثنتان بعده، واثنتان بعد كل من المغرب والعشاء، واثنتان قبل الفجر. وركعتا الفجر تفوقان الدنيا كلها.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'voluntary-prayer-at-home',
    title: { en: 'Voluntary prayer at home', ar: 'النافلة في البيت' },
    phrasings: {
      en: [
        'Is nafl better at home or in the mosque',
        'Where should I pray my sunnah',
        'Praying voluntary salah in my house',
        'Optional namaz at home',
      ],
      ar: [
        'هل النافلة في البيت أفضل',
        'أين أصلي السنة الراتبة',
        'اصلي السنة في البيت ولا الجامع',
        'صلاة التطوع في المنزل',
      ],
    },
    verses: [],
    hadith: [{ collection: 'Bukhari', number: 731, keyPhrase: 'أفضل الصلاة صلاة المرء في بيته إلا المكتوبة' }],
    summary: {
      en: 'The Prophet told people to pray in their homes, since prayer there is best, apart from the obligatory prayers.',
      ar: 'أمر النبي ﷺ الناس بالصلاة في منازلهم لأنها فيها أفضل، واستثنى الفريضة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'witr',
    title: { en: 'The witr prayer', ar: 'صلاة الوتر' },
    phrasings: {
      en: [
        'How do I pray witr',
        'How many rakat is witr',
        'Can I pray witr before sleeping',
        'Best time for vitr namaz',
      ],
      ar: ['كيف أصلي الوتر', 'كم عدد ركعات الشفع والوتر', 'اوتر قبل ما انام ولا اخر الليل', 'ما وقت صلاة الوتر'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 990,
        keyPhrase: 'صلاة الليل مثنى مثنى، فإذا خشي أحدكم الصبح صلى ركعة واحدة، توتر له ما قد صلى',
      },
      {
        collection: 'Muslim',
        number: 749,
        keyPhrase: 'صلاة الليل مثنى مثنى فإذا خشي أحدكم الصبح صلى ركعة واحدة توتر له ما قد صلى',
      },
      { collection: 'Bukhari', number: 998, keyPhrase: 'اجعلوا آخر صلاتكم بالليل وترا' },
      { collection: 'Muslim', number: 751, keyPhrase: 'اجعلوا آخر صلاتكم بالليل وترا' },
      {
        collection: 'Muslim',
        number: 755,
        keyPhrase: 'من خاف أن لا يقوم من آخر الليل فليوتر أوله ومن طمع أن يقوم آخره فليوتر آخر الليل',
      },
    ],
    summary: {
      en: "The Prophet described night prayer as pairs of rakahs closed by a single one, and said to end the night's prayer with witr. Someone who fears not waking prays it early; the end of the night is better for one who expects to rise.",
      ar: 'وصف النبي ﷺ صلاة الليل بأنها ركعتان ركعتان تُختم بواحدة، وأمر بجعل الوتر خاتمتها. ومن خشي ألا يستيقظ أوتر مبكرًا، والتأخير أفضل لمن رجا القيام.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'tahajjud',
    title: { en: 'Night prayer', ar: 'قيام الليل' },
    phrasings: {
      en: [
        'How do I pray tahajjud',
        'What is the reward of qiyam al-layl',
        'Best time for night prayer',
        'What is special about the last third of the night',
      ],
      ar: ['كيف أصلي قيام الليل', 'ما فضل التهجد', 'امتى احسن وقت لقيام الليل', 'فضل الثلث الأخير من الليل'],
    },
    verses: ['17:79'],
    hadith: [
      { collection: 'Muslim', number: 1163, keyPhrase: 'وأفضل الصلاة بعد الفريضة صلاة الليل' },
      { collection: 'Bukhari', number: 990, keyPhrase: 'صلاة الليل مثنى مثنى' },
      { collection: 'Muslim', number: 749, keyPhrase: 'صلاة الليل مثنى مثنى' },
      {
        collection: 'Bukhari',
        number: 1145,
        keyPhrase: 'يقول من يدعوني فأستجيب له من يسألني فأعطيه من يستغفرني فأغفر له',
      },
      {
        collection: 'Muslim',
        number: 758,
        keyPhrase:
          'ينزل ربنا تبارك وتعالى كل ليلة إلى السماء الدنيا حين يبقى ثلث الليل الآخر فيقول من يدعوني فأستجيب له',
      },
    ],
    summary: {
      en: 'The verse tells the Prophet to pray at night as an extra devotion. Night prayer is the best after the obligatory ones and is prayed two rakahs at a time. In the last third of each night Allah offers to answer, give to and forgive those who ask.',
      ar: 'تأمر الآية النبي ﷺ بالتهجد زيادة له. وقيام الليل أفضل الصلوات بعد المفروضة، ويُصلى ركعتين ركعتين. وفي الثلث الأخير من كل ليلة يعد الله بإجابة الداعي وإعطاء السائل والمغفرة للمستغفر.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'tarawih',
    title: { en: 'Tarawih', ar: 'صلاة التراويح' },
    phrasings: {
      en: [
        'How many rakat is taraweeh',
        'Is tarawih 8 or 20',
        'Reward of night prayer in Ramadan',
        'Can I pray taraweeh alone',
      ],
      ar: ['كم عدد ركعات التراويح', 'ما فضل قيام رمضان', 'التراويح ثمان ولا عشرين', 'هل أصلي التراويح منفردا أم جماعة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 2009, keyPhrase: 'من قام رمضان إيمانا واحتسابا غفر له ما تقدم من ذنبه' },
      { collection: 'Muslim', number: 759, keyPhrase: 'من قام رمضان إيمانا واحتسابا غفر له ما تقدم من ذنبه' },
      { collection: 'Bukhari', number: 2013, keyPhrase: 'ما كان يزيد في رمضان، ولا في غيرها على إحدى عشرة ركعة' },
      {
        collection: 'Muslim',
        number: 738,
        keyPhrase: 'ما كان رسول الله صلى الله عليه وسلم يزيد في رمضان ولا في غيره على إحدى عشرة ركعة',
      },
      {
        collection: 'Bukhari',
        number: 2010,
        keyPhrase: 'فقال عمر إني أرى لو جمعت هؤلاء على قارئ واحد لكان أمثل. ثم عزم فجمعهم على أبى بن كعب',
      },
    ],
    summary: {
      en: "Past sins are forgiven for praying Ramadan's nights with faith and hope of reward. Aishah says the Prophet did not exceed eleven rakahs in Ramadan or outside it. Umar later gathered people who were praying separately behind one reciter.",
      ar: 'تُغفر الذنوب السابقة لمن أحيا ليالي رمضان بالصلاة مؤمنًا طالبًا للأجر. وذكرت عائشة أن النبي ﷺ لم يتجاوز إحدى عشرة ركعة في رمضان وغيره. ثم جمع عمر المصلين المتفرقين خلف إمام واحد.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'duha',
    title: { en: 'The duha prayer', ar: 'صلاة الضحى' },
    phrasings: {
      en: [
        'What is the duha prayer',
        'How many rakat is salat ad-duha',
        'Reward of chasht namaz',
        'Forenoon voluntary prayer',
      ],
      ar: ['ما فضل صلاة الضحى', 'كم ركعة صلاة الضحى', 'ازاي اصلي الضحى', 'هل الضحى سنة'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1981,
        keyPhrase:
          'أوصاني خليلي صلى الله عليه وسلم بثلاث صيام ثلاثة أيام من كل شهر، وركعتى الضحى، وأن أوتر قبل أن أنام',
      },
      {
        collection: 'Muslim',
        number: 721,
        keyPhrase: 'أوصاني خليلي صلى الله عليه وسلم بثلاث بصيام ثلاثة أيام من كل شهر وركعتى الضحى وأن أوتر قبل أن أرقد',
      },
      { collection: 'Muslim', number: 720, keyPhrase: 'ويجزئ من ذلك ركعتان يركعهما من الضحى' },
    ],
    summary: {
      en: 'The Prophet advised Abu Hurayrah to pray two rakahs in the forenoon. A charity is due each morning for every joint of the body, and these two rakahs cover it.',
      ar: 'أوصى النبي ﷺ أبا هريرة بركعتي الضحى. وعن كل مفصل في الإنسان صدقة كل صباح، وهاتان الركعتان تكفيان عنها.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'istikharah',
    title: { en: 'Istikharah', ar: 'صلاة الاستخارة' },
    phrasings: {
      en: [
        'How do I pray istikhara',
        'Prayer for guidance in a decision',
        'Dua of istikharah for marriage or a job',
        'I cannot decide, what should I pray',
      ],
      ar: ['كيف أصلي الاستخارة', 'ما دعاء الاستخارة', 'محتار في قرار وابغى استخير', 'طريقة الاستخارة للزواج أو العمل'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1166,
        keyPhrase:
          'إذا هم أحدكم بالأمر فليركع ركعتين من غير الفريضة ثم ليقل اللهم إني أستخيرك بعلمك وأستقدرك بقدرتك، وأسألك من فضلك العظيم، فإنك تقدر ولا أقدر وتعلم ولا أعلم وأنت علام الغيوب',
      },
      {
        collection: 'Bukhari',
        number: 7390,
        keyPhrase:
          'اللهم فإن كنت تعلم هذا الأمر ثم تسميه بعينه خيرا لي في عاجل أمري وآجله قال أو في ديني ومعاشي وعاقبة أمري فاقدره لي، ويسره لي، ثم بارك لي فيه',
      },
      {
        collection: 'Bukhari',
        number: 6382,
        keyPhrase:
          'وإن كنت تعلم أن هذا الأمر شر لي في ديني ومعاشي وعاقبة أمري أو قال في عاجل أمري وآجله فاصرفه عني واصرفني عنه، واقدر لي الخير حيث كان، ثم رضني به. ويسمي حاجته',
      },
    ],
    summary: {
      en: 'Someone considering a matter prays two voluntary rakahs and then supplicates, naming the need. He asks Allah to decree, ease and bless it if it is good for his religion, livelihood and outcome, and otherwise to turn it away and grant him what is good and contentment with it. The three excerpts give the parts of the supplication in order.',
      ar: 'من همّ بأمر صلى ركعتين نافلة ثم دعا وذكر حاجته. فيسأل الله أن يقدّره وييسره ويبارك فيه إن كان خيرًا لدينه ومعاشه وعاقبته، وإلا أن يصرفه عنه ويكتب له الخير ويرضيه به. والمقاطع الثلاثة هي أجزاء الدعاء بالترتيب.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'recitation-prostration',
    title: { en: 'The prostration of recitation', ar: 'سجود التلاوة' },
    phrasings: {
      en: [
        'What is sajdah tilawah',
        'Must I prostrate at a verse of sajda',
        'Prostration while reading Quran',
        'I skipped the sujood of recitation',
      ],
      ar: ['ما حكم سجود التلاوة', 'هل سجدة التلاوة واجبة', 'مريت بآية فيها سجدة لازم اسجد', 'السجود عند قراءة القرآن'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1075,
        keyPhrase: 'كان النبي صلى الله عليه وسلم يقرأ علينا السورة فيها السجدة، فيسجد ونسجد',
      },
      { collection: 'Muslim', number: 575, keyPhrase: 'كان يقرأ القرآن فيقرأ سورة فيها سجدة فيسجد ونسجد معه' },
      { collection: 'Bukhari', number: 1073, keyPhrase: 'قرأت على النبي صلى الله عليه وسلم {والنجم} فلم يسجد فيها' },
    ],
    summary: {
      en: 'When the Prophet recited a surah containing a prostration, he prostrated and his listeners did too. Zayd ibn Thabit once recited Surat an-Najm to him and he did not prostrate.',
      ar: 'كان النبي ﷺ يسجد عند تلاوة موضع السجدة ويسجد معه السامعون. وقرأ عليه زيد بن ثابت سورة النجم فترك السجود.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'eclipse-prayer',
    title: { en: 'The eclipse prayer', ar: 'صلاة الكسوف' },
    phrasings: {
      en: [
        'How do I pray the eclipse prayer',
        'What is salat al-kusuf',
        'What should Muslims do in a lunar or solar eclipse',
        'Is an eclipse a bad omen',
      ],
      ar: ['كيف أصلي صلاة الكسوف', 'ما صفة صلاة الخسوف', 'وش نسوي وقت كسوف الشمس', 'هل خسوف القمر لموت أحد'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1044,
        keyPhrase:
          'إن الشمس والقمر آيتان من آيات الله، لا ينخسفان لموت أحد ولا لحياته، فإذا رأيتم ذلك فادعوا الله وكبروا، وصلوا وتصدقوا',
      },
      {
        collection: 'Muslim',
        number: 901,
        keyPhrase:
          'إن الشمس والقمر من آيات الله وإنهما لا ينخسفان لموت أحد ولا لحياته فإذا رأيتموهما فكبروا وادعوا الله وصلوا وتصدقوا',
      },
    ],
    summary: {
      en: "Aishah describes the Prophet leading two long rakahs, each with two bowings, during a solar eclipse. He said eclipses are not caused by anyone's death or life, and urged supplication, takbir, prayer and charity.",
      ar: 'وصفت عائشة صلاة النبي ﷺ عند كسوف الشمس: ركعتان طويلتان في كل منهما ركوعان. وبيّن أن الكسوف لا علاقة له بموت إنسان أو حياته، وحث عنده على الدعاء والتكبير والصلاة والصدقة.',
    },
    schoolsDiffer: true,
  },
];
