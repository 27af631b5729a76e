// Guide topics on the foundations of belief.
import type { GuideTopic } from './topic';

export const BELIEF_TOPICS: GuideTopic[] = [
  {
    id: 'pillars-of-islam',
    title: { en: 'The pillars of Islam', ar: 'أركان الإسلام' },
    phrasings: {
      en: [
        'What are the five pillars of Islam',
        'What are the basics of being a Muslim',
        'What is Islam built on',
        'Arkan al-Islam',
      ],
      ar: ['ما أركان الإسلام', 'على ماذا بني الإسلام', 'ايه هي اركان الاسلام الخمسة', 'ما تعريف الإسلام'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 8,
        keyPhrase:
          'بني الإسلام على خمس شهادة أن لا إله إلا الله وأن محمدا رسول الله، وإقام الصلاة، وإيتاء الزكاة، والحج، وصوم رمضان',
      },
      {
        collection: 'Muslim',
        number: 16,
        keyPhrase:
          'بني الإسلام على خمس شهادة أن لا إله إلا الله وأن محمدا عبده ورسوله وإقام الصلاة وإيتاء الزكاة وحج البيت وصوم رمضان',
      },
    ],
    summary: {
      en: 'Islam rests on five things: the two testimonies of faith, prayer, zakat, hajj and fasting Ramadan.',
      ar: 'يقوم الإسلام على خمسة أركان: الشهادتين، والصلاة، والزكاة، والحج، وصيام رمضان.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'pillars-of-faith',
    title: { en: 'The pillars of faith, and ihsan', ar: 'أركان الإيمان والإحسان' },
    phrasings: {
      en: [
        'What are the six pillars of iman',
        'What do Muslims believe',
        'Articles of faith in Islam',
        'What is ihsan',
      ],
      ar: ['ما أركان الإيمان', 'بماذا يؤمن المسلم', 'وش اركان الايمان الستة', 'ما معنى الإحسان'],
    },
    verses: ['4:136'],
    hadith: [
      {
        collection: 'Muslim',
        number: 8,
        keyPhrase: 'فأخبرني عن الإيمان . قال أن تؤمن بالله وملائكته وكتبه ورسله واليوم الآخر وتؤمن بالقدر خيره وشره',
      },
    ],
    summary: {
      en: 'Faith is belief in Allah, His angels, His books, His messengers, the Last Day, and the decree, good and bad. Ihsan is worshipping Allah as though seeing Him, knowing that He sees you.',
      ar: 'الإيمان هو التصديق بالله والملائكة والكتب والرسل والآخرة والقدر بخيره وشره. والإحسان أن يعبد المرء ربه كأنه يشاهده، عالمًا أن الله يراه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'tawhid',
    title: { en: 'The oneness of Allah', ar: 'التوحيد والشرك' },
    phrasings: {
      en: ['What is tawheed', 'Who is Allah', 'What is shirk', 'Which sin does Allah not forgive'],
      ar: ['ما معنى التوحيد', 'ما حق الله على العباد', 'يعني ايه شرك', 'ما الذنب الذي لا يغفره الله'],
    },
    verses: ['112:1-4', '4:48', '8:38'],
    hadith: [
      { collection: 'Bukhari', number: 2856, keyPhrase: 'فإن حق الله على العباد أن يعبدوه ولا يشركوا به شيئا' },
      { collection: 'Muslim', number: 30, keyPhrase: 'فإن حق الله على العباد أن يعبدوه ولا يشركوا به شيئا' },
    ],
    summary: {
      en: 'Allah is One, has no child, parent or equal, and His right over people is that they worship Him alone. He does not forgive associating partners with Him, and forgives anything less for whom He wills. Those who give up disbelief are forgiven what is past.',
      ar: 'الله واحد لا ولد له ولا والد ولا نظير، وحقه على الناس إفراده بالعبادة. والشرك لا يغفره، وما سواه يغفره لمن شاء. ومن ترك الكفر غُفر له ما مضى.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'names-of-allah',
    title: { en: 'The names of Allah', ar: 'أسماء الله الحسنى' },
    phrasings: {
      en: [
        'What are the 99 names of Allah',
        'Reward for learning Asma ul Husna',
        'Calling on Allah by His names',
        'How many names does God have',
      ],
      ar: [
        'ما فضل أسماء الله الحسنى',
        'أجر من أحصى الأسماء التسعة والتسعين',
        'كم عدد اسامي الله',
        'الدعاء بأسماء الله',
      ],
    },
    verses: ['7:180'],
    hadith: [
      { collection: 'Bukhari', number: 2736, keyPhrase: 'إن لله تسعة وتسعين اسما مائة إلا واحدا من أحصاها دخل الجنة' },
      { collection: 'Muslim', number: 2677, keyPhrase: 'إن لله تسعة وتسعين اسما مائة إلا واحدا من أحصاها دخل الجنة' },
    ],
    summary: {
      en: 'The most beautiful names belong to Allah, and He is to be called on by them. He has ninety-nine names, and whoever enumerates them enters Paradise; this hadith does not list them.',
      ar: 'لله أحسن الأسماء، وقد أمر بدعائه بها. وله تسعة وتسعون اسمًا وُعد محصيها بالجنة، ولا يسردها هذا الحديث.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'becoming-muslim',
    title: { en: 'Becoming a Muslim', ar: 'الدخول في الإسلام' },
    phrasings: {
      en: [
        'How do I become a Muslim',
        'What is the shahada',
        "Are a convert's past sins forgiven",
        'I want to revert to Islam',
      ],
      ar: ['كيف أدخل في الإسلام', 'ما هما الشهادتان', 'واحد يبغى يسلم وش يسوي', 'هل تغفر ذنوب من أسلم'],
    },
    verses: ['8:38'],
    hadith: [
      { collection: 'Muslim', number: 121, keyPhrase: 'أما علمت أن الإسلام يهدم ما كان قبله' },
      { collection: 'Bukhari', number: 1395, keyPhrase: 'ادعهم إلى شهادة أن لا إله إلا الله، وأني رسول الله' },
      { collection: 'Muslim', number: 19, keyPhrase: 'فادعهم إلى شهادة أن لا إله إلا الله وأني رسول الله' },
    ],
    summary: {
      en: 'The Prophet had people invited first to testify that there is no god but Allah and that he is His messenger, and then taught prayer and zakat. Accepting Islam wipes away what came before it.',
      ar: 'أمر النبي ﷺ بدعوة الناس أولًا إلى الشهادتين، ثم تعليمهم الصلاة فالزكاة. والدخول في الإسلام يمحو ما سبقه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'final-prophet',
    title: { en: 'The last prophet', ar: 'ختم النبوة' },
    phrasings: {
      en: [
        'Is Muhammad the last prophet',
        'Can there be a prophet after him',
        'What does seal of the prophets mean',
        'Finality of prophethood',
      ],
      ar: ['هل محمد آخر الأنبياء', 'ما معنى خاتم النبيين', 'في نبي بعد سيدنا محمد', 'ما دليل ختم النبوة'],
    },
    verses: ['33:40'],
    hadith: [
      { collection: 'Bukhari', number: 3535, keyPhrase: 'فأنا اللبنة، وأنا خاتم النبيين' },
      { collection: 'Muslim', number: 2286, keyPhrase: 'فأنا اللبنة وأنا خاتم النبيين' },
    ],
    summary: {
      en: "Muhammad is Allah's messenger and the last of the prophets. He likened himself to the one brick that completes a beautiful house.",
      ar: 'محمد ﷺ رسول الله وآخر أنبيائه، وقد شبّه نفسه باللبنة التي يكتمل بها بناء جميل.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'jesus',
    title: { en: 'Isa, son of Maryam', ar: 'عيسى ابن مريم' },
    phrasings: {
      en: [
        'What do Muslims believe about Jesus',
        'Was Isa crucified',
        'Is Jesus the son of God in Islam',
        'What does the Quran say about the Trinity',
      ],
      ar: ['ما عقيدة المسلمين في عيسى', 'هل صلب المسيح', 'سيدنا عيسى مات ولا اترفع', 'موقف القرآن من التثليث'],
    },
    verses: ['4:171', '4:157-158'],
    hadith: [],
    summary: {
      en: "The verses describe Isa as Allah's messenger, His word conveyed to Maryam and a spirit from Him, and reject the Trinity and that Allah has a son. They say he was neither killed nor crucified, though it was made to appear so, and that Allah raised him to Himself.",
      ar: 'تصف الآيات عيسى بأنه رسول من الله وكلمة منه وروح، وتنفي التثليث والولد. وتقرر أنه لم يُقتل ولم يُصلب وإنما اشتبه الأمر عليهم، وأن الله رفعه.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'angels-and-jinn',
    title: { en: 'Angels and jinn', ar: 'الملائكة والجن' },
    phrasings: {
      en: ['What are angels made of', 'Are jinn real', 'What were the djinn created from', 'Do angels ever disobey'],
      ar: ['مم خلقت الملائكة', 'هل الجن موجود', 'الجن مخلوقين من ايه', 'هل تعصي الملائكة ربها'],
    },
    verses: ['51:56', '66:6'],
    hadith: [
      {
        collection: 'Muslim',
        number: 2996,
        keyPhrase: 'خلقت الملائكة من نور وخلق الجان من مارج من نار وخلق آدم مما وصف لكم',
      },
    ],
    summary: {
      en: 'Angels were created from light and jinn from a flame of fire. Jinn, like humans, were created to worship Allah, and the angels set over the Fire never disobey Him.',
      ar: 'أصل الملائكة النور وأصل الجن لهب النار. والجن كالإنس مخلوقون للعبادة، والملائكة الموكلون بالنار لا يخالفون أمر الله.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'divine-decree',
    title: { en: 'The divine decree', ar: 'القضاء والقدر' },
    phrasings: {
      en: [
        'What is qadar',
        'If all is destined why make an effort',
        'I keep thinking if only I had done otherwise',
        'Fate and taqdeer in Islam',
      ],
      ar: [
        'ما معنى الإيمان بالقدر',
        'هل ينافي القدر الأخذ بالأسباب',
        'ندمان واقول لو اني سويت كذا',
        'الرضا بالقضاء والنصيب',
      ],
    },
    verses: ['54:49'],
    hadith: [
      { collection: 'Muslim', number: 2664, keyPhrase: 'احرص على ما ينفعك واستعن بالله ولا تعجز' },
      {
        collection: 'Muslim',
        number: 8,
        keyPhrase: 'فأخبرني عن الإيمان . قال أن تؤمن بالله وملائكته وكتبه ورسله واليوم الآخر وتؤمن بالقدر خيره وشره',
      },
    ],
    summary: {
      en: "Allah created everything by a decree, and believing in it is part of faith. The Prophet said to pursue what benefits you and seek Allah's help, and after a setback to acknowledge His decree instead of dwelling on what might have been.",
      ar: 'خلق الله الأشياء كلها بتقدير، والإيمان بذلك من أركان الإيمان. وأمر النبي ﷺ بالسعي في النافع مع الاستعانة بالله، وبالتسليم لقدره عند المصاب بدل التحسر على ما فات.',
    },
    schoolsDiffer: false,
  },
];
