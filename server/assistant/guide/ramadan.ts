// Guide topics on the month of Ramadan.
import type { GuideTopic } from './topic';

export const RAMADAN_TOPICS: GuideTopic[] = [
  {
    id: 'ramadan-duty',
    title: { en: 'The duty and reward of fasting Ramadan', ar: 'وجوب صيام رمضان وفضله' },
    phrasings: {
      en: [
        'Why do Muslims fast in Ramadan',
        'Is sawm obligatory',
        'What is the reward of fasting',
        'Virtues of Ramzan and roza',
      ],
      ar: ['لماذا نصوم رمضان', 'ما الدليل على وجوب الصيام', 'ما فضل شهر رمضان', 'ايش اجر الصيام'],
    },
    verses: ['2:183-185'],
    hadith: [
      { collection: 'Bukhari', number: 38, keyPhrase: 'من صام رمضان إيمانا واحتسابا غفر له ما تقدم من ذنبه' },
      { collection: 'Muslim', number: 760, keyPhrase: 'من صام رمضان إيمانا واحتسابا غفر له ما تقدم من ذنبه' },
      {
        collection: 'Muslim',
        number: 1079,
        keyPhrase: 'إذا جاء رمضان فتحت أبواب الجنة وغلقت أبواب النار وصفدت الشياطين',
      },
      { collection: 'Bukhari', number: 1898, keyPhrase: 'إذا جاء رمضان فتحت أبواب الجنة' },
    ],
    summary: {
      en: "Fasting Ramadan, the month of the Quran's revelation, is prescribed so that believers become mindful of Allah. Whoever fasts it with faith and hope of reward has past sins forgiven. When it comes, Paradise's gates open, Hell's gates close and the devils are chained.",
      ar: 'فُرض صيام رمضان، شهر نزول القرآن، ليبلغ المؤمنون التقوى. ومن صامه مؤمنًا طالبًا للأجر غُفرت ذنوبه السابقة. وبدخوله تُفتح الجنة وتُغلق النار وتُقيد الشياطين.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'moon-sighting',
    title: { en: 'The start and end of Ramadan', ar: 'رؤية الهلال' },
    phrasings: {
      en: [
        'How is the start of Ramadan decided',
        'Moon sighting or calculation',
        'What if the crescent is hidden by clouds',
        'Can I fast the day of doubt before Ramzan',
      ],
      ar: ['كيف يثبت دخول رمضان', 'رؤية الهلال أم الحساب الفلكي', 'ما شفنا الهلال نصوم ولا لا', 'حكم صيام يوم الشك'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1909,
        keyPhrase: 'صوموا لرؤيته، وأفطروا لرؤيته، فإن غبي عليكم فأكملوا عدة شعبان ثلاثين',
      },
      {
        collection: 'Muslim',
        number: 1081,
        keyPhrase: 'إذا رأيتم الهلال فصوموا وإذا رأيتموه فأفطروا فإن غم عليكم فصوموا ثلاثين يوما',
      },
      {
        collection: 'Bukhari',
        number: 1914,
        keyPhrase: 'لا يتقدمن أحدكم رمضان بصوم يوم أو يومين، إلا أن يكون رجل كان يصوم صومه فليصم ذلك اليوم',
      },
      {
        collection: 'Muslim',
        number: 1082,
        keyPhrase: 'لا تقدموا رمضان بصوم يوم ولا يومين إلا رجل كان يصوم صوما فليصمه',
      },
    ],
    summary: {
      en: 'The Prophet tied beginning and ending the fast to seeing the crescent, and said to complete thirty days when it is hidden. He forbade fasting a day or two just before Ramadan, except as part of a habitual fast.',
      ar: 'ربط النبي ﷺ بدء الصيام وانتهاءه برؤية الهلال، وأمر بإتمام الشهر ثلاثين إن حُجب. ونهى عن سبق رمضان بصيام يوم أو اثنين إلا لمن له عادة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'suhur',
    title: { en: 'Suhur and when eating stops', ar: 'السحور ووقت الإمساك' },
    phrasings: {
      en: [
        'When must I stop eating for the fast',
        'Is suhoor necessary',
        'Can I eat until the Fajr adhan',
        'When does sehri end',
      ],
      ar: ['متى يبدأ الإمساك', 'ما فضل السحور', 'اقدر اكل لين اذان الفجر', 'ما آخر وقت للسحور'],
    },
    verses: ['2:187'],
    hadith: [
      { collection: 'Bukhari', number: 1923, keyPhrase: 'تسحروا فإن في السحور بركة' },
      { collection: 'Muslim', number: 1095, keyPhrase: 'تسحروا فإن في السحور بركة' },
      {
        collection: 'Bukhari',
        number: 1919,
        keyPhrase: 'كلوا واشربوا حتى يؤذن ابن أم مكتوم، فإنه لا يؤذن حتى يطلع الفجر',
      },
      {
        collection: 'Muslim',
        number: 1092,
        keyPhrase: 'إن بلالا يؤذن بليل فكلوا واشربوا حتى تسمعوا تأذين ابن أم مكتوم',
      },
    ],
    summary: {
      en: 'The verse allows eating and drinking until dawn becomes distinct. The Prophet urged the pre-dawn meal for its blessing, and told people to eat until the call of the muezzin who called only at dawn.',
      ar: 'تبيح الآية الأكل والشرب إلى أن يتضح الفجر. وحث النبي ﷺ على السحور لبركته، وأذن بالأكل إلى نداء المؤذن الذي كان ينتظر طلوع الفجر.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'iftar',
    title: { en: 'When to break the fast', ar: 'وقت الإفطار' },
    phrasings: {
      en: [
        'When do I break my fast',
        'Should I hurry iftar',
        'Can I delay iftari after sunset',
        'Is the fast over at Maghrib',
      ],
      ar: ['متى يفطر الصائم', 'ما فضل تعجيل الفطر', 'افطر اول ما يأذن المغرب ولا استنى', 'حكم تأخير الإفطار'],
    },
    verses: ['2:187'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1954,
        keyPhrase: 'إذا أقبل الليل من ها هنا، وأدبر النهار من ها هنا، وغربت الشمس، فقد أفطر الصائم',
      },
      { collection: 'Muslim', number: 1100, keyPhrase: 'إذا أقبل الليل وأدبر النهار وغابت الشمس فقد أفطر الصائم' },
      { collection: 'Bukhari', number: 1957, keyPhrase: 'لا يزال الناس بخير ما عجلوا الفطر' },
      { collection: 'Muslim', number: 1098, keyPhrase: 'لا يزال الناس بخير ما عجلوا الفطر' },
    ],
    summary: {
      en: 'The fast lasts until night, which the Prophet marked by the setting of the sun. He said people remain in a good state while they are prompt in breaking it.',
      ar: 'يمتد الصوم إلى الليل، وعلامته في الحديث غروب الشمس. وأخبر النبي ﷺ أن الخير باقٍ في الناس ما داموا يبادرون بالإفطار.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'fasting-conduct',
    title: { en: 'Conduct while fasting', ar: 'أخلاق الصائم' },
    phrasings: {
      en: [
        'Lying or swearing while fasting',
        'Someone insulted me while I am fasting',
        'Does bad language affect my roza',
        'How should I behave during sawm',
      ],
      ar: ['حكم الكذب والسب أثناء الصيام', 'ماذا أفعل إذا شتمني أحد وأنا صائم', 'تخانقت وانا صايم', 'ما آداب الصيام'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1903,
        keyPhrase: 'من لم يدع قول الزور والعمل به فليس لله حاجة في أن يدع طعامه وشرابه',
      },
      {
        collection: 'Bukhari',
        number: 1904,
        keyPhrase: 'وإذا كان يوم صوم أحدكم، فلا يرفث ولا يصخب، فإن سابه أحد، أو قاتله فليقل إني امرؤ صائم',
      },
      {
        collection: 'Muslim',
        number: 1151,
        keyPhrase: 'إذا أصبح أحدكم يوما صائما فلا يرفث ولا يجهل فإن امرؤ شاتمه أو قاتله فليقل إني صائم إني صائم',
      },
    ],
    summary: {
      en: 'Allah has no need of the hunger and thirst of someone who does not give up false speech and conduct. A fasting person is told to avoid obscenity and shouting, and to answer abuse by saying that he is fasting.',
      ar: 'لا حاجة لله في جوع وعطش من يستمر على الباطل قولًا وفعلًا. والصائم مأمور بتجنب الفحش والصياح، وبأن يرد على المسيء بأنه صائم.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'laylat-al-qadr',
    title: { en: 'Laylat al-Qadr', ar: 'ليلة القدر' },
    phrasings: {
      en: [
        'When is Laylatul Qadr',
        'What is the Night of Power',
        'Reward of Shab-e-Qadr',
        'What should I do on the Night of Decree',
      ],
      ar: ['متى ليلة القدر', 'ما فضل ليلة القدر', 'وش اسوي في ليلة القدر', 'في أي ليلة نتحرى ليلة القدر'],
    },
    verses: ['97:1-5'],
    hadith: [
      { collection: 'Bukhari', number: 2017, keyPhrase: 'تحروا ليلة القدر في الوتر من العشر الأواخر من رمضان' },
      { collection: 'Muslim', number: 1169, keyPhrase: 'تحروا ليلة القدر في العشر الأواخر من رمضان' },
      { collection: 'Bukhari', number: 2014, keyPhrase: 'ومن قام ليلة القدر إيمانا واحتسابا غفر له ما تقدم من ذنبه' },
      { collection: 'Muslim', number: 760, keyPhrase: 'ومن قام ليلة القدر إيمانا واحتسابا غفر له ما تقدم من ذنبه' },
    ],
    summary: {
      en: "The Quran was sent down on this night, which surpasses a thousand months. The Prophet said to seek it in the odd nights of Ramadan's last ten, and promised forgiveness of past sins to whoever prays in it with faith and hope of reward.",
      ar: 'هي ليلة نزول القرآن، وتفوق في فضلها ألف شهر. وأمر النبي ﷺ بطلبها في الليالي الفردية من آخر عشر في رمضان، ووعد من قامها مؤمنًا محتسبًا بمغفرة ذنوبه السابقة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'itikaf',
    title: { en: 'Itikaf', ar: 'الاعتكاف' },
    phrasings: {
      en: [
        'What is itikaf',
        'Retreat in the mosque in the last ten days',
        'Can women do itikaaf',
        'When did the Prophet do etikaf',
      ],
      ar: ['ما هو الاعتكاف', 'الاعتكاف في العشر الأواخر', 'هل تعتكف المرأة', 'ابغى اعتكف في رمضان'],
    },
    verses: ['2:187'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 2026,
        keyPhrase: 'كان يعتكف العشر الأواخر من رمضان حتى توفاه الله، ثم اعتكف أزواجه من بعده',
      },
      {
        collection: 'Muslim',
        number: 1172,
        keyPhrase: 'كان رسول الله صلى الله عليه وسلم يعتكف العشر الأواخر من رمضان',
      },
    ],
    summary: {
      en: "The Prophet kept a retreat in Ramadan's last ten days until his death, and his wives did so after him. The verse forbids marital relations while on retreat in the mosques.",
      ar: 'داوم النبي ﷺ على الاعتكاف في آخر عشر من رمضان إلى وفاته، واعتكفت زوجاته بعده. وتنهى الآية عن مباشرة الزوجة حال الاعتكاف في المسجد.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'eid-prayer',
    title: { en: 'The Eid prayer', ar: 'صلاة العيد' },
    phrasings: {
      en: [
        'How is the Eid prayer performed',
        'How many rakat is Eid namaz',
        'Do women attend Eid salah',
        'Is there an adhan or sunnah before Eid prayer',
      ],
      ar: ['ما صفة صلاة العيد', 'كم ركعة صلاة العيد', 'الحريم يطلعون لصلاة العيد', 'هل لصلاة العيد أذان أو سنة قبلها'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 964, keyPhrase: 'صلى يوم الفطر ركعتين، لم يصل قبلها ولا بعدها' },
      { collection: 'Muslim', number: 884, keyPhrase: 'خرج يوم أضحى أو فطر فصلى ركعتين لم يصل قبلها ولا بعدها' },
      { collection: 'Muslim', number: 885, keyPhrase: 'فبدأ بالصلاة قبل الخطبة بغير أذان ولا إقامة' },
      {
        collection: 'Bukhari',
        number: 958,
        keyPhrase: 'إن النبي صلى الله عليه وسلم خرج يوم الفطر، فبدأ بالصلاة قبل الخطبة',
      },
      {
        collection: 'Muslim',
        number: 890,
        keyPhrase:
          'أمرنا رسول الله صلى الله عليه وسلم أن نخرجهن في الفطر والأضحى العواتق والحيض وذوات الخدور فأما الحيض فيعتزلن الصلاة ويشهدن الخير ودعوة المسلمين',
      },
      { collection: 'Bukhari', number: 974, keyPhrase: 'أمرنا أن نخرج، العواتق وذوات الخدور' },
    ],
    summary: {
      en: 'The Prophet prayed two rakahs for Eid with no prayer before or after, and prayed before the sermon, without adhan or iqamah. He ordered that women be brought out to both Eids, with those menstruating keeping apart from the prayer area. These texts do not describe the takbirs of the Eid prayer.',
      ar: 'صلى النبي ﷺ العيد ركعتين دون نافلة قبلهما أو بعدهما، وقدّمهما على الخطبة، ولم يؤذَّن لهما ولم يُقَم. وأمر بخروج النساء في العيدين، على أن تتنحى الحائض عن موضع الصلاة. ولا تصف هذه النصوص تكبيرات صلاة العيد.',
    },
    schoolsDiffer: true,
  },
];
