// Guide topics on death and funerals.
import type { GuideTopic } from './topic';

export const FUNERALS_TOPICS: GuideTopic[] = [
  {
    id: 'dying-person',
    title: { en: 'At the deathbed', ar: 'تلقين المحتضر' },
    phrasings: {
      en: [
        'What do I say to someone who is dying',
        'What is talqin',
        'Prompting the shahada at the deathbed',
        'My relative is in their last moments',
      ],
      ar: ['ماذا يقال للمحتضر', 'ما هو تلقين الميت', 'جدي بيحتضر اعمل ايه', 'تلقين الشهادة عند الموت'],
    },
    verses: [],
    hadith: [{ collection: 'Muslim', number: 916, keyPhrase: 'لقنوا موتاكم لا إله إلا الله' }],
    summary: {
      en: 'The Prophet said to prompt the dying to declare that there is no god but Allah.',
      ar: 'أمر النبي ﷺ بتلقين من حضره الموت كلمة التوحيد.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'bereavement',
    title: { en: 'Loss and condolence', ar: 'الاسترجاع والتعزية' },
    phrasings: {
      en: [
        'What do I say when someone dies',
        'How to offer condolences in Islam',
        'When to say inna lillahi',
        'Dua when a calamity strikes',
      ],
      ar: ['ماذا أقول عند المصيبة', 'كيف أعزي أهل الميت', 'وش اقول في العزا', 'ما فضل الاسترجاع'],
    },
    verses: ['2:155-157'],
    hadith: [
      {
        collection: 'Muslim',
        number: 918,
        keyPhrase: 'إنا لله وإنا إليه راجعون اللهم أجرني في مصيبتي وأخلف لي خيرا منها',
      },
      {
        collection: 'Bukhari',
        number: 1284,
        keyPhrase: 'إن لله ما أخذ وله ما أعطى وكل عنده بأجل مسمى، فلتصبر ولتحتسب',
      },
      {
        collection: 'Muslim',
        number: 923,
        keyPhrase: 'إن لله ما أخذ وله ما أعطى وكل شىء عنده بأجل مسمى فمرها فلتصبر ولتحتسب',
      },
    ],
    summary: {
      en: 'Mercy is promised to those who meet loss by affirming that they belong to Allah and return to Him; one who also asks for reward and something better is given better. The Prophet consoled his daughter that what Allah takes and gives is His, each for a set term, and urged patience.',
      ar: 'وُعد بالرحمة من يسترجع عند المصيبة، ومن سأل مع ذلك الأجر والعوض عوّضه الله أفضل مما فقد. وعزّى النبي ﷺ ابنته بأن المأخوذ والمعطى ملك لله ولكل شيء أجل، وأمرها بالصبر والاحتساب.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'weeping-for-dead',
    title: { en: 'Weeping for the dead', ar: 'البكاء على الميت' },
    phrasings: {
      en: [
        'Is crying for the dead allowed',
        'Is wailing haram',
        'Is grief a lack of faith',
        'Did the Prophet cry when his son died',
      ],
      ar: ['ما حكم البكاء على الميت', 'حكم النياحة واللطم', 'ببكي على ابويا المتوفي حرام', 'هل الحزن ينافي الصبر'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1303, keyPhrase: 'إن العين تدمع، والقلب يحزن، ولا نقول إلا ما يرضى ربنا' },
      { collection: 'Muslim', number: 2315, keyPhrase: 'تدمع العين ويحزن القلب ولا نقول إلا ما يرضى ربنا' },
      { collection: 'Bukhari', number: 1294, keyPhrase: 'ليس منا من لطم الخدود، وشق الجيوب' },
      { collection: 'Muslim', number: 103, keyPhrase: 'ليس منا من ضرب الخدود أو شق الجيوب' },
    ],
    summary: {
      en: 'The Prophet wept as his son Ibrahim was dying and called it mercy, while saying only what pleases Allah. He disowned striking the cheeks, tearing clothes and the cries of pre-Islamic times.',
      ar: 'بكى النبي ﷺ عند احتضار ابنه إبراهيم وسمى ذلك رحمة، ولم يقل إلا ما يرضي الله. وتبرأ من ضرب الوجوه وتمزيق الثياب ونداءات الجاهلية.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'washing-and-shrouding',
    title: { en: 'Washing and shrouding the dead', ar: 'غسل الميت وتكفينه' },
    phrasings: {
      en: [
        'How is a dead body washed',
        'Ghusl of the mayyit',
        'How many cloths are in the kafan',
        'How was the Prophet shrouded',
      ],
      ar: ['كيف يغسل الميت', 'ما صفة الكفن', 'ازاي نغسل ونكفن المتوفي', 'في كم ثوب كفن النبي'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1253,
        keyPhrase: 'اغسلنها ثلاثا أو خمسا أو أكثر من ذلك إن رأيتن ذلك بماء وسدر، واجعلن في الآخرة كافورا',
      },
      {
        collection: 'Muslim',
        number: 939,
        keyPhrase: 'اغسلنها ثلاثا أو خمسا أو أكثر من ذلك إن رأيتن ذلك بماء وسدر واجعلن في الآخرة كافورا',
      },
      {
        collection: 'Bukhari',
        number: 1264,
        keyPhrase:
          'أن رسول الله صلى الله عليه وسلم كفن في ثلاثة أثواب يمانية بيض سحولية من كرسف، ليس فيهن قميص ولا عمامة',
      },
      {
        collection: 'Muslim',
        number: 941,
        keyPhrase: 'كفن رسول الله صلى الله عليه وسلم في ثلاثة أثواب بيض سحولية من كرسف ليس فيها قميص ولا عمامة',
      },
    ],
    summary: {
      en: 'The Prophet told the women washing his daughter to do so three times, five or more, with water and lote leaves, and camphor in the last. He himself was shrouded in three white cotton cloths, with no shirt or turban.',
      ar: 'أمر النبي ﷺ من غسّلن ابنته بثلاث غسلات أو خمس أو أكثر، بالماء والسدر، مع الكافور في الأخيرة. وكان كفنه ﷺ ثلاث قطع بيضاء من القطن دون قميص أو عمامة.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'funeral-prayer',
    title: { en: 'The funeral prayer', ar: 'صلاة الجنازة' },
    phrasings: {
      en: [
        'How do I pray janazah',
        'How many takbirs are in the funeral prayer',
        'Dua for the deceased in namaz e janaza',
        'Funeral prayer in absentia',
      ],
      ar: ['كيف أصلي صلاة الجنازة', 'كم عدد تكبيرات الجنازة', 'وش ادعي للميت في الصلاة عليه', 'حكم صلاة الغائب'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1245,
        keyPhrase: 'نعى النجاشي في اليوم الذي مات فيه، خرج إلى المصلى، فصف بهم وكبر أربعا',
      },
      {
        collection: 'Muslim',
        number: 951,
        keyPhrase: 'نعى للناس النجاشي في اليوم الذي مات فيه فخرج بهم إلى المصلى وكبر أربع تكبيرات',
      },
      {
        collection: 'Muslim',
        number: 963,
        keyPhrase:
          'اللهم اغفر له وارحمه واعف عنه وعافه وأكرم نزله ووسع مدخله واغسله بماء وثلج وبرد ونقه من الخطايا كما ينقى الثوب الأبيض من الدنس وأبدله دارا خيرا من داره وأهلا خيرا من أهله وزوجا خيرا من زوجه وقه فتنة القبر وعذاب النار',
      },
      { collection: 'Bukhari', number: 1335, keyPhrase: 'فقرأ بفاتحة الكتاب قال ليعلموا أنها سنة' },
    ],
    summary: {
      en: 'On the day the Negus died, the Prophet lined people up and said four takbirs. Ibn Abbas recited al-Fatihah in a funeral prayer and called it sunnah. The Prophet prayed that the deceased be forgiven, shown mercy, admitted to Paradise and protected from punishment; these texts do not give every step of the prayer.',
      ar: 'يوم وفاة النجاشي صفّ النبي ﷺ الناس وكبر أربع تكبيرات. وقرأ ابن عباس الفاتحة في صلاة جنازة وعدّها سنة. ودعا النبي ﷺ للميت بالمغفرة والرحمة والجنة والوقاية من العذاب، ولا تذكر هذه النصوص خطوات الصلاة كلها.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'following-funeral',
    title: { en: 'Attending a funeral', ar: 'اتباع الجنائز' },
    phrasings: {
      en: [
        'Reward for attending a janazah',
        'Should burial be quick',
        'Can women follow the funeral',
        'Staying until the burial is over',
      ],
      ar: ['ما أجر اتباع الجنازة', 'الإسراع بالجنازة والدفن', 'الستات ينفع تمشي في الجنازة', 'فضل حضور الدفن'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Bukhari',
        number: 1325,
        keyPhrase: 'من شهد الجنازة حتى يصلي عليها فله قيراط، ومن شهد حتى تدفن كان له قيراطان',
      },
      {
        collection: 'Muslim',
        number: 945,
        keyPhrase: 'من شهد الجنازة حتى يصلى عليها فله قيراط ومن شهدها حتى تدفن فله قيراطان',
      },
      { collection: 'Bukhari', number: 1315, keyPhrase: 'أسرعوا بالجنازة، فإن تك صالحة فخير تقدمونها' },
      {
        collection: 'Muslim',
        number: 944,
        keyPhrase: 'أسرعوا بالجنازة فإن كانت صالحة قربتموها إلى الخير وإن كانت غير ذلك كان شرا تضعونه عن رقابكم',
      },
      { collection: 'Bukhari', number: 1278, keyPhrase: 'نهينا عن اتباع الجنائز، ولم يعزم علينا' },
      { collection: 'Muslim', number: 938, keyPhrase: 'نهينا عن اتباع الجنائز، ولم يعزم علينا' },
    ],
    summary: {
      en: 'Attending until the prayer earns one measure of reward and staying until burial two, each like a great mountain. The Prophet said to be quick with the funeral. Umm Atiyyah says women were told not to follow funerals, but not strictly.',
      ar: 'لمن حضر الجنازة حتى الصلاة عليها قيراط من الأجر، ولمن بقي إلى الدفن قيراطان كجبلين عظيمين. وأمر النبي ﷺ بالإسراع بها. وذكرت أم عطية أن النساء نُهين عن تشييعها نهيًا غير مؤكد.',
    },
    schoolsDiffer: false,
  },
  {
    id: 'visiting-graves',
    title: { en: 'Visiting graves', ar: 'زيارة القبور' },
    phrasings: {
      en: [
        'Can I visit graves',
        'What do I say at the cemetery',
        'Can women visit the graveyard',
        'Dua for ziyarat of the qabr',
      ],
      ar: ['ما حكم زيارة القبور', 'ماذا أقول عند دخول المقبرة', 'ينفع ازور قبر امي', 'زيارة النساء للمقابر'],
    },
    verses: [],
    hadith: [
      { collection: 'Muslim', number: 977, keyPhrase: 'نهيتكم عن زيارة القبور فزوروها' },
      {
        collection: 'Muslim',
        number: 975,
        keyPhrase: 'السلام عليكم أهل الديار من المؤمنين والمسلمين وإنا إن شاء الله للاحقون أسأل الله لنا ولكم العافية',
      },
    ],
    summary: {
      en: 'The Prophet first forbade visiting graves and then told people to visit them. He taught greeting the believers buried there and asking well-being for them and oneself.',
      ar: 'أمر النبي ﷺ بزيارة القبور بعد أن كان نهى عنها. وعلّم الزائر أن يسلم على أهلها المؤمنين ويسأل العافية له ولهم.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'building-on-graves',
    title: { en: 'Building on graves', ar: 'البناء على القبور' },
    phrasings: {
      en: [
        'Can we build over a grave',
        'Is plastering a tomb allowed',
        'Can I sit on a grave',
        'Domes and structures on a qabr',
      ],
      ar: ['ما حكم البناء على القبور', 'حكم تجصيص القبر', 'ينفع نبني على قبر الوالد', 'الجلوس على القبر'],
    },
    verses: [],
    hadith: [
      {
        collection: 'Muslim',
        number: 970,
        keyPhrase: 'نهى رسول الله صلى الله عليه وسلم أن يجصص القبر وأن يقعد عليه وأن يبنى عليه',
      },
      { collection: 'Muslim', number: 972, keyPhrase: 'لا تجلسوا على القبور ولا تصلوا إليها' },
    ],
    summary: {
      en: 'The Prophet forbade plastering graves, building over them, sitting on them and praying towards them.',
      ar: 'نهى النبي ﷺ عن طلاء القبور بالجص، والبناء فوقها، والجلوس عليها، والصلاة نحوها.',
    },
    schoolsDiffer: true,
  },
  {
    id: 'grave-punishment',
    title: { en: 'The punishment of the grave', ar: 'عذاب القبر' },
    phrasings: {
      en: [
        'Is the punishment of the grave real',
        'What causes azab al-qabr',
        'Seeking protection from torment in the grave',
        'Are people punished in barzakh',
      ],
      ar: ['هل عذاب القبر حق', 'ما أسباب عذاب القبر', 'خايف من عذاب القبر', 'الاستعاذة من عذاب القبر'],
    },
    verses: [],
    hadith: [
      { collection: 'Bukhari', number: 1372, keyPhrase: 'عذاب القبر حق' },
      {
        collection: 'Muslim',
        number: 586,
        keyPhrase: 'صدقتا إنهم يعذبون عذابا تسمعه البهائم . قالت فما رأيته بعد في صلاة إلا يتعوذ من عذاب القبر',
      },
      {
        collection: 'Bukhari',
        number: 218,
        keyPhrase: 'إنهما ليعذبان، وما يعذبان في كبير أما أحدهما فكان لا يستتر من البول، وأما الآخر فكان يمشي بالنميمة',
      },
      {
        collection: 'Muslim',
        number: 292,
        keyPhrase:
          'أما إنهما ليعذبان وما يعذبان في كبير أما أحدهما فكان يمشي بالنميمة وأما الآخر فكان لا يستتر من بوله',
      },
    ],
    summary: {
      en: 'The Prophet affirmed the punishment of the grave, and Aishah saw him seek refuge from it at every prayer afterwards. He said two men were being punished in their graves, one for tale-bearing and one for not guarding against urine.',
      ar: 'أثبت النبي ﷺ عذاب القبر، ورأته عائشة بعد ذلك يستعيذ منه في كل صلاة. وأخبر عن رجلين يُعذبان في قبريهما، أحدهما للنميمة والآخر لعدم توقّي البول.',
    },
    schoolsDiffer: false,
  },
];
