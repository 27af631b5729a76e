// Guide topics on deeds, sins and the Hereafter.
import type { GuideTopic } from './topic';

export const DEEDS_AND_HEREAFTER_TOPICS: GuideTopic[] = [
  {
    id: 'purpose-of-life',
    title: { en: 'The purpose of life', ar: 'الغاية من الخلق' },
    phrasings: {
      en: ['Why did Allah create us', 'What is the meaning of life', 'Is this life a test', 'Why do humans exist'],
      ar: ['لماذا خلقنا الله', 'ما الغاية من الحياة', 'احنا عايشين ليه', 'هل الدنيا دار اختبار'],
    },
    verses: ['51:56', '67:2'],
    hadith: [],
    summary: {
      en: 'Allah created jinn and humans to worship Him, and created death and life to test who is best in deeds.',
      ar: 'خلق الله الجن والناس لعبادته، وجعل الموت والحياة اختبارًا لهم في إحسان العمل.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'intention',
    title: { en: 'Intention and sincerity', ar: 'النية والإخلاص' },
    phrasings: {
      en: [
        'Why does niyyah matter',
        'What is riya or showing off',
        'Am I rewarded for a good intention',
        'Actions are by intentions',
      ],
      ar: ['ما أهمية النية', 'ما حكم الرياء', 'نويت خير وما سويته لي اجر', 'الإخلاص في العمل'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1, keyPhrase: 'إنما الأعمال بالنيات، وإنما لكل امرئ ما نوى' },
      { collection: 'Muslim', number: 1907, keyPhrase: 'إنما الأعمال بالنية وإنما لامرئ ما نوى' },
      {
        collection: 'Muslim',
        number: 2985,
        keyPhrase: 'قال الله تبارك وتعالى أنا أغنى الشركاء عن الشرك من عمل عملا أشرك فيه معي غيري تركته وشركه',
      },
      { collection: 'Bukhari', number: 6491, keyPhrase: 'فمن هم بحسنة فلم يعملها كتبها الله له عنده حسنة كاملة' },
      { collection: 'Muslim', number: 131, keyPhrase: 'فمن هم بحسنة فلم يعملها كتبها الله عنده حسنة كاملة' },
    ],
    summary: {
      en: 'Deeds are judged by intention, and Allah rejects a deed done partly for someone else. A good deed intended but not done is recorded as a full one, and when done it counts ten to seven hundred times or more.',
      ar: 'قيمة العمل بنية صاحبه، والله يترك العمل الذي قُصد به معه غيره. ومن عزم على خير ولم يفعله كُتب له حسنة، فإن فعله ضوعف من عشر إلى سبعمائة وأكثر.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'consistency',
    title: { en: 'Moderation and consistency', ar: 'الاعتدال والمداومة' },
    phrasings: {
      en: [
        'Which deeds does Allah love most',
        'I feel overwhelmed by worship',
        'Is Islam meant to be easy',
        'How to stay consistent in ibadah',
      ],
      ar: [
        'ما أحب الأعمال إلى الله',
        'حكم التشدد في الدين',
        'ابدا في العبادة بحماس وبعدين اوقف',
        'المداومة على العمل الصالح',
      ],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 6464, keyPhrase: 'أحب الأعمال أدومها إلى الله، وإن قل' },
      { collection: 'Muslim', number: 782, keyPhrase: 'عليكم من الأعمال ما تطيقون' },
      { collection: 'Bukhari', number: 39, keyPhrase: 'إن الدين يسر' },
    ],
    summary: {
      en: 'Allah loves most the deeds that are constant, even if small. The religion is ease, and whoever makes it severe is overcome by it, so the Prophet urged a balanced course.',
      ar: 'العمل المستمر هو الأحب إلى الله ولو كان قليلًا. والدين مبني على اليسر، ومن تشدد فيه غُلب، ولذلك أمر النبي ﷺ بالسداد والمقاربة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'major-sins',
    title: { en: 'The ruinous sins', ar: 'الكبائر والموبقات' },
    phrasings: {
      en: [
        'What are the major sins',
        'The seven destructive sins in Islam',
        'What are the kabair',
        'Which sins are the worst',
      ],
      ar: ['ما هي الكبائر', 'ما السبع الموبقات', 'ايش اكبر الذنوب', 'الذنوب المهلكة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 2766, keyPhrase: 'اجتنبوا السبع الموبقات' },
      { collection: 'Muslim', number: 89, keyPhrase: 'اجتنبوا السبع الموبقات' },
    ],
    summary: {
      en: "The Prophet named seven ruinous sins: shirk, magic, unlawful killing, consuming riba, consuming an orphan's property, fleeing from battle, and slandering chaste believing women.",
      ar: 'عدّ النبي ﷺ سبع مهلكات: الشرك، والسحر، والقتل بغير حق، والربا، وأخذ مال اليتيم، والفرار من المعركة، واتهام المؤمنات العفيفات.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'fortune-telling',
    title: { en: 'Fortune-telling and omens', ar: 'العرافة والتشاؤم' },
    phrasings: {
      en: [
        'Are horoscopes haram',
        'Can I visit a fortune teller or tarot reader',
        'Does anyone know the unseen',
        'Believing in bad luck and omens',
      ],
      ar: ['ما حكم الذهاب إلى العرافين', 'هل يعلم أحد الغيب', 'قراية الابراج والفنجان حرام', 'حكم التشاؤم والتطير'],
    },
    verses: ['27:65'],
    hadith: [
      { collection: 'Muslim', number: 2230, keyPhrase: 'من أتى عرافا فسأله عن شىء لم تقبل له صلاة أربعين ليلة' },
      { collection: 'Bukhari', number: 5776, keyPhrase: 'ولا طيرة، ويعجبني الفأل . قالوا وما الفأل قال كلمة طيبة' },
      { collection: 'Muslim', number: 2224, keyPhrase: 'ولا طيرة ويعجبني الفأل الكلمة الحسنة الكلمة الطيبة' },
    ],
    summary: {
      en: 'Only Allah knows the unseen. Whoever goes to a diviner and asks him about something has no prayer accepted for forty nights; the hadith does not say that he may stop praying. The Prophet rejected bad omens and liked the optimism of a good word.',
      ar: 'علم الغيب لله وحده. ومن قصد عرافًا وسأله لا تُقبل صلاته أربعين ليلة، وليس في الحديث إذن بترك الصلاة. ونفى النبي ﷺ التطير وأحب التفاؤل بالكلمة الحسنة.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'innovation',
    title: { en: 'Innovation in religion', ar: 'البدعة' },
    phrasings: {
      en: [
        'What is bidah',
        'Are new religious practices allowed',
        'Hadith about innovation in the deen',
        'Is adding to worship a biddat',
      ],
      ar: ['ما هي البدعة', 'حكم الإحداث في الدين', 'يعني ايه بدعة', 'هل تقبل العبادة المبتدعة'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 2697, keyPhrase: 'من أحدث في أمرنا هذا ما ليس فيه فهو رد' },
      { collection: 'Muslim', number: 1718, keyPhrase: 'من أحدث في أمرنا هذا ما ليس منه فهو رد' },
    ],
    summary: {
      en: 'The Prophet said that whatever is introduced into the religion and does not belong to it is rejected. These texts name no particular practice.',
      ar: 'بيّن النبي ﷺ أن ما يُستحدث في الدين وليس منه مردود. ولا تسمي هذه النصوص عملًا بعينه.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'signs-of-hour',
    title: { en: 'The Hour and its signs', ar: 'الساعة وعلاماتها' },
    phrasings: {
      en: [
        'When is the Day of Judgment',
        'What are the major signs of qiyamah',
        'Dajjal, Gog and Magog and the end times',
        'Will Jesus return',
      ],
      ar: ['متى تقوم الساعة', 'ما علامات الساعة الكبرى', 'امتى يوم القيامة', 'الدجال ويأجوج ومأجوج ونزول عيسى'],
    },
    verses: ['7:187'],
    hadith: [{ collection: 'Muslim', number: 2901, keyPhrase: 'إنها لن تقوم حتى ترون قبلها عشر آيات' }],
    summary: {
      en: 'Only Allah knows when the Hour will be, and it comes suddenly. Ten signs precede it: the smoke, the Dajjal, the beast, sunrise from the west, the descent of Isa, Gog and Magog, three sinkings of the earth, and a fire from Yemen.',
      ar: 'لا يعلم موعد الساعة إلا الله، وهي تأتي فجأة. وتسبقها عشر علامات: الدخان، والدجال، والدابة، وشروق الشمس من المغرب، ونزول عيسى، ويأجوج ومأجوج، وخسف بالأرض في ثلاثة مواضع، ونار من اليمن.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'resurrection',
    title: { en: 'Resurrection and judgment', ar: 'البعث والحساب' },
    phrasings: {
      en: [
        'Is there life after death',
        'Will we be resurrected',
        'Will every deed be judged',
        'What happens in the akhirah',
      ],
      ar: ['هل هناك حياة بعد الموت', 'ما دليل البعث', 'هنتحاسب على كل حاجة', 'الحساب في الآخرة'],
    },
    verses: ['22:7', '99:6-8'],
    hadith: [],
    summary: {
      en: "The Hour is certain, and Allah will raise those in the graves. People will be shown their deeds, down to an atom's weight of good or evil.",
      ar: 'الساعة واقعة بلا شك، والله يحيي أهل القبور. وتُعرض على الناس أعمالهم ولو كانت وزن ذرة من خير أو شر.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'paradise',
    title: { en: 'Paradise', ar: 'نعيم الجنة' },
    phrasings: {
      en: [
        'What is Jannah like',
        'Description of Paradise',
        'What awaits the righteous in heaven',
        'Can we imagine jannat',
      ],
      ar: ['ما وصف الجنة', 'ماذا أعد الله للصالحين', 'الجنة شكلها ايه', 'هل يمكن تخيل نعيم الجنة'],
    },
    verses: ['32:17'],
    hadith: [
      {
        collection: 'Bukhari',
        number: 3244,
        keyPhrase: 'قال الله أعددت لعبادي الصالحين ما لا عين رأت، ولا أذن سمعت، ولا خطر على قلب بشر',
      },
    ],
    summary: {
      en: 'Nobody knows the joy kept hidden as a reward for good deeds. Allah has prepared for the righteous what has never been seen, heard or imagined.',
      ar: 'لا يعلم أحد ما خُبئ من النعيم ثوابًا على العمل. وقد هيأ الله للصالحين ما لم يُرَ ولم يُسمع ولم يُتخيل.',
    },
    schoolsDiffer: false,
  },
];
