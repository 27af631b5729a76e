// Arabic text of the assistant, and of the consent and notices that it shares with memorization.
import type { ArabicStrings } from '../arabicStrings';
import type { assistant as english } from '../en/assistant';

export const assistant: ArabicStrings<typeof english> = {
  title: 'المساعد',
  disclaimer: 'الأجوبة ليست فتوى. استشر أهل العلم في مسألتك.',
  welcome: {
    title: 'اسأل عن دينك',
    message: 'مع كل جواب مصادره من القرآن والصحيحين، لتراجعها بنفسك.',
  },
  starters: {
    wudu: 'كيف أتوضأ؟',
    fasting: 'ما حكم من أكل ناسيًا وهو صائم؟',
    travel: 'كيف أقصر الصلاة في السفر؟',
    verse: 'ما تفسير آية الكرسي؟',
  },
  questionLabel: 'سؤالك',
  placeholder: 'اكتب سؤالك',
  counter: '{{length}} من {{max}}',
  tooLong: 'اختصر سؤالك إلى {{max}} حرف.',
  send: 'إرسال',
  stop: 'إيقاف الانتظار',
  waiting: 'جارٍ البحث في المصادر…',
  noSource: 'لم يُعثر على مصدر — استشر أهل العلم.',
  unanswered: {
    timeout: 'لم يصل جواب خلال ٣٠ ثانية. سؤالك محفوظ.',
    invalidInput: 'تعذّر على الخادم قراءة هذا السؤال. جرّب صياغة أخرى.',
    interrupted: 'لم يُجَب عن هذا السؤال بعد.',
  },
  sources: 'المصادر',
  quranSource: '{{name}}: {{verses}}',
  openInReader: 'يفتح الآية في المصحف',
  hadithSource: { Bukhari: 'البخاري {{number}}', Muslim: 'مسلم {{number}}' },
  excerpt: 'جزء من حديث {{source}}',
  copy: 'نسخ الجواب',
  copied: 'نُسخ الجواب',
  showEarlier: 'عرض الأسئلة السابقة',
  clear: {
    title: 'مسح السجل',
    message: 'هل تريد حذف جميع أسئلتك وأجوبتها من هذا الهاتف؟',
    confirm: 'مسح',
  },
  consent: {
    title: 'قبل الإرسال',
    sent: 'تُرسَل أسئلتك للمساعد وتسجيلات التسميع إلى خادم زُلفى.',
    notKept: 'يجيب الخادم ثم لا يحتفظ بشيء، ولا يسجّله ولا يشاركه مع أحد.',
    revocable: 'نسألك مرة واحدة، ويمكنك سحب موافقتك من الإعدادات.',
    agree: 'أوافق',
    decline: 'ليس الآن',
  },
  unavailable: {
    assistant: {
      offline: 'لا يوجد اتصال. يحتاج المساعد إلى الإنترنت.',
      noServer: 'المساعد غير متاح: هذه النسخة من زُلفى غير مرتبطة بخادم.',
      unreachable: 'المساعد غير متاح: تعذّر الوصول إلى الخادم.',
      refused: 'لا يستقبل المساعد الأسئلة الآن. حاول بعد دقيقة.',
    },
    transcribe: {
      offline: 'لا يوجد اتصال. يحتاج التسميع إلى الإنترنت.',
      noServer: 'التسميع غير متاح: هذه النسخة من زُلفى غير مرتبطة بخادم.',
      unreachable: 'التسميع غير متاح: تعذّر الوصول إلى الخادم.',
      refused: 'لا يستقبل الخادم التسجيلات الآن. حاول لاحقًا.',
    },
  },
};
