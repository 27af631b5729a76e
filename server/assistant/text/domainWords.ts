// Words that mark a question as religious, as secular, or as one about the asker's own practice.
import type { Language } from '../../../Rules/preferences';
import { splitWords } from './words';

/** Their synonyms and inflections count too, as do those of SECULAR_WORDS. */
export const RELIGIOUS_WORDS: Record<Language, string[]> = {
  ar: splitWords(`
    حكم يجوز تجوز بيجوز حلال حرام محرم المحرمات تحريم مباح أباح مكروه مستحب فرض فريضة بدعة فتوى شرعا الشرع الشريعة
    الله الرب ربنا الإسلام المسلم المؤمن الإيمان القرآن المصحف آية الآيات سورة النبي الأنبياء الرسول الرسل الصحابة معجزة الوحي
    الوضوء الغسل الجنابة التيمم الطهارة طاهر النجاسة نجس الصلاة الركعة السجود سجدة الركوع التشهد الأذان المسجد القبلة الإمام
    الفجر الوتر التراويح الاستخارة الصيام رمضان السحور الاعتكاف الزكاة الصدقة الحج الإحرام الطواف الكعبة الأضحية العقيقة
    الدعاء الأذكار التسبيح الاستغفار التوبة الذنب الثواب الحسنات كفارة النذر الحلف الرقية السحر الحسد الغيبة النميمة العبادة
    التقوى الجهاد الشهيد غزوة الجنة جهنم القيامة القبر الجنازة الملائكة الجن الشيطان الكفار الكفر المشركين المنافقين
    الربا الزنا الخمر الميسر الخمار العورة الطلاق الصداق الميراث اليتيم التوراة الإنجيل الحور
    آدم نوح إبراهيم إسماعيل إسحاق يعقوب يوسف موسى هارون داود داوود سليمان أيوب يونس زكريا يحيى عيسى المسيح مريم
    لوط هود شعيب لقمان فرعون قارون ثمود جبريل محمد الإسراء المعراج الرشوة الوشم الخلع العقاب
    واجب الحيض الذبح`),
  en: splitWords(`
    halal haram permissible impermissible makruh sunnah obligatory bidah fatwa sharia sin sinful religion religious
    god islam islamic muslim believer disbeliever hypocrite faith quran mushaf verse surah hadith prophet revelation
    wudu janabah tayammum najis impure impurity prayer rakah sujud tashahhud adhan mosque qibla imam fajr dhuhr asr
    maghrib isha witr tarawih tahajjud istikharah ramadan suhur iftar itikaf eid zakat charity hajj umrah ihram tawaf
    kaaba qurbani aqiqah dua dhikr tasbih repent forgive worship blessing righteous kaffarah ruqyah backbite shirk idol
    jihad martyr paradise hell resurrection hereafter afterlife funeral angel jinn satan zina hijab awrah mahram mahr
    iddah torah gospel adam noah abraham ishmael isaac jacob moses solomon jonah jesus mary muhammad pharaoh gabriel
    joseph david aaron zechariah luqman hud salih shuaib thamud sheba magog qarnayn gambling inheritance fast divorce
    allowed permitted forbidden ruling punishment soul heaven orphan miracle`),
};

/** These are religious, though their English synonyms (bath, interest, marriage) are not. */
export const ARABIC_LOANWORDS = new Set(
  splitWords(
    'ghusl riba nikah janazah janaza khuff khutbah jumuah jummah jumah juma sabr shukr sihr hasad qadar khamr',
  ),
);

export const SECULAR_WORDS: Record<Language, string[]> = {
  ar: splitWords(`
    أطبخ طبخ مقادير مطعم فندق فنادق تذاكر تأشيرة سعر أسعار أرخص تكلفة الطقس عاصمة مباراة لاعب الدوري منتخب
    فيلم أفلام مسلسل نكتة ترجم برمجة تطبيق كمبيوتر حاسوب جوال موبايل هاتف آيفون رجيم سعرات السيارة`),
  en: splitWords(`
    cook recipe bake restaurant hotel visa price cheap cheapest cost weather capital population football soccer
    player league movie film joke translate python javascript software app computer laptop phone iphone calorie
    diet weight workout internet dinner`),
};

export const PRACTICE_WORDS = new Set(
  splitWords(`
    i im my me we our allowed permissible permitted halal haram ruling
    أنا إني عندي أفعل أعمل أسوي أقدر ممكن ينفع يصير لازم يجوز تجوز بيجوز حكم حلال حرام`),
);
