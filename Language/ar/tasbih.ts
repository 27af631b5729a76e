// Arabic text of the tasbih screens.
import type { ArabicStrings } from '../arabicStrings';
import type { tasbih as english } from '../en/tasbih';

export const tasbih: ArabicStrings<typeof english> = {
  title: 'التسبيح',
  tabs: { counter: 'المسبحة', history: 'السجل' },
  ofGoal: 'من {{goal}}',
  goalReached: 'بلغت الهدف',
  tapHint: 'المس أي موضع هنا للعدّ',
  nextRoundHint: 'حُفظت في السجل. المس لتبدأ دورة جديدة.',
  round: 'الدورة {{round}}',
  afterPrayer: {
    title: 'التسبيح بعد الصلاة',
    description: 'التسبيح والتحميد والتكبير ٣٣ مرة لكلٍّ منها، وتمام المائة بالتهليل\nصحيح مسلم ٥٩٧',
    step: 'بعد الصلاة: {{step}} من {{total}}',
  },
  goal: {
    title: 'تحديد الهدف',
    label: 'الهدف',
    button: 'الهدف {{goal}}',
    invalid: 'اكتب عددًا صحيحًا من {{min}} إلى {{max}}.',
  },
  picker: { title: 'اختر ذكرًا', add: 'إضافة ذكر', edit: 'تعديل {{text}}' },
  editor: {
    addTitle: 'ذكر جديد',
    editTitle: 'تعديل الذكر',
    textLabel: 'نص الذكر',
    empty: 'اكتب الذكر الذي تريد عدّه.',
    tooLong: 'النص طويل. الحد الأقصى {{max}} حرف.',
    deleteButton: 'حذف الذكر',
  },
  delete: { title: 'حذف هذا الذكر؟', message: 'يبقى ما سبّحت به محفوظًا في السجل.', confirm: 'حذف' },
  discard: { title: 'تجاهل التعديلات؟', message: 'لم يُحفظ ما كتبته بعد.', confirm: 'تجاهل' },
  history: {
    lastSevenDays: 'آخر سبعة أيام',
    today: 'اليوم',
    yesterday: 'أمس',
    total: 'المجموع {{total}}',
    reached: 'بلغت الهدف ({{goal}})',
    partial: '{{done}} من {{goal}}',
    inProgress: '{{done}} من {{goal}} حتى الآن',
    emptyTitle: 'السجل فارغ',
    emptyMessage: 'يُحفظ تسبيحك هنا يومًا بيوم.',
    start: 'ابدأ التسبيح',
  },
};
