// Guide topics on ghusl and menstruation.
import type { GuideTopic } from './topic';

export const GHUSL_TOPICS: GuideTopic[] = [
  {
    id: 'ghusl-steps',
    title: { en: 'How to make ghusl', ar: 'صفة الغسل' },
    phrasings: {
      en: [
        'How do I perform ghusl',
        'Steps of the ritual bath after janabah',
        'Correct way to shower for major impurity',
        'How to take gusl',
      ],
      ar: ['كيف أغتسل من الجنابة', 'ما صفة الغسل الصحيح', 'ازاي اغتسل من الجنابه', 'طريقة الاغتسال من الحدث الأكبر'],
    },
    verses: ['5:6'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 248,
        keyPhrase:
          'ثم يدخل أصابعه في الماء، فيخلل بها أصول شعره ثم يصب على رأسه ثلاث غرف بيديه، ثم يفيض الماء على جلده كله',
      },
      {
        collection: 'Muslim',
        number: 316,
        keyPhrase: 'إذا اغتسل من الجنابة يبدأ فيغسل يديه ثم يفرغ بيمينه على شماله فيغسل فرجه ثم يتوضأ وضوءه للصلاة',
      },
    ],
    summary: {
      en: "The verse commands purification after major impurity. The Prophet would wash his hands and private parts, make wudu, work water into the roots of his hair, pour three handfuls over his head and then pour water over his whole body; Muslim's narration adds that he then washed his feet.",
      ar: 'تأمر الآية الجنب بالتطهر. وكان غسل النبي ﷺ يبدأ باليدين والفرج، ثم الوضوء، ثم تخليل منابت الشعر وصب الماء على الرأس ثلاثًا، ثم تعميم البدن بالماء، وفي رواية مسلم غسل القدمين في آخره.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'ghusl-causes',
    title: { en: 'When ghusl is required', ar: 'موجبات الغسل' },
    phrasings: {
      en: [
        'When is ghusl required',
        'Do I need ghusl after a wet dream',
        'Is a bath required after intercourse without ejaculation',
        'What makes a person junub',
      ],
      ar: ['متى يجب الغسل', 'هل الاحتلام يوجب الغسل', 'هل يجب الغسل من الجماع دون إنزال', 'احتلمت لازم اغتسل'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 291, keyPhrase: 'إذا جلس بين شعبها الأربع ثم جهدها، فقد وجب الغسل' },
      {
        collection: 'Muslim',
        number: 348,
        keyPhrase: 'إذا جلس بين شعبها الأربع ثم جهدها فقد وجب عليه الغسل . وفي حديث مطر وإن لم ينزل',
      },
      {
        collection: 'Bukhari',
        number: 282,
        keyPhrase: 'هل على المرأة من غسل إذا هي احتلمت فقال رسول الله صلى الله عليه وسلم نعم إذا رأت الماء',
      },
      {
        collection: 'Muslim',
        number: 313,
        keyPhrase: 'فهل على المرأة من غسل إذا احتلمت فقال رسول الله صلى الله عليه وسلم نعم إذا رأت الماء',
      },
      { collection: 'Bukhari', number: 320, keyPhrase: 'فإذا أقبلت الحيضة فدعي الصلاة، وإذا أدبرت فاغتسلي وصلي' },
    ],
    summary: {
      en: 'Intercourse makes ghusl obligatory, and one narration adds that this holds without ejaculation. Asked whether a woman needs ghusl after a sexual dream, the Prophet said she does if she sees fluid. He also told a woman to make ghusl and pray when her period ends; these texts do not list every cause of ghusl.',
      ar: 'يجب الغسل بالجماع، وفي رواية: ولو من غير إنزال. وسُئل النبي ﷺ عن احتلام المرأة فأوجب عليها الغسل عند رؤية الماء. وأمر امرأة بالاغتسال والصلاة عند انتهاء حيضها، ولا تحصر هذه النصوص موجبات الغسل كلها.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'ghusl-braids',
    title: { en: 'Braided hair in ghusl', ar: 'نقض الضفائر في الغسل' },
    phrasings: {
      en: [
        'Must a woman undo her braids for ghusl',
        'Ghusl with plaited hair',
        'How does a woman wash her hair after janabah',
        'Can I keep my braids in for gusl',
      ],
      ar: [
        'هل تنقض المرأة ضفائرها للغسل',
        'غسل شعر المرأة من الجنابة',
        'لازم افك شعري وقت الاغتسال',
        'الاغتسال والشعر مضفور',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 330,
        keyPhrase: 'إنما يكفيك أن تحثي على رأسك ثلاث حثيات ثم تفيضين عليك الماء فتطهرين',
      },
    ],
    summary: {
      en: 'Umm Salamah asked whether to undo her tight braids for ghusl after major impurity. The Prophet said no: three handfuls over the head, then water over the body, were enough for her.',
      ar: 'سألت أم سلمة عن حلّ ضفائرها عند الاغتسال من الجنابة، فأخبرها النبي ﷺ أنه يكفيها صب الماء على رأسها ثلاثًا ثم تعميم بدنها به.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'sleeping-before-ghusl',
    title: { en: 'Sleeping before ghusl', ar: 'نوم الجنب' },
    phrasings: {
      en: [
        'Can I sleep without ghusl',
        'Delaying ghusl until morning',
        'Going to bed in a state of janabah',
        'Must I bathe straight after intimacy',
      ],
      ar: ['هل يجوز النوم على جنابة', 'حكم تأخير الغسل إلى الصباح', 'ينفع انام وانا جنب', 'ماذا يفعل الجنب قبل النوم'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 288,
        keyPhrase: 'كان النبي صلى الله عليه وسلم إذا أراد أن ينام وهو جنب، غسل فرجه، وتوضأ للصلاة',
      },
      { collection: 'Muslim', number: 305, keyPhrase: 'كان إذا أراد أن ينام وهو جنب توضأ وضوءه للصلاة قبل أن ينام' },
    ],
    summary: {
      en: 'When the Prophet wished to sleep while in major impurity, he first washed his private parts and made wudu as for prayer.',
      ar: 'كان من هدي النبي ﷺ عند النوم على جنابة أن يغسل فرجه ويتوضأ أولًا.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'madhy',
    title: { en: 'Pre-seminal fluid', ar: 'المذي' },
    phrasings: {
      en: [
        'Does madhi require ghusl',
        'Does pre-ejaculate break wudu',
        'What to do about mazi',
        'Pre-seminal fluid after arousal',
      ],
      ar: ['ما حكم المذي', 'هل المذي يوجب الغسل', 'نزل مني مذي وش اسوي', 'هل المذي ينقض الوضوء'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 269,
        keyPhrase: 'كنت رجلا مذاء فأمرت رجلا أن يسأل النبي صلى الله عليه وسلم لمكان ابنته فسأل فقال توضأ واغسل ذكرك',
      },
      {
        collection: 'Muslim',
        number: 303,
        keyPhrase: 'فسأله عن المذى يخرج من الإنسان كيف يفعل به فقال رسول الله صلى الله عليه وسلم توضأ وانضح فرجك',
      },
    ],
    summary: {
      en: 'Ali had someone ask the Prophet about frequent pre-seminal fluid. The answer was to wash the private part and make wudu.',
      ar: 'أرسل عليّ من يسأل النبي ﷺ عن كثرة المذي، فكان الجواب غسل الذكر والوضوء.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'menstruation-worship',
    title: { en: 'Prayer and fasting during menstruation', ar: 'صلاة الحائض وصيامها' },
    phrasings: {
      en: [
        'Can I pray or fast on my period',
        'Do I make up prayers missed during menstruation',
        'Making up Ramadan fasts missed for haid',
        'Namaz and roza during menses',
      ],
      ar: [
        'هل تقضي الحائض الصلاة والصوم',
        'حكم صيام الحائض',
        'جتني الدورة في رمضان وش علي',
        'هل أصلي وقت الدورة الشهرية',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 228, keyPhrase: 'فإذا أقبلت حيضتك فدعي الصلاة' },
      { collection: 'Muslim', number: 333, keyPhrase: 'فإذا أقبلت الحيضة فدعي الصلاة' },
      { collection: 'Bukhari', number: 304, keyPhrase: 'أليس إذا حاضت لم تصل ولم تصم' },
      { collection: 'Muslim', number: 335, keyPhrase: 'فنؤمر بقضاء الصوم ولا نؤمر بقضاء الصلاة' },
      { collection: 'Bukhari', number: 320, keyPhrase: 'فإذا أقبلت الحيضة فدعي الصلاة، وإذا أدبرت فاغتسلي وصلي' },
    ],
    summary: {
      en: 'A woman neither prays nor fasts during her period, and when it ends she makes ghusl and prays. Aishah says that women were told to make up the fasts but not the prayers.',
      ar: 'تترك المرأة الصلاة والصيام أيام حيضها، فإذا انتهى اغتسلت وصلّت. وأخبرت عائشة أن النساء كنّ يُؤمرن بقضاء الصيام دون الصلاة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'menstruation-intimacy',
    title: { en: 'Intimacy during menstruation', ar: 'معاشرة الحائض' },
    phrasings: {
      en: [
        'Is sex allowed during a period',
        'Intimacy with my wife while she is menstruating',
        'When can we have intercourse after menses',
        'What is allowed between spouses during haid',
      ],
      ar: [
        'ما حكم الجماع أثناء الحيض',
        'ما يحل للزوج من زوجته الحائض',
        'ينفع اجامع زوجتي وقت الدورة',
        'متى يجوز الجماع بعد الحيض',
      ],
    },
    verses: ['2:222'],
    hadith: [{ collection: 'Muslim', number: 302, keyPhrase: 'اصنعوا كل شىء إلا النكاح' }],
    summary: {
      en: 'The verse tells husbands to keep from their wives during menstruation until they are pure, and allows relations once they have purified themselves. Asked about a custom of not eating or staying with a menstruating woman, the Prophet excluded only intercourse.',
      ar: 'تأمر الآية باعتزال الزوجة زمن الحيض إلى أن تطهر، وتأذن بإتيانها بعد أن تتطهر. ولما سُئل النبي ﷺ عن ترك مؤاكلة الحائض ومساكنتها لم يستثنِ من معاشرتها إلا الجماع.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'irregular-bleeding',
    title: { en: 'Bleeding outside the period', ar: 'الاستحاضة' },
    phrasings: {
      en: [
        'Can I pray with istihadah',
        'Bleeding continues after my period days',
        'Brown or yellow discharge and salah',
        'Irregular spotting and namaz',
      ],
      ar: [
        'ما حكم صلاة المستحاضة',
        'نزول الدم في غير وقت الدورة',
        'الدم مستمر معي اصلي ولا لا',
        'حكم الكدرة والصفرة والإفرازات البنية',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 228,
        keyPhrase:
          'إني امرأة أستحاض فلا أطهر، أفأدع الصلاة فقال رسول الله صلى الله عليه وسلم لا، إنما ذلك عرق، وليس بحيض',
      },
      {
        collection: 'Muslim',
        number: 333,
        keyPhrase: 'إني امرأة أستحاض فلا أطهر أفأدع الصلاة فقال لا إنما ذلك عرق وليس بالحيضة',
      },
      { collection: 'Bukhari', number: 326, keyPhrase: 'كنا لا نعد الكدرة والصفرة شيئا' },
      { collection: 'Bukhari', number: 325, keyPhrase: 'دعي الصلاة قدر الأيام التي كنت تحيضين فيها، ثم اغتسلي وصلي' },
    ],
    summary: {
      en: "The Prophet told a woman with continuous bleeding that it was not menstruation: she should stop praying for the days of her usual period, then wash off the blood, make ghusl and pray. Bukhari's narration adds wudu for each prayer. Umm Atiyyah says they gave no weight to brownish or yellowish discharge; her report here does not say at what point in the cycle.",
      ar: 'بيّن النبي ﷺ لامرأة يستمر بها الدم أنه غير الحيض، فتترك الصلاة أيام حيضها المعتادة ثم تغسل الدم وتغتسل وتصلي، وفي رواية البخاري الوضوء لكل صلاة. وذكرت أم عطية أنهن لم يكنّ يعتبرن الكدرة والصفرة، ولا تحدد روايتها هنا وقت ذلك.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'quran-without-wudu',
    title: { en: 'Touching or reciting the Quran without purity', ar: 'القرآن لغير المتطهر' },
    phrasings: {
      en: [
        'Can I touch the Quran without wudu',
        'Can I read Quran on my period',
        'Reciting Quran without ablution',
        'Can I do dhikr without wuzu',
      ],
      ar: [
        'هل يجوز مس المصحف بدون وضوء',
        'حكم قراءة القرآن للحائض',
        'ينفع اقرا قران من غير وضوء',
        'هل يجوز الذكر على غير طهارة',
      ],
    },
    verses: ['56:77-79'],
    hadith: [
      { collection: 'Muslim', number: 373, keyPhrase: 'كان النبي صلى الله عليه وسلم يذكر الله على كل أحيانه' },
      {
        collection: 'Bukhari',
        number: 297,
        keyPhrase: 'أن النبي صلى الله عليه وسلم كان يتكئ في حجري وأنا حائض، ثم يقرأ القرآن',
      },
      {
        collection: 'Muslim',
        number: 301,
        keyPhrase: 'كان رسول الله صلى الله عليه وسلم يتكئ في حجري وأنا حائض فيقرأ القرآن',
      },
    ],
    summary: {
      en: 'The verses describe the Quran as being in a guarded book that only the purified touch. Aishah says the Prophet remembered Allah at all times, and that he recited while leaning on her lap during her period. These texts do not say whether someone menstruating or in major impurity may recite.',
      ar: 'تصف الآيات القرآن بأنه في كتاب مصون يقتصر مسّه على المطهرين. وأخبرت عائشة أن النبي ﷺ كان دائم الذكر في جميع أوقاته، وأنه كان يتلو متكئًا في حجرها وهي حائض. ولا تصرح هذه النصوص بحكم قراءة الحائض والجنب.',
    },
    schoolsDiffer: true,
  },
];
