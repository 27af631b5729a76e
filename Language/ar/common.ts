// Arabic text that several screens share.
import type { ArabicStrings } from '../arabicStrings';
import type { common as english } from '../en/common';

export const common: ArabicStrings<typeof english> = {
  appName: 'زُلْفَى',
  back: 'رجوع',
  cancel: 'إلغاء',
  close: 'إغلاق',
  save: 'حفظ',
  delete: 'حذف',
  done: 'تم',
  undo: 'تراجع',
  reset: 'إعادة',
  retry: 'أعد المحاولة',
  next: 'التالي',
  previous: 'السابق',
  loading: 'جارٍ التحميل',
  clearSearch: 'مسح البحث',
  openSettings: 'فتح الإعدادات',
  goHome: 'إلى الرئيسية',
  loadFailed: 'تعذّر التحميل.',
  saveFailed: 'تعذّر حفظ آخر تغيير. أفرغ بعض المساحة في الهاتف ثم أعد المحاولة.',
  tabs: { Today: 'الرئيسية', Adhkar: 'الأذكار', Quran: 'القرآن', Prayer: 'الصلاة', More: 'المزيد' },
  shortcuts: { qibla: 'القبلة', tasbih: 'التسبيح', memorize: 'الحفظ', names: 'الأسماء' },
  notFound: { title: 'الصفحة غير موجودة', message: 'هذا الرابط لا يؤدي إلى صفحة في زُلفى.' },
  crash: { title: 'حدث خطأ', message: 'تعذّر عرض هذه الشاشة، وبياناتك المحفوظة سليمة.' },
  database: {
    title: 'تعذّر فتح بياناتك',
    inUse: 'التطبيق مفتوح في نافذة أخرى. أغلقها ثم أعد المحاولة.',
    newerVersion: 'حُفظت بياناتك بإصدار أحدث من زُلفى. حدّث التطبيق لفتحها، ولم يتغير منها شيء.',
    damaged: 'ملف بياناتك تالف، ولم يُحذف منه شيء. أعد المحاولة، أو امسحه وابدأ من جديد.',
    unknown: 'تأكد من وجود مساحة كافية في الهاتف ثم أعد المحاولة. لم يُحذف شيء.',
    erase: 'امسح وابدأ من جديد',
  },
};
