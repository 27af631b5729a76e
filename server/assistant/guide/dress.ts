// Guide topics on dress and appearance.
import type { GuideTopic } from './topic';

export const DRESS_TOPICS: GuideTopic[] = [
  {
    id: 'hijab',
    title: { en: "Women's dress", ar: 'حجاب المرأة' },
    phrasings: {
      en: [
        'What does the Quran say about hijab',
        'Is niqab required',
        'In front of whom can I remove my headscarf',
        "Women's dress code and purdah",
      ],
      ar: [
        'ما دليل الحجاب في القرآن',
        'هل النقاب وتغطية الوجه واجب',
        'قدام مين اقدر اشيل الطرحة',
        'ما لباس المرأة المسلمة',
      ],
    },
    verses: ['24:31', '33:59'],
    hadith: [],
    summary: {
      en: 'The verses command believing women to draw their head coverings over their chests, to draw their outer garments around them, and not to display adornment beyond what is apparent. They list those exempted, including husbands, fathers, fathers-in-law, sons, brothers and nephews. They do not spell out what counts as apparent.',
      ar: 'تأمر الآيتان المؤمنات بستر الصدور بالخُمُر، وبإدناء الجلابيب، وبعدم إظهار الزينة سوى الظاهر منها. وتعددان المستثنين، ومنهم الزوج والأب وأبو الزوج والابن والأخ وابن الأخ وابن الأخت. ولا تفصّلان المراد بالظاهر.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'beard',
    title: { en: 'The beard', ar: 'اللحية' },
    phrasings: {
      en: ['Is shaving the beard haram', 'Must men grow a beard', 'Can I trim my beard', 'Fist-length beard sunnah'],
      ar: ['ما حكم حلق اللحية', 'هل إعفاء اللحية واجب', 'ينفع اخفف دقني', 'الأخذ مما زاد على القبضة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5892, keyPhrase: 'وفروا اللحى، وأحفوا الشوارب' },
      { collection: 'Muslim', number: 259, keyPhrase: 'أحفوا الشوارب وأعفوا اللحى' },
    ],
    summary: {
      en: 'The Prophet said to let the beard grow and to trim the moustache closely. At hajj or umrah Ibn Umar would cut what exceeded a fistful.',
      ar: 'أمر النبي ﷺ بإعفاء اللحية وإحفاء الشارب. وكان ابن عمر في الحج والعمرة يقص ما زاد على قبضته.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'gold-and-silk',
    title: { en: 'Gold and silk for men', ar: 'الذهب والحرير للرجال' },
    phrasings: {
      en: [
        'Can men wear gold',
        'Is a gold wedding ring haram for a man',
        'Can a man wear silk',
        'Gold jewellery for males',
      ],
      ar: ['ما حكم لبس الذهب للرجال', 'هل يلبس الرجل الحرير', 'دبلة دهب للراجل حرام', 'خاتم الذهب للرجل'],
    },
    verses: [],
    hadith: [
      { collection: 'Muslim', number: 2090, keyPhrase: 'رأى خاتما من ذهب في يد رجل فنزعه' },
      { collection: 'Bukhari', number: 5863, keyPhrase: 'نهى عن خاتم الذهب' },
      { collection: 'Bukhari', number: 5426, keyPhrase: 'لا تلبسوا الحرير ولا الديباج' },
      { collection: 'Muslim', number: 2067, keyPhrase: 'لا تلبسوا الحرير ولا الديباج' },
      {
        collection: 'Bukhari',
        number: 5840,
        keyPhrase: 'كساني النبي صلى الله عليه وسلم حلة سيراء، فخرجت فيها، فرأيت الغضب في وجهه، فشققتها بين نسائي',
      },
    ],
    summary: {
      en: "The Prophet forbade gold rings and wearing silk and brocade. Seeing a gold ring on a man's hand, he pulled it off and likened it to a burning coal. Ali, seeing the Prophet displeased that he wore a silk-striped robe, divided it among the women of his family.",
      ar: 'نهى النبي ﷺ عن التختم بالذهب وعن لبس الحرير والديباج. ونزع خاتمًا ذهبيًا من يد رجل وشبّهه بالجمرة. ولما رأى عليّ غضبه من لبسه حلة مخططة بالحرير قسمها على نساء أهله.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'tattoos',
    title: { en: 'Tattoos', ar: 'الوشم' },
    phrasings: {
      en: ['Are tattoos haram', 'Can a Muslim get a tattoo', 'Working as a tattoo artist', 'Permanent ink on the skin'],
      ar: ['ما حكم الوشم', 'هل التاتو حرام', 'ابغى اسوي وشم', 'حكم العمل في رسم الوشم'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5937, keyPhrase: 'لعن الله الواصلة والمستوصلة، والواشمة والمستوشمة' },
      { collection: 'Muslim', number: 2125, keyPhrase: 'لعن الله الواشمات والمستوشمات' },
    ],
    summary: {
      en: 'The hadith pronounce a curse on women who tattoo others and on those who ask to be tattooed.',
      ar: 'ورد في الحديثين لعن من تصنع الوشم ومن تطلبه لنفسها.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'eyebrows-and-extensions',
    title: { en: 'Plucking eyebrows and hair extensions', ar: 'النمص ووصل الشعر' },
    phrasings: {
      en: [
        'Can I pluck my eyebrows',
        'Are hair extensions or wigs haram',
        'Is threading brows allowed',
        'Filing teeth for beauty',
      ],
      ar: ['ما حكم نمص الحواجب', 'حكم وصل الشعر والباروكة', 'ينفع انتف حواجبي', 'تفليج الأسنان للتجميل'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5931,
        keyPhrase: 'لعن الله الواشمات، والمستوشمات، والمتنمصات والمتفلجات للحسن، المغيرات خلق الله',
      },
      { collection: 'Muslim', number: 2125, keyPhrase: 'لعن الله الواشمات والمستوشمات والنامصات والمتنمصات' },
      { collection: 'Bukhari', number: 5937, keyPhrase: 'لعن الله الواصلة والمستوصلة' },
      { collection: 'Muslim', number: 2122, keyPhrase: 'لعن الله الواصلة والمستوصلة' },
    ],
    summary: {
      en: "The hadith pronounce a curse on women who attach hair or have it attached, who pluck facial hair (nams), and who gap their teeth for beauty, altering Allah's creation.",
      ar: 'ورد في الأحاديث لعن من تصل الشعر أو تطلب وصله، ومن تنمص، ومن تباعد بين أسنانها للتجمل تغييرًا لخلق الله.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'hair-dye',
    title: { en: 'Dyeing hair', ar: 'صبغ الشعر' },
    phrasings: {
      en: [
        'Can I dye my hair',
        'Is black hair dye haram',
        'Colouring grey hair or beard',
        'Covering white hair in Islam',
      ],
      ar: ['ما حكم صبغ الشعر', 'الصبغ بالسواد', 'ينفع اصبغ شعري اسود', 'تغيير الشيب بالخضاب'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 2102,
        keyPhrase:
          'أتي بأبي قحافة يوم فتح مكة ورأسه ولحيته كالثغامة بياضا فقال رسول الله صلى الله عليه وسلم غيروا هذا بشىء واجتنبوا السواد',
      },
      { collection: 'Bukhari', number: 5899, keyPhrase: 'إن اليهود والنصارى لا يصبغون فخالفوهم' },
      { collection: 'Muslim', number: 2103, keyPhrase: 'إن اليهود والنصارى لا يصبغون فخالفوهم' },
    ],
    summary: {
      en: 'The Prophet encouraged dyeing. Seeing the white hair and beard of Abu Quhafah, he said to change the colour and avoid black.',
      ar: 'حث النبي ﷺ على الصبغ. ولما رأى بياض شعر أبي قحافة ولحيته أمر بتغييره بغير الأسود.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'partial-shaving',
    title: { en: 'Shaving part of the head', ar: 'القزع' },
    phrasings: {
      en: [
        'Is a fade haircut haram',
        'What is qaza haircut',
        'Shaving the sides and leaving the top',
        'Hairstyles forbidden for boys',
      ],
      ar: ['ما حكم القزع', 'حلق بعض الرأس وترك بعضه', 'حلاقة التدريج حرام', 'قصات الشعر المنهي عنها'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 2120,
        keyPhrase: 'نهى عن القزع . قال قلت لنافع وما القزع قال يحلق بعض رأس الصبي ويترك بعض',
      },
      { collection: 'Bukhari', number: 5920, keyPhrase: 'سمعت رسول الله صلى الله عليه وسلم ينهى عن القزع' },
    ],
    summary: {
      en: "The Prophet forbade qaza, which a narrator explained as shaving part of a boy's head and leaving the rest.",
      ar: 'نهى النبي ﷺ عن القزع، وفسره الراوي بحلق جزء من شعر الصبي وإبقاء جزء.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'garment-length',
    title: { en: 'Garments below the ankles', ar: 'الإسبال' },
    phrasings: {
      en: [
        'Must trousers be above the ankles',
        'What is isbal',
        'Wearing long pants without pride',
        'Dragging clothes on the ground',
      ],
      ar: ['ما حكم إسبال الثوب', 'البنطلون تحت الكعبين', 'لازم اقصر ثوبي', 'جر الثوب بغير خيلاء'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 5787, keyPhrase: 'ما أسفل من الكعبين من الإزار ففي النار' },
      { collection: 'Bukhari', number: 5784, keyPhrase: 'من جر ثوبه خيلاء لم ينظر الله إليه يوم القيامة' },
      { collection: 'Muslim', number: 2085, keyPhrase: 'من جر ثوبه من الخيلاء لم ينظر الله إليه يوم القيامة' },
    ],
    summary: {
      en: 'One hadith warns of the Fire for a lower garment hanging below the ankles. Another warns against trailing it out of pride, and in it the Prophet tells Abu Bakr, whose garment slipped, that he is not one who does so from pride.',
      ar: 'يتوعد حديث بالنار على ما نزل من الإزار عن الكعبين. ويتوعد آخر على جره تكبرًا، وفيه أن النبي ﷺ نفى الخيلاء عن أبي بكر وكان إزاره يسترخي.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'imitating-other-sex',
    title: { en: 'Imitating the other sex', ar: 'التشبه بالجنس الآخر' },
    phrasings: {
      en: [
        'Can men dress like women',
        'Is cross-dressing haram',
        'A woman imitating men',
        'Wearing clothes of the opposite gender',
      ],
      ar: ['ما حكم تشبه الرجال بالنساء', 'تشبه المرأة بالرجل', 'البنت تلبس لبس رجالي حرام', 'لبس ملابس الجنس الآخر'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 5885,
        keyPhrase: 'لعن رسول الله صلى الله عليه وسلم المتشبهين من الرجال بالنساء، والمتشبهات من النساء بالرجال',
      },
    ],
    summary: {
      en: 'The Prophet cursed men who imitate women and women who imitate men. The text names no particular garment.',
      ar: 'لعن النبي ﷺ الرجل الذي يتشبه بالنساء والمرأة التي تتشبه بالرجال. ولا يسمي النص لباسًا بعينه.',
    },
    schoolsDiffer: false,
  },
];
