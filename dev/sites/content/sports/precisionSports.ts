import { NAMED_AGE_GROUPS, type Sport } from './Sport';

export const PRECISION_SPORTS: Record<string, Sport> = {
  aticilik: {
    kind: 'individual',
    disciplines: ['Havalı Tabanca', 'Havalı Tüfek', 'Trap', 'Skeet'],
    ageGroups: NAMED_AGE_GROUPS,
    cities: ['Mersin', 'Konya', 'Bursa', 'Erzincan', 'İzmir'],
    venue: 'Atış Poligonu',
    rules: [
      'Havalı silahlarda atış hattı ile hedef arasındaki mesafe 10 metredir.',
      'Sıralama turunda 60 atış yapılır; en yüksek puanlı sekiz sporcu finale kalır.',
      'Atış yapılmadığı sürece silahta emniyet bayrağı takılı bulunur.',
    ],
    stories: [
      [
        'Mersin Poligonu elektronik hedefe geçti',
        '10 metre salonundaki 60 hattın tamamı yenilendi. İzleyiciler her atışı tribündeki ekranlardan ondalık puanıyla takip edebilecek.',
      ],
    ],
  },
  badminton: {
    kind: 'individual',
    disciplines: ['Badminton'],
    ageGroups: ['11 Yaş Altı', '15 Yaş Altı', '19 Yaş Altı', 'Büyükler'],
    cities: ['Ankara', 'Erzincan', 'Bursa', 'Aksaray', 'Rize'],
    venue: 'Badminton Salonu',
    rules: [
      'Çiftler kortu 13,40 x 6,10 metredir. File, direklerde 1,55 metre yüksekliktedir.',
      'Her ralli bir sayı değerindedir; iki set kazanan taraf maçı alır.',
      'Tüy topta 16 tüy bulunur; topun hızı maçtan önce denenir.',
    ],
    stories: [
      [
        'Çift kadınlarda 78 dakikalık final bizim',
        'Milli çiftimiz Slovenya’da ilk seti kaybettiği finali 2-1 kazandı. Karar setinde üç maç sayısı çeviren ikili, dünya sıralamasında ilk 60’a girdi.',
      ],
    ],
  },
  bilardo: {
    kind: 'individual',
    disciplines: ['3 Bant', 'Pool', 'Snooker'],
    ageGroups: ['Gençler', 'Kadınlar', 'Erkekler', 'Veteranlar'],
    cities: ['Ankara', 'İstanbul', 'İzmir', 'Antalya', 'Sinop'],
    venue: 'Bilardo Salonu',
    rules: [
      'Üç bant masasının oyun yüzeyi 284 x 142 santimetredir.',
      'Sayı için oyuncunun topu, ikinci hedef topa değmeden önce en az üç kez banda temas etmelidir.',
      'Üç bantta beyaz, sarı ve kırmızı olmak üzere üç top kullanılır.',
    ],
    stories: [
      [
        'Tek ıstakada 19 sayı',
        '{man}, üç bant etabının çeyrek finalinde sezonun en yüksek serisine imza attı. Maç 14 ıstakada 40-22 sona erdi.',
      ],
    ],
  },
  'bocce-bowling-dart': {
    kind: 'individual',
    disciplines: ['Petank', 'Raffa', 'Bowling', 'Dart'],
    ageGroups: NAMED_AGE_GROUPS,
    cities: ['Antalya', 'Bolu', 'Bursa', 'Kırıkkale', 'Bartın'],
    venue: 'Spor Kompleksi',
    rules: [
      'Petank sahası 15 metre uzunluğunda ve 4 metre genişliğindedir.',
      'Petankta 13 sayıya ulaşan taraf kazanır. Dartta oyun 501’den başlar ve çift dilimle bitirilir.',
      'Petank topları metaldir; ağırlıkları 650 ile 800 gram arasındadır.',
    ],
    stories: [
      [
        'Dart liginde dokuz oklu bitiriş',
        '{man}, {city:loc} oynanan maçta 501’i dokuz okla kapattı. Kusursuz oyunun kaydı federasyonun yayın arşivinden izlenebilir.',
      ],
    ],
  },
  bric: {
    kind: 'individual',
    disciplines: ['Açık İkili', 'Karışık İkili', 'Dörtlü Takımlar'],
    ageGroups: ['26 Yaş Altı', 'Senyörler', 'Büyükler'],
    cities: ['Antalya', 'İzmir', 'Ankara', 'Ayvalık', 'Eskişehir'],
    venue: 'Kongre Merkezi',
    rules: [
      'Her masada Kuzey-Güney ve Doğu-Batı olmak üzere iki ortaklık oturur.',
      'İkili turnuvalar maç puanıyla, takım maçları IMP cetveliyle değerlendirilir.',
      'Ortaklıklar doldurulmuş sistem kartlarını masada bulundurur.',
    ],
    stories: [
      [
        'Simultane turnuvada 1.140 çift aynı elleri oynadı',
        'Kırk altı kulüpte eş zamanlı yapılan turnuvayı yüzde 71,4 ile {woman} ve {man} kazandı. Ustalık puanları hafta içinde hesaplara işlenecek.',
      ],
    ],
  },
  'e-spor': {
    kind: 'team',
    disciplines: ['Dijital Futbol', 'Strateji Oyunları'],
    ageGroups: ['Gençler', 'Büyükler'],
    cities: ['İstanbul', 'Ankara', 'İzmir'],
    venue: 'Espor Merkezi',
    rules: [
      'Maçlar, organizasyonun sağladığı yerel sunucuda oynanır.',
      'Üç oyunun ikisini kazanan takım tur atlar.',
      'Oyuncuların getirdiği donanım maçtan önce denetlenir.',
    ],
    stories: [
      [
        'Genç oyuncular için uyku ve duruş rehberi',
        'Fizyoterapistlerin hazırladığı rehber, uzun antrenmanlarda mola düzenini ve bilek egzersizlerini anlatıyor.',
      ],
    ],
  },
  golf: {
    kind: 'individual',
    disciplines: ['Golf', 'Maç Oyunu'],
    ageGroups: ['Yıldızlar', 'Gençler', 'Amatör', 'Senyörler'],
    cities: ['Belek', 'Bodrum', 'İstanbul', 'Samsun', 'Ankara'],
    venue: 'Golf Sahası',
    rules: [
      'Bir tur, komitenin belirlediği sırayla oynanan 18 çukurdan oluşur.',
      'Vuruş oyununda turları en az vuruşla tamamlayan kazanır. Kayıp top en fazla üç dakika aranır.',
      'Oyuncu çantasında en fazla 14 sopa taşıyabilir.',
    ],
    stories: [
      [
        'On üç yaşında ilk “hole-in-one”',
        '{woman}, Belek’te 132 metrelik yedinci çukuru tek vuruşta tamamladı. Genç golfçü turu 74 vuruşla lider bitirdi.',
      ],
    ],
  },
  'masa-tenisi': {
    kind: 'individual',
    disciplines: ['Masa Tenisi'],
    ageGroups: ['Minikler', 'Küçükler', 'Yıldızlar', 'Gençler'],
    cities: ['Ordu', 'Yalova', 'Adana', 'Isparta', 'Amasya'],
    venue: 'Masa Tenisi Salonu',
    rules: [
      'Masa 2,74 metre uzunluğunda, 1,525 metre genişliğinde ve 76 santimetre yüksekliğindedir.',
      'En az iki farkla 11 sayıya ulaşan oyuncu seti kazanır. Servis her iki sayıda bir el değiştirir.',
      'Raketin bir yüzü siyah, diğer yüzü siyahtan açıkça ayrılan bir renkte olmalıdır.',
    ],
    stories: [
      [
        'Onaylı lastik listesi yenilendi',
        'Listeden çıkarılan 14 model {startDay:abl} itibaren resmî maçlarda kullanılamayacak. Sporcuların lastiklerinin üzerindeki kodu kontrol etmesi gerekiyor.',
      ],
    ],
  },
  okculuk: {
    kind: 'individual',
    disciplines: ['Klasik Yay', 'Makaralı Yay'],
    ageGroups: ['U15', 'U18', 'U21', 'Büyükler'],
    cities: ['Antalya', 'Samsun', 'İzmir', 'Kayseri', 'Kütahya'],
    venue: 'Okçuluk Tesisleri',
    rules: [
      'Açık havada hedef, klasik yayda 70, makaralı yayda 50 metreye yerleştirilir.',
      'Klasik yayda seti kazanan iki set puanı alır; altı set puanına ulaşan sporcu maçı kazanır.',
      'Her okun üzerinde sporcunun adı veya adının baş harfleri bulunur.',
    ],
    stories: [
      [
        'Altın madalyayı üç milimetre belirledi',
        'Klasik yay finalinde beraberlik atışında iki okçu da 10 vurdu. Ölçüm sonunda oku merkeze daha yakın çıkan {man} birinci oldu.',
      ],
    ],
  },
  satranc: {
    kind: 'individual',
    disciplines: ['Satranç', 'Hızlı Satranç', 'Yıldırım'],
    ageGroups: ['Küçükler', 'Yıldızlar', 'Kadınlar', 'Emektarlar'],
    cities: ['Antalya', 'Ankara', 'Konya', 'Çanakkale', 'Mersin'],
    venue: 'Kongre Merkezi',
    rules: [
      'Tahta 64 kareden oluşur ve oyuncunun sağ köşesinde beyaz kare kalacak biçimde yerleştirilir.',
      'Galibiyet bir, beraberlik yarım puandır. Taşına bilerek dokunan oyuncu, mümkünse o taşı oynar.',
      'Oyun alanına telefon ve akıllı saat sokulamaz.',
    ],
    stories: [
      [
        '{man} son büyükusta normunu aldı',
        'On yedi yaşındaki sporcumuz Belgrad’daki turnuvayı dokuz turda yedi puanla, yenilgisiz tamamladı. Unvan için 2500 kuvvet derecesine altı puan kaldı.',
      ],
    ],
  },
  tenis: {
    kind: 'individual',
    disciplines: ['Tenis', 'Toprak Kort'],
    ageGroups: ['12 Yaş', '14 Yaş', '16 Yaş', 'Büyükler'],
    cities: ['İstanbul', 'Antalya', 'İzmir', 'Adana', 'Ankara'],
    venue: 'Tenis Merkezi',
    rules: [
      'Kort 23,77 metre uzunluğunda, teklerde 8,23 metre genişliğindedir.',
      'İki farkla altı oyun alan taraf seti kazanır; 6-6 eşitlikte tie-break oynanır.',
      'Raketin toplam uzunluğu 73,7 santimetreyi geçemez.',
    ],
    stories: [
      [
        'Elemelerden geldi, kupayı kaldırdı',
        '{woman}, Antalya’da sekiz günde yedi maç kazanarak ilk profesyonel şampiyonluğuna ulaştı. Final 6-4, 3-6 ve 7-5’lik setlerle bitti.',
      ],
    ],
  },
};
