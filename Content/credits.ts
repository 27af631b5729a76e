// The source and terms of each text, font, recording and data set, as About lists them.
import type { LocalizedText } from '../Rules/preferences';

interface Credit {
  subject: LocalizedText;
  source: LocalizedText;
  terms: LocalizedText;
}

export const CREDITS: Credit[] = [
  {
    subject: { en: 'Quran text and font', ar: 'نص القرآن وخطه' },
    source: {
      en: 'The Uthmanic Hafs text and font of the King Fahd Glorious Quran Printing Complex.',
      ar: 'النص العثماني برواية حفص وخطه، من مجمع الملك فهد لطباعة المصحف الشريف.',
    },
    terms: {
      en: 'Free to use and distribute, not to sell or modify. Both are unmodified.',
      ar: 'يُسمح بالاستعمال والتوزيع دون بيع أو تعديل، ولم يُعدَّل منهما شيء.',
    },
  },
  {
    subject: { en: 'Plain spelling', ar: 'الرسم الإملائي' },
    source: {
      en: 'The Tanzil Project (tanzil.net), for search and the memorization check.',
      ar: 'مشروع تنزيل (tanzil.net)، للبحث والتسميع.',
    },
    terms: { en: 'CC BY 3.0', ar: 'رخصة CC BY 3.0' },
  },
  {
    subject: { en: 'Translations and tafsir', ar: 'الترجمات والتفسير' },
    source: {
      en: 'Talal Itani, Marmaduke Pickthall, and the King Fahd Complex’s Tafsir al-Muyassar, from tanzil.net.',
      ar: 'ترجمتا طلال عيتاني ومارمادوك بكتال، والتفسير الميسر لمجمع الملك فهد، عن مشروع تنزيل.',
    },
    terms: { en: 'For non-commercial use only', ar: 'للاستعمال غير التجاري فقط' },
  },
  {
    subject: { en: 'Surah, juz and page data', ar: 'بيانات السور والأجزاء والصفحات' },
    source: { en: 'The quran-meta project.', ar: 'مشروع quran-meta.' },
    terms: { en: 'MIT License', ar: 'رخصة MIT' },
  },
  {
    subject: { en: 'Recitation', ar: 'التلاوة' },
    source: { en: 'Mishary Rashid Alafasy.', ar: 'الشيخ مشاري راشد العفاسي.' },
    terms: {
      en: 'The reciter’s copyright. Fetched when played, and not part of the app.',
      ar: 'الحقوق للقارئ. تُجلب عند التشغيل وليست جزءًا من التطبيق.',
    },
  },
  {
    subject: { en: 'Adhan and tone', ar: 'الأذان والنغمة' },
    source: {
      en: 'The default adhan is “Beautiful adhan” from Wikimedia Commons. The tone is Zulfa’s own.',
      ar: 'الأذان الافتراضي هو تسجيل Beautiful adhan من ويكيميديا كومنز، والنغمة من صنع زُلفى.',
    },
    terms: { en: 'Reported as CC0', ar: 'ذُكر أنه برخصة CC0' },
  },
  {
    subject: { en: 'Adhkar', ar: 'الأذكار' },
    source: {
      en: 'The selection, order and counts follow Hisn al-Muslim by Sa‘id al-Qahtani. Each card names its hadith.',
      ar: 'الاختيار والترتيب والعدد على ما في «حصن المسلم» لسعيد القحطاني، ومع كل ذكر مصدره.',
    },
    terms: { en: 'Classical texts in the public domain', ar: 'نصوص تراثية في الملك العام' },
  },
  {
    subject: { en: 'The Names', ar: 'الأسماء الحسنى' },
    source: { en: 'The list in Tirmidhi 3507.', ar: 'على رواية الترمذي (٣٥٠٧).' },
    terms: { en: 'A classical text in the public domain', ar: 'نص تراثي في الملك العام' },
  },
  {
    subject: { en: 'Prayer times', ar: 'مواقيت الصلاة' },
    source: { en: 'Calculated with Adhan by Batoul Apps.', ar: 'تُحسب بمكتبة Adhan من Batoul Apps.' },
    terms: { en: 'MIT License', ar: 'رخصة MIT' },
  },
  {
    subject: { en: 'Cities', ar: 'المدن' },
    source: {
      en: 'GeoNames (geonames.org), reduced to the larger cities.',
      ar: 'قاعدة GeoNames، مقتصرة على المدن الكبرى.',
    },
    terms: { en: 'CC BY 4.0', ar: 'رخصة CC BY 4.0' },
  },
  {
    subject: { en: 'True north', ar: 'الشمال الحقيقي' },
    source: {
      en: 'The World Magnetic Model 2025 of NOAA and the British Geological Survey.',
      ar: 'النموذج المغناطيسي العالمي ٢٠٢٥، من NOAA وهيئة المسح الجيولوجي البريطانية.',
    },
    terms: { en: 'Public domain', ar: 'ملك عام' },
  },
  {
    subject: { en: 'Amiri font', ar: 'الخط الأميري' },
    source: { en: 'Khaled Hosny and the Amiri Project Authors.', ar: 'خالد حسني ومؤلفو مشروع الخط الأميري.' },
    terms: { en: 'SIL Open Font License 1.1', ar: 'رخصة SIL OFL 1.1' },
  },
  {
    subject: { en: 'Icons', ar: 'الأيقونات' },
    source: { en: 'Material Design Icons by Pictogrammers.', ar: 'مجموعة Material Design Icons من Pictogrammers.' },
    terms: { en: 'Apache License 2.0', ar: 'رخصة Apache 2.0' },
  },
];
