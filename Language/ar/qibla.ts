// Arabic text of the Qibla compass.
import type { ArabicStrings } from '../arabicStrings';
import type { qibla as english } from '../en/qibla';

export const qibla: ArabicStrings<typeof english> = {
  guidance: {
    turnLeft: 'استدر يسارًا {{degrees}}°',
    turnRight: 'استدر يمينًا {{degrees}}°',
    facing: 'أنت متجه إلى القبلة',
    holdFlat: 'أمسك الهاتف مستويًا',
    noHeading: 'جارٍ تحديد الشمال…',
    unconfirmed: 'البوصلة تحتاج إلى معايرة',
  },
  cardinalPoints: { north: 'شمال', east: 'شرق', south: 'جنوب', west: 'غرب' },
  dialLabel: 'بوصلة بسهم يشير إلى القبلة',
  bearing: '{{degrees}}°',
  fromTrueNorth: 'من الشمال الجغرافي',
  distance: '{{distance}} كم',
  toMecca: 'إلى مكة المكرمة',
  toKaaba: 'إلى الكعبة',
  usageHint: 'أمسك الهاتف مستويًا بعيدًا عن المعادن والمغناطيس',
  calibrationHint: 'قد تكون البوصلة غير دقيقة. حرّك الهاتف على شكل 8 لمعايرتها، بعيدًا عن المعادن والمغناطيس.',
  needsPhone: 'البوصلة تحتاج إلى تطبيق الهاتف. اتجه إلى الشمال الجغرافي ثم استدر مع عقارب الساعة بمقدار هذه الزاوية.',
  noSensor: 'لا توجد بوصلة في هذا الجهاز. اتجه إلى الشمال الجغرافي ثم استدر مع عقارب الساعة بمقدار هذه الزاوية.',
  weakField:
    'لا يُعتمد على البوصلة قرب القطب المغناطيسي. اتجه إلى الشمال الجغرافي ثم استدر مع عقارب الساعة بمقدار هذه الزاوية.',
  atKaaba: { title: 'أنت عند الكعبة', message: 'استقبل عين الكعبة من مكانك.' },
  meccaCity: {
    title: 'أنت في مكة المكرمة',
    message: 'يختلف اتجاه الكعبة هنا من شارع إلى آخر، فلا بد من تحديد موقعك بدقة.',
  },
  nearKaaba: 'يتغير الاتجاه مع تنقلك لقربك من الكعبة. حدّث موقعك إن كنت قد انتقلت.',
  updateLocation: 'تحديث موقعي',
};
