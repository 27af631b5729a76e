// Guide topics on voluntary fasts and days on which fasting is forbidden.
import type { GuideTopic } from './topic';

export const VOLUNTARY_FASTS_TOPICS: GuideTopic[] = [
  {
    id: 'shawwal-fast',
    title: { en: 'Six days of Shawwal', ar: 'صيام ست من شوال' },
    phrasings: {
      en: [
        'What is the reward of six days of Shawwal',
        'Fasting after Eid al-Fitr',
        'Shawwal roza',
        'Six voluntary fasts after Ramadan',
      ],
      ar: ['ما فضل صيام ست من شوال', 'صيام الست بعد العيد', 'ابغى اصوم الست من شوال', 'أجر ستة أيام بعد رمضان'],
    },
    verses: [],
    hadith: [{ collection: 'Muslim', number: 1164, keyPhrase: 'من صام رمضان ثم أتبعه ستا من شوال كان كصيام الدهر' }],
    summary: {
      en: 'Fasting Ramadan and following it with six days of Shawwal is likened to fasting all the time.',
      ar: 'صيام رمضان مع ستة أيام بعده من شوال يعدل صوم الدهر.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'arafah-fast',
    title: { en: 'Fasting the day of Arafah', ar: 'صيام يوم عرفة' },
    phrasings: {
      en: [
        'What is the reward for fasting Arafah',
        'Fasting on 9 Dhul Hijjah',
        'Do pilgrims fast at Arafat',
        'Roza of Arafa day',
      ],
      ar: ['ما فضل صيام يوم عرفة', 'صوم التاسع من ذي الحجة', 'هل يصوم الحاج يوم عرفة', 'صيام الوقفة بيكفر ايه'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 1162,
        keyPhrase: 'صيام يوم عرفة أحتسب على الله أن يكفر السنة التي قبله والسنة التي بعده',
      },
      { collection: 'Bukhari', number: 1988, keyPhrase: 'فأرسلت إليه بقدح لبن وهو واقف على بعيره فشربه' },
      { collection: 'Muslim', number: 1123, keyPhrase: 'فأرسلت إليه بقدح لبن وهو واقف على بعيره بعرفة فشربه' },
    ],
    summary: {
      en: 'The Prophet hoped that fasting the day of Arafah would atone for the year before and the year after. While himself standing at Arafah, he drank milk that was sent to him.',
      ar: 'رجا النبي ﷺ أن يكون صوم عرفة كفارة لعامين: السابق واللاحق. أما حين وقف بعرفة فقد شرب لبنًا أُرسل إليه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'ashura-fast',
    title: { en: 'Fasting Ashura and Muharram', ar: 'صيام عاشوراء والمحرم' },
    phrasings: {
      en: [
        'Why do we fast on Ashura',
        'Fasting the 9th and 10th of Muharram',
        'Reward of Ashura roza',
        'Is fasting in Muharram recommended',
      ],
      ar: ['ما فضل صيام عاشوراء', 'صيام تاسوعاء وعاشوراء', 'ليش نصوم عاشورا', 'الصيام في شهر محرم'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 2004,
        keyPhrase:
          'هذا يوم صالح، هذا يوم نجى الله بني إسرائيل من عدوهم، فصامه موسى. قال فأنا أحق بموسى منكم . فصامه وأمر بصيامه',
      },
      {
        collection: 'Muslim',
        number: 1130,
        keyPhrase: 'فنحن أحق وأولى بموسى منكم . فصامه رسول الله صلى الله عليه وسلم وأمر بصيامه',
      },
      { collection: 'Muslim', number: 1162, keyPhrase: 'وصيام يوم عاشوراء أحتسب على الله أن يكفر السنة التي قبله' },
      { collection: 'Muslim', number: 1134, keyPhrase: 'لئن بقيت إلى قابل لأصومن التاسع' },
      { collection: 'Muslim', number: 1163, keyPhrase: 'أفضل الصيام بعد رمضان شهر الله المحرم' },
      { collection: 'Bukhari', number: 2002, keyPhrase: 'فلما فرض رمضان ترك يوم عاشوراء، فمن شاء صامه، ومن شاء تركه' },
    ],
    summary: {
      en: 'Told that Musa fasted Ashura as the day Allah saved the Israelites, the Prophet fasted it and told others to; it became optional once Ramadan was prescribed, and he hoped it would atone for the previous year. He intended to fast the ninth the next year but died first. He called Muharram the best month for fasting after Ramadan.',
      ar: 'لما ذُكر للنبي ﷺ أن موسى صام عاشوراء لنجاة بني إسرائيل فيه صامه وأمر به، ثم صار اختياريًا بعد فرض رمضان، ورجا أن يكفّر العام السابق. وعزم على صوم التاسع فتوفي قبل ذلك. وصوم المحرم هو الأفضل بعد رمضان.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'monday-thursday-fast',
    title: { en: 'Mondays and Thursdays', ar: 'الاثنين والخميس' },
    phrasings: {
      en: [
        'Why fast on Mondays and Thursdays',
        'Is Monday fasting sunnah',
        'Weekly voluntary roza',
        'On which days are deeds presented to Allah',
      ],
      ar: [
        'ما فضل صيام الاثنين والخميس',
        'لماذا يصام يوم الاثنين',
        'ليه بنصوم اتنين وخميس',
        'متى تعرض الأعمال على الله',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 1162,
        keyPhrase: 'وسئل عن صوم يوم الاثنين قال ذاك يوم ولدت فيه ويوم بعثت أو أنزل على فيه',
      },
      { collection: 'Muslim', number: 2565, keyPhrase: 'تعرض الأعمال في كل يوم خميس واثنين' },
    ],
    summary: {
      en: 'Asked about fasting on Monday, the Prophet said it was the day of his birth and of the start of his mission. Another hadith, which does not mention fasting, says deeds are presented every Monday and Thursday.',
      ar: 'سُئل النبي ﷺ عن صيام الاثنين فذكر أنه يوم مولده ومبعثه. وفي حديث آخر، ليس فيه ذكر الصيام، أن الأعمال تُعرض يومي الاثنين والخميس.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'monthly-fasts',
    title: { en: 'Three days a month and the fast of Dawud', ar: 'صيام ثلاثة أيام وصيام داود' },
    phrasings: {
      en: ['Fasting three days every month', 'What is the fast of Dawud', 'What is the best voluntary fast'],
      ar: ['فضل صيام ثلاثة أيام من كل شهر', 'ما هو صيام داود', 'وش افضل صيام تطوع'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1976,
        keyPhrase: 'وصم من الشهر ثلاثة أيام، فإن الحسنة بعشر أمثالها، وذلك مثل صيام الدهر',
      },
      {
        collection: 'Muslim',
        number: 1159,
        keyPhrase: 'صم يوما وأفطر يوما وذلك صيام داود - عليه السلام - وهو أعدل الصيام',
      },
      { collection: 'Muslim', number: 1160, keyPhrase: 'لم يكن يبالي من أى أيام الشهر يصوم' },
    ],
    summary: {
      en: 'Three days a month equal fasting all the time, since a good deed counts tenfold, and Aishah says the Prophet did not mind which days they were. He called the fast of Dawud, every other day, the best.',
      ar: 'صوم ثلاثة أيام شهريًا يعدل صوم الدهر لمضاعفة الحسنة عشرًا، وذكرت عائشة أن النبي ﷺ لم يتقيد فيها بأيام معينة. وأفضل الصوم صوم داود: يوم بعد يوم.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'shaban-fast',
    title: { en: 'Fasting in Shaban', ar: 'الصيام في شعبان' },
    phrasings: {
      en: [
        'Is fasting in Shaban sunnah',
        'How much did the Prophet fast in Shaban',
        'Roza in the month before Ramadan',
        'Virtue of the month of Shaaban',
      ],
      ar: ['ما فضل الصيام في شعبان', 'هل كان النبي يصوم شعبان', 'ينفع اصوم في شعبان', 'الإكثار من الصوم في شهر شعبان'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1969, keyPhrase: 'وما رأيته أكثر صياما منه في شعبان' },
      { collection: 'Muslim', number: 1156, keyPhrase: 'وما رأيته في شهر أكثر منه صياما في شعبان' },
    ],
    summary: {
      en: 'Aishah never saw the Prophet fast a whole month except Ramadan, nor fast more in any other month than in Shaban.',
      ar: 'لم ترَ عائشة النبي ﷺ يصوم شهرًا كاملًا غير رمضان، وكان شعبان أكثر الشهور الأخرى نصيبًا من صيامه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'voluntary-fast-intention',
    title: { en: 'Starting or ending a voluntary fast during the day', ar: 'نية صوم التطوع وقطعه' },
    phrasings: {
      en: [
        'Can I make the intention for a nafl fast in the morning',
        'Can I break a voluntary fast',
        'I forgot the niyyah at night for an optional roza',
        'Deciding to fast after Fajr',
      ],
      ar: [
        'هل تصح نية صيام التطوع في النهار',
        'حكم قطع صوم النافلة',
        'صحيت وما نويت اقدر اصوم تطوع',
        'الإفطار في صيام النفل',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 1154,
        keyPhrase: 'دخل على النبي صلى الله عليه وسلم ذات يوم فقال هل عندكم شىء . فقلنا لا . قال فإني إذا صائم',
      },
    ],
    summary: {
      en: 'Finding no food at home one day, the Prophet said that he would then fast. On another day he ate a dish they had been given, although he had begun the morning fasting. This report does not address obligatory fasts such as Ramadan.',
      ar: 'لم يجد النبي ﷺ طعامًا في بيته يومًا فأخبر أنه سيصوم. وفي يوم آخر أكل من طعام أُهدي لهم وكان قد بدأ نهاره صائمًا. ولا تتناول هذه الرواية الصوم الواجب كصوم رمضان.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'friday-fast',
    title: { en: 'Fasting Friday alone', ar: 'إفراد الجمعة بالصيام' },
    phrasings: {
      en: [
        'Can I fast on Friday only',
        'Is a Jummah fast disliked',
        'Singling out Friday for roza',
        'Fasting Friday with Thursday or Saturday',
      ],
      ar: [
        'ما حكم صيام يوم الجمعة منفردا',
        'إفراد الجمعة بالصوم',
        'ينفع اصوم الجمعة لوحدها',
        'صيام الجمعة مع الخميس أو السبت',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1985, keyPhrase: 'لا يصومن أحدكم يوم الجمعة، إلا يوما قبله أو بعده' },
      {
        collection: 'Muslim',
        number: 1144,
        keyPhrase: 'ولا تخصوا يوم الجمعة بصيام من بين الأيام إلا أن يكون في صوم يصومه أحدكم',
      },
    ],
    summary: {
      en: 'The Prophet forbade singling out Friday for fasting, unless one adds the day before or after it, or it falls within a fast one usually keeps.',
      ar: 'نهى النبي ﷺ عن تخصيص الجمعة بالصوم، إلا مع يوم يسبقه أو يليه، أو إذا وافق صومًا معتادًا.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'eid-fast',
    title: { en: 'Fasting on the days of Eid', ar: 'صيام العيدين وأيام التشريق' },
    phrasings: {
      en: [
        'Can I fast on Eid day',
        'On which days is fasting forbidden',
        'Fasting the days of tashreeq',
        'Roza on Eid al-Adha',
      ],
      ar: ['ما حكم صيام يوم العيد', 'ما الأيام التي يحرم صيامها', 'صيام أيام التشريق', 'ينفع اصوم تاني يوم عيد الاضحى'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1991, keyPhrase: 'نهى النبي صلى الله عليه وسلم عن صوم يوم الفطر والنحر' },
      {
        collection: 'Muslim',
        number: 1137,
        keyPhrase:
          'إن هذين يومان نهى رسول الله صلى الله عليه وسلم عن صيامهما يوم فطركم من صيامكم والآخر يوم تأكلون فيه من نسككم',
      },
      { collection: 'Muslim', number: 1141, keyPhrase: 'أيام التشريق أيام أكل وشرب' },
    ],
    summary: {
      en: 'The Prophet forbade fasting on the day of Eid al-Fitr and the day of Eid al-Adha, and described the days of Tashriq as days for eating and drinking.',
      ar: 'نهى النبي ﷺ عن الصيام في يومي عيد الفطر وعيد الأضحى، ووصف أيام التشريق بأنها للأكل والشرب.',
    },
    schoolsDiffer: false,
  },
];
