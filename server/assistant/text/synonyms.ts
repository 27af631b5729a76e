// Groups of words that search treats as one concept. The first word of a group is the one that the texts use.
import type { Language } from '../../../Rules/preferences';
import { splitWords } from './words';

const ARABIC = `
  الوضوء توضأ يتوضأ أتوضأ توضأت نتوضأ تتوضأ اتوضى اتوضيت متوضئ وضوئي
  | الصلاة صلوات أصلي يصلي تصلي نصلي صليت أصليها | الصيام صوم صائم أصوم يصوم تصوم نصوم صمت
  | الغسل اغتسال اغتسل يغتسل تغتسل استحمام استحم | الجنابة جنب | التيمم أتيمم يتيمم | الحيض محيض حائض الدورة طمث
  | الزكاة أزكي يزكي نزكي | الصدقة أتصدق تصدق تبرع أتبرع | الحج أحج يحج تحج حجيت حججت | الركعة ركعات ركعتين
  | الدعاء أدعية أدعو ادعي يدعو | التوبة أتوب يتوب تاب تبت | الاستغفار أستغفر | الذنب ذنوب معصية معاصي إثم خطيئة
  | ينقض نواقض يبطل تبطل مبطلات يفسد تفسد مفسدات يخرب ينتقض انتقض | الإفطار أفطر يفطر تفطر مفطرات فطور
  | نسي نسيت ناسيا نسيان ينسى سهوا سهيت | الخطأ غلط غلطت أخطأت | الشك شكيت شككت شاك أشك | فات فاتتني فائتة راحت
  | النوم نام نمت أنام ينام نائم | الاستيقاظ استيقظت صحيت أصحى | السفر مسافر أسافر سافرت يسافر تسافر | الفجر الصبح
  | المرض مريض مرضى تعبان عيان | الحق حقوق | الشفاء علاج دواء تداوي | الجلوس جالس قاعد أجلس أقعد | المسجد مساجد جامع
  | الموت مات ميت أموات وفاة توفي توفى متوفى متوفي اتوفى | القبر قبور مقبرة مقابر | الجنازة جنائز | التعزية عزاء أعزي
  | النكاح زواج أتزوج يتزوج تتزوج تزوج اتجوز يتجوز | الطلاق طلقت مطلقة يطلق طلقني | الزوجة زوج مراتي مرتي جوزي
  | الصداق مهر | الوالدين والد والدة أبوي أبويا أبي أمي الأب الأم بابا ماما | الأولاد ولد أبناء عيال أطفال طفل ابني | المولود بيبي
  | الأخ أخو أخي أخاه أخيه إخوة أخويا | النساء امرأة المرأة نسوة حريم ستات | الرجل رجال راجل | الأقارب أرحام قرايب قرابة
  | الميراث إرث ورث ورثة تركة يرث ترث مواريث | الربا ربوي فوائد | القرض قروض ديون سلفة اقترض استلف مديون
  | المال أموال فلوس نقود مصاري | البنك بنوك بنكية | البيع أبيع يبيع باع | الشراء أشتري يشتري اشتريت
  | الخمر خمور كحول بيرة نبيذ مسكر | الميسر قمار مراهنة رهان يانصيب | الخنزير خنازير | الكلب كلاب | الهرة قطة قطط بسة
  | الماء مياه موية مية | الأكل آكل أكلت يأكل تأكل ناكل كلت | الشرب أشرب شربت يشرب | اللحم لحوم | الذبح أذبح نذبح يذبح ذبيحة ذبائح مذبوح
  | الأضحية أضاحي أضحي يضحي | الحلف حلفت أحلف يحلف أقسمت | النذر نذرت | الكذب أكذب يكذب كدب | الغيبة اغتاب يغتاب
  | السرقة سارق سرقت يسرق | الغضب غضبان عصبية معصب أعصب | الحزن حزين زعلان اكتئاب متضايق مهموم هموم | الخوف خائف أخاف قلق
  | اللباس ملابس ثياب ثوب هدوم لبس ألبس يلبس تلبس | الخمار حجاب طرحة محجبة أتحجب جلباب | الخفين جوارب جورب شرابات
  | اللحية لحى دقن ذقن | الأظفار أظافر ضوافر | الوشم تاتو | العطر عطور برفان أتعطر | الخلاء حمام مرحاض تواليت
  | المعازف موسيقى أغاني غناء | الرؤيا أحلام حلمت كابوس كوابيس | الجار جيران | الكفار كافر كافرين | النصارى نصراني مسيحي مسيحية مسيحيين
  | جهنم جحيم | القيامة الآخرة | العقاب عقوبة جزاء | الثواب أجر | الشيطان شياطين إبليس | الأنبياء نبيين | الحيوان حيوانات دواب بهائم
  | الطهارة أتطهر يتطهر طاهر | المغفرة يغفر غفران | الذهب دهب | الليل اليل | عيسى المسيح | داود داوود
  | ثلاثة ثلاث تلات 3 | أربعة أربع 4 | خمسة خمس 5 | ستة ست 6 | عشرة عشر 10`;

