// Guide topics on mistakes, distraction and movement in prayer.
import type { GuideTopic } from './topic';

export const PRAYER_MISTAKES_TOPICS: GuideTopic[] = [
  {
    id: 'forgetfulness-prostration',
    title: { en: 'The prostration of forgetfulness', ar: 'سجود السهو' },
    phrasings: {
      en: [
        'How do I do sujood as-sahw',
        'I forgot how many rakat I prayed',
        'I missed the first tashahhud',
        'Sajda sahw for a mistake in namaz',
      ],
      ar: ['كيف أسجد للسهو', 'شككت في عدد الركعات', 'مش فاكر صليت تلاتة ولا اربعة', 'نسيت التشهد الأول'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 571,
        keyPhrase:
          'إذا شك أحدكم في صلاته فلم يدر كم صلى ثلاثا أم أربعا فليطرح الشك وليبن على ما استيقن ثم يسجد سجدتين قبل أن يسلم',
      },
      {
        collection: 'Bukhari',
        number: 1224,
        keyPhrase: 'فلما قضى صلاته ونظرنا تسليمه كبر قبل التسليم فسجد سجدتين وهو جالس ثم سلم',
      },
      {
        collection: 'Muslim',
        number: 570,
        keyPhrase:
          'فلما أتم صلاته سجد سجدتين يكبر في كل سجدة وهو جالس قبل أن يسلم وسجدهما الناس معه مكان ما نسي من الجلوس',
      },
      {
        collection: 'Bukhari',
        number: 1226,
        keyPhrase: 'صلى الظهر خمسا فقيل له أزيد في الصلاة فقال وما ذاك . قال صليت خمسا. فسجد سجدتين بعد ما سلم',
      },
      { collection: 'Bukhari', number: 1227, keyPhrase: 'فصلى ركعتين أخريين ثم سجد سجدتين' },
    ],
    summary: {
      en: 'The Prophet told someone unsure whether he has prayed three or four rakahs to continue from what he is sure of and prostrate twice before the salam. When he himself rose after two rakahs without sitting, he finished the prayer and prostrated twice before the salam. Told once that he had prayed five rakahs, he prostrated twice after the salam; when he had ended a prayer two rakahs early, he prayed them and then prostrated twice.',
      ar: 'أرشد النبي ﷺ من تردد بين ثلاث ركعات وأربع إلى الأخذ بالمتيقن ثم السجود مرتين قبل السلام. ولما قام هو بعد ركعتين دون جلوس أتم صلاته وسجد مرتين قبل السلام. ولما أُخبر مرة أنه صلى خمسًا سجدهما بعد السلام، ولما سلّم وقد بقيت ركعتان صلاهما ثم سجد مرتين.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'focus-in-prayer',
    title: { en: 'Focus and whispers in prayer', ar: 'الخشوع والوسوسة في الصلاة' },
    phrasings: {
      en: [
        'How can I concentrate in salah',
        'My mind wanders during namaz',
        'How to get khushu',
        "Satan's whispers distract me in prayer",
        'Looking around while praying',
      ],
      ar: ['كيف أخشع في صلاتي', 'علاج الوسوسة في الصلاة', 'بسرح كتير وانا بصلي', 'حكم الالتفات في الصلاة'],
    },
    verses: ['23:1-2'],
    hadith: [
      {
        collection: 'Muslim',
        number: 2203,
        keyPhrase: 'ذاك شيطان يقال له خنزب فإذا أحسسته فتعوذ بالله منه واتفل على يسارك ثلاثا',
      },
      {
        collection: 'Bukhari',
        number: 751,
        keyPhrase:
          'سألت رسول الله صلى الله عليه وسلم عن الالتفات في الصلاة فقال هو اختلاس يختلسه الشيطان من صلاة العبد',
      },
    ],
    summary: {
      en: "The verses declare successful the believers who are humble in prayer. The Prophet told a man whose prayer Satan was confusing to seek refuge in Allah and spit lightly to his left three times. He described looking around as Satan's theft from a person's prayer.",
      ar: 'تصف الآيتان المؤمنين الخاشعين في الصلاة بالفلاح. وأرشد النبي ﷺ من شوّش عليه الشيطان صلاته إلى الاستعاذة بالله والتفل عن يساره ثلاث مرات، وعدّ الالتفات سرقة من الشيطان لصلاة المرء.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'talking-in-prayer',
    title: { en: 'Speaking during prayer', ar: 'الكلام في الصلاة' },
    phrasings: {
      en: [
        'Can I talk during salah',
        'Can I answer someone while praying',
        'Is speaking allowed in namaz',
        'Someone called me during my prayer',
      ],
      ar: [
        'ما حكم الكلام في الصلاة',
        'هل أرد على من يكلمني وأنا أصلي',
        'ينفع اتكلم وانا بصلي',
        'الحديث مع الناس أثناء الصلاة',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Muslim', number: 539, keyPhrase: 'فأمرنا بالسكوت ونهينا عن الكلام' },
      {
        collection: 'Bukhari',
        number: 4534,
        keyPhrase:
          'كنا نتكلم في الصلاة يكلم أحدنا أخاه في حاجته حتى نزلت هذه الآية {حافظوا على الصلوات والصلاة الوسطى وقوموا لله قانتين} فأمرنا بالسكوت',
      },
    ],
    summary: {
      en: 'Zayd ibn Arqam says the Companions used to speak to one another during prayer until a verse was revealed. They were then ordered to be silent and forbidden to talk.',
      ar: 'أخبر زيد بن أرقم أن الصحابة كان يكلم بعضهم بعضًا وهم يصلون، إلى أن نزل القرآن فأُلزموا الصمت ومُنعوا من الكلام.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'carrying-child-in-prayer',
    title: { en: 'Holding a child in prayer', ar: 'حمل الطفل في الصلاة' },
    phrasings: {
      en: [
        'Can I hold my baby while praying',
        'Picking up a child during salah',
        'Carrying my toddler in namaz',
        'My baby cries when I pray, can I carry her',
      ],
      ar: [
        'هل يجوز حمل الطفل في الصلاة',
        'حكم الحركة لحمل الرضيع أثناء الصلاة',
        'ينفع اشيل ابني وانا بصلي',
        'طفلي يبكي وأنا أصلي',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 516, keyPhrase: 'كان يصلي وهو حامل أمامة بنت زينب' },
      {
        collection: 'Muslim',
        number: 543,
        keyPhrase: 'رأيت رسول الله صلى الله عليه وسلم يصلي للناس وأمامة بنت أبي العاص على عنقه فإذا سجد وضعها',
      },
    ],
    summary: {
      en: 'The Prophet prayed carrying his granddaughter Umamah, putting her down to prostrate and picking her up when he stood.',
      ar: 'صلى النبي ﷺ وهو يحمل حفيدته أمامة، يضعها عند السجود ويرفعها عند القيام.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'prayer-when-distracted',
    title: { en: 'Praying when hungry, sleepy or needing the toilet', ar: 'الصلاة مع الطعام والنعاس والحاجة' },
    phrasings: {
      en: [
        'Should I eat first or pray first',
        'Can I pray while holding in urine',
        'I am too sleepy to do salah',
        'Dinner is served at namaz time',
      ],
      ar: ['هل أقدم الطعام أم الصلاة', 'حكم الصلاة مع مدافعة البول', 'اصلي وانا محصور', 'الصلاة مع شدة النعاس'],
    },
    verses: [],
    hadith: [
      { collection: 'Muslim', number: 560, keyPhrase: 'لا صلاة بحضرة الطعام ولا وهو يدافعه الأخبثان' },
      { collection: 'Bukhari', number: 673, keyPhrase: 'إذا وضع عشاء أحدكم وأقيمت الصلاة فابدءوا بالعشاء' },
      { collection: 'Muslim', number: 559, keyPhrase: 'إذا وضع عشاء أحدكم وأقيمت الصلاة فابدءوا بالعشاء' },
      { collection: 'Bukhari', number: 212, keyPhrase: 'إذا نعس أحدكم وهو يصلي فليرقد حتى يذهب عنه النوم' },
      { collection: 'Muslim', number: 786, keyPhrase: 'إذا نعس أحدكم في الصلاة فليرقد حتى يذهب عنه النوم' },
    ],
    summary: {
      en: 'The Prophet said to begin with supper when it is served as prayer starts, and not to pray with food waiting or while resisting the need for the toilet. Someone who grows drowsy in prayer is told to sleep it off, since he may not know what he is saying. These texts do not address a prayer whose time is about to end.',
      ar: 'أرشد النبي ﷺ إلى تقديم العَشاء إذا قُدّم عند الإقامة، وإلى عدم الصلاة مع حضور الأكل أو مدافعة البول والغائط. ومن غلبه النعاس في صلاته أُمر بالنوم إلى أن يزول عنه، لأنه قد لا يعي ما يقول. ولا تتناول هذه النصوص الصلاة التي يوشك وقتها أن يخرج.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'passing-before-worshipper',
    title: { en: 'Walking in front of someone praying', ar: 'المرور بين يدي المصلي' },
    phrasings: {
      en: [
        'Can I walk in front of someone praying',
        'Sin of crossing before a person in salah',
        'Passing in front of a namazi',
        'Should I wait for a worshipper to finish before crossing',
      ],
      ar: ['ما حكم المرور أمام المصلي', 'إثم المار بين يدي المصلي', 'ينفع اعدي قدام واحد بيصلي', 'مريت قدام شخص يصلي'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 510,
        keyPhrase: 'لو يعلم المار بين يدى المصلي ماذا عليه لكان أن يقف أربعين خيرا له من أن يمر بين يديه',
      },
      {
        collection: 'Muslim',
        number: 507,
        keyPhrase: 'لو يعلم المار بين يدى المصلي ماذا عليه لكان أن يقف أربعين خيرا له من أن يمر بين يديه',
      },
    ],
    summary: {
      en: 'If a person knew the burden of crossing in front of someone praying, waiting for forty would be better for him. The narrator did not know whether days, months or years were meant.',
      ar: 'لو عرف من يجتاز أمام المصلي إثم فعله لكان انتظاره أربعين أفضل له، ولم يدرِ الراوي أهي أيام أم أشهر أم سنوات.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'alerting-imam',
    title: { en: 'Signalling during prayer', ar: 'التنبيه في الصلاة' },
    phrasings: {
      en: [
        'How do I alert the imam to a mistake',
        'Saying subhanallah to correct the imam',
        'Do women clap in salah',
        'How to signal someone during namaz',
      ],
      ar: ['كيف أنبه الإمام إذا أخطأ', 'التسبيح للتنبيه في الصلاة', 'الامام غلط وش اسوي', 'تصفيق المرأة في الصلاة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1203, keyPhrase: 'التسبيح للرجال والتصفيق للنساء' },
      { collection: 'Muslim', number: 422, keyPhrase: 'التسبيح للرجال والتصفيق للنساء' },
      {
        collection: 'Muslim',
        number: 421,
        keyPhrase: 'من نابه شىء في صلاته فليسبح فإنه إذا سبح التفت إليه وإنما التصفيح للنساء',
      },
    ],
    summary: {
      en: 'When something arises during prayer, the Prophet assigned saying the tasbih to men and clapping to women.',
      ar: 'جعل النبي ﷺ للرجال أن يسبحوا وللنساء أن يصفقن إذا عرض أمر في الصلاة.',
    },
    schoolsDiffer: true,
  },
];
