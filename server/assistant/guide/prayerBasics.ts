// Guide topics on the duty, times and conditions of prayer.
import type { GuideTopic } from './topic';

export const PRAYER_BASICS_TOPICS: GuideTopic[] = [
  {
    id: 'five-prayers',
    title: { en: 'The five daily prayers', ar: 'الصلوات الخمس وفضلها' },
    phrasings: {
      en: [
        'How many prayers are obligatory each day',
        'Why do Muslims pray five times',
        'What is the reward of the five daily salah',
        'Is namaz fard',
      ],
      ar: ['كم عدد الصلوات المفروضة', 'ما فضل الصلوات الخمس', 'ليش نصلي خمس مرات', 'ما الدليل على وجوب الصلاة'],
    },
    verses: ['4:103'],
    hadith: [
      { collection: 'Bukhari', number: 46, keyPhrase: 'خمس صلوات في اليوم والليلة' },
      { collection: 'Muslim', number: 11, keyPhrase: 'خمس صلوات في اليوم والليلة' },
      { collection: 'Bukhari', number: 528, keyPhrase: 'فذلك مثل الصلوات الخمس، يمحو الله بها الخطايا' },
      { collection: 'Muslim', number: 667, keyPhrase: 'فذلك مثل الصلوات الخمس يمحو الله بهن الخطايا' },
    ],
    summary: {
      en: 'Prayer is a duty on believers at set times. The Prophet told a man who asked about Islam that five prayers are due each day and night, and more is voluntary. He likened them to bathing in a river five times daily: Allah erases sins through them.',
      ar: 'الصلاة فريضة على المؤمنين في أوقات محددة، وأخبر النبي ﷺ سائلًا أن المفروض منها خمس كل يوم وليلة وما زاد فتطوع. وشبّهها في محو الذنوب بالاغتسال من نهر خمس مرات يوميًا.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'abandoning-prayer',
    title: { en: 'Abandoning prayer', ar: 'ترك الصلاة' },
    phrasings: {
      en: [
        'What happens if I do not pray',
        'Is someone who leaves salah still a Muslim',
        'Sin of neglecting namaz',
        'I stopped praying for years',
      ],
      ar: ['ما حكم تارك الصلاة', 'هل ترك الصلاة كفر', 'انا مبصليش من سنين', 'عقوبة التهاون في الصلاة'],
    },
    verses: ['19:59-60'],
    hadith: [{ collection: 'Muslim', number: 82, keyPhrase: 'بين الرجل وبين الشرك والكفر ترك الصلاة' }],
    summary: {
      en: 'The verses warn those who neglect prayer and follow their desires, and promise Paradise to those who repent, believe and do good. The hadith names giving up prayer as what stands between a person and disbelief.',
      ar: 'تتوعد الآيتان من ضيّع الصلاة وانقاد لشهواته، وتعدان بالجنة من رجع إلى الله بالتوبة والإيمان والعمل الصالح. ويجعل الحديث ترك الصلاة هو الفاصل بين المرء والكفر.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'prayer-times',
    title: { en: "When each prayer's time ends", ar: 'أوقات الصلوات' },
    phrasings: {
      en: [
        'When does the time for Isha end',
        'Until when can I pray Fajr',
        'What is the latest time for Asr or Maghrib namaz',
        'Can I delay salah to the end of its time',
      ],
      ar: [
        'متى ينتهي وقت العشاء',
        'ما آخر وقت صلاة الفجر',
        'لين متى اقدر اصلي العصر والمغرب',
        'حكم تأخير الصلاة إلى آخر وقتها',
      ],
    },
    verses: ['4:103'],
    hadith: [
      { collection: 'Muslim', number: 612, keyPhrase: 'فإذا صليتم العشاء فإنه وقت إلى نصف الليل' },
      { collection: 'Bukhari', number: 579, keyPhrase: 'من أدرك من الصبح ركعة قبل أن تطلع الشمس فقد أدرك الصبح' },
      { collection: 'Muslim', number: 608, keyPhrase: 'ومن أدرك ركعة من العصر قبل أن تغرب الشمس فقد أدرك العصر' },
      {
        collection: 'Bukhari',
        number: 527,
        keyPhrase: 'سألت النبي صلى الله عليه وسلم أى العمل أحب إلى الله قال الصلاة على وقتها',
      },
      { collection: 'Muslim', number: 85, keyPhrase: 'أى الأعمال أحب إلى الله قال الصلاة على وقتها' },
    ],
    summary: {
      en: 'The hadith gives Fajr until sunrise, Dhuhr until Asr, Asr until the sun yellows, Maghrib until twilight fades and Isha until the middle of the night. One rakah before sunrise catches Fajr, and one before sunset catches Asr. Praying on time was named the deed Allah loves most.',
      ar: 'في الحديث أن الفجر يمتد إلى الشروق، والظهر إلى العصر، والعصر إلى اصفرار الشمس، والمغرب إلى غياب الشفق، والعشاء إلى منتصف الليل. ويُدرَك الفجر بركعة قبل الشروق والعصر بركعة قبل الغروب. وأداء الصلاة في وقتها أحب الأعمال إلى الله.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'missed-prayer',
    title: { en: 'A prayer missed by sleep or forgetting', ar: 'من نام عن صلاة أو نسيها' },
    phrasings: {
      en: [
        'I overslept and missed Fajr',
        'I forgot to pray, what should I do',
        'How do I make up a missed salah',
        'Qaza namaz after waking up late',
      ],
      ar: [
        'نمت عن صلاة الفجر فماذا أفعل',
        'كيف أقضي الصلاة الفائتة',
        'راحت علي الصلاة وانا نايم',
        'نسيت اصلي الظهر',
        'فاتتني الصلاة وصحيت بعد الشروق',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 597, keyPhrase: 'من نسي صلاة فليصل إذا ذكرها' },
      { collection: 'Muslim', number: 684, keyPhrase: 'من نسي صلاة أو نام عنها فكفارتها أن يصليها إذا ذكرها' },
    ],
    summary: {
      en: 'Whoever forgets a prayer or sleeps through it prays it on remembering. No other expiation is due.',
      ar: 'من فاتته صلاة بنوم أو نسيان أدّاها حين يتذكرها، وليس عليه كفارة سوى ذلك.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'forbidden-prayer-times',
    title: { en: 'Times when prayer is forbidden', ar: 'أوقات النهي عن الصلاة' },
    phrasings: {
      en: [
        'When is it forbidden to pray',
        'Can I pray nafl after Asr',
        'Makruh times for namaz',
        'Praying at sunrise or sunset',
      ],
      ar: [
        'ما أوقات النهي عن الصلاة',
        'هل تجوز النافلة بعد العصر',
        'ايه الاوقات المكروه فيها الصلاة',
        'حكم الصلاة وقت الشروق والغروب',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 586,
        keyPhrase: 'لا صلاة بعد الصبح حتى ترتفع الشمس، ولا صلاة بعد العصر حتى تغيب الشمس',
      },
      { collection: 'Muslim', number: 827, keyPhrase: 'لا صلاة بعد صلاة العصر حتى تغرب الشمس' },
      {
        collection: 'Muslim',
        number: 831,
        keyPhrase: 'ثلاث ساعات كان رسول الله صلى الله عليه وسلم ينهانا أن نصلي فيهن أو أن نقبر فيهن موتانا',
      },
      { collection: 'Bukhari', number: 597, keyPhrase: 'من نسي صلاة فليصل إذا ذكرها، لا كفارة لها إلا ذلك' },
      { collection: 'Bukhari', number: 579, keyPhrase: 'ومن أدرك ركعة من العصر قبل أن تغرب الشمس فقد أدرك العصر' },
    ],
    summary: {
      en: 'The Prophet forbade praying after the Fajr prayer until the sun is up and after the Asr prayer until it sets, and while the sun is rising, at its highest point, and setting. He also said that a forgotten prayer is prayed on remembering it, and that one rakah before sunrise catches Fajr and one before sunset catches Asr.',
      ar: 'نهى النبي ﷺ عن الصلاة عقب صلاة الفجر إلى ارتفاع الشمس، وعقب صلاة العصر إلى غروبها، وعند طلوعها واستوائها وميلها للغروب. وأخبر أيضًا أن الصلاة المنسية تؤدّى عند تذكرها، وأن الفجر يُدرَك بركعة قبل الشروق والعصر بركعة قبل الغروب.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'fajr-isha-virtue',
    title: { en: 'The reward of Fajr and Isha', ar: 'فضل الفجر والعشاء' },
    phrasings: {
      en: [
        'What is the reward of praying Fajr',
        'Virtue of Isha and Fajr in congregation',
        'Why is Fajr namaz so important',
        'I find the dawn prayer hard',
      ],
      ar: ['ما فضل صلاة الفجر', 'أجر العشاء والصبح في جماعة', 'صلاة الفجر ثقيلة علي', 'ايش ثواب الفجر في المسجد'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 657,
        keyPhrase: 'ليس صلاة أثقل على المنافقين من الفجر والعشاء، ولو يعلمون ما فيهما لأتوهما ولو حبوا',
      },
      {
        collection: 'Muslim',
        number: 651,
        keyPhrase: 'إن أثقل صلاة على المنافقين صلاة العشاء وصلاة الفجر ولو يعلمون ما فيهما لأتوهما ولو حبوا',
      },
      {
        collection: 'Muslim',
        number: 656,
        keyPhrase: 'من صلى العشاء في جماعة فكأنما قام نصف الليل ومن صلى الصبح في جماعة فكأنما صلى الليل كله',
      },
    ],
    summary: {
      en: 'Fajr and Isha weigh most on the hypocrites, who would crawl to them if they knew their worth. Isha in congregation is like praying half the night, and Fajr in congregation like praying all of it.',
      ar: 'الفجر والعشاء أثقل الصلوات على المنافقين، ولو عرفوا فضلهما لجاؤوا إليهما زحفًا. وجماعة العشاء تعدل قيام نصف ليلة، وجماعة الفجر تعدل قيام ليلة كاملة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'facing-qibla',
    title: { en: 'Facing the qibla', ar: 'استقبال القبلة' },
    phrasings: {
      en: [
        'Must I face the qibla to pray',
        'Why do we pray towards the Kaaba',
        'Can I pray in a car or on a plane',
        'Namaz while riding without facing qiblah',
      ],
      ar: [
        'هل يجب استقبال القبلة في الصلاة',
        'لماذا نصلي إلى الكعبة',
        'ينفع اصلي في العربية او الطيارة',
        'حكم الصلاة في السيارة لغير القبلة',
      ],
    },
    verses: ['2:144'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 400,
        keyPhrase: 'كان رسول الله صلى الله عليه وسلم يصلي على راحلته حيث توجهت، فإذا أراد الفريضة نزل فاستقبل القبلة',
      },
      {
        collection: 'Muslim',
        number: 700,
        keyPhrase:
          'كان رسول الله صلى الله عليه وسلم يسبح على الراحلة قبل أى وجه توجه ويوتر عليها غير أنه لا يصلي عليها المكتوبة',
      },
    ],
    summary: {
      en: 'The verse commands turning towards the Sacred Mosque wherever one is. The Prophet prayed voluntary prayers on his mount whichever way it went, but for an obligatory prayer he got down and faced the qibla. These texts do not address being unable to get down, as on a plane.',
      ar: 'تأمر الآية بالتوجه نحو المسجد الحرام من أي مكان. وكان النبي ﷺ يصلي النافلة راكبًا إلى أي جهة سارت دابته، أما الفريضة فكان ينزل لها ويتجه إلى القبلة. ولا تتناول هذه النصوص من يتعذر عليه النزول كراكب الطائرة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'prayer-clothing',
    title: { en: 'Clothes and shoes in prayer', ar: 'اللباس والنعال في الصلاة' },
    phrasings: {
      en: [
        'What should a man wear for salah',
        'Can I pray with shoes on',
        'Praying shirtless or with bare shoulders',
        'Namaz in a sleeveless vest',
      ],
      ar: [
        'ماذا يلبس الرجل في الصلاة',
        'حكم الصلاة بالحذاء',
        'ينفع اصلي بالفانلة الحمالات',
        'حكم كشف الكتفين في الصلاة',
      ],
    },
    verses: ['7:31'],
    hadith: [
      { collection: 'Bukhari', number: 359, keyPhrase: 'لا يصلي أحدكم في الثوب الواحد، ليس على عاتقيه شىء' },
      { collection: 'Muslim', number: 516, keyPhrase: 'لا يصلي أحدكم في الثوب الواحد ليس على عاتقيه منه شىء' },
      { collection: 'Bukhari', number: 386, keyPhrase: 'أكان النبي صلى الله عليه وسلم يصلي في نعليه قال نعم' },
      { collection: 'Muslim', number: 555, keyPhrase: 'أكان رسول الله صلى الله عليه وسلم يصلي في النعلين قال نعم' },
    ],
    summary: {
      en: 'The verse tells people to dress well at every place of prayer. The Prophet forbade praying in a single garment with none of it on the shoulders, and Anas confirms that he prayed in his sandals. These texts do not set out all that must be covered in prayer.',
      ar: 'تأمر الآية بأخذ الزينة عند المساجد. ونهى النبي ﷺ عن الصلاة بثوب واحد لا يستر شيئًا من الكتفين، وأكد أنس أنه ﷺ صلى منتعلًا. ولا تبيّن هذه النصوص كل ما يجب ستره في الصلاة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'prayer-locations',
    title: { en: 'Where one may pray', ar: 'أماكن الصلاة' },
    phrasings: {
      en: [
        'Can I pray anywhere',
        'Can I do salah outside or at work',
        'Is namaz on bare ground valid',
        'Can I pray facing a grave',
      ],
      ar: [
        'هل تصح الصلاة في أي مكان',
        'حكم الصلاة على الأرض بدون سجادة',
        'اقدر اصلي في الحديقة او الدوام',
        'حكم الصلاة إلى القبور',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 335, keyPhrase: 'وجعلت لي الأرض مسجدا وطهورا' },
      { collection: 'Muslim', number: 521, keyPhrase: 'فأيما رجل أدركته الصلاة صلى حيث كان' },
      { collection: 'Muslim', number: 972, keyPhrase: 'لا تجلسوا على القبور ولا تصلوا إليها' },
    ],
    summary: {
      en: 'The earth was made a place of prayer for the Prophet and his community, so a person prays where the time finds him. He forbade praying towards graves and sitting on them.',
      ar: 'الأرض موضع صلاة للنبي ﷺ وأمته، فيصلي المرء حيث حضره الوقت. وورد النهي عن الصلاة باتجاه القبور وعن الجلوس عليها.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'prayer-when-ill',
    title: { en: 'Praying when unable to stand', ar: 'صلاة المريض' },
    phrasings: {
      en: [
        'Can I pray sitting down',
        'How does a sick person pray',
        'Namaz on a chair because of knee pain',
        'Salah lying in bed',
      ],
      ar: ['كيف يصلي المريض', 'حكم الصلاة جالسا على الكرسي', 'ما اقدر اوقف في الصلاة', 'هل أصلي وأنا مستلق على السرير'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1117, keyPhrase: 'صل قائما، فإن لم تستطع فقاعدا، فإن لم تستطع فعلى جنب' },
    ],
    summary: {
      en: 'The Prophet told a Companion who was ill to pray standing, or sitting if he could not stand, or on his side if he could not sit.',
      ar: 'أرشد النبي ﷺ صحابيًا مريضًا إلى الصلاة واقفًا، وعند العجز جالسًا، وعند العجز عن الجلوس مضطجعًا على جنبه.',
    },
    schoolsDiffer: false,
  },
];
