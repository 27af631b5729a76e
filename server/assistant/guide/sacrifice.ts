// Guide topics on animal sacrifice and slaughter.
import type { GuideTopic } from './topic';

export const SACRIFICE_TOPICS: GuideTopic[] = [
  {
    id: 'udhiyah',
    title: { en: 'The Eid sacrifice', ar: 'الأضحية' },
    phrasings: {
      en: ['How is qurbani done', 'When do I slaughter the udhiyah', 'How do I distribute qurban meat'],
      ar: ['ما حكم الأضحية', 'متى وقت ذبح الأضحية', 'ذبحت قبل صلاة العيد تنفع ضحية', 'كيف أوزع لحم الأضحية'],
    },
    verses: ['22:36'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5565,
        keyPhrase: 'ضحى النبي صلى الله عليه وسلم بكبشين أملحين أقرنين، ذبحهما بيده، وسمى وكبر',
      },
      {
        collection: 'Muslim',
        number: 1966,
        keyPhrase: 'ضحى النبي صلى الله عليه وسلم بكبشين أملحين أقرنين ذبحهما بيده وسمى وكبر',
      },
      { collection: 'Bukhari', number: 5545, keyPhrase: 'من ذبح بعد الصلاة تم نسكه' },
      {
        collection: 'Muslim',
        number: 1961,
        keyPhrase: 'إن أول ما نبدأ به في يومنا هذا نصلي ثم نرجع فننحر فمن فعل ذلك فقد أصاب سنتنا',
      },
    ],
    summary: {
      en: "The Prophet sacrificed two rams with his own hand, saying Allah's name and the takbir. An animal slaughtered before the Eid prayer is ordinary meat and not a sacrifice. The verse, speaking of sacrificial camels, says to eat from them and feed the needy.",
      ar: 'ذبح النبي ﷺ بنفسه كبشين أضحية مع التسمية والتكبير. وما يُذبح قبل صلاة العيد لحم عادي لا أضحية. وتأمر الآية في شأن البُدن بالأكل منها وإطعام المحتاجين.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'udhiyah-animal',
    title: { en: 'The sacrificial animal and sharing it', ar: 'سن الأضحية والاشتراك فيها' },
    phrasings: {
      en: [
        'How many people can share a cow for qurbani',
        'How old must the udhiyah animal be',
        'Seven shares in a camel',
        'Can I sacrifice a young sheep',
      ],
      ar: ['كم شخصا يشترك في البقرة', 'ما السن المعتبر في الأضحية', 'ينفع نشترك في عجل', 'هل تجزئ الجذعة من الضأن'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 1318,
        keyPhrase: 'نحرنا مع رسول الله صلى الله عليه وسلم عام الحديبية البدنة عن سبعة والبقرة عن سبعة',
      },
      { collection: 'Muslim', number: 1963, keyPhrase: 'لا تذبحوا إلا مسنة إلا أن يعسر عليكم فتذبحوا جذعة من الضأن' },
    ],
    summary: {
      en: 'At al-Hudaybiyah the Companions sacrificed one camel or one cow for seven people. The Prophet said to slaughter a mature animal or, when that is difficult, a younger sheep (a jadhaah).',
      ar: 'اشترك الصحابة في الحديبية كل سبعة في بعير أو بقرة. وأمر النبي ﷺ بذبح المسنّة، وأجاز عند تعسرها جذعة الضأن.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'udhiyah-hair',
    title: { en: 'Cutting hair before the sacrifice', ar: 'أخذ المضحي من شعره' },
    phrasings: {
      en: [
        'Can I cut my hair before qurbani',
        'Haircut in the first ten days of Dhul Hijjah',
        'Cutting nails when intending udhiyah',
        'Shaving before the Eid sacrifice',
      ],
      ar: [
        'حكم قص الشعر لمن أراد أن يضحي',
        'الحلاقة في عشر ذي الحجة',
        'بضحي ينفع اقص شعري واظافري',
        'ماذا يجتنب المضحي',
      ],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 1977,
        keyPhrase: 'إذا رأيتم هلال ذي الحجة وأراد أحدكم أن يضحي فليمسك عن شعره وأظفاره',
      },
    ],
    summary: {
      en: 'The Prophet said that once Dhul Hijjah begins, someone who intends to sacrifice should cut none of his hair or nails until he has sacrificed.',
      ar: 'نهى النبي ﷺ من ينوي الأضحية عن قص شعره وأظفاره من دخول ذي الحجة إلى أن يذبح أضحيته.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'slaughter',
    title: { en: 'How an animal is slaughtered', ar: 'الذبح والتسمية' },
    phrasings: {
      en: [
        'How is halal slaughter done',
        'What is zabiha',
        'Must bismillah be said when slaughtering',
        'Being humane when killing an animal for meat',
      ],
      ar: ['ما طريقة الذبح الشرعي', 'حكم التسمية على الذبيحة', 'ازاي ادبح حلال', 'الإحسان إلى الذبيحة'],
    },
    verses: ['6:121'],
    hadith: [
      { collection: 'Muslim', number: 1955, keyPhrase: 'وإذا ذبحتم فأحسنوا الذبح وليحد أحدكم شفرته فليرح ذبيحته' },
      { collection: 'Bukhari', number: 5503, keyPhrase: 'ما أنهر الدم وذكر اسم الله فكل، ليس الظفر والسن' },
    ],
    summary: {
      en: "The verse forbids eating what Allah's name was not pronounced over. The Prophet commanded slaughtering well, with a sharpened blade, to spare the animal suffering. He allowed eating an animal whose blood was made to flow, with Allah's name pronounced, by anything other than a tooth or a nail.",
      ar: 'تنهى الآية عن أكل ما تُركت عليه التسمية. وأمر النبي ﷺ بإحسان الذبح وشحذ السكين وإراحة الحيوان. وأباح أكل ما أُسيل دمه مع التسمية بغير السن والظفر.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'newborn',
    title: { en: 'Aqiqah and welcoming a newborn', ar: 'العقيقة وسنن المولود' },
    phrasings: {
      en: ['What is aqiqah', 'Sunnahs for a newborn baby', 'What is tahnik', 'Which baby names are best in Islam'],
      ar: ['ما حكم العقيقة', 'ما سنن المولود الجديد', 'جاني مولود وش اسوي', 'ما أحب الأسماء إلى الله'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5472, keyPhrase: 'مع الغلام عقيقة، فأهريقوا عنه دما' },
      { collection: 'Bukhari', number: 5467, keyPhrase: 'فسماه إبراهيم، فحنكه بتمرة، ودعا له بالبركة' },
      { collection: 'Muslim', number: 2145, keyPhrase: 'فسماه إبراهيم وحنكه بتمرة' },
      { collection: 'Muslim', number: 2132, keyPhrase: 'أحب أسمائكم إلى الله عبد الله وعبد الرحمن' },
    ],
    summary: {
      en: 'The Prophet said that a sacrifice is offered for a newborn boy. When a baby was brought to him he named him, rubbed his palate with a date and prayed for blessing. The names Allah loves most are Abdullah and Abd ar-Rahman.',
      ar: 'أمر النبي ﷺ بالذبح عن الغلام المولود. وجيء إليه بمولود فسماه وحنّكه بالتمر وسأل الله له البركة. وعبد الله وعبد الرحمن أحب الأسماء إلى الله.',
    },
    schoolsDiffer: true,
  },
];
