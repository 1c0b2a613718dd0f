import type { ItemTemplate } from './ItemTemplate';

const COMPETITIVE: ItemTemplate['sportKinds'] = ['individual', 'team'];

export const COMPETITION_NEWS: ItemTemplate[] = [
  {
    title: '{nextEvent} reglamanı yayımlandı',
    body: 'Müsabakalar {nextDates} tarihlerinde {nextCity:loc} yapılacak. Kayıtlar {deadline} tarihine kadar kulüp hesabından alınacak.\nTeknik toplantı ilk müsabaka gününden önceki akşam yapılacak ve her kulüpten bir temsilci katılacak.',
    sportKinds: COMPETITIVE,
    attachment: 'eventRules',
  },
  {
    title: '{nextCity}, {nextEvent:dat} hazırlanıyor',
    body: '{nextDates} tarihlerindeki organizasyona {provinceCount} ilden {athleteCount} katılımcı bekleniyor. {nextCity} {venue:loc} hazırlıklar [son aşamaya geldi|sürüyor].\nGirişler ücretsiz olacak; şehir merkezinden saat başı servis kalkacak.',
  },
  {
    title: '{nextCity:dat} gelecek kafileler için konaklama bilgileri',
    body: '{nextEvent} süresince anlaşmalı otellerde kafilelere indirim uygulanacak. Yurtta kalmak isteyen kulüpler taleplerini {deadline} tarihine kadar bildirmelidir.',
  },
  {
    title: '{nextEvent} canlı yayınlanacak',
    body: '{nextDates} tarihlerinde {nextCity:loc} yapılacak organizasyonun son günü federasyonun yayın kanalından izlenebilecek. Yayın saat [10.00’da|13.30’da|14.00’te] başlayacak.',
  },
  {
    title: '{lastEvent} [sona erdi|tamamlandı]',
    body: '{lastCity:gen} ev sahipliği yaptığı organizasyona {clubCount} kulüpten {athleteCount} sporcu katıldı. Genel sıralamada ilk iki basamağı {city} ve {otherCity} kulüpleri aldı.\nDereceye girenlere ödülleri kapanış töreninde verildi.',
    sportKinds: COMPETITIVE,
  },
  {
    title: '{lastCity:loc} madalyalar sahiplerini buldu',
    body: '{lastEvent:loc} kürsüye {provinceCount} farklı ilden sporcu çıktı. Teknik kurul, ilk kez katılan kulüplerin aldığı sonuçları umut verici buldu.',
    sportKinds: ['individual'],
  },
  {
    title: '{foreignCity:abl} [üç|dört|altı] madalyayla dönüyoruz',
    body: '{countryCount} ülkenin katıldığı uluslararası turnuvada {woman} altın, {man} gümüş madalya kazandı. Diğer madalyalar bronz oldu.\nSporcularımızı ve kulüplerini tebrik ederiz.',
    sportKinds: ['individual'],
  },
  {
    title: '{woman} dünya sıralamasında ilk [10’a|20’ye|30’a] girdi',
    body: '{foreignCity:loc} topladığı puanlarla [yedi|dokuz|on iki] basamak yükselen milli sporcumuz, kariyerinin en iyi derecesine ulaştı. Sporcumuz çalışmalarını {city:loc} sürdürüyor.',
    sportKinds: ['individual'],
  },
  {
    title: '{man:abl} {foreignCity:loc} bronz madalya',
    body: 'İlk kez büyükler kategorisinde yarışan sporcumuz, {countryCount} ülkeden rakiplerinin arasında üçüncü oldu. Genç sporcu madalyasını ailesine armağan etti.',
    sportKinds: ['individual'],
  },
  {
    title: 'Milli takım {city:loc} kampa giriyor',
    body: '{ageGroup} kategorisinin hazırlık kampı {dates} tarihlerinde yapılacak. Kampa çağrılan {squadSize} sporcunun ilk gün saat 14.00’te tesiste olması gerekiyor.\nÖğrenci sporcuların izin yazıları okullarına gönderildi.',
    sportKinds: COMPETITIVE,
  },
  {
    title: 'Milli takım seçme kriterleri [belli oldu|açıklandı]',
    body: '{ageGroup} kadrosu, son [iki|üç] ulusal organizasyondaki performans ile kamp testleri birlikte değerlendirilerek belirlenecek. Sakatlığını belgeleyen sporculara ek test hakkı tanınacak.',
    sportKinds: COMPETITIVE,
  },
  {
    title: '{ageGroup} liginde fikstür çekildi',
    body: '{clubCount} takımın dört grupta mücadele edeceği ligde ilk maçlar {startDay:loc} oynanacak. Gruplarını ilk iki sırada bitirenler {city:loc} yapılacak finallere katılacak.',
    sportKinds: ['team'],
  },
  {
    title: 'Avrupa elemelerinde rakiplerimiz belli oldu',
    body: '{foreignCity:loc} çekilen kurada genç milli takımımız [İspanya, Estonya ve Gürcistan|Polonya, Portekiz ve Kosova|Çekya, Norveç ve Bulgaristan] ile aynı gruba düştü. Grup maçları {city:loc} oynanacak.',
    sportKinds: ['team'],
  },
  {
    title: '{city:loc} ertelenen maçların yeni tarihi',
    body: 'Ulaşımda yaşanan aksama nedeniyle oynanamayan {ageGroup} karşılaşmaları {startDay:dat} alındı. Başlama saatleri değişmedi.',
    sportKinds: ['team'],
  },
  {
    title: '{city:loc} {discipline} günü',
    body: '{city} {venue:loc} düzenlenen etkinlikte {athleteCount} katılımcı bir araya geldi. Günün en küçük katılımcısı 7, en büyüğü 74 yaşındaydı.',
    sportKinds: ['community'],
  },
  {
    title: '{lastEvent:abl} kareler',
    body: '{lastCity:loc} {provinceCount} ilden gelen katılımcıları ağırladık. Fotoğraflar galeri sayfasına eklendi; emeği geçen bütün gönüllülere teşekkür ederiz.',
  },
];

export const EVENT_POSTER: ItemTemplate = {
  title: '{city} {branch} Şenliği afişi',
  body: '',
  layout: 'poster',
};
