// The virtue and sources of each dhikr said before sleep.
import type { Evidence } from '../types';
import { DARUSSALAM } from './gradings';

export const SLEEP_EVIDENCE = {
  threeSurahs: {
    virtue: {
      en: 'Aishah said that each night in bed the Prophet ﷺ cupped his hands, blew lightly into them, recited al-Ikhlas, al-Falaq and an-Nas, and wiped what he could of his body, starting with his head, face and front.',
      ar: 'أخبرت عائشة أن النبي ﷺ كان إذا أوى إلى فراشه كل ليلة جمع كفيه ونفث فيهما وقرأ الإخلاص والمعوِّذتين، ثم مسح بهما ما استطاع من جسده، بادئًا برأسه ووجهه وما أقبل منه.',
    },
    citations: [{ book: 'bukhari', number: '5017' }],
    note: {
      en: 'He did the whole of this three times: the three surahs together, with the blowing and the wiping.',
      ar: 'كان يفعل ذلك كله ثلاث مرات: السور الثلاث معًا، مع النفث والمسح.',
    },
  },
  ayatAlKursi: {
    virtue: {
      en: 'The Prophet ﷺ confirmed to Abu Hurayrah that one who recites it on going to bed has a guardian from Allah, and no devil comes near until morning.',
      ar: 'صدَّق النبي ﷺ ما قيل لأبي هريرة: أن قارئها عند نومه لا يزال عليه حافظ من الله، ولا يقربه شيطان إلى الصباح.',
    },
    citations: [
      { book: 'bukhari', number: '2311' },
      { book: 'bukhari', number: '5010' },
    ],
  },
  endOfAlBaqarah: {
    virtue: {
      en: 'The Prophet ﷺ said that these two verses suffice whoever recites them at night.',
      ar: 'أخبر النبي ﷺ أن هاتين الآيتين تكفيان من قرأهما في ليلة.',
    },
    citations: [
      { book: 'bukhari', number: '5009' },
      { book: 'bukhari', number: '4008' },
      { book: 'muslim', number: '807a' },
    ],
  },
  lyingDown: {
    virtue: {
      en: 'The Prophet ﷺ taught that one who goes to bed should dust it off first, then say this on lying down.',
      ar: 'أرشد النبي ﷺ من أوى إلى فراشه أن ينفضه أولًا، ثم يقول هذا الدعاء إذا اضطجع.',
    },
    citations: [
      { book: 'bukhari', number: '6320' },
      { book: 'muslim', number: '2714a' },
      { book: 'tirmidhi', number: '3401', grading: DARUSSALAM.sahih },
    ],
  },
  creatorOfMySoul: {
    virtue: {
      en: 'Ibn Umar told a man to say it on going to bed, and said that he had heard it from the Prophet ﷺ.',
      ar: 'أمر ابن عمر رجلًا أن يقوله إذا أخذ مضجعه، وأخبر أنه سمعه من النبي ﷺ.',
    },
    citations: [{ book: 'muslim', number: '2712' }],
    hisnCitation: { book: 'ahmad', number: '5502' },
    note: { en: 'Hisn al-Muslim gives the wording as Ahmad’s.', ar: 'اللفظ لأحمد كما في حصن المسلم.' },
  },
  shieldMe: {
    virtue: {
      en: 'Hafsah said that when the Prophet ﷺ wished to sleep he put his right hand under his cheek and said it three times.',
      ar: 'أخبرت حفصة أن النبي ﷺ كان إذا أراد النوم وضع يده اليمنى تحت خده وقاله ثلاث مرات.',
    },
    citations: [
      { book: 'abuDawud', number: '5045' },
      { book: 'tirmidhi', number: '3398', grading: DARUSSALAM.sahih },
    ],
    note: {
      en: 'The count is disputed: Abu Dawud has three times, and Tirmidhi gives no count.',
      ar: 'اختُلف في عدده: عند أبي داود ثلاث مرات، ولم يُذكر عدد عند الترمذي.',
    },
  },
  inYourName: {
    virtue: {
      en: 'Hudhayfah said that the Prophet ﷺ used to say it when he wished to sleep.',
      ar: 'أخبر حذيفة أن النبي ﷺ كان يقوله إذا أراد أن ينام.',
    },
    citations: [
      { book: 'bukhari', number: '6324' },
      { book: 'muslim', number: '2711' },
    ],
  },
  tasbihOfFatimah: {
    virtue: {
      en: 'The Prophet ﷺ taught Ali and Fatimah to glorify Allah 33 times, praise Him 33 times and declare His greatness 34 times at bedtime, and said that it was better for them than a servant.',
      ar: 'علَّم النبي ﷺ عليًّا وفاطمة أن يسبِّحا عند النوم ثلاثًا وثلاثين، ويحمدا ثلاثًا وثلاثين، ويكبِّرا أربعًا وثلاثين، وأخبر أنه خير لهما من خادم.',
    },
    citations: [
      { book: 'bukhari', number: '3705' },
      { book: 'muslim', number: '2727a' },
    ],
    note: {
      en: 'The order follows Hisn al-Muslim. These two narrations name the takbir first.',
      ar: 'الترتيب كما في حصن المسلم، وفي هاتين الروايتين تقديم التكبير.',
    },
  },
  lordOfTheHeavens: {
    virtue: {
      en: 'Abu Salih taught people to lie on the right side and say it before sleep, and narrated this from Abu Hurayrah, from the Prophet ﷺ.',
      ar: 'كان أبو صالح يأمر من أراد النوم أن يضطجع على شقه الأيمن ويقوله، ويرويه عن أبي هريرة عن النبي ﷺ.',
    },
    citations: [
      { book: 'muslim', number: '2713a' },
      { book: 'tirmidhi', number: '3481', grading: DARUSSALAM.sahih },
    ],
    note: {
      en: 'The wording is Muslim’s, with the word “seven” from Tirmidhi.',
      ar: 'اللفظ لمسلم، وكلمة «السبع» من رواية الترمذي.',
    },
  },
  foodAndShelter: {
    virtue: {
      en: 'Anas said that the Prophet ﷺ used to say it when he went to bed.',
      ar: 'أخبر أنس أن النبي ﷺ كان يقوله إذا أوى إلى فراشه.',
    },
    citations: [{ book: 'muslim', number: '2715' }],
  },
  sajdahAndMulk: {
    virtue: {
      en: 'Jabir is reported to have said that the Prophet ﷺ would not sleep until he had recited as-Sajdah and al-Mulk.',
      ar: 'ورد عن جابر أن النبي ﷺ كان لا ينام حتى يقرأ سورتي السجدة والملك.',
    },
    citations: [
      { book: 'tirmidhi', number: '3404', grading: DARUSSALAM.hasan },
      { book: 'tirmidhi', number: '2892', grading: DARUSSALAM.daif },
    ],
    note: {
      en: 'Tirmidhi gives the same report twice, and the two are graded differently.',
      ar: 'هو حديث واحد أورده الترمذي في موضعين، واختلف الحكم عليه فيهما.',
    },
  },
  submission: {
    virtue: {
      en: 'The Prophet ﷺ told al-Bara to make wudu, lie on his right side and make these his last words: if he died that night, he would die upon the fitrah, the natural faith.',
      ar: 'أوصى النبي ﷺ البراء أن يتوضأ ويضطجع على شقه الأيمن ويجعل هذه الكلمات آخر ما يقول، فإن مات من ليلته مات على الفطرة.',
    },
    citations: [
      { book: 'bukhari', number: '6313' },
      { book: 'bukhari', number: '6311' },
      { book: 'muslim', number: '2710a' },
    ],
  },
} satisfies Record<string, Evidence>;
