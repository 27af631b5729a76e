// Arabic text of the onboarding screens.
import type { ArabicStrings } from '../arabicStrings';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: ArabicStrings<typeof english> = {
  tagline: 'رفيقك اليومي في الذكر والقرآن والصلاة',
  step: 'الخطوة {{number}} من {{total}}',
  skip: 'ليس الآن',
  position: {
    title: 'مواقيت الصلاة حيث أنت',
    message: 'نقرأ موقعك مرة واحدة لحساب مواقيت الصلاة واتجاه القبلة، ويبقى في هاتفك لا يغادره.',
    chooseCity: 'سأختار مدينتي بنفسي',
  },
  city: { title: 'اختر مدينتك' },
  alerts: {
    title: 'حتى لا تفوتك صلاة',
    message: 'اسمح بالإشعارات لننبّهك عند كل صلاة ونذكّرك بأذكارك، ولك أن تغيّرها متى شئت.',
    allow: 'السماح بالإشعارات',
  },
};
