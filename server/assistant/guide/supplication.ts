// Guide topics on supplication and repentance.
import type { GuideTopic } from './topic';

export const SUPPLICATION_TOPICS: GuideTopic[] = [
  {
    id: 'answered-supplication',
    title: { en: 'When supplication is answered', ar: 'إجابة الدعاء' },
    phrasings: {
      en: [
        'Why is my dua not answered',
        'How do I get my supplication accepted',
        'Does Allah hear my prayers',
        'What blocks a duaa',
      ],
      ar: ['لماذا لا يستجاب دعائي', 'ما شروط إجابة الدعاء', 'بدعي كتير ومفيش استجابة', 'ما موانع قبول الدعاء'],
    },
    verses: ['2:186', '40:60'],
    hadith: [
      { collection: 'Bukhari', number: 6340, keyPhrase: 'يستجاب لأحدكم ما لم يعجل' },
      {
        collection: 'Muslim',
        number: 2735,
        keyPhrase: 'لا يزال يستجاب للعبد ما لم يدع بإثم أو قطيعة رحم ما لم يستعجل',
      },
      {
        collection: 'Muslim',
        number: 1015,
        keyPhrase: 'يمد يديه إلى السماء يا رب يا رب ومطعمه حرام ومشربه حرام وملبسه حرام وغذي بالحرام فأنى يستجاب لذلك',
      },
    ],
    summary: {
      en: 'Allah is near and promises to answer those who call on Him. A person is answered so long as he asks for nothing sinful or severing kinship, and does not give up in impatience. Living on unlawful food and clothing stands in the way.',
      ar: 'الله قريب ووعد بإجابة من دعاه. ويُجاب المرء ما دام لا يطلب معصية أو قطيعة، ولا يستبطئ فيترك الدعاء. وأكل الحرام ولبسه مما يبعد الإجابة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'repentance',
    title: { en: 'Repentance', ar: 'التوبة' },
    phrasings: {
      en: [
        'Will Allah forgive my sins',
        'How do I make tawbah',
        'I keep repeating the same sin',
        'Is it too late to repent',
      ],
      ar: ['هل يغفر الله ذنوبي', 'كيف أتوب إلى الله', 'كل ما اتوب ارجع للذنب', 'هل لي من توبة'],
    },
    verses: ['39:53', '66:8'],
    hadith: [
      { collection: 'Bukhari', number: 7507, keyPhrase: 'أعلم عبدي أن له ربا يغفر الذنب ويأخذ به غفرت لعبدي' },
      {
        collection: 'Muslim',
        number: 2758,
        keyPhrase:
          'أذنب عبد ذنبا فقال اللهم اغفر لي ذنبي . فقال تبارك وتعالى أذنب عبدي ذنبا فعلم أن له ربا يغفر الذنب ويأخذ بالذنب',
      },
      { collection: 'Muslim', number: 2703, keyPhrase: 'من تاب قبل أن تطلع الشمس من مغربها تاب الله عليه' },
    ],
    summary: {
      en: 'The verses call for sincere repentance and forbid despair, since Allah forgives all sins. A servant who sinned repeatedly and asked forgiveness each time was forgiven each time. Repentance is accepted until the sun rises from the west.',
      ar: 'تدعو الآيتان إلى التوبة الصادقة وتنهيان عن اليأس، فالله يغفر كل الذنوب. وفي الحديث عبد تكرر ذنبه واستغفاره فغُفر له كل مرة. والتوبة مقبولة إلى طلوع الشمس من المغرب.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'istighfar',
    title: { en: 'Seeking forgiveness', ar: 'الاستغفار' },
    phrasings: {
      en: [
        'What is sayyid al-istighfar',
        'Best dua for forgiveness',
        'How often should I say astaghfirullah',
        'Virtue of istighfar',
      ],
      ar: ['ما هو سيد الاستغفار', 'ما أفضل صيغة للاستغفار', 'استغفر كم مرة في اليوم', 'ما فضل الاستغفار'],
    },
    verses: ['71:10-12'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 6306,
        keyPhrase:
          'سيد الاستغفار أن تقول اللهم أنت ربي، لا إله إلا أنت، خلقتني وأنا عبدك، وأنا على عهدك ووعدك ما استطعت، أعوذ بك من شر ما صنعت، أبوء لك بنعمتك على وأبوء لك بذنبي، فاغفر لي، فإنه لا يغفر الذنوب إلا أنت',
      },
      {
        collection: 'Bukhari',
        number: 6307,
        keyPhrase: 'والله إني لأستغفر الله وأتوب إليه في اليوم أكثر من سبعين مرة',
      },
    ],
    summary: {
      en: "The Prophet sought forgiveness over seventy times a day. The foremost form acknowledges Allah's lordship, His favours and one's sin; whoever says it with certainty and dies that day or night is promised Paradise. Nuh promised his people rain, wealth and children for seeking forgiveness.",
      ar: 'كان استغفار النبي ﷺ يزيد على سبعين مرة يوميًا. وسيد الاستغفار إقرار بالربوبية والنعمة والذنب، ومن قاله بيقين فمات في يومه أو ليلته وُعد بالجنة. ووعد نوح قومه على الاستغفار بالمطر والمال والولد.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'supplication-for-others',
    title: { en: 'Praying for others', ar: 'الدعاء بظهر الغيب' },
    phrasings: {
      en: [
        'Reward of making dua for someone else',
        'Praying for a friend in their absence',
        'Do angels pray for me when I pray for others',
        'Supplicating for fellow Muslims',
      ],
      ar: ['ما فضل الدعاء بظهر الغيب', 'الدعاء للآخرين', 'لو دعيت لصاحبي لي اجر', 'الدعاء لعموم المسلمين'],
    },
    verses: ['59:10'],
    hadith: [
      { collection: 'Muslim', number: 2732, keyPhrase: 'ما من عبد مسلم يدعو لأخيه بظهر الغيب إلا قال الملك ولك بمثل' },
    ],
    summary: {
      en: 'When a Muslim prays for another in his absence, an angel asks the same for him. The verse shows believers asking forgiveness for themselves and for those who believed before them.',
      ar: 'إذا دعا المسلم لأخيه في غيابه دعا له الملك بالمثل. وفي الآية استغفار المؤمنين لأنفسهم ولمن آمن قبلهم.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'comprehensive-supplication',
    title: { en: "The Prophet's most frequent supplication", ar: 'أكثر دعاء النبي' },
    phrasings: {
      en: [
        'What dua did the Prophet make most',
        'A short dua for this life and the next',
        'What is rabbana atina',
        'Best all-round supplication',
      ],
      ar: [
        'ما أكثر دعاء كان يدعو به النبي',
        'دعاء جامع لخيري الدنيا والآخرة',
        'ابغى دعاء قصير وشامل',
        'من جوامع الدعاء',
      ],
    },
    verses: ['2:201'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 6389,
        keyPhrase: 'اللهم ربنا آتنا في الدنيا حسنة، وفي الآخرة حسنة، وقنا عذاب النار',
      },
      { collection: 'Muslim', number: 2690, keyPhrase: 'اللهم آتنا في الدنيا حسنة وفي الآخرة حسنة وقنا عذاب النار' },
    ],
    summary: {
      en: "The Prophet's most frequent supplication, also found in the verse, asks for good in this world and the next and for protection from the Fire.",
      ar: 'أكثر ما دعا به النبي ﷺ، وهو في الآية أيضًا، سؤال خير الدارين والوقاية من النار.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'travel-supplication',
    title: { en: 'Supplication for travel', ar: 'دعاء السفر' },
    phrasings: {
      en: [
        'What is the dua for travelling',
        'What do I say when starting a journey',
        'Safar ki dua',
        'Supplication when boarding a car or plane',
      ],
      ar: ['ما دعاء السفر', 'ماذا أقول عند ركوب السيارة أو الطائرة', 'مسافر بكرة اقول ايه', 'دعاء الرجوع من السفر'],
    },
    verses: ['43:13-14'],
    hadith: [
      {
        collection: 'Muslim',
        number: 1342,
        keyPhrase:
          'اللهم إنا نسألك في سفرنا هذا البر والتقوى ومن العمل ما ترضى اللهم هون علينا سفرنا هذا واطو عنا بعده اللهم أنت الصاحب في السفر والخليفة في الأهل اللهم إني أعوذ بك من وعثاء السفر وكآبة المنظر وسوء المنقلب في المال والأهل',
      },
    ],
    summary: {
      en: 'Once mounted for a journey, the Prophet said the takbir three times, glorified Allah for the means of travel in the words of the two verses, and asked for piety, an easy journey and protection for family and property. On returning he added words of repentance and praise.',
      ar: 'كان النبي ﷺ إذا ركب مسافرًا يكبر ثلاث مرات، ويسبح الله على تسخير المركوب بما في الآيتين، ويسأله التقوى وتيسير الطريق وحفظ الأهل والمال. وعند العودة يزيد كلمات التوبة والحمد.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'rain-and-wind',
    title: { en: 'Rain, drought and wind', ar: 'المطر والاستسقاء والريح' },
    phrasings: {
      en: [
        'What is the dua when it rains',
        'What do I say in a storm or strong wind',
        'What is salat al-istisqa',
        'Praying for rain in a drought',
      ],
      ar: ['ما دعاء نزول المطر', 'ماذا أقول عند هبوب الريح', 'الدنيا بتمطر اقول ايه', 'ما صفة صلاة الاستسقاء'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1032, keyPhrase: 'كان إذا رأى المطر قال صيبا نافعا' },
      {
        collection: 'Muslim',
        number: 899,
        keyPhrase: 'اللهم إني أسألك خيرها وخير ما فيها وخير ما أرسلت به وأعوذ بك من شرها وشر ما فيها وشر ما أرسلت به',
      },
      {
        collection: 'Bukhari',
        number: 1012,
        keyPhrase: 'أن النبي صلى الله عليه وسلم خرج إلى المصلى فاستسقى، فاستقبل القبلة، وقلب رداءه، وصلى ركعتين',
      },
      {
        collection: 'Muslim',
        number: 894,
        keyPhrase: 'خرج النبي صلى الله عليه وسلم إلى المصلى فاستسقى واستقبل القبلة وقلب رداءه وصلى ركعتين',
      },
    ],
    summary: {
      en: 'On seeing rain the Prophet asked that it be beneficial, and in strong wind he asked for its good and sought refuge from its harm. To ask for rain he went out to the prayer ground, faced the qibla, reversed his cloak and prayed two rakahs.',
      ar: 'كان النبي ﷺ يسأل عند المطر أن يكون نافعًا، وعند اشتداد الريح يطلب خيرها ويستعيذ من أذاها. ولطلب الغيث خرج للمصلى وتوجه للقبلة وحوّل رداءه وأدى ركعتين.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'knowledge',
    title: { en: 'Seeking knowledge', ar: 'طلب العلم' },
    phrasings: {
      en: [
        'Virtue of seeking knowledge',
        'Dua for studying and exams',
        'Why learn about the deen',
        'Supplication for ease and clear speech',
      ],
      ar: ['ما فضل طلب العلم', 'دعاء للمذاكرة والامتحان', 'عندي اختبار وش ادعي', 'فضل التفقه في الدين'],
    },
    verses: ['20:114', '20:25-28'],
    hadith: [
      { collection: 'Bukhari', number: 71, keyPhrase: 'من يرد الله به خيرا يفقهه في الدين' },
      { collection: 'Muslim', number: 1037, keyPhrase: 'من يرد الله به خيرا يفقهه في الدين' },
      { collection: 'Muslim', number: 2699, keyPhrase: 'ومن سلك طريقا يلتمس فيه علما سهل الله له به طريقا إلى الجنة' },
    ],
    summary: {
      en: 'The verses give a prayer for more knowledge and a prayer for an open heart, an eased task and clear speech. Understanding of religion is a sign that Allah wills a person good, and pursuing knowledge eases the way to Paradise.',
      ar: 'في الآيات دعاء بزيادة العلم، ودعاء بشرح الصدر وتيسير الأمر وطلاقة اللسان. والفقه في الدين علامة إرادة الله الخير بالعبد، والسعي للعلم ييسر طريق الجنة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'gratitude',
    title: { en: 'Gratitude and contentment', ar: 'الشكر والقناعة' },
    phrasings: {
      en: [
        'How can I be more grateful',
        'What is the reward of shukr',
        'I keep comparing myself to richer people',
        'Being content with what I have',
      ],
      ar: ['ما فضل شكر النعم', 'كيف أكون قنوعا', 'دايما اقارن نفسي بغيري', 'هل الشكر يزيد النعمة'],
    },
    verses: ['14:7'],
    hadith: [
      {
        collection: 'Muslim',
        number: 2963,
        keyPhrase: 'إذا نظر أحدكم إلى من فضل عليه في المال والخلق فلينظر إلى من هو أسفل منه ممن فضل عليه',
      },
      {
        collection: 'Bukhari',
        number: 6490,
        keyPhrase: 'إذا نظر أحدكم إلى من فضل عليه في المال والخلق، فلينظر إلى من هو أسفل منه',
      },
    ],
    summary: {
      en: 'Allah promises increase to the grateful and warns the ungrateful. The Prophet told anyone who sees someone with more wealth or better looks to look at those who have less.',
      ar: 'وعد الله الشاكرين بالزيادة وتوعد الجاحدين. وأرشد النبي ﷺ من رأى من يفوقه مالًا أو خِلقة إلى النظر لمن هو دونه.',
    },
    schoolsDiffer: false,
  },
];