const ENGLISH = `
  ablution wudu wudhu wuzu wudoo wazu | prayer pray salah salat salaah salaat solat namaz namaaz salatul | fast sawm siyam roza
  | ghusl bath bathe shower | janabah janaba junub | menstruation menstrual menses period haid hayd
  | zakat zakah zakaat | charity sadaqah sadaqa alms donate donation | pilgrimage hajj haj pilgrim | umrah umra
  | supplication supplicate dua duas duaa | remembrance dhikr zikr adhkar azkar | repent repentance tawbah tawba tauba
  | forgive forgiveness forgiven forgave pardon istighfar | rakah rakat rakaat raka rakahs | prostration prostrate sujud sujood sajdah sajda
  | bow ruku | adhan azan athan azaan | mosque masjid | qibla qiblah kiblah | kaaba kabah kaba | friday jumuah jumah jummah juma jumma
  | dhuhr zuhr duhr zohr | fajr fajar subh | isha esha ishaa | suhur suhoor sehri sahur | tarawih taraweeh | tahajjud qiyam
  | ramadan ramadhan ramzan | congregation jamaah jamaat jamat | sermon khutbah khutba | obligatory fard farz wajib
  | break broke broken invalidate invalid nullify nullifier ruin spoil void cancel | forget forgot forgotten forgetfully
  | mistake accident accidentally unintentionally mistakenly | doubt unsure uncertain | sleep slept asleep nap doze overslept oversleep bed bedtime
  | wake woke awake | eat ate eaten | drink drank | travel traveller traveler journey trip musafir | ill sick illness unwell disease flu fever | elderly old aged | purify purity purification
  | sit sat seated chair | wind gas fart flatulence | urine urinate pee | toilet bathroom restroom washroom | blood bleed
  | death die died dying dead deceased | funeral janazah janaza | grave cemetery graveyard | bury burial | cry weep wept
  | marriage marry nikah wedding | divorce talaq | dowry mahr mehr dower | iddah iddat idda | intercourse sex intimacy intimate
  | mother mom mum | father dad | child children kid | infant baby newborn toddler | woman women female lady girl | man men male guy
  | wife wives | relative kin kinship | inheritance inherit heir estate | breastfeed breastfed nurse suckle | neighbor neighbour
  | usury riba interest | debt loan borrow lend lent owe | money wealth cash | buy bought purchase | sell sold sale | pay paid payment
  | wine alcohol alcoholic beer liquor intoxicant khamr vodka | gambling bet lottery casino poker | swine pork pig bacon ham
  | slaughter zabiha dhabiha | sacrifice qurbani udhiyah udhiya qurban | dog puppy | cat kitten | fish seafood shrimp prawn
  | oath swear swore sworn | expiation kaffarah kaffara atonement | backbite gossip gheebah ghibah | steal stole stolen theft thief
  | adultery zina fornication | anger angry temper | grief sad sadness sorrow depressed depression | anxiety anxious worry stress
  | patience patient sabr | gratitude grateful thankful shukr | envy jealous jealousy hasad | arrogance arrogant pride proud
  | veil hijab headscarf khimar scarf | clothes clothing garment dress | sock khuff footwear | perfume fragrance cologne | music song sing
  | magic sorcery witchcraft sihr | satan shaytan shaitan devil iblis | paradise jannah | hell jahannam hellfire | resurrection qiyamah
  | decree destiny fate qadar predestination | faith iman | intention niyyah niyat | god allah | quran koran | verse ayah ayat
  | moses musa | jesus isa | abraham ibrahim | noah nuh | joseph yusuf | mary maryam | jonah yunus | solomon sulayman sulaiman
  | david dawud dawood | jacob yaqub | ishmael ismail | isaac ishaq | aaron harun | pharaoh firawn firaun | gabriel jibril jibreel
  | muhammad mohammed mohammad | two 2 | three 3 | four 4 | five 5 | six 6 | ten 10`;

function parseGroups(groups: string): string[][] {
  return groups.split('|').map(splitWords);
}

export const SYNONYM_GROUPS: Record<Language, string[][]> = { ar: parseGroups(ARABIC), en: parseGroups(ENGLISH) };
