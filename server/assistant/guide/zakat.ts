// Guide topics on zakat.
import type { GuideTopic } from './topic';

export const ZAKAT_TOPICS: GuideTopic[] = [
  {
    id: 'zakat-duty',
    title: { en: 'The duty of zakat', ar: 'وجوب الزكاة' },
    phrasings: {
      en: ['What is zakat', 'Is zakah obligatory', 'Why do Muslims pay alms', 'What is the purpose of zakaat'],
      ar: ['ما هي الزكاة', 'ما الدليل على وجوب الزكاة', 'ليش ندفع الزكاة', 'ما الحكمة من الزكاة'],
    },
    verses: ['2:110', '9:103'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1395,
        keyPhrase: 'فأعلمهم أن الله افترض عليهم صدقة في أموالهم، تؤخذ من أغنيائهم وترد على فقرائهم',
      },
      {
        collection: 'Muslim',
        number: 19,
        keyPhrase: 'فأعلمهم أن الله افترض عليهم صدقة تؤخذ من أغنيائهم فترد في فقرائهم',
      },
    ],
    summary: {
      en: 'The verses command zakat alongside prayer and say that alms purify those who give. The Prophet taught that Allah made it a duty on wealth, collected from the rich and given to the poor.',
      ar: 'تأمر الآيتان بالزكاة مع الصلاة وتبينان أن الصدقة تطهر أصحابها. وعلّم النبي ﷺ أنها فريضة في المال، تُجمع من الأغنياء وتُعطى للفقراء.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'zakat-amount',
    title: { en: 'The threshold and rate of zakat', ar: 'نصاب الزكاة ومقدارها' },
    phrasings: {
      en: [
        'How much zakat do I pay on savings',
        'What is the nisab',
        'What percentage is zakah on money',
        'How do I calculate my zakat',
      ],
      ar: ['كم مقدار زكاة المال', 'ما نصاب الزكاة', 'ازاي احسب زكاة فلوسي', 'كم نسبة الزكاة في المدخرات'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1454, keyPhrase: 'وفي الرقة ربع العشر' },
      { collection: 'Bukhari', number: 1447, keyPhrase: 'وليس فيما دون خمس أواق صدقة' },
      { collection: 'Muslim', number: 979, keyPhrase: 'وليس فيما دون خمس أواق صدقة' },
    ],
    summary: {
      en: 'The hadith set the rate on silver at one fortieth (2.5%), and say that nothing is due on less than five uqiyyahs of it. These texts give no equivalent in grams or modern currency, and do not say when payment falls due.',
      ar: 'في الأحاديث أن زكاة الفضة ربع العشر (٢٫٥٪)، وأنها لا تجب في أقل من خمس أواقٍ. ولا تذكر هذه النصوص ما يعادل ذلك بالغرامات أو بالعملات الحديثة، ولا وقت وجوب إخراجها.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'zakat-recipients',
    title: { en: 'Who receives zakat', ar: 'مصارف الزكاة' },
    phrasings: {
      en: [
        'Who can receive zakat',
        'The eight categories of zakah',
        'Can I give zakat to someone in debt',
        'Who is eligible for my zakaat',
      ],
      ar: ['لمن تعطى الزكاة', 'ما مصارف الزكاة الثمانية', 'مين يستحق الزكاة', 'هل يعطى المديون من الزكاة'],
    },
    verses: ['9:60'],
    hadith: [],
    summary: {
      en: 'The verse limits zakat to eight groups: the poor, the needy, its administrators, those whose hearts are to be won, the freeing of slaves, debtors, the cause of Allah, and the wayfarer.',
      ar: 'تحصر الآية الزكاة في ثمانية أصناف: الفقير، والمسكين، والعامل على جمعها، ومن يُتألف قلبه، وفك الرقاب، والمدين، وسبيل الله، وابن السبيل.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'withholding-zakat',
    title: { en: 'Withholding zakat', ar: 'منع الزكاة' },
    phrasings: {
      en: [
        'What if I do not pay zakat',
        'Punishment for withholding zakah',
        'Is hoarding wealth a sin',
        'Being stingy with zakaat',
      ],
      ar: ['ما عقوبة مانع الزكاة', 'حكم من لا يخرج زكاة ماله', 'ما طلعت زكاتي وش يصير', 'إثم كنز المال والبخل به'],
    },
    verses: ['3:180', '9:34-35'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1403,
        keyPhrase: 'من آتاه الله مالا، فلم يؤد زكاته مثل له يوم القيامة شجاعا أقرع، له زبيبتان، يطوقه يوم القيامة',
      },
    ],
    summary: {
      en: "The verses warn that hoarded and withheld wealth will become its owner's punishment on the Day of Resurrection. The hadith says wealth whose zakat was unpaid will appear as a serpent coiled around his neck.",
      ar: 'تحذر الآيات من أن المال المكنوز والمبخول به يصير عذابًا لصاحبه في الآخرة. وفي الحديث أن المال الذي لم تُخرج زكاته يُصوَّر ثعبانًا يلتف حول عنقه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'zakat-gold',
    title: { en: 'Zakat on gold and jewellery', ar: 'زكاة الذهب والحلي' },
    phrasings: {
      en: [
        'Do I pay zakat on gold',
        'Is zakah due on jewellery I wear',
        'Zakat on silver',
        "My wife's gold jewelry and zakaat",
      ],
      ar: ['هل في الذهب زكاة', 'ما حكم زكاة الحلي الملبوس', 'ذهبي اللي البسه عليه زكاة', 'زكاة الفضة والمجوهرات'],
    },
    verses: ['9:34-35'],
    hadith: [
      {
        collection: 'Muslim',
        number: 987,
        keyPhrase: 'ما من صاحب ذهب ولا فضة لا يؤدي منها حقها إلا إذا كان يوم القيامة صفحت له صفائح من نار',
      },
      { collection: 'Bukhari', number: 1454, keyPhrase: 'وفي الرقة ربع العشر' },
    ],
    summary: {
      en: 'The texts warn of punishment for owners of gold and silver who do not pay what is due on them, and set the rate on silver at one fortieth. They do not single out jewellery that is worn.',
      ar: 'تتوعد النصوص من يملك ذهبًا أو فضة ولا يخرج الواجب فيهما، وتجعل زكاة الفضة ربع العشر. ولا تخص الحلي الملبوس بذكر.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'zakat-crops',
    title: { en: 'Zakat on crops', ar: 'زكاة الزروع والثمار' },
    phrasings: {
      en: [
        'How much zakat is due on crops',
        'What is ushr',
        'Zakah on a farm harvest',
        'Zakat on irrigated dates and grain',
      ],
      ar: ['ما مقدار زكاة الزروع', 'زكاة الثمار والحبوب', 'عندي مزرعة كم زكاة المحصول', 'متى يجب العشر ونصف العشر'],
    },
    verses: ['6:141'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1483,
        keyPhrase: 'فيما سقت السماء والعيون أو كان عثريا العشر، وما سقي بالنضح نصف العشر',
      },
      { collection: 'Muslim', number: 979, keyPhrase: 'ليس فيما دون خمسة أوسق صدقة' },
      { collection: 'Bukhari', number: 1447, keyPhrase: 'وليس فيما دون خمسة أوسق صدقة' },
    ],
    summary: {
      en: "The verse commands giving the crop's due at harvest. One hadith sets the rate at a tenth for naturally watered crops and a twentieth for irrigated ones, and another hadith exempts amounts below five wasqs.",
      ar: 'تأمر الآية بأداء حق الزرع عند الحصاد. وفي حديث أن الواجب العشر فيما يُسقى بالمطر والعيون، ونصفه فيما يُسقى بجلب الماء، ويعفي حديث آخر ما نقص عن خمسة أوسق.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'zakat-al-fitr',
    title: { en: 'Zakat al-Fitr', ar: 'زكاة الفطر' },
    phrasings: {
      en: [
        'How much is zakat al-fitr',
        'When do I pay fitrana',
        'Can I give fitrah in cash',
        'Is sadaqatul fitr due for children',
      ],
      ar: ['كم مقدار زكاة الفطر', 'متى تخرج زكاة الفطر', 'ينفع اطلع زكاة الفطر فلوس', 'على من تجب صدقة الفطر'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1503, keyPhrase: 'وأمر بها أن تؤدى قبل خروج الناس إلى الصلاة' },
      {
        collection: 'Muslim',
        number: 984,
        keyPhrase: 'فرض رسول الله صلى الله عليه وسلم زكاة الفطر صاعا من تمر أو صاعا من شعير',
      },
      {
        collection: 'Bukhari',
        number: 1506,
        keyPhrase: 'كنا نخرج زكاة الفطر صاعا من طعام، أو صاعا من شعير، أو صاعا من تمر، أو صاعا من أقط، أو صاعا من زبيب',
      },
      {
        collection: 'Muslim',
        number: 985,
        keyPhrase: 'كنا نخرج زكاة الفطر صاعا من طعام أو صاعا من شعير أو صاعا من تمر أو صاعا من أقط أو صاعا من زبيب',
      },
    ],
    summary: {
      en: 'The Prophet set it at one sa (a measure of volume) of dates or barley for every Muslim, young or old, paid before people go out to the Eid prayer. Companions also gave it in other foods, such as raisins and dried curd. These texts do not mention cash.',
      ar: 'أوجبها النبي ﷺ بمقدار صاع من التمر أو الشعير عن كل مسلم صغيرًا كان أو كبيرًا، تُدفع قبل الخروج لصلاة العيد. وأخرجها الصحابة من أطعمة أخرى كالزبيب والأقط. ولا تذكر هذه النصوص النقود.',
    },
    schoolsDiffer: true,
  },
];
