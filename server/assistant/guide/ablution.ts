// Guide topics on wudu and tayammum.
import type { GuideTopic } from './topic';

export const ABLUTION_TOPICS: GuideTopic[] = [
  {
    id: 'wudu-steps',
    title: { en: 'How to make wudu', ar: 'صفة الوضوء' },
    phrasings: {
      en: [
        'How do I make wudu',
        'Steps of ablution before prayer',
        'Correct way to do wuzu',
        'How many times do I wash each part in wudhu',
      ],
      ar: ['كيف أتوضأ', 'ما صفة الوضوء الصحيحة', 'ازاي اتوضى صح', 'خطوات الوضوء بالترتيب', 'كم مرة أغسل أعضاء الوضوء'],
    },
    verses: ['5:6'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 159,
        keyPhrase:
          'فمضمض، واستنشق، ثم غسل وجهه ثلاثا، ويديه إلى المرفقين ثلاث مرار، ثم مسح برأسه، ثم غسل رجليه ثلاث مرار إلى الكعبين',
      },
      {
        collection: 'Muslim',
        number: 226,
        keyPhrase:
          'فمضمض واستنثر ثم غسل وجهه ثلاث مرات ويديه إلى المرفقين ثلاث مرات ثم مسح برأسه ثم غسل رجليه ثلاث مرات',
      },
      { collection: 'Bukhari', number: 157, keyPhrase: 'توضأ النبي صلى الله عليه وسلم مرة مرة' },
    ],
    summary: {
      en: "The verse names the parts: the face, the arms to the elbows, the head and the feet to the ankles. Uthman demonstrated the Prophet's wudu: he washed his hands, rinsed his mouth and nose, washed his face and arms three times, wiped his head and washed his feet three times. The Prophet also made wudu washing each part once.",
      ar: 'تذكر الآية أعضاء الوضوء: الوجه واليدين إلى المرفقين والرأس والرجلين إلى الكعبين. وبيّن عثمان وضوء النبي ﷺ عمليًا: غسل الكفين، فالمضمضة والاستنشاق، فغسل الوجه واليدين ثلاثًا، فمسح الرأس، فغسل الرجلين ثلاثًا. وورد أنه ﷺ اكتفى أيضًا بغسلة واحدة لكل عضو.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'wudu-nullifiers',
    title: { en: 'What breaks wudu', ar: 'نواقض الوضوء' },
    phrasings: {
      en: [
        'What breaks wudu',
        'Does passing gas invalidate ablution',
        'Can I pray without wuzu',
        'Does touching my wife break my wudhu',
      ],
      ar: [
        'ما نواقض الوضوء',
        'هل خروج الريح يبطل الوضوء',
        'ايش اللي ينقض الوضوء',
        'هل لمس المرأة ينقض الوضوء',
        'صليت بدون وضوء',
      ],
    },
    verses: ['5:6'],
    hadith: [
      { collection: 'Bukhari', number: 135, keyPhrase: 'لا تقبل صلاة من أحدث حتى يتوضأ' },
      { collection: 'Muslim', number: 225, keyPhrase: 'لا تقبل صلاة أحدكم إذا أحدث حتى يتوضأ' },
    ],
    summary: {
      en: 'Prayer is not accepted from someone who has lost wudu until it is renewed, and Abu Hurayrah explained losing it as passing wind. The verse mentions relieving oneself and contact with women among the occasions for purification. These texts do not list everything that breaks wudu.',
      ar: 'لا تُقبل الصلاة ممن انتقض وضوؤه إلى أن يجدده، وفسّر أبو هريرة الحدث بخروج الريح. وتذكر الآية قضاء الحاجة وملامسة النساء ضمن ما يُتطهر منه. ولا تحصر هذه النصوص نواقض الوضوء كلها.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'wudu-doubt',
    title: { en: 'Doubting whether wudu broke', ar: 'الشك في انتقاض الوضوء' },
    phrasings: {
      en: [
        'I am not sure if my wudu broke',
        'I think I passed wind during salah',
        'Constant doubts about my ablution',
        'Waswas about losing wuzu',
      ],
      ar: ['شككت هل انتقض وضوئي', 'أحس بخروج ريح أثناء الصلاة', 'مش متأكد وضوئي انتقض ولا لا', 'وسواس الوضوء والطهارة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 137, keyPhrase: 'لا ينصرف حتى يسمع صوتا أو يجد ريحا' },
      { collection: 'Muslim', number: 361, keyPhrase: 'لا ينصرف حتى يسمع صوتا أو يجد ريحا' },
    ],
    summary: {
      en: 'Asked about someone who imagines during prayer that he has lost his wudu, the Prophet said he should not leave unless he hears or smells something.',
      ar: 'سُئل النبي ﷺ عمن يتوهم الحدث وهو يصلي، فأرشد إلى ألا يقطع صلاته ما لم يتحقق بصوت أو رائحة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'wudu-sleep',
    title: { en: 'Sleep and wudu', ar: 'النوم والوضوء' },
    phrasings: {
      en: [
        'Does sleeping break wudu',
        'I dozed off, do I need a new ablution',
        'Does a nap invalidate wuzu',
        'I fell asleep waiting for salah, is my wudhu valid',
      ],
      ar: ['هل النوم ينقض الوضوء', 'غفوت قليلا فهل أعيد الوضوء', 'نمت شوي لازم اتوضى', 'هل النعاس يبطل الوضوء'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 376,
        keyPhrase: 'كان أصحاب رسول الله صلى الله عليه وسلم ينامون ثم يصلون ولا يتوضئون',
      },
    ],
    summary: {
      en: 'Anas reports that Companions would fall asleep and then pray without renewing wudu; in his other narrations they fell asleep while waiting for the prayer to begin. The report does not say how deep or long that sleep was, so it does not establish that wudu lasts through deep sleep.',
      ar: 'أخبر أنس أن الصحابة كان يقع منهم النوم فيصلون بعده دون تجديد الوضوء، وفي رواياته الأخرى أنهم ناموا وهم ينتظرون الصلاة. ولا تبيّن الرواية عمق ذلك النوم ولا مدته، فليس فيها تصريح ببقاء الوضوء مع النوم العميق.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'wudu-camel-meat',
    title: { en: 'Wudu after eating camel meat', ar: 'الوضوء من لحم الإبل' },
    phrasings: {
      en: [
        'Does eating camel meat break wudu',
        'Do I need ablution after eating meat',
        'Wuzu after eating lamb or mutton',
        'Must I renew wudhu after a camel dish',
      ],
      ar: [
        'هل لحم الإبل ينقض الوضوء',
        'الوضوء من لحم الجزور',
        'اكلت لحم حاشي لازم اتوضى',
        'هل أتوضأ بعد أكل لحم الجمل أو الغنم',
      ],
    },
    verses: [],
    hadith: [{ collection: 'Muslim', number: 360, keyPhrase: 'أتوضأ من لحوم الإبل قال نعم فتوضأ من لحوم الإبل' }],
    summary: {
      en: "Asked about wudu after eating meat, the Prophet left it to the man's choice for mutton and told him to make wudu after camel meat.",
      ar: 'سُئل النبي ﷺ عن الوضوء بعد أكل اللحم، فخيّر السائل في لحم الغنم وأمره به في لحم الإبل.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'wiping-over-socks',
    title: { en: 'Wiping over footwear', ar: 'المسح على الخفين' },
    phrasings: {
      en: [
        'Can I wipe over my socks in wudu',
        'How long can I do masah on khuffs',
        'Do I have to take off my socks for ablution',
        'Wiping over leather socks when travelling',
      ],
      ar: [
        'ما حكم المسح على الجوارب',
        'كم مدة المسح على الخفين',
        'ينفع امسح على الشراب في الوضوء',
        'شروط المسح على الخف',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 206,
        keyPhrase:
          'كنت مع النبي صلى الله عليه وسلم في سفر، فأهويت لأنزع خفيه فقال دعهما، فإني أدخلتهما طاهرتين . فمسح عليهما',
      },
      {
        collection: 'Muslim',
        number: 274,
        keyPhrase: 'ثم أهويت لأنزع خفيه فقال دعهما فإني أدخلتهما طاهرتين . ومسح عليهما',
      },
      {
        collection: 'Muslim',
        number: 276,
        keyPhrase: 'جعل رسول الله صلى الله عليه وسلم ثلاثة أيام ولياليهن للمسافر ويوما وليلة للمقيم',
      },
    ],
    summary: {
      en: 'In wudu the Prophet wiped over his leather socks (khuffs), having put them on in a state of purity. He set the period at one day and night for a resident and three for a traveller. These texts do not mention cloth socks.',
      ar: 'مسح النبي ﷺ على خفيه في الوضوء وكان قد لبسهما على طهارة، وحدد المدة للمقيم بيوم وليلة وللمسافر بثلاثة أيام بلياليها. ولا تذكر هذه النصوص جوارب القماش.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'wudu-missed-spot',
    title: { en: 'Water must reach each washed part', ar: 'إسباغ الوضوء' },
    phrasings: {
      en: [
        'I missed a spot in wudu',
        'Water did not reach my heels in ablution',
        'Washing thoroughly in wuzu',
        'Part of my foot stayed dry after wudhu',
      ],
      ar: [
        'ما معنى إسباغ الوضوء',
        'لم يصل الماء إلى جزء من قدمي',
        'المية ما وصلت للكعب في الوضوء',
        'ترك جزء من العضو في الوضوء',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 165, keyPhrase: 'ويل للأعقاب من النار' },
      { collection: 'Muslim', number: 241, keyPhrase: 'ويل للأعقاب من النار أسبغوا الوضوء' },
      {
        collection: 'Muslim',
        number: 243,
        keyPhrase:
          'أن رجلا، توضأ فترك موضع ظفر على قدمه فأبصره النبي صلى الله عليه وسلم فقال ارجع فأحسن وضوءك . فرجع ثم صلى',
      },
    ],
    summary: {
      en: 'Seeing people whose heels stayed dry after a hurried wudu, the Prophet warned of the Fire for that and told them to make wudu thoroughly. He sent back a man who had missed a spot the size of a fingernail on his foot to make his wudu properly.',
      ar: 'رأى النبي ﷺ قومًا استعجلوا في وضوئهم فبقيت أعقابهم جافة، فحذّر من النار على ذلك وأمر بإتمام الوضوء. وأمر رجلًا ترك من قدمه قدر ظفر أن يرجع فيحسن وضوءه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'wudu-virtue',
    title: { en: 'The reward of wudu and what to say after it', ar: 'فضل الوضوء والذكر بعده' },
    phrasings: {
      en: ['What do I say after wudu', 'Dua after ablution', 'What is the reward of wuzu', 'Does wudhu wash away sins'],
      ar: ['ماذا أقول بعد الوضوء', 'دعاء الفراغ من الوضوء', 'ما فضل الوضوء', 'وش اقول اذا خلصت وضوء'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 234,
        keyPhrase:
          'ما منكم من أحد يتوضأ فيبلغ - أو فيسبغ - الوضوء ثم يقول أشهد أن لا إله إلا الله وأن محمدا عبد الله ورسوله إلا فتحت له أبواب الجنة الثمانية يدخل من أيها شاء',
      },
      {
        collection: 'Muslim',
        number: 244,
        keyPhrase: 'فإذا غسل رجليه خرجت كل خطيئة مشتها رجلاه مع الماء - أو مع آخر قطر الماء - حتى يخرج نقيا من الذنوب',
      },
    ],
    summary: {
      en: 'Sins leave the face, hands and feet with the water of wudu. Whoever makes wudu thoroughly and then says the two testimonies of faith has all eight gates of Paradise opened to him.',
      ar: 'تسقط الخطايا عن الوجه واليدين والرجلين مع ماء الوضوء. ومن أتم وضوءه ثم نطق بالشهادتين فُتحت أمامه أبواب الجنة الثمانية.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'one-wudu-many-prayers',
    title: { en: 'Several prayers with one wudu', ar: 'الصلوات بوضوء واحد' },
    phrasings: {
      en: [
        'Can I pray several prayers with one wudu',
        'Do I need a fresh ablution for every salah',
        'Same wuzu for two namaz',
        'How long does wudhu last',
      ],
      ar: [
        'هل يجوز أن أصلي أكثر من صلاة بوضوء واحد',
        'هل يجب الوضوء لكل صلاة',
        'ينفع اصلي العصر بوضوء الظهر',
        'حكم تجديد الوضوء',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 214, keyPhrase: 'يجزئ أحدنا الوضوء ما لم يحدث' },
      { collection: 'Muslim', number: 277, keyPhrase: 'أن النبي صلى الله عليه وسلم صلى الصلوات يوم الفتح بوضوء واحد' },
    ],
    summary: {
      en: 'The Prophet used to make wudu for each prayer, and on the day Makkah was conquered he deliberately prayed several with one. Anas says one wudu served the Companions until it was broken.',
      ar: 'كان النبي ﷺ يجدد وضوءه لكل صلاة، وتعمّد يوم فتح مكة أن يؤدي عدة صلوات بوضوء واحد. وذكر أنس أن الصحابة كانوا يكتفون بوضوئهم إلى أن ينتقض.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'tayammum',
    title: { en: 'Tayammum', ar: 'التيمم' },
    phrasings: {
      en: [
        'How do I do tayammum',
        'There is no water for wudu',
        'Dry ablution with earth when sick',
        'I need ghusl but have no water',
      ],
      ar: ['كيف أتيمم', 'متى يجوز التيمم', 'ما عندي موية للوضوء وش اسوي', 'تيمم المريض والجنب'],
    },
    verses: ['4:43', '5:6'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 338,
        keyPhrase: 'فضرب النبي صلى الله عليه وسلم بكفيه الأرض، ونفخ فيهما ثم مسح بهما وجهه وكفيه',
      },
      {
        collection: 'Muslim',
        number: 368,
        keyPhrase: 'إنما كان يكفيك أن تضرب بيديك الأرض ثم تنفخ ثم تمسح بهما وجهك وكفيك',
      },
    ],
    summary: {
      en: 'The verses direct those who are ill, travelling or in need of purification, and find no water, to wipe the face and hands using clean earth. The Prophet showed Ammar, who needed ghusl and had no water, by striking the ground with his palms and wiping his face and hands.',
      ar: 'توجّه الآيتان المريض والمسافر والمحدث عند فقد الماء إلى مسح الوجه واليدين من صعيد طاهر. وعلّم النبي ﷺ عمارًا، وقد أجنب ولا ماء معه، أن يضرب الأرض بكفيه ويمسح الوجه والكفين.',
    },
    schoolsDiffer: true,
  },
];
