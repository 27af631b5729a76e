// Words that carry no subject, and words that frame a religious question without naming its subject.
import type { Language } from '../../../Rules/preferences';
import { splitWords } from './words';

const STANDARD_ARABIC = `
  من ما ماذا بماذا لماذا لم لما بم بما مما عما فيما فما وما فهل وهل هل كيف وكيف كم وكم متى ومتى أين أي أية ومن فمن لمن بمن
  هو هي هم هن هما وهو وهي وهم فهو أنا وأنا نحن ونحن أنت أنتم هذا هذه وهذا ذلك وذلك تلك هؤلاء أولئك هنا هناك كذلك
  الذي التي الذين اللاتي اللواتي والذي والذين للذين في وفي على وعلى عن إلى مع عند عندما عندي لدى لدي حتى منذ خلال حول
  و أو ثم بل لكن ولكن إن أن وأن فإن بأن لأن لأني لأنه أنه أنها أنهم إني أنني بأنه إذا وإذا فإذا إذ وإذ لو ولو كي لكي
  لا ولا فلا لن ولم ليس ليست إلا غير قد وقد لقد ولقد فقد كان وكان كانت كانوا كنت يكون تكون يكن أكون تم يتم لكونه
  له لها لهم لي لنا لك لكم به بها بهم بي فيه فيها فيهم منه منها منهم مني منكم عنه عنها عنهم عني
  عليه عليها عليهم عليك عليكم علينا إليه إليها إليهم معه معها معي كل بعض أيضا فقط جدا كما مثل يا أيها نعم حيث
  يوجد توجد يمكن يمكنني أستطيع أريد أود أرجو أفعل نفعل يفعل تفعل شيء شيئا أثناء بسبب بالفعل فعلا سؤال سؤالي
  أخبرني اشرح وضح أعطني شكرا رجاء مرحبا سيدنا السيدة ص الآن بين كثيرا حالك`;

const COLLOQUIAL_ARABIC = `
  ايش إيه شو وش شنو شنهو اش واش ليش ليه علاش ازاي شلون كيفاش امتى ايمتى وقتاش فين وين مين شكون منو كام قديش شحال
  اللي ده دي دا هاد هاي هيك كده كذا عشان علشان مشان بس مش مو مب لسه برضو طيب يعني احنا انتو عم راح رح عليا
  عايز عايزة عاوز بدي ابغى ابغا ودي بغيت ممكن اقدر بقدر نقدر فيني اعمل اسوي ندير اعرف شي حاجة سمحت شيخ
  عادي يبي تبي يبغى شوي شوية دلوقتي الحين هلأ كتير أوي والله`;

const ENGLISH = `
  a an the and or but if so as of at by for from in into on onto to with within about than then that this these those
  i im ive me my mine myself we us our you your yours he him his she her it its they them their there here one ones
  thou thee thy ye unto hath lo verily shall upon o
  am is are was were be been being do does did doing done dont doesnt didnt isnt have has had having not no nor yes
  can cant cannot could may might must should would will wont what which who whom whose when where why how whether
  any some all each every such other another also just only very too really still even ever actually exactly much many
  more most while during because someone someones somebody something anyone anything get gets got getting go going make up out off
  please pls plz tell explain know want need like u ur r thanks thank hello hi ok okay supposed
  whats theres now already instead toward towards`;

export const STOP_WORDS: Record<Language, Set<string>> = {
  ar: new Set(splitWords(STANDARD_ARABIC + COLLOQUIAL_ARABIC)),
  en: new Set(splitWords(ENGLISH)),
};

/** In "what does the Quran say about patience", the subject is patience. These words get a low weight. */
export const FRAMING_WORDS: Record<Language, string[]> = {
  ar: splitWords(`
    حكم أحكام يجوز تجوز جائز بيجوز ينفع يصير بصير يصح تصح صحيح يجب تجب واجب لازم يلزم حلال حرام مباح مسموح
    الإسلام إسلامي الشرع شرعا الشريعة المسلم المسلمون القرآن الآية الآيات سورة قوله تعالى الله النبي الرسول
    ذكر ذكرت ورد وردت جاء أشار إشارة تشير تتحدث أخبر يقول قال موضوع معنى المقصود لفظ كلمة الدليل الدلائل الأدلة
    قصة المتعلقة معينة أنواع طريقة كيفية شخص الواحد الناس أفضل وقت اسم عدد تفسير`),
  en: splitWords(`
    ruling rule allowed allow permissible permitted forbidden prohibited lawful unlawful halal haram valid obligatory
    required compulsory mandatory islam islamic islamically sharia muslim quran verse ayah surah hadith allah god prophet
    say said mention teach according view mean meaning story evidence proof way proper properly correct correctly
    person people thing happen count considered use take give perform keep best time name today`),
};
