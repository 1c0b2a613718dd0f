import type { Sport } from '../sports/Sport';
import type { Articles } from './RegulationTemplate';

const CONDUCT_RULES: Articles = {
  'Alanın denetimi':
    'Başhakem, alanı başlama saatinden en az <45|60> dakika önce denetler.\nGüvenliği tehlikeye düşüren bir eksik giderilmeden müsabaka başlatılmaz.',
  Katılımcılar:
    'Yalnızca adı müsabaka listesinde bulunan ve lisansı vizeli olan sporcular yarışabilir.\nYaş grubu, sporcunun doğum yılına göre belirlenir.',
  'Isınma ve çağrı':
    'Bütün katılımcılara eşit ısınma süresi tanınır.\nÜçüncü çağrıya rağmen alana gelmeyen taraf müsabakadan çekilmiş sayılır.',
  'Hakemlerin yetkisi':
    'Hakemlerin yetkisi alana girdikleri anda başlar ve sonuç tutanağının imzalanmasıyla sona erer.\nKurallarda düzenlenmeyen durumlarda başhakem karar verir.',
  'Antrenörlerin yeri':
    'Antrenörler kendilerine ayrılan bölümde kalır ve müsabakanın akışına müdahale edemez.',
  'Sportmenlik dışı davranış':
    'Rakibini veya görevlileri rahatsız eden sporcu önce uyarılır; davranışını sürdürürse ihraç edilir.\nŞiddet içeren davranışlarda uyarı yapılmaz.',
  Sakatlık:
    'Hakem, ciddi bir sakatlık gördüğünde müsabakayı durdurur ve sağlık ekibini çağırır.\nKanaması olan sporcu, kanama durdurulmadan devam edemez.',
  'Müsabakanın kesilmesi':
    'Zorunlu bir nedenle kesilen müsabaka, mümkünse kaldığı yerden sürdürülür. Kesinti dört saati aşarsa yeni bir program ilan edilir.',
  'Görüntülü inceleme':
    'Resmî kayıt sistemi bulunan müsabakalarda başhakem görüntüye başvurabilir. Açık bir hata görülmedikçe ilk karar geçerli kalır.',
  İtirazlar:
    'İtiraz, sonucun ilanından itibaren <30|20> dakika içinde yazılı olarak yapılır.\nHakemin takdirine dayanan kararlara itiraz edilemez.',
  'Sonuçların ilanı':
    'Sonuçlar başhakemin imzasıyla kesinleşir ve herkesin görebileceği bir yerde ilan edilir.',
};

export const COMPETITION_ARTICLES: Articles = {
  'Müsabaka türleri':
    'Müsabakalar il, bölge ve Türkiye düzeyinde düzenlenir. Özel müsabakalar için Federasyondan izin alınır.',
  Kayıt:
    'Kayıtlar, müsabakadan <beş|yedi> gün önce kapanır. Süresinde kaydedilmeyen sporcu listeye eklenemez.',
  'Teknik toplantı ve kura':
    'Lisans kontrolü ve kura çekimi teknik toplantıda yapılır. Toplantıya katılmayan kulüp, alınan kararları kabul etmiş sayılır.',
  'Eşitlik hâli':
    'Sıralamada eşitlik olursa önce tarafların birbirine karşı aldığı sonuca, sonra bir önceki turun derecesine bakılır.',
  'Ödül töreni': 'Dereceye girenler törene kulüp kıyafetiyle katılır.',
};

export function getRuleBookArticles({ rules: [field, scoring, equipment] }: Sport): Articles {
  return { 'Müsabaka alanı': field, 'Süre ve değerlendirme': scoring, Malzeme: equipment, ...CONDUCT_RULES };
}
